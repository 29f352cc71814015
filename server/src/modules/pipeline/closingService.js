import { isOpenStatus } from '@showlane/domain/prospects/prospectStatus';
import { sql } from 'kysely';
import isMatch from 'lodash/isMatch.js';
import pickBy from 'lodash/pickBy.js';
import { RuleError } from '../../http/errors.js';
import { cancelFutureTestDrives } from '../fleet/prospectBookingService.js';
import { getProspect, updateProspect } from '../prospects/prospectQueries.js';
import { assertProspectOpen, lockWritableProspect } from '../prospects/prospectService.js';
import { findProspectSale } from '../sales/findProspectSale.js';
import { createSale, voidProspectSale } from '../sales/saleService.js';
import { releaseReservedCars } from '../stock/stockSaleService.js';
import { listTeamMembers } from '../team/teamQueries.js';

const NO_CANCELLATIONS = { follow_up_count: 0, test_drive_count: 0, reservation_count: 0 };

/** Returns the columns that close an open `prospect` with `status`, and store who is credited. */
export const buildClosedValues = (prospect, status) => ({
  status,
  last_open_status: prospect.status,
  closed_owner_id: prospect.owner_id,
  closed_at: sql`now()`,
});

async function cancelOpenActivities(transaction, prospectId) {
  const { numUpdatedRows } = await transaction
    .updateTable('activities')
    .set({ cancelled_at: sql`now()` })
    .where('prospect_id', '=', prospectId)
    .where('done_at', 'is', null)
    .where('cancelled_at', 'is', null)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

const cancelPlannedWork = async (transaction, prospectId) => ({
  follow_up_count: await cancelOpenActivities(transaction, prospectId),
  test_drive_count: await cancelFutureTestDrives(transaction, prospectId),
  reservation_count: await releaseReservedCars(transaction, prospectId),
});

const getClosingResult = async (transaction, id, cancelled) => ({
  ...(await getProspect(transaction, id)),
  sale: await findProspectSale(transaction, id),
  cancelled,
});

/** Returns the prospect with its `sale` and `cancelled` counts. A repeat changes nothing. */
export async function markProspectWon(transaction, id, input) {
  const prospect = await lockWritableProspect(transaction, id);
  const isRepeat =
    prospect.status === 'won' && isMatch(await findProspectSale(transaction, id), pickBy(input));
  if (isRepeat) return getClosingResult(transaction, id, NO_CANCELLATIONS);

  assertProspectOpen(prospect);
  await createSale(transaction, prospect, input);
  await updateProspect(transaction, id, buildClosedValues(prospect, 'won'));
  return getClosingResult(transaction, id, await cancelPlannedWork(transaction, id));
}

/** Returns the prospect with its `cancelled` counts. A repeat changes nothing. */
export async function markProspectLost(transaction, id, input) {
  const prospect = await lockWritableProspect(transaction, id);
  if (isMatch(prospect, input)) return getClosingResult(transaction, id, NO_CANCELLATIONS);

  assertProspectOpen(prospect);
  await updateProspect(transaction, id, { ...buildClosedValues(prospect, 'lost'), ...input });
  return getClosingResult(transaction, id, await cancelPlannedWork(transaction, id));
}

/** Voids any sale and restores the furthest stage. If the owner has left, `manager` takes over. */
export async function reopenProspect(transaction, manager, id) {
  const prospect = await lockWritableProspect(transaction, id);
  if (isOpenStatus(prospect.status)) return prospect;
  if (prospect.duplicate_of_id) {
    throw new RuleError('prospect_duplicate', `Prospect ${id} was closed as a duplicate`);
  }

  const teamMembers = await listTeamMembers(transaction, prospect.dealer_id);
  const isOwnerActive = teamMembers.some((member) => member.id === prospect.owner_id);
  await voidProspectSale(transaction, id);
  await updateProspect(transaction, id, {
    status: prospect.last_open_status ?? 'new',
    owner_id: isOwnerActive ? prospect.owner_id : manager.id,
    last_open_status: null,
    closed_owner_id: null,
    closed_at: null,
    lost_reason: null,
    lost_competitor: null,
  });
  return getProspect(transaction, id);
}
