import { listProspectAgendaItems } from '../agenda/agendaQueries.js';
import { listPossibleDuplicates } from '../duplicates/listPossibleDuplicates.js';
import { listProspectQuotes } from '../quotes/listProspectQuotes.js';
import { findProspectSale } from '../sales/findProspectSale.js';
import { getProspectCars } from '../stock/getProspectCars.js';
import { getProspect } from './prospectQueries.js';

const selectHistory = (transaction, table, prospectId) =>
  transaction
    .selectFrom(`${table} as history`)
    .leftJoin('users', 'users.id', 'history.user_id')
    .select(['history.id', 'history.changed_at', 'history.user_id', 'users.name as user_name'])
    .where('history.prospect_id', '=', prospectId)
    .orderBy('history.id', 'desc');

/** Returns a prospect with everything that its screen shows. */
export const getProspectDetail = async (transaction, user, id) => {
  const prospect = await getProspect(transaction, id);
  return {
    ...prospect,
    agenda_items: await listProspectAgendaItems(transaction, id),
    status_changes: await selectHistory(transaction, 'status_changes', id)
      .select(['previous_status', 'status'])
      .execute(),
    consent_changes: await selectHistory(transaction, 'consent_changes', id)
      .select(['channel', 'granted'])
      .execute(),
    quotes: await listProspectQuotes(transaction, id),
    sale: prospect.status === 'won' ? await findProspectSale(transaction, id) : null,
    possible_duplicates: await listPossibleDuplicates(transaction, user, prospect),
    ...(await getProspectCars(transaction, id)),
  };
};
