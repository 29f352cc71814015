import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { NotFoundError } from '../../http/errors.js';
import { selectProspectAgendaItems } from '../agenda/agendaQueries.js';
import { listPossibleDuplicates } from '../duplicates/listPossibleDuplicates.js';
import { listProspectQuotes } from '../quotes/listProspectQuotes.js';
import { findProspectSale } from '../sales/findProspectSale.js';
import { getProspectCars, selectLinkedCars } from '../stock/getProspectCars.js';
import { selectProspects } from './prospectQueries.js';

const NO_CARS = { trade_ins: [], reserved_cars: [] };

const selectHistory = ({ selectFrom }, table, columns) =>
  jsonArrayFrom(
    selectFrom(`${table} as history`)
      .leftJoin('users', 'users.id', 'history.user_id')
      .select(['history.id', 'history.changed_at', 'history.user_id', 'users.name as user_name'])
      .select(columns)
      .whereRef('history.prospect_id', '=', 'prospects.id')
      .orderBy('history.id', 'desc'),
  ).as(table);

const getProspectWithTimeline = (transaction, id) =>
  selectProspects(transaction)
    .select((builder) => [
      jsonArrayFrom(selectProspectAgendaItems(builder)).as('agenda_items'),
      selectHistory(builder, 'status_changes', ['previous_status', 'status']),
      selectHistory(builder, 'consent_changes', ['channel', 'granted']),
    ])
    .select(({ exists, selectFrom }) => [
      exists(selectFrom('quotes').select('id').where('prospect_id', '=', id)).as('has_quotes'),
      exists(selectLinkedCars(transaction, id).select('id')).as('has_cars'),
    ])
    .where('prospects.id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('prospect', id));

/** Returns a prospect with everything that its screen shows. An empty section costs no query. */
export async function getProspectDetail(transaction, user, id) {
  const {
    has_quotes: hasQuotes,
    has_cars: hasCars,
    ...prospect
  } = await getProspectWithTimeline(transaction, id);
  return {
    ...prospect,
    quotes: hasQuotes ? await listProspectQuotes(transaction, prospect.id) : [],
    sale: prospect.status === 'won' ? await findProspectSale(transaction, prospect.id) : null,
    possible_duplicates: await listPossibleDuplicates(transaction, user, prospect),
    ...(hasCars ? await getProspectCars(transaction, prospect.id) : NO_CARS),
  };
}
