import { getLocalDate } from '../common/dates.js';
import { isOpenItem } from './agendaItemState.js';

/**
 * Returns the open activity that a call, text or e-mail made on `date` carries out: one of that
 * `type` that is due by then, or the retry of an unanswered call whenever it is due.
 */
export const findActivityForContact = (agendaItems, { prospectId, type, date, timeZone }) =>
  agendaItems.find(
    (item) =>
      item.prospect_id === prospectId &&
      item.type === type &&
      isOpenItem(item) &&
      (getLocalDate(item.due_at, timeZone) <= date || item.no_answer_count > 0),
  );
