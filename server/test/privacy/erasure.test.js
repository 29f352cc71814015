import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { subDays } from 'date-fns';
import { getPrivacyToday } from '../../src/modules/privacy/getPrivacyToday.js';
import {
  createCampaignManager,
  createRecipient,
  startCampaign,
} from '../support/campaignFactories.js';
import { createColleague, createProspect, createUser, getRow } from '../support/factories.js';
import { findColumnsContaining } from '../support/findColumnsContaining.js';
import { createBooking, createVehicle } from '../support/fleetFactories.js';
import {
  createFlag,
  insertMeetingAction,
  insertPastMeeting,
} from '../support/managementFactories.js';
import {
  closeAsDuplicate,
  createSale,
  createSalesTeam,
  fetchKpiTotals,
  insertActivity,
} from '../support/pipelineFactories.js';
import {
  eraseProspect,
  processDeletion,
  requestAccountDeletion,
} from '../support/privacyFactories.js';
import { createQuote } from '../support/quoteFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';
import { createUsedCar, fetchUsedCar, reserveUsedCar } from '../support/stockFactories.js';

const context = await setUpTestContext();

/** Writes `text` into a meeting action and an improvement flag at the manager's dealer. */
async function createMentions(manager, text) {
  await insertMeetingAction(context, await insertPastMeeting(context, manager), manager, { text });
  const director = await createUser(context, { role: 'director' });
  await createFlag(director, { target_org_id: manager.org_id, note: text });
}

/** Creates a prospect with `details`, and every kind of record that can hold a copy of them. */
async function createProspectWithHistory(manager, details) {
  const prospect = await createRecipient(manager, details);
  await closeAsDuplicate(manager, await createRecipient(manager, details), prospect);
  const note = `Reach ${details.name} on ${details.phone} or ${details.email}`;
  await insertActivity(context, prospect, { note });
  await insertActivity(context, await createProspect(manager), { note });
  await createMentions(manager, note);

  const vehicle = await createVehicle(context, manager);
  await createBooking(manager, vehicle, { prospect_id: prospect.id });
  await createBooking(manager, await createVehicle(context, manager, { kind: 'courtesy' }), {
    customer_name: details.name,
    customer_phone: details.phone,
  });
  await createQuote(manager, prospect, {
    model_id: vehicle.model_id,
    trade_in_allowance: '1000',
    trade_in_description: `${details.name}’s Golf`,
  });

  for (const channel of ['email', 'sms', 'post']) await startCampaign(manager, { channel });
  await context.runQueuedJobs();
  await startCampaign(manager, { channel: 'sms' });
  return prospect;
}

describe('erasing a prospect', () => {
  it('leaves their name, phone, e-mail and address in no text or JSON column', async () => {
    const manager = await createCampaignManager(context);
    const prospect = await createProspectWithHistory(manager, {
      name: 'Zenobia Quillfeather',
      phone: '086 555 0142',
      email: 'zq.private@example.com',
      postal_address: '7 Larkspur Mews',
    });
    const terms = ['Zenobia', 'Quillfeather', '865550142', '555 0142', 'zq.private', 'Larkspur'];
    assert.ok((await findColumnsContaining(context, terms)).includes('bookings.customer_name'));

    await eraseProspect(context, manager, prospect);

    assert.deepEqual(await findColumnsContaining(context, terms), []);
  });

  it('changes no KPI', async () => {
    const { salesperson, manager, prospect } = await createSalesTeam(context);
    await createSale(context, salesperson, prospect);
    const openProspect = await createProspect(salesperson);
    const vehicle = await createVehicle(context, manager);
    await createBooking(salesperson, vehicle, { prospect_id: openProspect.id });
    await createQuote(salesperson, openProspect, { model_id: vehicle.model_id });
    await insertActivity(context, openProspect, { done_at: new Date() });
    await insertActivity(context, openProspect, { due_at: subDays(new Date(), 3) });
    const totalsBeforeErasure = await fetchKpiTotals(manager);

    await eraseProspect(context, salesperson, prospect);
    await eraseProspect(context, salesperson, openProspect);

    assert.equal(totalsBeforeErasure.sales_amount, '20000.00');
    assert.deepEqual(await fetchKpiTotals(manager), totalsBeforeErasure);
  });

  it('leaves an unconfirmed record with the same phone alone', async () => {
    const { salesperson, prospect } = await createSalesTeam(context);
    const relative = await createProspect(salesperson, { name: 'Dev', phone: prospect.phone });

    await eraseProspect(context, salesperson, prospect);

    assert.equal((await getRow(context, 'prospects', relative.id)).name, 'Dev');
  });

  it('leaves the notes of a namesake alone', async () => {
    const { salesperson, prospect } = await createSalesTeam(context);
    const namesake = await createProspect(salesperson, { name: prospect.name });
    const activity = await insertActivity(context, namesake, { note: `${namesake.name} called` });

    await eraseProspect(context, salesperson, prospect);

    assert.equal((await getRow(context, 'activities', activity.id)).note, activity.note);
  });

  it('treats pattern characters in their name as plain text', async () => {
    const { manager, prospect } = await createSalesTeam(context, { name: 'A+ Vans (Cork' });
    const meeting = await insertPastMeeting(context, manager);
    const text = 'Visit a+ vans (cork and AA Vans';
    const action = await insertMeetingAction(context, meeting, manager, { text });

    await eraseProspect(context, manager, prospect);

    assert.equal((await getRow(context, 'meeting_actions', action.id)).text, 'Visit … and AA Vans');
  });

  it('leaves an ordinary word alone when it is also their only name', async () => {
    const { manager, prospect } = await createSalesTeam(context, { name: 'Will' });
    const meeting = await insertPastMeeting(context, manager);
    const text = 'Maya will call Will';
    const action = await insertMeetingAction(context, meeting, manager, { text });

    await eraseProspect(context, manager, prospect);

    assert.equal((await getRow(context, 'meeting_actions', action.id)).text, 'Maya will call …');
  });

  it('cancels their open activities', async () => {
    const { salesperson, prospect } = await createSalesTeam(context);
    const activity = await insertActivity(context, prospect);

    await eraseProspect(context, salesperson, prospect);

    assert.ok((await getRow(context, 'activities', activity.id)).cancelled_at);
  });

  it('releases their reserved car', async () => {
    const { salesperson, manager, prospect } = await createSalesTeam(context);
    const car = await reserveUsedCar(salesperson, await createUsedCar(manager), prospect);

    await eraseProspect(context, salesperson, prospect);

    assert.equal((await fetchUsedCar(manager, car)).status, 'in_stock');
  });

  it('is not repeated when the request is processed again', async () => {
    const { salesperson, prospect } = await createSalesTeam(context);
    const processedRequest = await eraseProspect(context, salesperson, prospect);

    assert.deepEqual(await processDeletion(context, processedRequest), processedRequest);
  });
});

