import { addDays } from 'date-fns/addDays';
import { createActivity } from '../../server/test/support/activityFactories.js';
import { createProspect, createUser } from '../../server/test/support/factories.js';
import { listCalendarEvents, setCalendarState } from '../support/fakeCalendarState.js';
import { expect, test } from '../support/fixtures.js';

const PENDING_MARK = 'Pending · sends when online';

async function setUpProspect(backend) {
  const salesperson = await createUser(backend);
  const prospect = await createProspect(salesperson, { phone: '085 012 3456' });
  const listActivities = async () => (await salesperson.api.get('/activities')).body.items;
  return { salesperson, prospect, listActivities };
}

async function addActivity(app) {
  await app.openProspect('Priya Raman');
  await app.pressButton('Add activity');
  await app.pressButton('Save activity');
}

test('acceptance 4: a synced activity gets a calendar event and stores its id', async ({
  app,
  backend,
  page,
}) => {
  const { salesperson, listActivities } = await setUpProspect(backend);
  await app.signIn(salesperson);

  await addActivity(app);

  await expect
    .poll(() => listCalendarEvents(page))
    .toMatchObject([{ title: 'Call · Priya Raman' }]);
  const [event] = await listCalendarEvents(page);
  await expect
    .poll(listActivities)
    .toMatchObject([{ calendar_event_id: event.id, due_at: event.startsAt }]);
});

test('acceptance 5: without calendar permission the activity saves and a toast warns', async ({
  app,
  backend,
  page,
}) => {
  const { salesperson, listActivities } = await setUpProspect(backend);
  await app.signIn(salesperson);
  await setCalendarState(page, { permissionAnswer: 'blocked' });

  await addActivity(app);

  await expect(app.getText(/Showlane has no calendar access/)).toBeVisible();
  expect(await listActivities()).toMatchObject([{ calendar_event_id: null }]);
});

test('acceptance 11: an activity added offline is pending, then sent on reconnect', async ({
  app,
  backend,
}) => {
  const { salesperson, listActivities } = await setUpProspect(backend);
  await app.signIn(salesperson);
  await app.waitUntilStored('own-open');
  await app.setOffline(true);

  await addActivity(app);
  await expect(app.getText(PENDING_MARK)).toBeVisible();
  await app.setOffline(false);

  await expect(app.getText(PENDING_MARK)).toBeHidden();
  expect(await listActivities()).toHaveLength(1);
});

test('a prospect and its activity saved offline arrive once after a restart and lost replies', async ({
  app,
  backend,
  page,
}) => {
  const salesperson = await createUser(backend);
  await app.signIn(salesperson);
  await app.setOffline(true);
  await app.pressButton('New prospect');
  await app.fillField('Name', 'Marco Bellini');
  await app.pressButton('Save prospect');
  await app.pressButton('Add activity');
  await app.pressButton('Save activity');
  await expect(app.getText(PENDING_MARK)).toBeVisible();
  await page.reload();
  await expect(app.getText('2 changes are waiting to send.')).toBeVisible();

  await app.dropNextReply('/prospects');
  await app.dropNextReply('/activities');
  await app.setOffline(false);

  await expect(app.getText(/waiting to send/)).toBeHidden({ timeout: 60_000 });
  const { body } = await salesperson.api.get('/today');
  expect([body.open_count, body.agenda_items.length]).toEqual([1, 1]);
});

test('open prospects are searchable after a cold start with no network', async ({
  app,
  backend,
  page,
}) => {
  const { salesperson } = await setUpProspect(backend);
  await createProspect(salesperson, { name: 'Tom Whitaker' });
  await app.signIn(salesperson);
  await app.waitUntilStored('own-open');
  await app.setOffline(true);
  await page.reload();

  await app.openTab('Prospects');
  await app.fillField('Name, phone or e-mail', '+353 85');

  await expect(app.getControl('radio', 'All 1')).toBeChecked();
  await expect(app.getText('Priya Raman')).toBeVisible();
});

test('completing a call plans the next step on the same sheet', async ({ app, backend }) => {
  const { salesperson, prospect, listActivities } = await setUpProspect(backend);
  await createActivity(salesperson, prospect, { due_at: '2026-01-05T10:00:00Z' });
  await app.signIn(salesperson);

  await app.pressButton('Mark done: Call, Priya Raman');
  await app.fillField('Note', 'Wants a second look');
  await app.chooseOption('Visit');
  await app.pressButton('Mark done');

  await expect.poll(listActivities).toMatchObject([
    { type: 'visit', done_at: null },
    { type: 'call', done_at: expect.any(String), note: 'Wants a second look' },
  ]);
});

