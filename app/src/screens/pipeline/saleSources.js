import { toAmountText } from '../../utils/toAmountText';

const EMPTY_VALUES = { quote_id: null, model_id: null, used_car_id: null, amount: '' };

/** Lists what a sale to `prospect` can be recorded from. */
export const listSaleSources = (prospect) =>
  prospect.quotes.length > 0 ? ['quote', 'model', 'used_car'] : ['model', 'used_car'];

export function getDefaultSaleSource({ quotes, reserved_cars: reservedCars }) {
  if (quotes.length > 0) return 'quote';
  return reservedCars.length > 0 ? 'used_car' : 'model';
}

/** Returns the form's values for `source`, with the newest quote or the reserved car chosen. */
export function buildSaleValues(source, { quotes, reserved_cars: [reservedCar] }) {
  if (source === 'quote') return { ...EMPTY_VALUES, quote_id: quotes[0].id };
  if (source === 'used_car' && reservedCar) {
    return {
      ...EMPTY_VALUES,
      used_car_id: reservedCar.id,
      amount: toAmountText(reservedCar.asking),
    };
  }
  return EMPTY_VALUES;
}
