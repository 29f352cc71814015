import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { subDays } from 'date-fns';
import {
  createCampaignManager,
  createRecipient,
  generateMobileNumber,
} from '../support/campaignFactories.js';
import { createModel } from '../support/catalogueFactories.js';
import { createProspect, createRegion, createUser, updateRow } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

async function getSmsCounts(user, segment = {}) {
  const { body } = await user.api.post('/campaigns/recipient-count', { channel: 'sms', segment });
  return body;
}

const countSmsRecipients = async (user, segment) =>
  (await getSmsCounts(user, segment)).recipient_count;

async function createRecipientWithColumns(manager, columns) {
  const prospect = await createRecipient(manager);
  await updateRow(context, 'prospects', prospect.id, columns);
}

describe('POST /campaigns/recipient-count', () => {
  it('counts 2 recipients when 2 of 3 prospects consent to SMS', async () => {
    const manager = await createCampaignManager(context);
    await createRecipient(manager);
    await createRecipient(manager);
    await createRecipient(manager, { consent_sms: false });

    assert.equal(await countSmsRecipients(manager), 2);
  });

  it('gives the reason for every prospect who is left out', async () => {
    const manager = await createCampaignManager(context);
    const { phone } = await createRecipient(manager);
    await createRecipient(manager, { phone });
    await createRecipient(manager, { consent_sms: false });
    await createProspect(manager);

    assert.deepEqual(await getSmsCounts(manager), {
      recipient_count: 1,
      shared_address_count: 1,
      no_consent_count: 1,
      no_address_count: 1,
    });
  });

  it('treats a landline as no valid SMS address', async () => {
    const manager = await createCampaignManager(context);
    await createRecipient(manager, { phone: '01 234 5678' });

    const counts = await getSmsCounts(manager);

    assert.deepEqual([counts.recipient_count, counts.no_address_count], [0, 1]);
  });

  it('leaves out the prospects of another dealer', async () => {
    await createRecipient(await createCampaignManager(context));

    assert.equal(await countSmsRecipients(await createCampaignManager(context)), 0);
  });

  it('counts every dealer under a regional director', async () => {
    const region = await createRegion(context);
    const director = await createUser(context, { role: 'director', org_id: region.id });
    await createRecipient(await createCampaignManager(context, { parent_id: region.id }));
    await createRecipient(await createCampaignManager(context, { parent_id: region.id }));

    assert.equal(await countSmsRecipients(director), 2);
  });

  it('returns 403 to a salesperson', async () => {
    assert.equal((await getSmsCounts(await createUser(context))).code, 'forbidden');
  });
});

describe('segment filters', () => {
  it('filters by status', async () => {
    const manager = await createCampaignManager(context);
    await createRecipient(manager);
    await createRecipientWithColumns(manager, { status: 'quoted' });

    assert.equal(await countSmsRecipients(manager, { statuses: ['quoted', 'won'] }), 1);
  });

  it('filters by model of interest', async () => {
    const manager = await createCampaignManager(context);
    const model = await createModel(context);
    await createRecipient(manager);
    await createRecipient(manager, { model_interest_id: model.id });

    assert.equal(await countSmsRecipients(manager, { model_ids: [model.id] }), 1);
  });

  for (const [lastContact, expectedCount] of Object.entries({
    within_30_days: 1,
    over_30_days: 3,
    over_90_days: 2,
    over_180_days: 1,
    never: 1,
  })) {
    it(`filters by last_contact ${lastContact}`, async () => {
      const manager = await createCampaignManager(context);
      await createRecipient(manager);
      for (const dayCount of [29, 31, 91, 181]) {
        await createRecipientWithColumns(manager, {
          last_contacted_at: subDays(new Date(), dayCount),
        });
      }

      assert.equal(await countSmsRecipients(manager, { last_contact: lastContact }), expectedCount);
    });
  }

  it('filters by region', async () => {
    const region = await createRegion(context);
    const director = await createUser(context, { role: 'director' });
    await createRecipient(await createCampaignManager(context, { parent_id: region.id }));
    await createRecipient(await createCampaignManager(context));

    assert.equal(await countSmsRecipients(director, { region_ids: [region.id] }), 1);
  });

  it('filters by consent to another channel', async () => {
    const manager = await createCampaignManager(context);
    await createRecipient(manager);
    await createRecipient(manager, { consent_email: false });

    assert.equal(await countSmsRecipients(manager, { consent_channels: ['email'] }), 1);
  });

  it('returns 422 for an unknown filter instead of selecting everyone', async () => {
    const manager = await createCampaignManager(context);

    const error = await getSmsCounts(manager, { statusses: ['won'] });

    assert.deepEqual(error.field_errors, { segment: 'invalid' });
  });
});

describe('consent of a shared address', () => {
  it('applies a later withdrawal on a record at another dealer', async () => {
    const manager = await createCampaignManager(context);
    const otherManager = await createCampaignManager(context);
    const { phone } = await createRecipient(manager);
    const otherRecord = await createRecipient(otherManager, { phone });

    await otherManager.api.patch(`/prospects/${otherRecord.id}`, { consent_sms: false });

    assert.equal(await countSmsRecipients(manager), 0);
  });

  it('applies a later grant on a record at another dealer', async () => {
    const manager = await createCampaignManager(context);
    const { id, phone } = await createRecipient(manager);
    await manager.api.patch(`/prospects/${id}`, { consent_sms: false });

    await createRecipient(await createCampaignManager(context), { phone });

    assert.equal(await countSmsRecipients(manager), 1);
  });

  it('does not read a new record without consent as a withdrawal', async () => {
    const manager = await createCampaignManager(context);
    const { phone } = await createRecipient(manager);

    await createProspect(await createCampaignManager(context), { phone });

    assert.equal(await countSmsRecipients(manager), 1);
  });

  it('moves consent to a corrected phone number', async () => {
    const manager = await createCampaignManager(context);
    const { id } = await createRecipient(manager);

    await manager.api.patch(`/prospects/${id}`, { phone: generateMobileNumber() });

    assert.equal(await countSmsRecipients(manager), 1);
  });

  it('keeps consent when only the punctuation of a postal address changes', async () => {
    const manager = await createCampaignManager(context);
    const { id } = await createRecipient(manager, { postal_address: '7 mill lane cork' });

    await manager.api.patch(`/prospects/${id}`, { postal_address: '7 Mill Lane,\nCork' });

    assert.equal(await countSmsRecipients(manager, { consent_channels: ['post'] }), 1);
  });

  it('withdraws consent from an address when its consenting record gives it up', async () => {
    const manager = await createCampaignManager(context);
    const { id, phone } = await createRecipient(manager);
    await createProspect(manager, { phone });

    await manager.api.patch(`/prospects/${id}`, { phone: null, consent_sms: false });

    assert.equal(await countSmsRecipients(manager), 0);
  });

  it('stops marketing through any record once deletion is requested', async () => {
    const manager = await createCampaignManager(context);
    const { id, phone } = await createRecipient(manager);
    await createRecipient(manager, { phone });

    await updateRow(context, 'prospects', id, { deletion_requested_at: new Date() });

    assert.equal(await countSmsRecipients(manager), 0);
  });
});
