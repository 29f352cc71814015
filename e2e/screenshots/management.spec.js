import { createRegion, createUser } from '../../server/test/support/factories.js';
import { expect, test } from '../support/fixtures.js';

const DIRECTOR = { email: 'director@showlane.test' };
const MANAGER = { email: 'manager@showlane.test' };

async function captureWhenVisible(app, text, name) {
  await expect(app.getText(text)).toBeVisible();
  await app.saveScreenshot(`management-${name}`);
}

async function captureSection(app, title, name) {
  await app.getText(title).evaluate((heading) => heading.scrollIntoView());
  await app.saveScreenshot(`management-${name}`);
}

test("a manager's Today and the daily meeting", async ({ app }) => {
  await app.signIn(MANAGER);
  await captureWhenVisible(app, 'Team today', 'today-manager');
  await captureSection(app, 'Your actions', 'today-actions');
  await app.pressButton(/^Maya/);
  await captureWhenVisible(app, 'New leads', 'today-team-member');
  await app.pressButton('Back');

  await app.pressButton(/^Daily meeting/);
  await captureWhenVisible(app, 'Whole team', 'meeting');
  await app.pressButton('Add action');
  await app.fillField('What needs doing', 'Book the valet for tomorrow’s handovers');
  await app.chooseOption(/^Maya/);
  await captureWhenVisible(app, 'New action', 'meeting-action-form');
  await app.pressButton('Add to meeting');
  await expect(app.getText('New action')).toBeHidden();
  await captureSection(app, 'Actions', 'meeting-actions');
  await app.fillField(/^Sales target for Maya/, '-');
  await app.pressButton('Save meeting');
  await captureSection(app, 'Today’s targets', 'meeting-targets');

  await app.pressButton('Past meetings');
  await captureWhenVisible(app, '1 open', 'past-meetings');
  await app.pressButton(/1 open$/);
  await captureWhenVisible(app, 'Targets set', 'past-meeting');
});

test("a director's Today and flags", async ({ app }) => {
  await app.signIn(DIRECTOR);
  await captureWhenVisible(app, 'Open flags', 'today-director');
  await app.pressButton(/^Aurel Northgate/);
  await captureWhenVisible(app, 'See the figures', 'flag');
  await app.pressButton('Back');
  await app.openMenuItem('Improvement flags');
  await captureWhenVisible(app, 'Done', 'flags');
  await app.pressButton('Raise a flag');
  await app.pressButton('Raise flag');
  await captureWhenVisible(app, 'This is needed.', 'flag-form');
});

test('a new dealer', async ({ app, backend }) => {
  await app.signIn(await createUser(backend, { role: 'manager' }));
  await app.pressButton(/^Daily meeting/);
  await captureWhenVisible(app, 'Whole team', 'empty-meeting');
  await app.pressButton('Past meetings');
  await captureWhenVisible(app, 'No meetings yet', 'empty-past-meetings');
  await app.pressButton('Back');
  await app.setOffline(true);
  await app.pressButton('Save meeting');
  await captureWhenVisible(app, /can’t be reached/, 'offline-meeting');
});

test('a new region whose figures fail to load', async ({ app, backend }) => {
  const region = await createRegion(backend, { name: 'Midlands' });
  await app.failRequests('/reports/headline');
  await app.signIn(await createUser(backend, { role: 'director', org_id: region.id }));
  await captureWhenVisible(app, 'Couldn’t load the figures.', 'error-today-director');
  await app.openMenuItem('Improvement flags');
  await captureWhenVisible(app, 'No open flags', 'empty-flags');
});

test("a director's figures while they load", async ({ app }) => {
  await app.stallRequests('/reports/headline');
  await app.signIn(DIRECTOR);
  await expect(app.getText('Open flags')).toBeVisible();
  await app.saveScreenshot('management-loading-today-director', { isLoading: true });
});
