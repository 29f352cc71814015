import { roundAmount, sumAmounts } from '@showlane/domain/common/money';
import maxBy from 'lodash/maxBy.js';
import min from 'lodash/min.js';
import sortBy from 'lodash/sortBy.js';
import { getScopeColumns } from './histories/history.js';
import { insertRows } from './insertRows.js';
import { generateId, pickBoolean, pickElement } from './random.js';

const FIRST_QUOTE_NUMBER = 1001;
const VALIDITY_DAY_COUNT = 14;
const DELIVERY_CHARGE = 850;
const DEALER_DISCOUNTS = [0, 0, 250, 500, 750];

const areInConflict = (first, second) =>
  first.excludes.includes(second.id) || second.excludes.includes(first.id);

function pickOptions({ model, quote }) {
  if (quote.optionCodes)
    return model.options.filter(({ code }) => quote.optionCodes.includes(code));

  const listOptions = (kind) => model.options.filter((option) => option.kind === kind);
  const options = [pickElement(listOptions('trim')), pickElement(listOptions('colour'))];
  for (const extra of listOptions('extra')) {
    if (pickBoolean(0.25) && !options.some((option) => areInConflict(option, extra)))
      options.push(extra);
  }
  return options;
}

const findBestCampaign = (salesCampaigns, model, date) =>
  maxBy(
    salesCampaigns.filter(
      ({ model_id: modelId, starts, ends }) =>
        (!modelId || modelId === model.id) && starts <= date && date <= ends,
    ),
    (campaign) => Number(campaign.discount_pct),
  );

function buildQuote({ clock, catalogue }, history, number) {
  const { model, quote, tradeIn } = history;
  const options = pickOptions(history);
  const [trim, colour] = options;
  const lines = [
    { id: model.id, kind: 'model', name: model.name, price: model.base_price },
    ...options.map(({ id, kind, name, price }) => ({ id, kind, name, price })),
  ];
  const campaign = findBestCampaign(catalogue.salesCampaigns, model, clock.getDate(quote.day));
  const subtotal = sumAmounts(lines.map(({ price }) => price));

  return {
    ...getScopeColumns(history),
    id: generateId(),
    created_by: history.owner.id,
    number,
    model_id: model.id,
    option_ids: options.map(({ id }) => id),
    title: `${model.name} ${trim.name}`,
    body_style: model.body_style,
    colour_hex: colour.colour_hex,
    lines,
    campaign_id: campaign?.id,
    campaign_name: campaign?.name,
    discount_pct: campaign?.discount_pct,
    total: roundAmount((subtotal * (100 - (campaign?.discount_pct ?? 0))) / 100),
    dealer_discount: pickElement(DEALER_DISCOUNTS),
    delivery_charge: DELIVERY_CHARGE,
    trade_in_allowance: tradeIn?.value ?? 0,
    trade_in_finance_owed: 0,
    trade_in_description: tradeIn && `${tradeIn.year} ${tradeIn.model}`,
    valid_until: min([clock.getDate(quote.day + VALIDITY_DAY_COUNT), campaign?.ends]),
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
