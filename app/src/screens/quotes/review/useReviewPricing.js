import {
  listUnavailableLines,
  resolveConfiguration,
} from '@showlane/domain/catalogue/configuration';
import { findRetainedPricing, priceNewCar, priceUsedCar } from '@showlane/domain/quotes/pricing';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useModelSummaries } from '../../../hooks/useModelSummaries';
import { useQuote } from '../../../hooks/useQuotes';
import { useUsedCar } from '../../../hooks/useUsedCars';

function repriceNewCar(shownPricing, models, date) {
  const model = models.find(({ id }) => id === shownPricing.model_id);
  if (!model) return {};

  const options = resolveConfiguration(model.options, shownPricing.option_ids);
  return {
    pricing: priceNewCar({ model, options, campaign: model.campaign, date }),
    unavailableLines: listUnavailableLines(model.options, shownPricing),
  };
}

/**
 * Prices the reviewed car as the server will. Returns `{ pendingQuery }` until its records have
 * loaded, and then `{ pricing, revisedQuote, isRetained, unavailableLines }`. `pricing` is
 * undefined if the car is no longer offered.
 */
export function useReviewPricing({ usedCarId, shownPricing, revisedQuoteId }) {
  const date = useCurrentDate();
  const modelsQuery = useModelSummaries();
  const usedCarQuery = useUsedCar(usedCarId);
  const revisedQuery = useQuote(revisedQuoteId);

  const carQuery = usedCarId ? usedCarQuery : modelsQuery;
  if (!carQuery.data) return { pendingQuery: carQuery };
  if (revisedQuoteId && !revisedQuery.data) return { pendingQuery: revisedQuery };

  const revisedQuote = revisedQuery.data;
  const car = usedCarId ? { used_car_id: usedCarId } : (shownPricing ?? revisedQuote);
  const retainedPricing = findRetainedPricing(revisedQuote, car, date);
  const review = { revisedQuote, isRetained: Boolean(retainedPricing), unavailableLines: [] };

  if (retainedPricing) return { ...review, pricing: retainedPricing };
  if (!usedCarId) return { ...review, ...repriceNewCar(car, modelsQuery.data, date) };

  const usedCar = usedCarQuery.data;
  return usedCar.asking ? { ...review, pricing: priceUsedCar({ usedCar, date }) } : review;
}
