import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createColleague, createProspect, createUser, updateRow } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

async function createEditableProspect(values) {
  const salesperson = await createUser(context);
  const prospect = await createProspect(salesperson, values);
  const patchProspect = (body) => salesperson.api.patch(`/prospects/${prospect.id}`, body);
  return { salesperson, prospect, patchProspect };
}

const listConsentChanges = (prospect) =>
  context.database
    .selectFrom('consent_changes')
    .select(['address', 'granted', 'user_id'])
    .where('prospect_id', '=', prospect.id)
    .orderBy('id')
    .execute();

describe('PATCH /prospects/:id', () => {
  it('leaves fields that the request omits unchanged', async () => {
    const { patchProspect } = await createEditableProspect({
      source: 'web',
      email: 'priya@example.com',
      consent_email: true,
    });

    const { body } = await patchProspect({ name: 'Priya Nair' });

    assert.deepEqual([body.name, body.source, body.consent_email], ['Priya Nair', 'web', true]);
  });

  it('returns 409 with the stored record when previous_values is stale', async () => {
    const { patchProspect } = await createEditableProspect({ name: 'Original' });
    await patchProspect({ name: 'From the tablet' });

    const { status, body } = await patchProspect({
      name: 'From the phone',
      previous_values: { name: 'Original' },
    });

    assert.equal(status, 409);
    assert.equal(body.record.name, 'From the tablet');
  });

  it('accepts a repeat of an edit that was already applied', async () => {
    const { patchProspect } = await createEditableProspect({ name: 'Original' });
    const edit = { name: 'Edited', previous_values: { name: 'Original' } };
    await patchProspect(edit);

    const response = await patchProspect(edit);

    assert.equal(response.status, 200);
  });

  it('refuses to remove an address that a consent needs', async () => {
    const { patchProspect } = await createEditableProspect({
      phone: '0850123456',
      consent_sms: true,
    });

    const { body } = await patchProspect({ phone: null });

    assert.deepEqual(body.field_errors, { phone: 'required_for_consent' });
  });

  it('records who gave and withdrew a consent', async () => {
    const { salesperson, prospect, patchProspect } = await createEditableProspect({
      email: 'priya@example.com',
      consent_email: true,
    });

    await patchProspect({ consent_email: false });

    assert.deepEqual(await listConsentChanges(prospect), [
      { address: 'priya@example.com', granted: true, user_id: salesperson.id },
      { address: 'priya@example.com', granted: false, user_id: salesperson.id },
    ]);
  });

  it("returns 404 for a colleague's prospect", async () => {
    const { salesperson, prospect } = await createEditableProspect();
    const colleague = await createColleague(context, salesperson);

    const response = await colleague.api.patch(`/prospects/${prospect.id}`, { name: 'Edited' });

    assert.equal(response.status, 404);
  });

  it('returns 410 for an erased prospect', async () => {
    const { prospect, patchProspect } = await createEditableProspect();
    await updateRow(context, 'prospects', prospect.id, { erased_at: new Date() });

    const response = await patchProspect({ name: 'Restored' });

    assert.equal(response.status, 410);
  });
});
