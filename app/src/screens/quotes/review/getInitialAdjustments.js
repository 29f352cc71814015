import { getUsedCarTitle } from '@showlane/domain/stock/getUsedCarTitle';
import { toAmountText } from '../../../utils/toAmountText';

const toFieldText = (amount) => (Number(amount) > 0 ? toAmountText(amount) : '');

export const BLANK_TRADE_IN = {
  trade_in_description: '',
  trade_in_allowance: '',
  trade_in_finance_owed: '',
};

/** Returns the form values for a recorded trade-in: its name and the offer to the customer. */
export const getTradeInValues = (tradeIn) => ({
  trade_in_description: getUsedCarTitle(tradeIn),
  trade_in_allowance: toFieldText(tradeIn.trade_in_offer),
});

/** A revision starts from its quote's figures, and a new quote from the prospect's trade-in. */
export function getInitialAdjustments({ revisedQuote, tradeIns: [tradeIn] }) {
  return {
    dealer_discount: toFieldText(revisedQuote?.dealer_discount),
    delivery_charge: toFieldText(revisedQuote?.delivery_charge),
    trade_in_description: revisedQuote?.trade_in_description ?? '',
    trade_in_allowance: toFieldText(revisedQuote?.trade_in_allowance),
    trade_in_finance_owed: toFieldText(revisedQuote?.trade_in_finance_owed),
    ...(tradeIn && !revisedQuote && getTradeInValues(tradeIn)),
  };
}
