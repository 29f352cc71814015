import { buildUsedCarSearchText } from '@showlane/domain/stock/buildUsedCarSearchText';
import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';
import { isWon } from './histories/history.js';
import { insertRows } from './insertRows.js';
import { faker, generateId, pickElement, pickInteger } from './random.js';
import { listStaff } from './seedUsers.js';
import { generateUsedCar, roundToFifty } from './usedCarModels.js';

const PURCHASED_STOCK_COUNT = 9;
const RESERVED_COUNT = 2;
const UNAPPRAISED_COUNT = 2;
const APPRAISAL_TO_OFFER_RATIO = 1.04;
const PAINTS = ['#ECEEF0', '#17181C', '#5B6570', '#B8BEC6', '#1F4E9C', '#C1272D', '#2F5D50'];

const generateVin = (prefix) =>
  prefix +
  faker.string.fromCharacters('ABCDEFGHJKLMNPRSTUVWXYZ123456789', 8) +
  faker.string.numeric(6);

const buildUsedCar = ({ users }, dealer, car, columns) => ({
  id: generateId(),
  dealer_id: dealer.id,
  created_by: listStaff(users, dealer, 'used_sales')[0].id,
  vin: generateVin(car.vinPrefix),
  make: car.make,
  model: car.model,
  year: car.year,
  mileage_km: car.mileageKm,
  body_style: car.bodyStyle,
  colour_hex: pickElement(PAINTS),
  appraisal: car.value,
  asking: roundToFifty((car.value * pickInteger(112, 124)) / 100),
  status: 'in_stock',
  arrived_at: columns.created_at,
  ...columns,
});

/** A trade-in is appraised with its quote, and enters stock when that deal is won. */
const buildTradeIn = (context, history) =>
  buildUsedCar(context, history.dealer, history.tradeIn, {
    trade_in_prospect_id: history.id,
    trade_in_offer: history.tradeIn.value,
    appraisal: roundToFifty(history.tradeIn.value * APPRAISAL_TO_OFFER_RATIO),
    created_at: history.quote.createdAt,
    ...(isWon(history)
      ? { arrived_at: history.outcome.closedAt }
      : { status: 'appraised', asking: null }),
  });

const buildPurchasedCar = (context, dealer, day) =>
  buildUsedCar(context, dealer, generateUsedCar(context.clock), {
    created_at: context.clock.pickBusinessInstant(day),
  });

function buildInventory(context, dealer) {
  const histories = sortBy(
    context.histories.filter((history) => history.dealer === dealer),
    'outcome.day',
  );
  const usedCarCustomers = histories.filter(({ model }) => !model);
  const unsoldTradeIns = histories.filter(
    (history) => history.tradeIn && (isWon(history) || !history.outcome),
  );

  // Each buyer takes the oldest trade-in in stock, or else a car that was bought in.
  const soldCars = usedCarCustomers.filter(isWon).map(({ id, outcome }) => {
    const car =
      unsoldTradeIns[0]?.outcome?.day < outcome.day
        ? buildTradeIn(context, unsoldTradeIns.shift())
        : buildPurchasedCar(context, dealer, outcome.day - pickInteger(10, 70));
    return { ...car, status: 'sold', buyer_prospect_id: id };
  });

  const reservedCars = usedCarCustomers
    .filter(({ outcome, activities }) => !outcome && activities[0]?.isDone)
    .slice(0, RESERVED_COUNT)
    .map(({ id }) => ({
      ...buildPurchasedCar(context, dealer, -pickInteger(20, 50)),
      status: 'reserved',
      reserved_prospect_id: id,
    }));
  const unappraisedCars = histories
    .filter(
      ({ outcome, quote, tradeIn, activities }) =>
        !outcome && !quote && !tradeIn && activities[0]?.isDone,
    )
    .slice(-UNAPPRAISED_COUNT)
    .map(({ id }) => ({
      ...buildPurchasedCar(context, dealer, -1),
      status: 'appraised',
      appraisal: null,
      asking: null,
      trade_in_prospect_id: id,
    }));

  return [
    ...soldCars,
    ...unappraisedCars,
    ...reservedCars,
    ...unsoldTradeIns.map((history) => buildTradeIn(context, history)),
    ...times(PURCHASED_STOCK_COUNT, () => buildPurchasedCar(context, dealer, -pickInteger(1, 110))),
  ];
}

export async function seedUsedCars(context) {
  const usedCars = context.dealers
    .flatMap((dealer) => buildInventory(context, dealer))
    .map((car) => ({
      ...car,
      search_text: buildUsedCarSearchText(car),
    }));
  await insertRows(context.transaction, 'used_cars', usedCars);
  return usedCars;
}
