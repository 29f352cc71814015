import { generateMobileNumber } from '../../server/test/support/campaignFactories.js';
import { createProspect, postRecord } from '../../server/test/support/factories.js';
import { markLost } from '../../server/test/support/pipelineFactories.js';
import { requestProspectDeletion } from '../../server/test/support/privacyFactories.js';
import { expect, test } from '../support/fixtures.js';
import { saveQueryStates, saveScreenshotWithText } from '../support/screenshotSteps.js';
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
  await saveQueryStates(app, {
    name: 'privacy-prospect',
    requestPath: /.*preview.*/,
    openScreen: () => app.pressButton('Request data deletion'),
  });
  await app.getControl('checkbox', /^Mrs I. Tierney/).click();
  await app.saveScreenshot('privacy-prospect');

  await app.pressButton('Request deletion of 2 records');
  await saveScreenshotWithText(app, 'Send request', 'privacy-prospect-confirm');

  await app.pressButton('Send request');
  await expect(app.getText('Lost on price')).toBeVisible();
  await saveScreenshotWithText(
    app,
    /^This customer asked to be deleted/,
    'privacy-prospect-pending',
  );

  const request = await requestProspectDeletion(salesperson, prospect);
  const admin = await signInSeededUser(backend, 'admin@showlane.test');
  await postRecord(admin, `/deletion-requests/${request.id}/process`);
  await app.returnToForeground();
  await saveScreenshotWithText(app, /details were erased on/, 'privacy-prospect-erased');
});

test("a user's own deletion request", async ({ app }) => {
  await app.signIn({ email: 'empty@showlane.test' });
  await app.openMenuItem('Settings');
  await saveQueryStates(app, {
    name: 'privacy-account',
    requestPath: '/deletion-requests',
    openScreen: () => app.pressButton(/^Delete my data/),
  });
  await saveScreenshotWithText(app, 'Request deletion', 'privacy-account');

  await app.pressButton('Request deletion');
  await app.pressButton('Send request');
  await saveScreenshotWithText(app, /^You asked for your account/, 'privacy-account-pending');
});

test("the administrator's queue", async ({ app }) => {
  await app.signIn({ email: 'admin@showlane.test' });
  await saveQueryStates(app, {
    name: 'privacy-queue',
    requestPath: '/deletion-requests',
    openScreen: () => app.openMenuItem('Deletion requests'),
  });
  const requestRows = app.page.getByRole('button', { name: /Due \d/ }).filter({ visible: true });
  await expect(requestRows.first()).toBeVisible();
  await app.saveScreenshot('privacy-queue');

  await saveQueryStates(app, {
    name: 'privacy-request',
    requestPath: /\/deletion-requests\/.+/,
    openScreen: () => requestRows.nth(1).click(),
  });
  await saveScreenshotWithText(app, /^Who takes their/, 'privacy-request-user');

  await app.pressButton('Back');
  await requestRows.nth(2).click();
  await saveScreenshotWithText(app, 'Is this the same person?', 'privacy-request-customer');

  await app.pressButton('Erase now');
  await saveScreenshotWithText(app, 'Erase for good', 'privacy-request-confirm');
  await app.pressButton('Cancel');

  await app.pressButton('Back');
  await app.openTab('Done');
  await app.pressButton(/^Deleted customer/);
  await saveScreenshotWithText(app, 'Erased by', 'privacy-request-done');
});

test('an empty queue', async ({ app, backend }) => {
  // Other specs picture the seeded requests, so they are hidden here and not processed.
  await app.page.route(`${backend.url}/deletion-requests?*`, (route) =>
    route.fulfill({ json: { items: [], next_cursor: null } }),
  );
  await app.signIn({ email: 'admin@showlane.test' });
  await app.openMenuItem('Deletion requests');
  await saveScreenshotWithText(app, 'No pending requests', 'privacy-queue-empty');
});
