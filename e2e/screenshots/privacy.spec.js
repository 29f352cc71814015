import { generateMobileNumber } from '../../server/test/support/campaignFactories.js';
import { createProspect, postRecord } from '../../server/test/support/factories.js';
import { markLost } from '../../server/test/support/pipelineFactories.js';
import { requestProspectDeletion } from '../../server/test/support/privacyFactories.js';
import { expect, test } from '../support/fixtures.js';
import { signInSeededUser } from '../support/signInSeededUser.js';

test("a customer's deletion, from request to erasure", async ({ app, backend }) => {
  const salesperson = await signInSeededUser(backend, 'sales2@showlane.test');
  const phone = generateMobileNumber();
  const prospect = await createProspect(salesperson, { name: 'Imelda Tierney', phone });
  await markLost(salesperson, prospect);
  await createProspect(salesperson, { name: 'Mrs I. Tierney', phone });
  await createProspect(salesperson, { name: 'Hugh Tierney', phone });
  await app.signIn(salesperson);
  await app.openTab('Prospects');
  await app.chooseOption(/^Lost/);
  await app.pressButton(/^Imelda Tierney/);

  await app.pressButton('More actions');
  await app.pressButton('Request data deletion');
  await app.getControl('checkbox', /^Mrs I. Tierney/).click();
  await app.saveScreenshot('privacy-prospect');

  await app.pressButton('Request deletion of 2 records');
  await expect(app.getControl('button', 'Send request')).toBeVisible();
  await app.saveScreenshot('privacy-prospect-confirm');

  await app.pressButton('Send request');
  await expect(app.getText('Lost on price')).toBeVisible();
  await expect(app.getText(/^This customer asked to be deleted/)).toBeVisible();
  await app.saveScreenshot('privacy-prospect-pending');

  const request = await requestProspectDeletion(salesperson, prospect);
  const admin = await signInSeededUser(backend, 'admin@showlane.test');
  await postRecord(admin, `/deletion-requests/${request.id}/process`);
  await app.returnToForeground();
  await expect(app.getText(/details were erased on/)).toBeVisible();
  await app.saveScreenshot('privacy-prospect-erased');
});

test("a user's own deletion request", async ({ app }) => {
  await app.signIn({ email: 'empty@showlane.test' });
  await app.openMenuItem('Settings');
  await app.pressButton(/^Delete my data/);
  await expect(app.getControl('button', 'Request deletion')).toBeVisible();
  await app.saveScreenshot('privacy-account');

  await app.pressButton('Request deletion');
  await app.pressButton('Send request');
  await expect(app.getText(/^You asked for your account/)).toBeVisible();
  await app.saveScreenshot('privacy-account-pending');
});

test("the administrator's queue", async ({ app }) => {
  await app.signIn({ email: 'admin@showlane.test' });
  await app.openMenuItem('Deletion requests');
  const requestRows = app.page.getByRole('button', { name: /Due \d/ }).filter({ visible: true });
  await expect(requestRows.first()).toBeVisible();
  await app.saveScreenshot('privacy-queue');

  await requestRows.nth(1).click();
  await expect(app.getText(/^Who takes their/)).toBeVisible();
  await app.saveScreenshot('privacy-request-user');

  await app.pressButton('Back');
  await requestRows.nth(2).click();
  await expect(app.getText('Is this the same person?')).toBeVisible();
  await app.saveScreenshot('privacy-request-customer');

  await app.pressButton('Add');
  await app.pressButton('Add to the queue');
  await expect(app.getText('Is this the same person?')).toBeHidden();
  await app.pressButton('Erase now');
  await expect(app.getControl('button', 'Erase for good')).toBeVisible();
  await app.saveScreenshot('privacy-request-confirm');
  await app.pressButton('Cancel');

  await app.pressButton('Back');
  await app.openTab('Done');
  await app.pressButton(/^Deleted customer/);
  await expect(app.getText('Erased by')).toBeVisible();
  await app.saveScreenshot('privacy-request-done');
});

test('the queue while offline', async ({ app }) => {
  await app.signIn({ email: 'admin@showlane.test' });
  await app.setOffline(true);
  await app.openMenuItem('Deletion requests');
  await expect(app.getText('This needs a connection')).toBeVisible();
  await app.saveScreenshot('privacy-queue-offline');
});
