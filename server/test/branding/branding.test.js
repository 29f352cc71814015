import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import {
  deliverEmails,
  inviteUser,
  postLogo,
  readLogoFixture,
  requestPasswordLink,
} from '../support/accountFactories.js';
import { createModel } from '../support/catalogueFactories.js';
import { createApiClient } from '../support/createApiClient.js';
import { createDealer, createProspect, createUser } from '../support/factories.js';
import { createQuote } from '../support/quoteFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const NAVY = '#0B2A5B';

const context = await setUpTestContext();
const publicApi = createApiClient(context.server);
const administrator = await createUser(context, { role: 'admin' });

const putBranding = (orgId, branding) =>
  administrator.api.put(`/organisations/${orgId}/branding`, branding);

const uploadLogoId = async () => (await postLogo(administrator)).body.id;

async function getEffectiveBranding(dealer) {
  const user = await createUser(context, { org_id: dealer.id });
  return (await user.api.get('/me')).body.branding;
}

describe('PUT /organisations/:id/branding', () => {
  it('takes each value from the nearest organisation that sets it', async () => {
    const dealer = await createDealer(context);
    await putBranding(dealer.parent_id, { name: 'Aurel East', accent_colour: NAVY });

    await putBranding(dealer.id, { name: 'Northgate Motors' });

    assert.deepEqual(await getEffectiveBranding(dealer), {
      name: 'Northgate Motors',
      accent_colour: NAVY,
      logo_id: null,
    });
  });

  it('inherits a value again when it is blanked', async () => {
    const dealer = await createDealer(context, { branding: { name: 'Northgate Motors' } });

    await putBranding(dealer.id, { name: ' ' });

    assert.equal((await getEffectiveBranding(dealer)).name, 'Aurel Ireland');
  });

  for (const [field, value, errorCode] of [
    ['accent_colour', 'red;display:none', 'invalid_colour'],
    ['logo_id', randomUUID(), 'unknown_record'],
  ]) {
    it(`refuses ${field} as ${errorCode}`, async () => {
      const { body } = await putBranding(administrator.org_id, { [field]: value });

      assert.deepEqual(body.field_errors, { [field]: errorCode });
    });
  }

  it('themes the invitation e-mail', async () => {
    const dealer = await createDealer(context);
    const logoId = await uploadLogoId();
    await putBranding(dealer.id, { name: 'Quay & Co', accent_colour: NAVY, logo_id: logoId });
    const user = await inviteUser(context, administrator, { org_id: dealer.id });

    const [{ from, html }] = await deliverEmails(context, user.email);

    assert.equal(from.value[0].name, 'Quay & Co');
    assert.ok(html.includes(`/logos/${logoId}`));
    assert.ok(html.includes(`background:${NAVY};color:#FFFFFF`));
  });

  it('shows markup in the brand name as text on a public page', async () => {
    const user = await createUser(context);
    await putBranding(user.org_id, { name: '<i>Aurel</i>' });

    const { body } = await publicApi.get(await requestPasswordLink(context, user.email));

    assert.match(body, /&lt;i&gt;Aurel/);
  });

  it('puts the logo in the quote PDF', async () => {
    const user = await createUser(context);
    const model = await createModel(context);
    const quote = await createQuote(user, await createProspect(user), { model_id: model.id });

    await putBranding(user.org_id, { logo_id: await uploadLogoId() });

    assert.match((await user.api.get(`/quotes/${quote.id}/pdf`)).body, /\/Subtype \/Image/);
  });
});

describe('POST /logos', () => {
  for (const [fileName, contentType] of [
    ['logo.png', 'image/png'],
    ['logo.jpg', 'image/jpeg'],
  ]) {
    it(`makes ${fileName} public as ${contentType}`, async () => {
      const content = readLogoFixture(fileName);

      const { body } = await postLogo(administrator, content);

      const { headers, rawBody } = await publicApi.get(`/logos/${body.id}`);
      assert.deepEqual([headers['content-type'], rawBody], [contentType, content]);
    });
  }

  for (const [description, content] of [
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
    ['a truncated PNG', readLogoFixture().subarray(0, 200)],
    ['a PNG with too many pixels', readLogoFixture('oversized-logo.png')],
    ['an empty file', ''],
  ]) {
    it(`refuses ${description}`, async () => {
      const { body } = await postLogo(administrator, content);

      assert.equal(body.code, 'invalid_logo');
    });
  }

  it('returns 413 for a file over the size limit', async () => {
    const response = await postLogo(administrator, Buffer.alloc(2 * 1024 * 1024));

    assert.equal(response.status, 413);
  });

  it('returns 422 for a request with no file', async () => {
    assert.equal((await administrator.api.post('/logos', {})).status, 422);
  });

  it('returns 403 to a manager', async () => {
    const manager = await createUser(context, { role: 'manager' });

    assert.equal((await postLogo(manager)).status, 403);
  });
});
