import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { differenceInHours, subDays } from 'date-fns';
import { enqueueJob } from '../../src/jobs/enqueueJob.js';
import { getPrivacyToday } from '../../src/modules/privacy/getPrivacyToday.js';
import { createCampaignManager, createRecipient } from '../support/campaignFactories.js';
import { createProspect, createUser, getRow, updateRow } from '../support/factories.js';
import { createSalesTeam } from '../support/pipelineFactories.js';
import { requestAccountDeletion, requestProspectDeletion } from '../support/privacyFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

// The only administrator in this file's database.
const admin = await createUser(context, { role: 'admin' });

const postRequest = (user, kind, subject) =>
  user.api.post('/deletion-requests', { subject_kind: kind, subject_id: subject.id });

const backdateRequest = (request, dayCount) =>
  updateRow(context, 'deletion_requests', request.id, {
    requested_at: subDays(new Date(), dayCount),
  });

describe('POST /deletion-requests', () => {
  it('creates a pending request that is due in 30 days', async () => {
    const { salesperson, prospect } = await createSalesTeam(context);

    const { status, body } = await postRequest(salesperson, 'prospect', prospect);

    assert.deepEqual([status, body.state], [201, 'pending']);
    assert.equal(differenceInHours(body.due_at, body.requested_at), 30 * 24);
  });

  it('creates one request when two users raise it concurrently', async () => {
    const { salesperson, prospect } = await createSalesTeam(context);
    const director = await createUser(context, { role: 'director' });

    const responses = await Promise.all(
      [salesperson, director].map((user) => postRequest(user, 'prospect', prospect)),
    );

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 201]);
  });

  it('stops marketing to the same phone at another dealer', async () => {
    const { salesperson, prospect } = await createSalesTeam(context, { consent_sms: true });
    const otherManager = await createCampaignManager(context);
    await createRecipient(otherManager, { phone: prospect.phone });
    await createRecipient(otherManager);

    await requestProspectDeletion(salesperson, prospect);

    const query = { channel: 'sms', segment: {} };
    const { body } = await otherManager.api.post('/campaigns/recipient-count', query);
    assert.equal(body.recipient_count, 1);
  });

  it("returns 404 for a colleague's prospect", async () => {
    const { colleague, prospect } = await createSalesTeam(context);

    assert.equal((await postRequest(colleague, 'prospect', prospect)).status, 404);
  });

  it("returns 403 for another user's account", async () => {
    const { salesperson, manager } = await createSalesTeam(context);

    assert.equal((await postRequest(manager, 'user', salesperson)).status, 403);
  });

  it('returns 422 for the last administrator', async () => {
    assert.equal((await postRequest(admin, 'user', admin)).body.code, 'last_administrator');
  });
});

describe('related records', () => {
  it('offered to staff are those they can see with the same phone or e-mail', async () => {
    const { salesperson, colleague, prospect } = await createSalesTeam(context);
    await createProspect(salesperson, { name: 'Same e-mail', email: prospect.email });
    await createProspect(salesperson, { name: 'Unrelated' });
    await createProspect(colleague, { name: 'Not visible', phone: prospect.phone });

    const { body } = await salesperson.api.get(`/prospects/${prospect.id}/deletion-preview`);

    assert.deepEqual(
      body.related_records.map(({ name }) => name),
      ['Same e-mail'],
    );
  });

  async function createRequestWithForeignRecord() {
    const { salesperson, prospect } = await createSalesTeam(context);
    const otherUser = await createUser(context);
    return {
      foreignRecord: await createProspect(otherUser, { phone: prospect.phone }),
      request: await requestProspectDeletion(salesperson, prospect),
    };
  }

  const postRelatedRequest = (request, prospect) =>
    admin.api.post(`/deletion-requests/${request.id}/related-requests`, {
      prospect_id: prospect.id,
    });

  it('offered to the administrator span every dealer and carry no name', async () => {
    const { request, foreignRecord } = await createRequestWithForeignRecord();

    const { body } = await admin.api.get(`/deletion-requests/${request.id}`);

    const [record] = body.related_records;
    assert.equal(record.id, foreignRecord.id);
    assert.deepEqual([record.has_same_name, record.name], [true, undefined]);
  });

  it('get a request of their own when the administrator confirms them', async () => {
    const { request, foreignRecord } = await createRequestWithForeignRecord();

    const { status, body } = await postRelatedRequest(request, foreignRecord);

    assert.deepEqual([status, body.subject_id], [201, foreignRecord.id]);
  });

  it('are the only prospects for which the administrator can raise a request', async () => {
    const { request } = await createRequestWithForeignRecord();
    const { prospect: unrelatedProspect } = await createSalesTeam(context);

    assert.equal((await postRelatedRequest(request, unrelatedProspect)).status, 422);
    assert.equal((await postRequest(admin, 'prospect', unrelatedProspect)).status, 403);
  });
});

describe('the queue', () => {
  it("starts with the earliest due request on the administrator's Today", async () => {
    const { salesperson, prospect } = await createSalesTeam(context, { name: 'Earliest Due' });
    await backdateRequest(await requestProspectDeletion(salesperson, prospect), 400);

    const today = await admin.runTransaction(getPrivacyToday);

    assert.equal(today.pending_deletions[0].subject_name, 'Earliest Due');
  });

  it('shows staff only their own account and their own prospects', async () => {
    const { salesperson, colleague, prospect } = await createSalesTeam(context);
    await requestProspectDeletion(salesperson, prospect);
    await requestAccountDeletion(salesperson);
    const ownRequest = await requestAccountDeletion(colleague);

    const { body } = await colleague.api.get('/deletion-requests');

    assert.deepEqual(body.items, [ownRequest]);
  });

  it('cannot be processed by a manager', async () => {
    const { manager, prospect } = await createSalesTeam(context);
    const request = await requestProspectDeletion(manager, prospect);

    assert.equal((await manager.api.post(`/deletion-requests/${request.id}/process`)).status, 403);
  });
});

describe('the daily job', () => {
  for (const [ageInDays, expectedState] of [
    [13, 'pending'],
    [15, 'done'],
  ]) {
    it(`leaves a request of ${ageInDays} days ${expectedState}`, async () => {
      const { salesperson, prospect } = await createSalesTeam(context);
      const requests = [
        await requestProspectDeletion(salesperson, prospect),
        await requestAccountDeletion(salesperson),
      ];
      for (const request of requests) await backdateRequest(request, ageInDays);

      await enqueueJob(context.database, { taskName: 'process_deletions' });
      await context.runQueuedJobs();

      for (const { id } of requests) {
        assert.equal((await getRow(context, 'deletion_requests', id)).state, expectedState);
      }
    });
  }
});
