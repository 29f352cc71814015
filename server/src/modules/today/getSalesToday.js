import { hasPermission } from '@showlane/domain/accounts/permissions';
import { addDaysToDate, getCurrentDate, getDayBounds } from '@showlane/domain/common/dates';
import { OPEN_STATUSES } from '@showlane/domain/prospects/prospectStatus';
import { sql } from 'kysely';
import partition from 'lodash/partition.js';
import { fetchLists } from '../../database/fetchLists.js';
import { selectAgenda, selectOwnAgendaItems } from '../agenda/agendaQueries.js';

const MAX_OVERDUE_COUNT = 50;
const MAX_PROSPECT_COUNT = 20;

// The coming days are included, so that a cached Today is still right after days offline.
const UPCOMING_DAY_COUNT = 6;

const selectOverdueActivities = (transaction, user, currentDate) =>
  selectOwnAgendaItems(transaction, user)
    .select(({ fn }) => fn.countAll().over().as('total_count'))
    .where(sql.ref('is_open'))
    .where('type', '<>', 'test_drive')
    .where('due_at', '<', getDayBounds(currentDate, user.time_zone).start)
    .orderBy('due_at', 'desc')
    .limit(MAX_OVERDUE_COUNT);

const selectOpenProspects = (transaction, user) =>
  transaction
    .selectFrom('prospects')
    .where('owner_id', '=', user.id)
    .where('status', 'in', OPEN_STATUSES.map(sql.lit))
    .where('duplicate_of_id', 'is', null)
    .where('erased_at', 'is', null);

/** Selects the open prospects that are new or have no next step. */
const selectUnattendedProspects = (transaction, user) =>
  selectOpenProspects(transaction, user)
    .select(['id', 'name', 'phone', 'email', 'source', 'status', 'created_at', 'last_contacted_at'])
    .where(({ eb, selectFrom }) =>
      eb('status', '=', 'new').or(
        'id',
        'not in',
        selectFrom('planned_steps')
          .select('prospect_id')
          .where('owner_id', '=', user.id)
          // One null, from a test drive with no prospect, would make NOT IN match nothing.
          .where('prospect_id', 'is not', null),
      ),
    )
    .orderBy('created_at', 'desc');

export async function getSalesToday(transaction, user) {
  if (!hasPermission(user, 'writeProspects')) return {};

  const currentDate = getCurrentDate(user.time_zone);
  const upcomingPeriod = { from: currentDate, to: addDaysToDate(currentDate, UPCOMING_DAY_COUNT) };
  const { overdueRows, upcomingItems, unattendedProspects, openTotals } = await fetchLists(
    transaction,
    {
      overdueRows: selectOverdueActivities(transaction, user, currentDate),
      upcomingItems: selectAgenda(transaction, user, upcomingPeriod),
      unattendedProspects: selectUnattendedProspects(transaction, user),
      openTotals: selectOpenProspects(transaction, user).select(sql`count(*)`.as('open_count')),
    },
  );

  const overdueItems = overdueRows.map(({ total_count, ...item }) => item);
  const [uncontactedLeads, prospectsWithoutNextStep] = partition(unattendedProspects, {
    status: 'new',
  });

  return {
    open_count: openTotals[0].open_count,
    agenda_items: [...overdueItems, ...upcomingItems],
    omitted_overdue_count: (overdueRows[0]?.total_count ?? 0) - overdueRows.length,
    uncontacted_leads: uncontactedLeads.slice(0, MAX_PROSPECT_COUNT),
    uncontacted_count: uncontactedLeads.length,
    prospects_without_next_step: prospectsWithoutNextStep.slice(0, MAX_PROSPECT_COUNT),
  };
}
