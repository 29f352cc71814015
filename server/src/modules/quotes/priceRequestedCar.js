import { resolveConfiguration } from '@showlane/domain/catalogue/configuration';
import { findBestCampaign } from '@showlane/domain/catalogue/findBestCampaign';
import { findRetainedPricing, priceNewCar, priceUsedCar } from '@showlane/domain/quotes/pricing';
import difference from 'lodash/difference.js';
import { FieldError } from '../../http/errors.js';
import {
  findActiveModel,
  listActiveModelOptions,
  listUnexpiredCampaigns,
} from '../catalogue/catalogueQueries.js';
import { getQuotableUsedCar } from '../stock/stockSaleService.js';

/** Returns the options for `optionIds`. An omitted trim or colour is filled only with a free one. */
function resolveChosenOptions(modelOptions, optionIds) {
  const requestedOptions = optionIds.map((id) => modelOptions.find((option) => option.id === id));
  if (requestedOptions.includes(undefined))
    throw new FieldError({ option_ids: 'option_not_offered' });

  const options = resolveConfiguration(modelOptions, optionIds);
  if (difference(requestedOptions, options).length > 0) {
    throw new FieldError({ option_ids: 'options_conflict' });
  }
  if (difference(options, requestedOptions).some((option) => Number(option.price) > 0)) {
    throw new FieldError({ option_ids: 'trim_and_colour_required' });
  }
  return options;
}

async function priceFromCatalogue(transaction, input, date) {
  const model = await findActiveModel(transaction, input.model_id);
  if (!model) throw new FieldError({ model_id: 'model_not_offered' });

  const modelOptions = await listActiveModelOptions(transaction, model.id);
  const campaigns = await listUnexpiredCampaigns(transaction, date);
  return priceNewCar({
    model,
    options: resolveChosenOptions(modelOptions, input.option_ids),
    campaign: findBestCampaign(campaigns, model.id, date),
    date,
  });
}

/** Returns the pricing of the car in `input` on `date`. `revisedQuote` is optional. */
export async function priceRequestedCar(transaction, { input, revisedQuote, date }) {
  const retainedPricing = findRetainedPricing(revisedQuote, input, date);
  if (input.model_id) return retainedPricing ?? priceFromCatalogue(transaction, input, date);

  // A used car must still be available, even when its price is retained.
  const usedCar = await getQuotableUsedCar(transaction, {
    usedCarId: input.used_car_id,
    prospectId: input.prospect_id,
  });
  return retainedPricing ?? priceUsedCar({ usedCar, date });
}
