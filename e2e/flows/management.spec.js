import { createUser } from '../../server/test/support/factories.js';
import {
  createFlag,
  createManagedTeam,
  getRelativeNoon,
  insertMeetingAction,
  insertPastMeeting,
} from '../../server/test/support/managementFactories.js';
import {
  createSale,
  createSalesTeam,
  insertActivity,
} from '../../server/test/support/pipelineFactories.js';
import { expect, test } from '../support/fixtures.js';
import { openMeetingView } from '../support/meetingSteps.js';

const fetchBody = async (user, url) => (await user.api.get(url)).body;

test('the meeting shows the results of a chosen day against its targets', async ({
  app,
  backend,
}) => {
  const { manager, salesperson, prospect } = await createSalesTeam(backend);
  const targets = [{ user_id: salesperson.id, activity_count: 4 }];
  const { date } = await insertPastMeeting(backend, manager, { dayOffset: -3, targets });
  await insertActivity(backend, prospect, { done_at: getRelativeNoon(-3) });
  await app.signIn(manager);

  await app.pressButton(/^Daily meeting/);
  await app.chooseOption('Another day');
  await app.fillField('Picker value', date);
  await app.pressButton('Done');

  await expect(app.getControl('group', 'Activities: 1 of 4')).toBeVisible();
});

test('a manager with no colleagues yet has the meeting on Today', async ({ app, backend }) => {
  await app.signIn(await createUser(backend, { role: 'manager' }));

  await expect(app.getControl('button', /^Daily meeting/)).toBeVisible();
});

test('a saved meeting stores its targets and actions', async ({ app, backend }) => {
  const { manager, salesperson } = await createSalesTeam(backend);
  await app.signIn(manager);
  await app.pressButton(/^Daily meeting/);

  await openMeetingView(app, 'Targets');
  await app.fillField('Sales target for Maya Doyle', '2');
  await openMeetingView(app, 'Actions');
  await app.pressButton('Add action');
  await app.fillField('What needs doing', 'Order plates');
  await app.chooseOption('Maya Doyle');
  await app.pressButton('Add to meeting');
  await app.pressButton('Save meeting');

  await expect(app.getText(/^Held at/)).toBeVisible();
  expect(await fetchBody(manager, '/meetings/current')).toMatchObject({
    targets: [{ sales_count: null }, { user_id: salesperson.id, sales_count: 2 }],
    actions: [{ text: 'Order plates', owner_id: salesperson.id }],
  });
});

test('a salesperson ticks off an action and a flag on Today', async ({ app, backend }) => {
  const { director, manager, salesperson } = await createManagedTeam(backend);
  await insertMeetingAction(backend, await insertPastMeeting(backend, manager), salesperson);
  await createFlag(director, { target_user_id: salesperson.id });
  await app.signIn(salesperson);

  await app.pressButton('Mark done: Confirm the test drives');
  await app.pressButton('Mark done: Follow-ups on time');

  await expect
    .poll(() => fetchBody(salesperson, '/today'))
    .toMatchObject({
      meeting_actions: [{ done_at: expect.any(String) }],
      flags: [{ state: 'done' }],
    });
});

test("a manager opens a colleague's overdue follow-up from Today", async ({ app, backend }) => {
  const { manager, prospect } = await createSalesTeam(backend);
  await insertActivity(backend, prospect, { due_at: getRelativeNoon(-2) });
  await app.signIn(manager);

  await app.pressButton(/^Maya Doyle.*1 follow-up overdue/);
  await app.pressButton(/^Priya Raman.*2 days late/);

  await expect(app.getText('Timeline')).toBeVisible();
});

test('a director raises a flag against a person from Today', async ({ app, backend }) => {
  const { director } = await createManagedTeam(backend);
  await app.signIn(director);

  await app.pressButton('Raise a flag');
  await app.pressButton(/^Dealer/);
  await app.chooseOption('Aurel Northgate');
  await app.pressButton(/^For/);
  await app.chooseOption(/^Maya Doyle/);
  await app.chooseOption('Conversion');
  await app.fillField('What should change', 'Review your lost sales.');
  await app.pressButton('Raise flag');

  await expect(app.getControl('button', /^Maya Doyle Conversion/)).toBeVisible();
});

test('a director flags a dealer from process quality', async ({ app, backend }) => {
  const { director, manager, salesperson, prospect } = await createManagedTeam(backend);
  await createSale(backend, salesperson, prospect);
  await app.signIn(director);

  await app.pressButton(/^Process quality/);
  await app.pressButton(/^Aurel Northgate/);
  await expect(app.getControl('button', /^Maya Doyle/)).toBeVisible();
  await app.pressButton('Raise a flag');
  await app.chooseOption('Test-drive rate');
  await app.fillField('What should change', 'Offer every walk-in a drive.');
  await app.pressButton('Raise flag');

  await expect(app.getText('Flag raised for Aurel Northgate')).toBeVisible();
  expect((await fetchBody(manager, '/today')).flags).toMatchObject([{ area: 'test_drive_rate' }]);
});
