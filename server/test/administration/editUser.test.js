import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { sql } from 'kysely';
import { createActivity } from '../support/activityFactories.js';
import {
  createColleague,
  createDealer,
  createProspect,
  createUser,
  getRow,
  updateRow,
} from '../support/factories.js';
import { createBooking, createVehicle } from '../support/fleetFactories.js';
import { closeAsDuplicate, createSalesTeam } from '../support/pipelineFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();
const administrator = await createUser(context, { role: 'admin' });

const patchUser = (user, changes) => administrator.api.patch(`/users/${user.id}`, changes);

const getOwnerId = async (prospect) => (await getRow(context, 'prospects', prospect.id)).owner_id;

async function createOwnerWithProspect() {
  const owner = await createUser(context);
  const successor = await createColleague(context, owner);
  return { owner, successor, prospect: await createProspect(owner) };
}

const markLost = (prospect) =>
  updateRow(context, 'prospects', prospect.id, {
    status: 'lost',
    lost_reason: 'price',
    closed_at: new Date(),
    closed_owner_id: prospect.owner_id,
  });

describe('PATCH /users/:id', () => {
  it('refuses the next request of a deactivated user', async () => {
    const user = await createUser(context);

    await patchUser(user, { active: false });

    assert.equal((await user.api.get('/me')).status, 401);
  });

  it('revives no session on reactivation', async () => {
    const user = await createUser(context);
    await patchUser(user, { active: false });

    await patchUser(user, { active: true });

    assert.equal((await user.api.get('/me')).status, 401);
  });

  it('applies a new role to the next request', async () => {
    const { successor: colleague, prospect } = await createOwnerWithProspect();

    await patchUser(colleague, { role: 'manager' });

    assert.equal((await colleague.api.get(`/prospects/${prospect.id}`)).status, 200);
  });

  it('refuses a role that does not fit the stored organisation', async () => {
    const user = await createUser(context);

    const { body } = await patchUser(user, { role: 'admin' });

    assert.deepEqual(body.field_errors, { role: 'role_not_at_level' });
  });

  it('returns the stored user for an empty body', async () => {
    const user = await createUser(context);

    const { body } = await patchUser(user, {});

    assert.equal(body.email, user.email);
  });

  it('returns 404 for an erased user', async () => {
    const user = await createUser(context, { active: false, erased_at: new Date() });

    const response = await patchUser(user, { active: true });

    assert.equal(response.status, 404);
  });
});

describe('deactivating an owner of prospects', () => {
  it('requires a successor while a prospect is open', async () => {
    const { owner } = await createOwnerWithProspect();

    const { body } = await patchUser(owner, { active: false });

    assert.deepEqual(body.field_errors, { successor_id: 'successor_required' });
  });

  it('hands open prospects to the successor', async () => {
    const { owner, successor, prospect } = await createOwnerWithProspect();

    await patchUser(owner, { active: false, successor_id: successor.id });

    assert.equal(await getOwnerId(prospect), successor.id);
  });

  it('hands planned activities to the successor', async () => {
    const { owner, successor, prospect } = await createOwnerWithProspect();
    const activity = await createActivity(owner, prospect);

    await patchUser(owner, { active: false, successor_id: successor.id });

    assert.equal((await getRow(context, 'activities', activity.id)).user_id, successor.id);
  });

  it('hands a booking with no prospect to the successor', async () => {
    const { owner, successor } = await createOwnerWithProspect();
    const booking = await createBooking(owner, await createVehicle(context, owner));

    await patchUser(owner, { active: false, successor_id: successor.id });

    assert.equal((await getRow(context, 'bookings', booking.id)).owner_id, successor.id);
  });

  it('leaves closed prospects with their owner', async () => {
    const { owner, successor } = await createOwnerWithProspect();
    const lostProspect = await createProspect(owner);
    await markLost(lostProspect);

    await patchUser(owner, { active: false, successor_id: successor.id });

    assert.equal(await getOwnerId(lostProspect), owner.id);
  });

  it('refuses a successor at another dealer', async () => {
    const { owner } = await createOwnerWithProspect();
    const otherDealerUser = await createUser(context);

    const { body } = await patchUser(owner, { active: false, successor_id: otherDealerUser.id });

    assert.deepEqual(body.field_errors, { successor_id: 'not_team_member' });
  });

  it('refuses the owner as their own successor', async () => {
    const { owner } = await createOwnerWithProspect();

    const { body } = await patchUser(owner, { active: false, successor_id: owner.id });

    assert.deepEqual(body.field_errors, { successor_id: 'successor_required' });
  });
});

describe('moving a user to another dealer', () => {
  it('hands closed prospects to the successor too', async () => {
    const { owner, successor, prospect } = await createOwnerWithProspect();
    await markLost(prospect);
    const otherDealer = await createDealer(context);

    await patchUser(owner, { org_id: otherDealer.id, successor_id: successor.id });

    assert.equal(await getOwnerId(prospect), successor.id);
  });

  it('hides their booking with no prospect from them', async () => {
    const { colleague } = await createSalesTeam(context);
    const booking = await createBooking(colleague, await createVehicle(context, colleague));

    await patchUser(colleague, { org_id: (await createDealer(context)).id });

    assert.notEqual((await getRow(context, 'bookings', booking.id)).owner_id, colleague.id);
  });

  it('hides their closed duplicate from them', async () => {
    const { colleague, manager, prospect } = await createSalesTeam(context);
    const duplicate = await createProspect(colleague);
    await closeAsDuplicate(manager, duplicate, prospect);

    await patchUser(colleague, { org_id: (await createDealer(context)).id });

    assert.equal((await colleague.api.get(`/prospects/${duplicate.id}`)).status, 404);
  });
});

describe('hand_over_records', () => {
  it('is denied to a salesperson', async () => {
    const { owner, successor } = await createOwnerWithProspect();

    const handOver = successor.runTransaction((transaction) =>
      sql`SELECT hand_over_records(${owner.id}, ${successor.id}, true)`.execute(transaction),
    );

    await assert.rejects(handOver, /permission denied/);
  });
});