describe('an erased prospect', () => {
  async function createErasedProspect() {
    const team = await createSalesTeam(context);
    await eraseProspect(context, team.salesperson, team.prospect);
    return team;
  }

  it('answers 410 to a queued edit', async () => {
    const { salesperson, prospect } = await createErasedProspect();

    const response = await salesperson.api.patch(`/prospects/${prospect.id}`, { name: 'Priya' });

    assert.equal(response.status, 410);
  });

  it('is not restored by a replayed create', async () => {
    const { salesperson, prospect } = await createErasedProspect();

    await salesperson.api.post('/prospects', { id: prospect.id, name: prospect.name });

    assert.equal((await getRow(context, 'prospects', prospect.id)).name, '');
  });

  it('leaves the list if it was open', async () => {
    const { salesperson } = await createErasedProspect();

    const { body } = await salesperson.api.get('/prospects');

    assert.deepEqual([body.items, body.status_counts], [[], {}]);
  });

  it('is in erased_prospect_ids only for users who can see it', async () => {
    const { salesperson, colleague, prospect } = await createErasedProspect();

    const [ownerToday, colleagueToday] = await Promise.all(
      [salesperson, colleague].map((user) => user.runTransaction(getPrivacyToday)),
    );

    assert.deepEqual(ownerToday.erased_prospect_ids, [prospect.id]);
    assert.deepEqual(colleagueToday.erased_prospect_ids, []);
  });
});

describe('erasing a user', () => {
  const eraseUser = async (user, body) =>
    processDeletion(context, await requestAccountDeletion(user), body);

  it('leaves their name and e-mail in no text or JSON column', async () => {
    const { manager } = await createSalesTeam(context);
    const user = await createColleague(context, manager, { name: 'Barnaby Thistlewood' });
    await createSale(context, user, await createProspect(user));
    await createMentions(manager, `Coach ${user.name} (${user.email})`);

    await eraseUser(user);

    assert.deepEqual(await findColumnsContaining(context, ['Thistlewood', user.email]), []);
  });

  it('ends their session', async () => {
    const user = await createUser(context);

    await eraseUser(user);

    assert.equal((await user.api.get('/me')).status, 401);
  });

  it('gives their open prospects to the chosen successor', async () => {
    const { salesperson, colleague, prospect } = await createSalesTeam(context);

    await eraseUser(salesperson, { successor_id: colleague.id });

    assert.equal((await getRow(context, 'prospects', prospect.id)).owner_id, colleague.id);
  });

  it('gives their open prospects to the manager by default', async () => {
    const { salesperson, manager, prospect } = await createSalesTeam(context);

    await eraseUser(salesperson);

    assert.equal((await getRow(context, 'prospects', prospect.id)).owner_id, manager.id);
  });

  it('succeeds when their dealer has no possible successor', async () => {
    const user = await createUser(context);
    await createProspect(user);

    assert.equal((await eraseUser(user)).state, 'done');
  });

  it('keeps their sales in the KPIs', async () => {
    const { salesperson, manager, prospect } = await createSalesTeam(context);
    await createSale(context, salesperson, prospect);
    const totalsBeforeErasure = await fetchKpiTotals(manager);

    await eraseUser(salesperson);

    assert.deepEqual(await fetchKpiTotals(manager), totalsBeforeErasure);
  });
});
