import { expect, test } from '../support/fixtures.js';
import { openMeetingView } from '../support/meetingSteps.js';
import {
  saveQueryStates,
  saveScreenshotFromText,
  saveScreenshotWithText,
} from '../support/screenshotSteps.js';

const DIRECTOR = { email: 'director@showlane.test' };
const MANAGER = { email: 'manager@showlane.test' };

test("a manager's Today", async ({ app }) => {
  await app.signIn(MANAGER);
  await saveScreenshotWithText(app, 'Team today', 'management-today-manager');
  await saveScreenshotFromText(app, 'Your actions', 'management-today-actions');
  await saveQueryStates(app, {
    name: 'management-team-member',
    requestPath: /\/team-members\/.+/,
    openScreen: () => app.pressButton(/^Overdue \d/),
  });
  await saveScreenshotWithText(app, 'New leads', 'management-team-member');
});

test('the daily meeting', async ({ app }) => {
  await app.signIn(MANAGER);
  await saveQueryStates(app, {
    name: 'management-meeting',
    requestPath: '/meetings/current',
    openScreen: () => app.pressButton(/^Daily meeting/),
  });
  await saveScreenshotWithText(app, 'Yesterday', 'management-meeting');

  await openMeetingView(app, 'Actions');
  await app.pressButton('Add action');
  await app.pressButton('Add to meeting');
  await saveScreenshotWithText(app, 'This is needed.', 'management-meeting-action-invalid');
  await app.fillField('What needs doing', 'Book the valet for tomorrow’s handovers');
  await app.chooseOption(/^Maya/);
  await app.pressButton('Add to meeting');
  await expect(app.getText('New action')).toBeHidden();
  await app.saveScreenshot('management-meeting-actions');

  await openMeetingView(app, 'Targets');
  await app.fillField(/^Sales target for Maya/, '-');
  await app.pressButton('Save meeting');
  await saveScreenshotWithText(app, /^Enter a whole number/, 'management-meeting-targets-invalid');

  await app.fillField(/^Sales target for Maya/, '2');
  await app.setOffline(true);
  await app.pressButton('Save meeting');
  await saveScreenshotWithText(app, /can’t be reached/, 'management-meeting-save-failed');
});

test('past meetings', async ({ app }) => {
  await app.signIn(MANAGER);
  await app.pressButton(/^Daily meeting/);
  await saveQueryStates(app, {
    name: 'management-past-meetings',
    requestPath: '/meetings',
    openScreen: () => app.pressButton('Past meetings'),
  });
  await saveScreenshotWithText(app, /^\d+ open$/, 'management-past-meetings');
  await saveQueryStates(app, {
    name: 'management-past-meeting',
    requestPath: /\/meetings\/.+/,
    openScreen: () => app.pressButton(/\d open/),
  });
  await saveScreenshotWithText(app, 'Targets set', 'management-past-meeting');
});

test("a director's Today", async ({ app }) => {
  await saveQueryStates(app, {
    name: 'management-today-director',
    requestPath: '/reports/headline',
    openScreen: () => app.signIn(DIRECTOR),
  });
  await saveScreenshotWithText(app, /^Compared with/, 'management-today-director');
  await saveQueryStates(app, {
    name: 'management-flag',
    requestPath: /\/flags\/.+/,
    openScreen: () => app.pressButton(/^Aurel Northgate/),
  });
  await saveScreenshotWithText(app, /^Average wait/, 'management-flag');
});

test('flags', async ({ app }) => {
  await app.signIn({ email: 'regional@showlane.test' });
  await saveQueryStates(app, {
    name: 'management-flags',
    requestPath: '/flags',
    openScreen: () => app.openMenuItem('Improvement flags'),
  });
  await saveScreenshotWithText(app, /^Web leads are waiting/, 'management-flags');
  await app.openTab('Done');
  await app.saveScreenshot('management-flags-done');

  await app.pressButton('Raise a flag');
  await expect(app.getText('Dealer')).toBeVisible();
  await app.pressButton('Raise flag');
  await saveScreenshotWithText(app, 'This is needed.', 'management-flag-form-invalid');
  await app.pressButton(/^Dealer/);
  await app.chooseOption('Aurel Airside');
  await app.chooseOption('Conversion');
  await app.fillField('What should change', 'Go through last month’s lost sales with the team.');
  await app.saveScreenshot('management-flag-form');
});
