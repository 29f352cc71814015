import { getCurrentDate } from '@showlane/domain/common/dates';
import { calculateBalance } from '@showlane/domain/quotes/breakdown';
import { getQuoteState } from '@showlane/domain/quotes/getQuoteState';
import { idField, instantField } from '@showlane/domain/validation/fields';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';
import { fetchPage } from '../../database/fetchPage.js';
import { NotFoundError } from '../../http/errors.js';

const NEWEST_FIRST_KEYSET = {
  columns: ['quotes.created_at', 'quotes.id'],
  direction: 'desc',
  cursorSchema: z.tuple([instantField, idField]),
};

const buildReference = (numberColumn) => sql`'Q-' || ${sql.ref(numberColumn)}`;

const selectParties = ({ selectFrom }) => [
  jsonObjectFrom(
    selectFrom('prospects')
      .select(['name', 'phone', 'email', 'status', 'erased_at'])
      .whereRef('prospects.id', '=', 'quotes.prospect_id'),
  ).as('prospect'),
  jsonObjectFrom(
    selectFrom('users').select(['name', 'email']).whereRef('users.id', '=', 'quotes.created_by'),
  ).as('salesperson'),
  jsonObjectFrom(
    selectFrom('organisations')
      .select(['name', 'postal_address', 'phone', 'time_zone'])
      .whereRef('organisations.id', '=', 'quotes.dealer_id'),
  ).as('dealer'),
];

const addDerivedFields = (quote) => ({
  ...quote,
  balance: calculateBalance(quote),
  state: getQuoteState(quote, getCurrentDate(quote.dealer.time_zone)),
});

const selectIsAccepted = ({ exists, selectFrom }) =>
  exists(
    selectFrom('sales')
      .select('sales.id')
      .whereRef('sales.prospect_id', '=', 'quotes.prospect_id')
      .whereRef('sales.quote_id', '=', 'quotes.id')
      .where('sales.voided_at', 'is', null)
      // The offset keeps this an index lookup for each quote, never a hash of every sale.
      .offset(0),
  ).as('is_accepted');

/** Selects quotes with `reference`, `is_accepted`, and the id and reference of any revision. */
export const selectQuotes = (transaction) =>
  transaction
    .selectFrom('quotes')
    .leftJoin('quotes as revisions', 'revisions.supersedes_id', 'quotes.id')
    .selectAll('quotes')
    .select(selectIsAccepted)
    .select([
      buildReference('quotes.number').as('reference'),
      'revisions.id as superseded_by_id',
      buildReference('revisions.number').as('superseded_by_reference'),
    ]);

/** Returns a quote as the API does. `salesperson` is null once they have left the reader's scope. */
export async function getQuote(transaction, id) {
  const quote = await selectQuotes(transaction)
    .select(selectParties)
    .where('quotes.id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('quote', id));
  return addDerivedFields(quote);
}

export async function listQuotes(transaction, { prospect_id: prospectId, ...pageOptions }) {
  let query = selectQuotes(transaction).select(selectParties);
  if (prospectId) query = query.where('quotes.prospect_id', '=', prospectId);
  const page = await fetchPage(query, NEWEST_FIRST_KEYSET, pageOptions);
  return { ...page, items: page.items.map(addDerivedFields) };
}

export async function insertQuote(transaction, values) {
  const quote = await transaction
    .insertInto('quotes')
    .values({
      ...values,
      lines: JSON.stringify(values.lines),
      number: sql`allocate_quote_number()`,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return quote.id;
}
