import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import Papa from 'papaparse';
import {
  createCampaign,
  createCampaignManager,
  createRecipient,
  startCampaign,
} from '../support/campaignFactories.js';
import { createUser } from '../support/factories.js';
import { insertRecipients } from '../support/insertRecipients.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

const downloadAddressFile = (user, campaign) =>
  user.api.get(`/campaigns/${campaign.id}/addresses.csv`);

async function listExportedNames(user, campaign) {
  const { body } = await downloadAddressFile(user, campaign);
  return Papa.parse(body, { header: true, skipEmptyLines: true }).data.map((row) => row.Name);
}

describe('GET /campaigns/:id/addresses.csv', () => {
  it('writes UTF-8 with a byte order mark and quotes a multi-line address', async () => {
    const manager = await createCampaignManager(context);
    await createRecipient(manager, { name: 'Jörg Müller', postal_address: '1 Quay St\nGalway' });

    const { body } = await downloadAddressFile(
      manager,
      await startCampaign(manager, { channel: 'post' }),
    );

    assert.equal(body, '\uFEFFName,Address\r\nJörg Müller,"1 Quay St\nGalway"\r\n');
  });

  it('keeps a name that begins with "=" as text', async () => {
    const manager = await createCampaignManager(context);
    await createRecipient(manager, { name: '=1+1' });
    const campaign = await startCampaign(manager, { channel: 'post' });

    assert.deepEqual(await listExportedNames(manager, campaign), ["'=1+1"]);
  });

  it('lists one address once, however it is punctuated', async () => {
    const manager = await createCampaignManager(context);
    await createRecipient(manager, { name: 'Older record', postal_address: '2 Quay St, Galway' });
    await createRecipient(manager, { name: 'Newer record', postal_address: '2 quay st.\nGALWAY' });
    const campaign = await startCampaign(manager, { channel: 'post' });

    assert.deepEqual(await listExportedNames(manager, campaign), ['Newer record']);
  });

  it('leaves out of a later download anyone who has since withdrawn', async () => {
    const manager = await createCampaignManager(context);
    const { id } = await createRecipient(manager);
    const campaign = await startCampaign(manager, { channel: 'post' });

    await manager.api.patch(`/prospects/${id}`, { consent_post: false });

    assert.deepEqual(await listExportedNames(manager, campaign), []);
  });

  it("limits a dealer's draft to that dealer when a director downloads it", async () => {
    const manager = await createCampaignManager(context);
    const director = await createUser(context, { role: 'director' });
    await createRecipient(manager, { name: 'Own prospect' });
    await createRecipient(await createCampaignManager(context));
    const draft = await createCampaign(manager, { channel: 'post' });

    assert.deepEqual(await listExportedNames(director, draft), ['Own prospect']);
  });

  it('lists every recipient once across cursor reads', async () => {
    const manager = await createCampaignManager(context);
    await insertRecipients(context, manager, 2001);

    const names = await listExportedNames(
      manager,
      await startCampaign(manager, { channel: 'post' }),
    );

    assert.deepEqual([names.length, new Set(names).size], [2001, 2001]);
  });

  it('returns 422 for a campaign on another channel', async () => {
    const manager = await createCampaignManager(context);

    const { status } = await downloadAddressFile(manager, await createCampaign(manager));

    assert.equal(status, 422);
  });
});
