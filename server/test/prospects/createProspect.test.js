import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { MAX_NAME_LENGTH } from '@showlane/domain/validation/fields';
import { createColleague, createProspect, createUser } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

describe('POST /prospects', () => {
  it('creates a new walk-in from a name alone', async () => {
    const salesperson = await createUser(context);

    const { status, body } = await salesperson.api.post('/prospects', { name: 'Marco Bellini' });

    assert.equal(status, 201);
    assert.deepEqual([body.status, body.source, body.owner_id], ['new', 'walk_in', salesperson.id]);
  });

  it('stores a typed phone number as E.164', async () => {
    const salesperson = await createUser(context);

    const prospect = await createProspect(salesperson, { phone: '085-012 3456' });

    assert.equal(prospect.phone, '+353850123456');
  });

  it('returns 422 with an error code for each invalid field', async () => {
    const salesperson = await createUser(context);

    const { status, body } = await salesperson.api.post('/prospects', { name: ' ', phone: '12' });

    assert.equal(status, 422);
    assert.deepEqual(body.field_errors, { name: 'required', phone: 'invalid_phone' });
  });

  it('returns 422 for an unknown model_interest_id', async () => {
    const salesperson = await createUser(context);

    const { body } = await salesperson.api.post('/prospects', {
      name: 'Marco Bellini',
      model_interest_id: randomUUID(),
    });

    assert.deepEqual(body.field_errors, { model_interest_id: 'unknown_record' });
  });

  it('returns 200 with the stored record when the same user repeats an id', async () => {
    const salesperson = await createUser(context);
    const prospect = await createProspect(salesperson, { id: randomUUID() });

    const response = await salesperson.api.post('/prospects', { id: prospect.id, name: 'Changed' });

    assert.equal(response.status, 200);
    assert.deepEqual(response.body, prospect);
  });

  it('creates one record from parallel requests with one id', async () => {
    const salesperson = await createUser(context);
    const body = { id: randomUUID(), name: 'Marco Bellini' };

    const responses = await Promise.all(
      [1, 2, 3].map(() => salesperson.api.post('/prospects', body)),
    );

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 200, 201]);
  });

  it("returns 409 for the id of a colleague's prospect", async () => {
    const salesperson = await createUser(context);
    const { id } = await createProspect(await createColleague(context, salesperson));

    const response = await salesperson.api.post('/prospects', { id, name: 'Marco Bellini' });

    assert.equal(response.status, 409);
  });

  it('lets a manager create a prospect for a salesperson', async () => {
    const salesperson = await createUser(context);
    const manager = await createColleague(context, salesperson, { role: 'manager' });

    const prospect = await createProspect(manager, { owner_id: salesperson.id });

    assert.equal(prospect.owner_id, salesperson.id);
  });

  it('stores a name whose search text is 18 times as long', async () => {
    const salesperson = await createUser(context);

    const response = await salesperson.api.post('/prospects', {
      name: '\uFDFA'.repeat(MAX_NAME_LENGTH),
    });

    assert.equal(response.status, 201);
  });

  it('returns 403 when a salesperson names another owner', async () => {
    const salesperson = await createUser(context);
    const colleague = await createColleague(context, salesperson);

    const response = await salesperson.api.post('/prospects', {
      name: 'Marco Bellini',
      owner_id: colleague.id,
    });

    assert.equal(response.status, 403);
  });

  it('stores nothing when the owner is refused', async () => {
    const manager = await createUser(context, { role: 'manager' });
    const otherDealerUser = await createUser(context);

    await manager.api.post('/prospects', { name: 'Marco Bellini', owner_id: otherDealerUser.id });

    assert.deepEqual((await manager.api.get('/prospects')).body.items, []);
  });

  it('returns 422 when the owner works at another dealer', async () => {
    const manager = await createUser(context, { role: 'manager' });
    const otherDealerUser = await createUser(context);

    const { body } = await manager.api.post('/prospects', {
      name: 'Marco Bellini',
      owner_id: otherDealerUser.id,
    });

    assert.deepEqual(body.field_errors, { owner_id: 'not_team_member' });
  });
});
