/**
 * Each function takes the target and returns a caller:
 * - `user` sends the requests, and may use `ownRecords`.
 * - `hiddenRecords` may be neither read nor changed, and `readOnlyRecords` not changed.
 * - `hiddenTexts` may appear in no response.
 * - `permittedWrites` names the routes through which the role may change those records by design.
 */
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { createColleague, createUser } from '../../support/factories.js';
import {
  createDealerRecords,
  createNetworkRecords,
  createOwnerRecords,
  createRecordSet,
  generateMarker,
} from './recordSets.js';

const APPRAISAL = '7654321.98';
const CUSTOMER_RECORDS = ['prospect', 'buyer', 'activity', 'quote', 'sale'];
const BOOKINGS = ['booking', 'checkedOutBooking'];
const LINKED_CARS = ['tradeIn', 'reservedCar'];
const ACCOUNTS = ['dealer', 'owner', 'manager', 'invitedUser'];

/** Creates the dealer and salesperson whose records every caller tries to reach. */
export async function createTarget(context) {
  const [dealerMarker, ownerMarker] = [generateMarker(), generateMarker()];
  const networkRecords = await createNetworkRecords(context);
  const dealerRecords = await createDealerRecords(context, networkRecords, {
    marker: dealerMarker,
    appraisal: APPRAISAL,
  });
  const sharedRecords = { ...networkRecords, ...dealerRecords };
  const ownerRecords = await createOwnerRecords(context, sharedRecords, { marker: ownerMarker });
  return {
    sharedRecords,
    allRecords: { ...sharedRecords, ...ownerRecords },
    // The director belongs to the region, and a message's token works for whoever holds it.
    records: omit({ ...dealerRecords, ...ownerRecords }, 'director', 'message'),
    ownerMarker,
    texts: [dealerMarker, ownerMarker, APPRAISAL],
  };
}

async function createColleagueCaller(context, { sharedRecords, records, ownerMarker }, role) {
  const ownerRecords = await createOwnerRecords(context, sharedRecords, { role });
  const managesStock = role === 'used_sales';
  return {
    user: ownerRecords.owner,
    ownRecords: { ...sharedRecords, ...ownerRecords },
    hiddenRecords: pick(records, CUSTOMER_RECORDS, [
      'deletionRequest',
      'meeting',
      'meetingAction',
      'flag',
      'campaign',
      'failedCampaign',
      'savedReport',
    ]),
    readOnlyRecords: pick(records, 'owner', BOOKINGS, managesStock ? [] : LINKED_CARS),
    hiddenTexts: managesStock ? [ownerMarker] : [ownerMarker, APPRAISAL],
    permittedWrites: ['POST /bookings/:id/return'],
  };
}

async function createOutsideCaller(context, target, { userName, ...options }) {
  const ownRecords = await createRecordSet(context, options);
  return {
    user: ownRecords[userName],
    ownRecords,
    hiddenRecords: target.records,
    hiddenTexts: target.texts,
  };
}

const createSiblingDealerCaller = (context, target, options) =>
  createOutsideCaller(context, target, { regionId: target.records.dealer.parent_id, ...options });

export const CALLER_FACTORIES = {
  'a salesperson at the same dealer': (context, target) =>
    createColleagueCaller(context, target, 'sales'),

  'a used-car salesperson at the same dealer': (context, target) =>
    createColleagueCaller(context, target, 'used_sales'),

  'another manager at the same dealer': async (context, { records }) => ({
    user: await createColleague(context, records.manager, { role: 'manager' }),
    ownRecords: await createRecordSet(context),
    hiddenRecords: pick(records, 'savedReport'),
    readOnlyRecords: pick(records, 'flag'),
  }),

  'a salesperson at another dealer': (context, target) =>
    createSiblingDealerCaller(context, target, { userName: 'owner', role: 'sales' }),

  'a used-car salesperson at another dealer': (context, target) =>
    createSiblingDealerCaller(context, target, { userName: 'owner', role: 'used_sales' }),

  'a manager at another dealer': (context, target) =>
    createSiblingDealerCaller(context, target, { userName: 'manager' }),

  'a director of another region': (context, target) =>
    createOutsideCaller(context, target, { userName: 'director' }),

  'a national director': async (context, { records }) => ({
    user: await createUser(context, { role: 'director' }),
    ownRecords: await createRecordSet(context),
    hiddenRecords: pick(records, 'savedReport'),
    readOnlyRecords: omit(records, ACCOUNTS, 'flag', 'newsItem'),
    permittedWrites: ['POST /deletion-requests'],
  }),

  'an administrator': async (context, target) => ({
    ...(await createOutsideCaller(context, target, { userName: 'admin' })),
    hiddenRecords: omit(target.records, ACCOUNTS, 'deletionRequest'),
  }),
};
