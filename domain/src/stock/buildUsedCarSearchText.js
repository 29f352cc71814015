import { normaliseSearchText } from '../common/searchText.js';
import { getUsedCarTitle } from './getUsedCarTitle.js';

export const buildUsedCarSearchText = (car) =>
  normaliseSearchText(`${getUsedCarTitle(car)} ${car.vin}`);
