import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { listPossibleDuplicates } from '../../src/modules/duplicates/listPossibleDuplicates.js';
import { createModel } from '../support/catalogueFactories.js';
import { createProspect, createUser, getRow } from '../support/factories.js';
import { createBooking, createVehicle } from '../support/fleetFactories.js';
import {
  closeAsDuplicate,
  createSale,
  createSalesTeam,
  fetchKpiTotals,
  insertActivity,
} from '../support/pipelineFactories.js';
import { requestProspectDeletion } from '../support/privacyFactories.js';
import { createQuote } from '../support/quoteFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

/** Creates a team whose colleague has captured the salesperson's prospect a second time. */
async function createTeamWithDuplicate(duplicateValues = {}) {
  const team = await createSalesTeam(context, { email: null });
  const values = { name: 'P. Raman', phone: team.prospect.phone, ...duplicateValues };
  return { ...team, duplicate: await createProspect(team.colleague, values) };
}

const listProspects = async (user, query) => (await user.api.get('/prospects', query)).body.items;

describe('POST /prospects/duplicate-check', () => {
  const listMatches = async (user, body) =>
    (await user.api.post('/prospects/duplicate-check', body)).body.items;

  it("returns the user's own record for a phone in another spelling", async () => {
    const { salesperson, prospect } = await createSalesTeam(context, { phone: '085 012 3456' });

    const matches = await listMatches(salesperson, { phone: '00353 (0)85-012-3456' });

    assert.deepEqual(matches, [
      { id: prospect.id, name: 'Priya Raman', status: 'new', owner_name: 'Maya Doyle' },
    ]);
  });

  it("returns only the owner's name for a colleague's record", async () => {
    const { colleague, prospect } = await createSalesTeam(context);

    const matches = await listMatches(colleague, { email: prospect.email.toUpperCase() });

    assert.deepEqual(matches, [{ id: null, name: null, status: null, owner_name: 'Maya Doyle' }]);
  });

  it("ignores another dealer's records", async () => {
    const { prospect } = await createSalesTeam(context);

    assert.deepEqual(await listMatches(await createUser(context), { phone: prospect.phone }), []);
  });

  it('ignores the record being edited', async () => {
    const { salesperson, prospect } = await createSalesTeam(context);
    const body = { phone: prospect.phone, prospect_id: prospect.id };

    assert.deepEqual(await listMatches(salesperson, body), []);
  });
});

describe('possible duplicates', () => {
  const listMarks = async (user) =>
    (await listProspects(user)).map((prospect) => prospect.is_possible_duplicate);

  it("are marked in a manager's list", async () => {
    const { manager } = await createTeamWithDuplicate();
    await createProspect(manager, { name: 'Tom Whitaker' });

    assert.deepEqual(await listMarks(manager), [false, true, true]);
  });

  it("exclude a returning buyer's new enquiry", async () => {
    const { salesperson, manager, prospect } = await createSalesTeam(context);
    await createSale(context, salesperson, prospect);
    await createProspect(salesperson, { phone: prospect.phone });

    assert.deepEqual(await listMarks(manager), [false, false]);
  });

  it('name the owner and what matches', async () => {
    const { manager, prospect } = await createTeamWithDuplicate();

    const [match] = await manager.runTransaction((transaction, user) =>
      listPossibleDuplicates(transaction, user, prospect),
    );

    assert.equal(match.owner_name, 'Conor Walsh');
    assert.deepEqual([match.has_same_phone, match.has_same_email], [true, false]);
  });
});

