import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import {
  createDealer,
  createProspect,
  createRegion,
  createUser,
  insertRow,
} from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();
const administrator = await createUser(context, { role: 'admin' });

const postOrganisation = (values) =>
  administrator.api.post('/organisations', { name: 'Midlands', level: 'region', ...values });

const patchOrganisation = (id, changes) => administrator.api.patch(`/organisations/${id}`, changes);

describe('POST /organisations', () => {
  it('puts a region under the national organisation', async () => {
    const { body } = await postOrganisation();

    assert.equal(body.parent_id, administrator.org_id);
  });

  it('gives a dealer the time zone of its region by default', async () => {
    const region = await createRegion(context, { time_zone: 'Atlantic/Canary' });

    const { body } = await postOrganisation({ level: 'dealer', parent_id: region.id });

    assert.equal(body.time_zone, 'Atlantic/Canary');
  });

  it('stores the phone number as E.164', async () => {
    const { body } = await postOrganisation({ phone: '01 555 0142' });

    assert.equal(body.phone, '+35315550142');
  });

  it('answers a repeated request with 200', async () => {
    const id = randomUUID();
    await postOrganisation({ id });

    assert.equal((await postOrganisation({ id })).status, 200);
  });

  it('requires a parent for a dealer', async () => {
    const { body } = await postOrganisation({ level: 'dealer' });

    assert.deepEqual(body.field_errors, { parent_id: 'required' });
  });

  it('refuses a dealer directly under the national organisation', async () => {
    const { body } = await postOrganisation({ level: 'dealer', parent_id: administrator.org_id });

    assert.deepEqual(body.field_errors, { parent_id: 'invalid_parent' });
  });

  for (const timeZone of ['Europe/Atlantis', '+01:00', 'CET', 'europe/dublin']) {
    it(`refuses time_zone ${timeZone}`, async () => {
      const { body } = await postOrganisation({ time_zone: timeZone });

      assert.deepEqual(body.field_errors, { time_zone: 'invalid_time_zone' });
    });
  }

  it('returns 409 on code when another organisation has it', async () => {
    const { code } = await createRegion(context, { code: randomUUID() });

    const response = await postOrganisation({ code });

    assert.equal(response.status, 409);
    assert.deepEqual(response.body.field_errors, { code: 'code_in_use' });
  });
});

describe('PATCH /organisations/:id', () => {
  it('leaves the other fields alone', async () => {
    const dealer = await createDealer(context, { postal_address: '1 Quay Street' });

    const { body } = await patchOrganisation(dealer.id, { name: 'Aurel Quays' });

    assert.deepEqual([body.name, body.postal_address], ['Aurel Quays', '1 Quay Street']);
  });

  it('shows the prospects of a moved dealer to the director of its new region', async () => {
    const salesperson = await createUser(context);
    const prospect = await createProspect(salesperson);
    const region = await createRegion(context);
    const director = await createUser(context, { role: 'director', org_id: region.id });

    await patchOrganisation(salesperson.org_id, { parent_id: region.id });

    assert.equal((await director.api.get(`/prospects/${prospect.id}`)).status, 200);
  });

  it('refuses to leave a dealer without a region', async () => {
    const dealer = await createDealer(context);

    const { body } = await patchOrganisation(dealer.id, { parent_id: null });

    assert.deepEqual(body.field_errors, { parent_id: 'invalid_parent' });
  });

  it('refuses a parent for the national organisation', async () => {
    const region = await createRegion(context);

    const { body } = await patchOrganisation(administrator.org_id, { parent_id: region.id });

    assert.deepEqual(body.field_errors, { parent_id: 'invalid_parent' });
  });

  it('returns 403 to the manager of the dealer', async () => {
    const manager = await createUser(context, { role: 'manager' });

    const response = await manager.api.patch(`/organisations/${manager.org_id}`, { name: 'Mine' });

    assert.equal(response.status, 403);
  });
});

describe('GET /organisations', () => {
  it('counts the active users of each organisation', async () => {
    const { org_id } = await createUser(context);
    await createUser(context, { org_id, active: false });

    const { body } = await administrator.api.get('/organisations', { limit: 100 });

    assert.equal(body.items.find(({ id }) => id === org_id).user_count, 1);
  });
});

describe('GET /time-zones', () => {
  it('lists IANA names', async () => {
    const { body } = await administrator.api.get('/time-zones');

    assert.ok(body.items.includes('Europe/Dublin'));
  });
});

describe('GET /today', () => {
  it('shows an administrator a failed nightly import while a later run is queued', async () => {
    const failedRun = await insertRow(context, 'reference_imports', {
      source: 'nightly',
      state: 'failed',
      finished_at: new Date(),
    });
    await insertRow(context, 'reference_imports', { source: 'manual' });

    const { body } = await administrator.api.get('/today');

    assert.equal(body.last_import.id, failedRun.id);
  });
});