test('"No answer" reschedules the call and leaves it open', async ({ app, backend }) => {
  const { salesperson, prospect, listActivities } = await setUpProspect(backend);
  await createActivity(salesperson, prospect, { due_at: '2026-01-05T10:00:00Z' });
  await app.signIn(salesperson);

  await app.pressButton('Mark done: Call, Priya Raman');
  await app.chooseOption('No answer');
  await app.pressButton('Reschedule call');

  await expect(app.getControl('button', 'Overdue 0')).toBeVisible();
  await expect.poll(listActivities).toMatchObject([{ done_at: null, no_answer_count: 1 }]);
});

test('cancelling an activity removes its calendar event', async ({ app, backend, page }) => {
  const { salesperson } = await setUpProspect(backend);
  await app.signIn(salesperson);
  await addActivity(app);

  await app.pressButton(/Call In the calendar$/);
  await app.pressButton('Cancel activity');
  await expect(app.getText('Cancel this activity?')).toBeVisible();
  await app.pressButton('Cancel activity');

  await expect(app.getText('Call cancelled')).toBeVisible();
  await expect.poll(() => listCalendarEvents(page)).toEqual([]);
});

test("Today lists tomorrow's activity as coming up", async ({ app, backend }) => {
  const { salesperson } = await setUpProspect(backend);
  await app.signIn(salesperson);

  await addActivity(app);
  await app.pressButton('Back');
  await app.openTab('Today');

  await expect(app.getText('Coming up tomorrow')).toBeVisible();
});

test('calling again before the retry is due adds no second call', async ({ app, backend }) => {
  const { salesperson, prospect, listActivities } = await setUpProspect(backend);
  await createActivity(salesperson, prospect, {
    due_at: addDays(new Date(), 2),
    no_answer_count: 1,
  });
  await app.signIn(salesperson);

  await app.pressButton('Call Priya Raman');
  await app.chooseOption('No answer');
  await app.pressButton('Reschedule call');

  await expect.poll(listActivities).toMatchObject([{ no_answer_count: 2 }]);
});

test('rescheduling an unanswered call with sync off clears calendar_event_id', async ({
  app,
  backend,
}) => {
  const { salesperson, listActivities } = await setUpProspect(backend);
  await app.signIn(salesperson);
  await addActivity(app);
  await expect(app.getControl('button', /Call In the calendar$/)).toBeVisible();

  await app.pressButton('Mark done: Call, Priya Raman');
  await app.chooseOption('No answer');
  await app.getControl('switch', /^Sync to calendar/).click();
  await app.pressButton('Reschedule call');

  await expect
    .poll(listActivities)
    .toMatchObject([{ sync_to_calendar: false, calendar_event_id: null }]);
});

test('the activity form says when the planned time has passed', async ({ app, backend }) => {
  const { salesperson } = await setUpProspect(backend);
  await app.signIn(salesperson);
  await app.openProspect('Priya Raman');
  await app.pressButton('Add activity');

  await app.pickDateTime(/^Date and time, Date/, '2020-01-06');

  await expect(app.getText('This time has already passed.')).toBeVisible();
});

test('a prospect first opened offline shows a next step beyond this week', async ({
  app,
  backend,
}) => {
  const { salesperson, prospect } = await setUpProspect(backend);
  await createActivity(salesperson, prospect, { type: 'meeting', due_at: addDays(new Date(), 10) });
  await app.signIn(salesperson);
  await app.waitUntilStored('own-open');
  await app.setOffline(true);

  await app.openProspect('Priya Raman');

  await expect(app.getText('Meeting')).toBeVisible();
});

test('Today shows a new lead while the app stays in the foreground', async ({
  app,
  backend,
  page,
}) => {
  const salesperson = await createUser(backend);
  await page.clock.install();
  await app.signIn(salesperson);
  await expect(app.getText('You have no open prospects.')).toBeVisible();
  await createProspect(salesperson);

  await page.clock.fastForward('05:00');

  await expect(app.getText('Priya Raman')).toBeVisible();
});

test('the week says which days are missing after two days offline', async ({
  app,
  backend,
  page,
}) => {
  await page.clock.install();
  await app.signIn(await createUser(backend));
  await expect(app.getText('You have no open prospects.')).toBeVisible();
  await app.setOffline(true);
  await page.clock.setSystemTime(addDays(new Date(), 2));

  await app.pressButton('Week');

  await expect(app.getText(/^Appointments after .* haven’t been loaded yet/)).toBeVisible();
});