describe('POST /prospects/:id/close-as-duplicate', () => {
  const postClose = (user, duplicate, keptProspect) =>
    user.api.post(`/prospects/${duplicate.id}/close-as-duplicate`, {
      duplicate_of_id: keptProspect.id,
    });

  it('moves activities, quotes and bookings to the kept record', async () => {
    const { manager, colleague, prospect, duplicate } = await createTeamWithDuplicate();
    const vehicle = await createVehicle(context, manager);
    const recordsByTable = {
      activities: await insertActivity(context, duplicate),
      quotes: await createQuote(colleague, duplicate, { model_id: vehicle.model_id }),
      bookings: await createBooking(colleague, vehicle, { prospect_id: duplicate.id }),
    };

    await closeAsDuplicate(manager, duplicate, prospect);

    for (const [table, { id }] of Object.entries(recordsByTable)) {
      assert.equal((await getRow(context, table, id)).prospect_id, prospect.id, table);
    }
  });

  it("advances the kept record to the duplicate's stage", async () => {
    const { manager, colleague, prospect, duplicate } = await createTeamWithDuplicate();
    await createQuote(colleague, duplicate, { model_id: (await createModel(context)).id });

    await closeAsDuplicate(manager, duplicate, prospect);

    assert.equal((await getRow(context, 'prospects', prospect.id)).status, 'quoted');
  });

  it("makes only the kept record searchable by the duplicate's e-mail", async () => {
    const team = await createTeamWithDuplicate({ email: 'raman@example.org' });

    await closeAsDuplicate(team.manager, team.duplicate, team.prospect);

    const results = await listProspects(team.manager, { search_text: 'raman@example.org' });
    assert.deepEqual(
      results.map(({ id }) => id),
      [team.prospect.id],
    );
  });

  it("gives the kept record the duplicate's consent for their shared phone", async () => {
    const { manager, prospect, duplicate } = await createTeamWithDuplicate({ consent_sms: true });

    await closeAsDuplicate(manager, duplicate, prospect);

    assert.equal((await getRow(context, 'prospects', prospect.id)).consent_sms, true);
  });

  it('does not restore consent that the kept record withdrew later', async () => {
    const { manager, prospect, duplicate } = await createTeamWithDuplicate({ consent_sms: true });
    await manager.api.patch(`/prospects/${prospect.id}`, { consent_sms: true });
    await manager.api.patch(`/prospects/${prospect.id}`, { consent_sms: false });

    await closeAsDuplicate(manager, duplicate, prospect);

    assert.equal((await getRow(context, 'prospects', prospect.id)).consent_sms, false);
  });

  it('counts the duplicate in no KPI', async () => {
    const { manager, colleague, prospect } = await createSalesTeam(context);
    const totalsBeforeDuplicate = await fetchKpiTotals(manager);

    await closeAsDuplicate(manager, await createProspect(colleague), prospect);

    assert.deepEqual(await fetchKpiTotals(manager), totalsBeforeDuplicate);
  });

  it('closes only one of two records that are closed into each other concurrently', async () => {
    const { manager, prospect, duplicate } = await createTeamWithDuplicate();

    const responses = await Promise.all([
      postClose(manager, duplicate, prospect),
      postClose(manager, prospect, duplicate),
    ]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 422]);
  });

  it('cannot be undone by reopening', async () => {
    const { manager, prospect, duplicate } = await createTeamWithDuplicate();
    await closeAsDuplicate(manager, duplicate, prospect);

    const { body } = await manager.api.post(`/prospects/${duplicate.id}/reopen`);

    assert.equal(body.code, 'prospect_duplicate');
  });

  it('returns 422 for the record itself', async () => {
    const { manager, prospect } = await createSalesTeam(context);

    assert.equal((await postClose(manager, prospect, prospect)).status, 422);
  });

  it('returns 422 while a deletion request is pending', async () => {
    const { manager, prospect, duplicate } = await createTeamWithDuplicate();
    await requestProspectDeletion(manager, duplicate);

    assert.equal((await postClose(manager, duplicate, prospect)).body.code, 'deletion_pending');
  });

  it('returns 403 for a salesperson', async () => {
    const { colleague, prospect, duplicate } = await createTeamWithDuplicate();

    assert.equal((await postClose(colleague, duplicate, prospect)).status, 403);
  });
});

describe("a director's GET /prospects?search_text", () => {
  for (const searchText of ["o'brien 100%", 'se']) {
    it(`finds "${searchText}" only within their region`, async () => {
      const prospectValues = { name: 'Seán O’Brien 100% Vans' };
      const { prospect } = await createSalesTeam(context, prospectValues);
      await createSalesTeam(context, prospectValues);
      const dealer = await getRow(context, 'organisations', prospect.dealer_id);
      const director = await createUser(context, { role: 'director', org_id: dealer.parent_id });

      const results = await listProspects(director, { search_text: searchText });

      assert.deepEqual(
        results.map(({ id }) => id),
        [prospect.id],
      );
    });
  }
});
