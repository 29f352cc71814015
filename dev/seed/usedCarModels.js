import { pickElement, pickInteger } from './random.js';

const YEARLY_VALUE_RETENTION = 0.87;

// vinPrefix is the manufacturer's identifier. newPrice is what the car cost when new.
const USED_CAR_MODELS = [
  ['Volkswagen', 'Golf', 'hatchback', 'WVW', 33000],
  ['Volkswagen', 'Tiguan', 'suv', 'WVG', 44000],
  ['Toyota', 'Corolla', 'saloon', 'NMT', 32000],
  ['Toyota', 'Yaris', 'hatchback', 'VNK', 25000],
  ['Hyundai', 'Tucson', 'suv', 'TMA', 39000],
  ['Škoda', 'Octavia Combi', 'estate', 'TMB', 35000],
  ['Ford', 'Focus', 'hatchback', 'WF0', 30000],
  ['Ford', 'Transit Custom', 'van', 'WF0', 38000],
  ['Kia', 'Sportage', 'suv', 'U5Y', 38000],
  ['Nissan', 'Qashqai', 'suv', 'SJN', 36000],
  ['BMW', '420i', 'coupe', 'WBA', 58000],
  ['Audi', 'A4', 'saloon', 'WAU', 49000],
  ['Volvo', 'V60', 'estate', 'YV1', 52000],
].map(([make, model, bodyStyle, vinPrefix, newPrice]) => ({
  make,
  model,
  bodyStyle,
  vinPrefix,
  newPrice,
}));

export const roundToFifty = (amount) => Math.round(amount / 50) * 50;

export const getUsedCarModel = (name) => USED_CAR_MODELS.find(({ model }) => model === name);

/** Returns a used-car model with a `year`, a `mileageKm` and a trade `value`. */
export function generateUsedCar(clock) {
  const usedCarModel = pickElement(USED_CAR_MODELS);
  const ageYears = pickInteger(3, 9);
  return {
    ...usedCarModel,
    year: clock.getYear(0) - ageYears,
    mileageKm: ageYears * pickInteger(9000, 21000, 10),
    value: roundToFifty(usedCarModel.newPrice * YEARLY_VALUE_RETENTION ** (ageYears + 1)),
  };
}
