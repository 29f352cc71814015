import { getDayBounds } from '@showlane/domain/common/dates';
import { subDays } from 'date-fns/subDays';

const CALENDAR_HISTORY_DAY_COUNT = 30;

const AGENDA_ITEM_COLUMNS = [
  'id',
  'prospect_id',
  'user_id',
  'type',
  'due_at',
  'duration_minutes',
  'note',
  'state',
  'done_at',
  'cancelled_at',
  'no_answer_count',
  'sync_to_calendar',
  'calendar_event_id',
].map((column) => `agenda_items.${column}`);

/** Selects the activities and test drives that are `user`'s to do, with their customer. */
export const selectOwnAgendaItems = (transaction, user) =>
  transaction
    .selectFrom('agenda_items')
    .innerJoin('prospects', 'prospects.id', 'agenda_items.prospect_id')
    .select(AGENDA_ITEM_COLUMNS)
    .select([
      'prospects.name as prospect_name',
      'prospects.phone as prospect_phone',
      'prospects.email as prospect_email',
    ])
    .where('agenda_items.owner_id', '=', user.id)
    .where('agenda_items.user_id', '=', user.id);

export const selectAgenda = (transaction, user, { from, to }) =>
  selectOwnAgendaItems(transaction, user)
    .where('due_at', '>=', getDayBounds(from, user.time_zone).start)
    .where('due_at', '<', getDayBounds(to, user.time_zone).end)
    .where('state', '<>', 'cancelled')
    .orderBy('due_at');

/** Lists every item that may have an event in `user`'s calendar. */
export const listCalendarItems = (transaction, user) =>
  selectOwnAgendaItems(transaction, user)
    .where('due_at', '>=', subDays(new Date(), CALENDAR_HISTORY_DAY_COUNT))
    .where('sync_to_calendar', '=', true)
    .where('state', '<>', 'cancelled')
    .where('prospects.erased_at', 'is', null)
    .execute();

/** Selects the items of the enclosing query's `prospects` row. */
export const selectProspectAgendaItems = ({ selectFrom }) =>
  selectFrom('agenda_items')
    .select(AGENDA_ITEM_COLUMNS)
    .whereRef('agenda_items.prospect_id', '=', 'prospects.id')
    .orderBy('due_at');
