import { processDeletionRequest } from '@showlane/server/modules/privacy/erasureService';
import minBy from 'lodash/minBy.js';
import { insertRows } from './insertRows.js';
import { generateId } from './random.js';
import { listStaff } from './seedUsers.js';

const buildProspectRequest = (history, requestedAt) => ({
  id: generateId(),
  subject_kind: 'prospect',
  subject_id: history.id,
  created_by: history.owner.id,
  requested_at: requestedAt,
});

const buildUserRequest = (user, requestedAt) => ({
  id: generateId(),
  subject_kind: 'user',
  subject_id: user.id,
  created_by: user.id,
  requested_at: requestedAt,
});

/** Raises three pending requests and processes a fourth. */
export async function seedDeletionRequests({ transaction, clock, dealers, users, histories }) {
  const [firstDealer, secondDealer, thirdDealer] = dealers;
  const findOldestLoss = (dealer) =>
    minBy(
      histories.filter(
        (history) => history.dealer === dealer && history.outcome?.status === 'lost',
      ),
      'createdAt',
    );
  // Each dealer's last history repeats another one's phone, so its request has a related record.
  const repeatedEnquiry = histories.findLast(({ dealer }) => dealer === secondDealer);
  const leavingUser = listStaff(users, thirdDealer, 'sales').at(-1);

  const processedRequest = buildProspectRequest(
    findOldestLoss(firstDealer),
    clock.getInstant(-15, '15:20'),
  );
  await insertRows(transaction, 'deletion_requests', [
    processedRequest,
    buildProspectRequest(findOldestLoss(thirdDealer), clock.getInstant(-9, '11:05')),
    buildUserRequest(leavingUser, clock.getInstant(-3, '17:10')),
    buildProspectRequest(repeatedEnquiry, clock.now),
  ]);
  await processDeletionRequest(transaction, processedRequest.id);
}
