import groupBy from 'lodash/groupBy.js';
import { sumAmounts } from '../common/money.js';
import { resolveConfiguration } from './configuration.js';
import { findBestCampaign } from './findBestCampaign.js';

/**
 * Returns the catalogue's models, each with its `options`, its `campaign` on `date`, and
 * `from_price`: the price of its cheapest configuration before any discount.
 */
export function listModelSummaries(catalogue, date) {
  const optionsByModelId = groupBy(catalogue.options, 'model_id');

  return catalogue.models.map((model) => {
    const options = optionsByModelId[model.id] ?? [];
    const requiredPrices = resolveConfiguration(options).map((option) => option.price);
    return {
      ...model,
      options,
      campaign: findBestCampaign(catalogue.sales_campaigns, model.id, date),
      from_price: sumAmounts([model.base_price, ...requiredPrices]),
    };
  });
}
