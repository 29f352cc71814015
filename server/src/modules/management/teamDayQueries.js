import { getDayBounds } from '@showlane/domain/common/dates';
import { sql } from 'kysely';
import { fetchLists } from '../../database/fetchLists.js';
import { NotFoundError } from '../../http/errors.js';
import { listTeamMembers } from '../team/teamQueries.js';
import { getSalesToday } from '../today/getSalesToday.js';

const EMPTY_COUNTS = {
  appointment_count: 0,
  done_count: 0,
  overdue_count: 0,
  uncontacted_count: 0,
};

/** Lists `manager`'s colleagues, each with the counts of EMPTY_COUNTS for `date`. */
export async function listTeamDay(transaction, manager, date) {
  const team = await listTeamMembers(transaction, manager.org_id);
  const memberIds = team.map(({ id }) => id);
  // Naming the owners lets the planner use the indexes that start with owner_id.
  const countByOwner = (table, countName) =>
    transaction
      .selectFrom(table)
      .select(({ fn }) => ['owner_id as id', fn.countAll().as(countName)])
      .where('owner_id', '=', sql`ANY (${memberIds})`)
      .groupBy('owner_id');

  const { start, end } = getDayBounds(date, manager.time_zone);
  const { appointments, overdue, uncontacted } = await fetchLists(transaction, {
    appointments: countByOwner('agenda_items', 'appointment_count')
      .select(({ fn }) => fn.countAll().filterWhere('state', '=', 'done').as('done_count'))
      .whereRef('user_id', '=', 'owner_id')
      .where('due_at', '>=', start)
      .where('due_at', '<', end)
      .where('state', '<>', 'cancelled'),
    overdue: countByOwner('planned_steps', 'overdue_count')
      .where('type', '<>', 'test_drive')
      .where('due_at', '<', start),
    uncontacted: countByOwner('prospects', 'uncontacted_count')
      .where('status', '=', 'new')
      .where('duplicate_of_id', 'is', null)
      .where('erased_at', 'is', null),
  });

  const counts = [...appointments, ...overdue, ...uncontacted];
  return team
    .filter(({ id }) => id !== manager.id)
    .map((member) =>
      Object.assign({ ...member, ...EMPTY_COUNTS }, ...counts.filter(({ id }) => id === member.id)),
    );
}

/** Returns the appointments, overdue follow-ups and leads that a colleague sees on Today. */
export async function getTeamMemberDay(transaction, manager, userId) {
  const team = await listTeamMembers(transaction, manager.org_id);
  const member = team.find(({ id }) => id === userId);
  if (!member) throw new NotFoundError('team member', userId);
  return getSalesToday(transaction, { ...manager, ...member });
}
