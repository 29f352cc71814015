import { createProspect, createUser, getRow } from '../../server/test/support/factories.js';
import {
  createSale,
  createSalesTeam,
  fetchKpiTotals,
} from '../../server/test/support/pipelineFactories.js';
import { requestProspectDeletion } from '../../server/test/support/privacyFactories.js';
import { expect, test } from '../support/fixtures.js';

test('acceptance 12: a processed deletion blanks the prospect and keeps the sale counts', async ({
  app,
  backend,
}) => {
  const { salesperson, manager, prospect } = await createSalesTeam(backend, {
    name: 'Imelda Tierney',
    postal_address: '7 Larkspur Mews',
  });
  await createSale(backend, salesperson, prospect);
  await requestProspectDeletion(salesperson, prospect);
  const totalsBeforeErasure = await fetchKpiTotals(manager);
  await app.signIn(await createUser(backend, { role: 'admin' }));

  await app.openMenuItem('Deletion requests');
  await app.pressButton(/^Imelda Tierney/);
  await app.pressButton('Erase now');
  await app.pressButton('Erase for good');
  await app.openTab('Done');

  await expect(app.getText('Deleted customer')).toBeVisible();
  const { body: erasedProspect } = await salesperson.api.get(`/prospects/${prospect.id}`);
  expect(erasedProspect).toMatchObject({
    name: '',
    phone: null,
    email: null,
    postal_address: null,
  });
  expect(totalsBeforeErasure.sales_count).toBe(1);
  expect(await fetchKpiTotals(manager)).toEqual(totalsBeforeErasure);
});

test('a salesperson requests deletion of only the records that they confirm', async ({
  app,
  backend,
}) => {
  const { salesperson, prospect } = await createSalesTeam(backend);
  const ownRecord = await createProspect(salesperson, { name: 'Ms Raman', email: prospect.email });
  const relative = await createProspect(salesperson, { name: 'Dev Raman', phone: prospect.phone });
  await app.signIn(salesperson);
  await app.openProspect('Priya Raman');

  await app.pressButton('More actions');
  await app.pressButton('Request data deletion');
  await app.getControl('checkbox', /^Ms Raman/).click();
  await app.pressButton('Request deletion of 2 records');
  await app.pressButton('Send request');

  await expect(app.getText('Deletion requested. Marketing has stopped.')).toBeVisible();
  await expect(app.getText(/^This customer asked to be deleted/)).toBeVisible();
  expect((await getRow(backend, 'prospects', ownRecord.id)).deletion_requested_at).not.toBeNull();
  expect((await getRow(backend, 'prospects', relative.id)).deletion_requested_at).toBeNull();
});
