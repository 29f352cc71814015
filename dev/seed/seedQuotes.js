import { listConflictingOptions } from '@showlane/domain/catalogue/configuration';
import { findBestCampaign } from '@showlane/domain/catalogue/findBestCampaign';
import { priceNewCar } from '@showlane/domain/quotes/pricing';
import sortBy from 'lodash/sortBy.js';
import { getScopeColumns } from './histories/history.js';
import { insertRows } from './insertRows.js';
import { generateId, pickBoolean, pickElement } from './random.js';

const FIRST_QUOTE_NUMBER = 1001;
const DELIVERY_CHARGE = 850;
const DEALER_DISCOUNTS = [0, 0, 250, 500, 750];

function pickOptions({ model, quote }) {
  if (quote.optionCodes)
    return model.options.filter(({ code }) => quote.optionCodes.includes(code));

  const listOptions = (kind) => model.options.filter((option) => option.kind === kind);
  const options = [pickElement(listOptions('trim')), pickElement(listOptions('colour'))];
  for (const extra of listOptions('extra')) {
    if (pickBoolean(0.25) && listConflictingOptions(extra, options).length === 0)
      options.push(extra);
  }
  return options;
}

function buildQuote({ clock, catalogue }, history, number) {
  const { model, quote, tradeIn } = history;
  const options = pickOptions(history);
  const date = clock.getDate(quote.day);
  const campaign = findBestCampaign(catalogue.salesCampaigns, model.id, date);

  return {
    ...getScopeColumns(history),
    id: generateId(),
    created_by: history.owner.id,
    number,
    ...priceNewCar({ model, options, campaign, date }),
    dealer_discount: pickElement(DEALER_DISCOUNTS),
    delivery_charge: DELIVERY_CHARGE,
    trade_in_allowance: tradeIn?.value ?? 0,
    trade_in_finance_owed: 0,
    trade_in_description: tradeIn && `${tradeIn.year} ${tradeIn.model}`,
    created_at: quote.createdAt,
    ...quote.adjustments,
  };
}

export async function seedQuotes(context) {
  const quotes = context.dealers.flatMap((dealer) => {
    const quotedHistories = context.histories.filter(
      (history) => history.dealer === dealer && history.quote,
    );
    return sortBy(quotedHistories, 'quote.createdAt').map((history, index) =>
      buildQuote(context, history, FIRST_QUOTE_NUMBER + index),
    );
  });
  await insertRows(context.transaction, 'quotes', quotes);
  return quotes;
}
