import Big from 'big.js';
import { roundAmount } from '../common/money.js';

/** The price of the car itself. Delivery and a trade-in change the balance, not the sale. */
export const calculateSaleAmount = (quote) =>
  roundAmount(new Big(quote.total).minus(quote.dealer_discount));
