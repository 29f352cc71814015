import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createProspect, createUser, getRow } from '../support/factories.js';
import { createSale, createSalesTeam, insertActivity } from '../support/pipelineFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

describe('POST /prospects/reassign', () => {
  const postReassign = (user, prospects, owner) =>
    user.api.post('/prospects/reassign', {
      prospect_ids: prospects.map(({ id }) => id),
      owner_id: owner.id,
    });

  it('moves several prospects to the new owner', async () => {
    const { salesperson, manager, colleague, prospect } = await createSalesTeam(context);
    const prospects = [prospect, await createProspect(salesperson)];

    const { body } = await postReassign(manager, prospects, colleague);

    assert.equal(body.reassigned_count, 2);
    assert.equal((await colleague.api.get('/prospects')).body.items.length, 2);
  });

  it('moves open activities and leaves completed ones credited', async () => {
    const { salesperson, manager, colleague, prospect } = await createSalesTeam(context);
    const openActivity = await insertActivity(context, prospect);
    const doneActivity = await insertActivity(context, prospect, { done_at: new Date() });

    await postReassign(manager, [prospect], colleague);

    assert.equal((await getRow(context, 'activities', openActivity.id)).user_id, colleague.id);
    assert.equal((await getRow(context, 'activities', doneActivity.id)).user_id, salesperson.id);
  });

  it('leaves a past sale credited to its salesperson', async () => {
    const { salesperson, manager, colleague, prospect } = await createSalesTeam(context);
    const sale = await createSale(context, salesperson, prospect);

    await postReassign(manager, [prospect], colleague);

    assert.equal((await colleague.api.get(`/sales/${sale.id}`)).body.user_id, salesperson.id);
  });

  it('moves nothing when one prospect belongs to another dealer', async () => {
    const { salesperson, manager, colleague, prospect } = await createSalesTeam(context);
    const foreignProspect = await createProspect(await createUser(context));

    const { status } = await postReassign(manager, [prospect, foreignProspect], colleague);

    assert.equal(status, 404);
    assert.equal((await getRow(context, 'prospects', prospect.id)).owner_id, salesperson.id);
  });

  it('returns 422 for an owner at another dealer', async () => {
    const { manager, prospect } = await createSalesTeam(context);

    const { body } = await postReassign(manager, [prospect], await createUser(context));

    assert.deepEqual(body.field_errors, { owner_id: 'not_team_member' });
  });

  it('returns 403 for a salesperson', async () => {
    const { salesperson, colleague, prospect } = await createSalesTeam(context);

    assert.equal((await postReassign(salesperson, [prospect], colleague)).status, 403);
  });
});
