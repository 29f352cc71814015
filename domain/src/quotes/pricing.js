// A "pricing" is the part of a quote that describes and prices the car: see PRICING_FIELDS.
import Big from 'big.js';
import min from 'lodash/min.js';
import pick from 'lodash/pick.js';
import xor from 'lodash/xor.js';
import { addDaysToDate } from '../common/dates.js';
import { roundAmount, sumAmounts } from '../common/money.js';
import { getUsedCarTitle } from '../stock/getUsedCarTitle.js';
import { getQuoteState } from './getQuoteState.js';

const VALIDITY_DAY_COUNT = 14;

const PRICING_FIELDS = [
  'model_id',
  'used_car_id',
  'option_ids',
  'title',
  'body_style',
  'colour_hex',
  'lines',
  'campaign_id',
  'campaign_name',
  'discount_pct',
  'total',
  'valid_until',
];

const findOptionOfKind = (options, kind) => options.find((option) => option.kind === kind);

/** The sum of `prices` × (1 − `discountPct` / 100), rounded half up once. */
export const calculateQuoteTotal = (prices, discountPct = 0) =>
  roundAmount(new Big(100).minus(discountPct).times(sumAmounts(prices)).div(100));

/** Prices `model` with the selected `options` on `date`. `campaign` is optional. */
export function priceNewCar({ model, options, campaign, date }) {
  const trim = findOptionOfKind(options, 'trim');
  const lines = [
    { id: model.id, kind: 'model', name: model.name, price: model.base_price },
    ...options.map((option) => pick(option, ['id', 'kind', 'name', 'price'])),
  ];

  return {
    model_id: model.id,
    used_car_id: null,
    option_ids: options.map((option) => option.id),
    title: trim ? `${model.name} ${trim.name}` : model.name,
    body_style: model.body_style,
    colour_hex: findOptionOfKind(options, 'colour')?.colour_hex ?? null,
    lines,
    campaign_id: campaign?.id ?? null,
    campaign_name: campaign?.name ?? null,
    discount_pct: campaign?.discount_pct ?? null,
    total: calculateQuoteTotal(
      lines.map((line) => line.price),
      campaign?.discount_pct,
    ),
    valid_until: min([addDaysToDate(date, VALIDITY_DAY_COUNT), campaign?.ends]),
  };
}

/** Prices a stock car at its asking price on `date`. Campaigns apply only to new cars. */
export function priceUsedCar({ usedCar, date }) {
  const { id, vin, mileage_km, asking } = usedCar;
  const title = getUsedCarTitle(usedCar);

  return {
    model_id: null,
    used_car_id: id,
    option_ids: [],
    title,
    body_style: usedCar.body_style,
    colour_hex: usedCar.colour_hex,
    lines: [{ id, kind: 'used_car', name: title, price: asking, vin, mileage_km }],
    campaign_id: null,
    campaign_name: null,
    discount_pct: null,
    total: asking,
    valid_until: addDaysToDate(date, VALIDITY_DAY_COUNT),
  };
}

/**
 * Returns the pricing that a revision keeps from `revisedQuote`, or undefined when there is no
 * such quote, it is not valid on `date`, or `car` differs from the quoted one.
 *
 * @param car `{ model_id, option_ids }` or `{ used_car_id }`.
 */
export function findRetainedPricing(revisedQuote, car, date) {
  if (!revisedQuote || getQuoteState(revisedQuote, date) !== 'valid') return undefined;

  const isSameCar = car.used_car_id
    ? car.used_car_id === revisedQuote.used_car_id
    : car.model_id === revisedQuote.model_id &&
      xor(car.option_ids, revisedQuote.option_ids).length === 0;
  return isSameCar ? pick(revisedQuote, PRICING_FIELDS) : undefined;
}
