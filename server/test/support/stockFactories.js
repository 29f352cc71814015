import { randomBytes } from 'node:crypto';
import { createColleague, postRecord } from './factories.js';
import { createSalesTeam } from './pipelineFactories.js';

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

export const sellCarTo = (user, car, prospect) =>
  postRecord(user, `/prospects/${prospect.id}/mark-won`, {
    used_car_id: car.id,
    amount: car.asking,
  });

export const fetchUsedCar = async (user, car) => (await user.api.get(`/used-cars/${car.id}`)).body;

/** Creates a sales team with an `appraiser`, who is used-car staff. */
export async function createStockTeam(context) {
  const team = await createSalesTeam(context);
  const appraiser = await createColleague(context, team.manager, {
    role: 'used_sales',
    name: 'Piotr Nowak',
  });
  return { ...team, appraiser };
}

/** Creates a stock team, and a `car` that is reserved for its prospect. */
export async function createReservedCar(context) {
  const team = await createStockTeam(context);
  const car = await createUsedCar(team.appraiser);
  return { ...team, car: await reserveUsedCar(team.salesperson, car, team.prospect) };
}
