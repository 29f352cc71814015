import groupBy from 'lodash/groupBy.js';
import { sumAmounts } from '../common/money.js';
import { resolveConfiguration } from './configuration.js';
import { findBestCampaign } from './findBestCampaign.js';
import { getShowcaseColour } from './showcaseColour.js';

/**
 * Returns the catalogue's models, each with its `options`, `colour_hex`, `campaign` on `date`, and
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
      colour_hex: getShowcaseColour(options, model.id),
      campaign: findBestCampaign(catalogue.sales_campaigns, model.id, date),
      from_price: sumAmounts([model.base_price, ...requiredPrices]),
    };
  });
}

/** Lists a model summary's options of one `kind`: "trim", "colour" or "extra". */
export const listOptionsOfKind = (model, kind) =>
  model.options.filter((option) => option.kind === kind);
