import { sumAmounts } from '@showlane/domain/common/money';
import keyBy from 'lodash/keyBy.js';
import { getScopeColumns, isWon } from './histories/history.js';
import { insertRows } from './insertRows.js';
import { pickInteger } from './random.js';

const buildNewCarColumns = (quote) => ({
  quote_id: quote.id,
  model_id: quote.model_id,
  amount: sumAmounts([quote.total, -quote.dealer_discount]),
});

const buildUsedCarColumns = (car) => ({
  used_car_id: car.id,
  amount: car.asking - pickInteger(0, 500, 50),
});

export async function seedSales({ transaction, clock, histories, quotes, usedCars }) {
  const usedCarsByBuyerId = keyBy(usedCars, 'buyer_prospect_id');
  const quotesByProspectId = keyBy(quotes, 'prospect_id');
  const sales = histories.filter(isWon).map((history) => {
    const registrationDay = history.outcome.day + pickInteger(3, 21);
    return {
      ...getScopeColumns(history),
      ...(history.quote
        ? buildNewCarColumns(quotesByProspectId[history.id])
        : buildUsedCarColumns(usedCarsByBuyerId[history.id])),
      user_id: history.owner.id,
      sold_at: history.outcome.closedAt,
      registered_at: registrationDay < 0 ? clock.getDate(registrationDay) : null,
    };
  });
  await insertRows(transaction, 'sales', sales);
}
