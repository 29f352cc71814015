import { randomBytes } from 'node:crypto';
import { sellUsedCar } from '../../src/modules/stock/stockSaleService.js';
import { createColleague, createProspect, createUser, postRecord } from './factories.js';

const generateVin = () => `WVW${randomBytes(7).toString('hex').toUpperCase()}`;

/** The fields that describe a car, with a new VIN. */
export const buildCarDetails = (values = {}) => ({
  vin: generateVin(),
  make: 'Volkswagen',
  model: 'Golf',
  year: 2019,
  mileage_km: 64000,
  body_style: 'hatchback',
  colour_hex: '#1F4E9C',
  ...values,
});

/** Creates a car in stock. `user` is used-car staff or a manager. */
export const createUsedCar = (user, values = {}) =>
  postRecord(
    user,
    '/used-cars',
    buildCarDetails({ status: 'in_stock', appraisal: '12345.00', asking: '14950.00', ...values }),
  );

/** Records a trade-in that awaits its appraisal. */
export const createTradeIn = (user, prospect, values = {}) =>
  postRecord(user, '/used-cars', buildCarDetails({ trade_in_prospect_id: prospect.id, ...values }));

export const reserveUsedCar = (user, car, prospect) =>
  postRecord(user, `/used-cars/${car.id}/reserve`, { prospect_id: prospect.id });

/** Marks `car` sold to `prospect`, as winning does, without closing the prospect. */
export const sellCarTo = (user, car, prospect) =>
  user.runTransaction((transaction) =>
    sellUsedCar(transaction, { usedCarId: car.id, prospectId: prospect.id }),
  );

export const fetchUsedCar = async (user, car) => (await user.api.get(`/used-cars/${car.id}`)).body;

/** Creates a dealer with used-car staff, a manager and two salespeople, the first with a prospect. */
export async function createStockTeam(context) {
  const salesperson = await createUser(context);
  const [appraiser, manager, colleague, prospect] = await Promise.all([
    createColleague(context, salesperson, { role: 'used_sales', name: 'Piotr Nowak' }),
    createColleague(context, salesperson, { role: 'manager', name: 'Orla Brennan' }),
    createColleague(context, salesperson),
    createProspect(salesperson),
  ]);
  return { salesperson, appraiser, manager, colleague, prospect };
}
