// A record set holds one record of every kind that a route can name, keyed as the examples expect.
import { randomUUID } from 'node:crypto';
import { issuePasswordLink } from '../../../src/modules/auth/passwordLinkService.js';
import { inviteUser, readLogoFixture } from '../../support/accountFactories.js';
import { createActivity } from '../../support/activityFactories.js';
import { createCampaign, createRecipient } from '../../support/campaignFactories.js';
import { createModel } from '../../support/catalogueFactories.js';
import {
  createDealer,
  createProspect,
  createUser,
  insertRow,
  postRecord,
} from '../../support/factories.js';
import { checkOutBooking, createBooking, createVehicle } from '../../support/fleetFactories.js';
import {
  createFlag,
  insertMeetingAction,
  insertPastMeeting,
} from '../../support/managementFactories.js';
import { createNewsItem } from '../../support/newsFactories.js';
import { requestProspectDeletion } from '../../support/privacyFactories.js';
import { createQuote } from '../../support/quoteFactories.js';
import { REPORT_DEFINITION } from '../../support/reportFactories.js';
import {
  createTradeIn,
  createUsedCar,
  reserveUsedCar,
  sellCarTo,
} from '../../support/stockFactories.js';

/** Text that no other record contains, so that finding it in a response proves a leak. */
export const generateMarker = () => `marker${randomUUID().slice(0, 8)}`;

/** Creates the records that belong to no dealer. */
export async function createNetworkRecords(context) {
  const admin = await createUser(context, { role: 'admin' });
  const account = await createUser(context);
  const linkUrl = await issuePasswordLink(context.database, context.config, {
    userId: account.id,
    purpose: 'reset',
  });
  return {
    admin,
    account,
    passwordLink: { token: linkUrl.split('/').at(-1) },
    model: await createModel(context),
    logo: await insertRow(context, 'logos', {
      content_type: 'image/png',
      content: readLogoFixture(),
    }),
    importRun: await insertRow(context, 'reference_imports', { source: 'manual' }),
  };
}

/** Creates a dealer and the records that its team shares. Their free text is `marker`. */
export async function createDealerRecords(
  context,
  { admin, model },
  { marker = generateMarker(), regionId, appraisal } = {},
) {
  const dealer = await createDealer(context, { parent_id: regionId });
  const manager = await createUser(context, { role: 'manager', org_id: dealer.id });
  return {
    dealer,
    manager,
    director: await createUser(context, { role: 'director', org_id: dealer.parent_id }),
    invitedUser: await inviteUser(context, admin, { org_id: dealer.id }),
    vehicle: await createVehicle(context, manager, { model_id: model.id }),
    usedCar: await createUsedCar(manager, { model: marker, appraisal }),
    meeting: await insertPastMeeting(context, manager, { dayOffset: 0 }),
    campaign: await createCampaign(manager, { name: marker, channel: 'post' }),
    failedCampaign: await insertRow(context, 'marketing_campaigns', {
      org_id: dealer.id,
      created_by: manager.id,
      name: marker,
      channel: 'sms',
      state: 'failed',
      failed_count: 1,
    }),
    newsItem: await createNewsItem(manager, { title: marker }),
    savedReport: await postRecord(manager, '/saved-reports', {
      ...REPORT_DEFINITION,
      name: marker,
    }),
  };
}

async function createDealRecords({ manager, model, owner, prospect }, marker) {
  const buyer = await createRecipient(owner, { name: marker });
  const soldCar = await createUsedCar(manager);
  return {
    buyer,
    soldCar,
    sale: (await sellCarTo(owner, soldCar, buyer)).sale,
    quote: await createQuote(owner, prospect, { model_id: model.id, trade_in_description: marker }),
    tradeIn: await createTradeIn(owner, prospect),
    reservedCar: await reserveUsedCar(owner, await createUsedCar(manager), prospect),
  };
}

async function createBookingRecords(context, { model, owner, prospect }, marker) {
  const bookedVehicle = await createVehicle(context, owner, { model_id: model.id });
  const courtesyCar = await createVehicle(context, owner, { model_id: model.id, kind: 'courtesy' });
  const loan = await createBooking(owner, courtesyCar, { customer_name: marker });
  return {
    bookedVehicle,
    booking: await createBooking(owner, bookedVehicle, { prospect_id: prospect.id }),
    checkedOutBooking: await checkOutBooking(owner, loan),
  };
}

/** Creates an `owner` at the dealer of `records`, and what they own. Its free text is `marker`. */
export async function createOwnerRecords(
  context,
  records,
  { marker = generateMarker(), role } = {},
) {
  const { dealer, director, meeting, failedCampaign } = records;
  const owner = await createUser(context, { role, org_id: dealer.id });
  const prospect = await createRecipient(owner, { name: marker, email: `${marker}@example.com` });
  return {
    owner,
    prospect,
    activity: await createActivity(owner, prospect, { note: marker }),
    deletionRequest: await requestProspectDeletion(
      owner,
      await createProspect(owner, { phone: prospect.phone }),
    ),
    meetingAction: await insertMeetingAction(context, meeting, owner, { text: marker }),
    flag: await createFlag(director, { target_user_id: owner.id, note: marker }),
    message: await insertRow(context, 'messages', {
      campaign_id: failedCampaign.id,
      prospect_id: prospect.id,
      channel: 'sms',
      state: 'failed',
    }),
    ...(await createDealRecords({ ...records, owner, prospect }, marker)),
    ...(await createBookingRecords(context, { ...records, owner, prospect }, marker)),
  };
}

/** Creates a complete record set at a new dealer. `role` is that of its owner. */
export async function createRecordSet(context, { role, regionId } = {}) {
  const networkRecords = await createNetworkRecords(context);
  const records = {
    ...networkRecords,
    ...(await createDealerRecords(context, networkRecords, { regionId })),
  };
  return { ...records, ...(await createOwnerRecords(context, records, { role })) };
}
