import {
  createColleague,
  createProspect,
  createUser,
  updateRow,
} from '../../server/test/support/factories.js';
import { setCalendarState } from '../support/fakeCalendarState.js';
import { expect, test } from '../support/fixtures.js';

async function openOwnProspect(app, backend) {
  const salesperson = await createUser(backend);
  const prospect = await createProspect(salesperson, { phone: '085 012 3456' });
  await app.signIn(salesperson);
  await app.openProspect('Priya Raman');
  return { salesperson, prospect };
}

test('calendar settings for each permission', async ({ app, backend, page }) => {
  await app.signIn(await createUser(backend));
  await app.openMenuItem('Settings');
  await app.pressButton(/^Calendar/);
  await expect(app.getText('Not allowed yet')).toBeVisible();
  await app.saveScreenshot('calendar-settings-undetermined');

  await app.pressButton('Allow calendar access');
  await expect(app.getText('Add appointments to')).toBeVisible();
  await app.saveScreenshot('calendar-settings');

  await setCalendarState(page, { permission: 'blocked' });
  await app.returnToForeground();
  await expect(app.getControl('button', 'Open device settings')).toBeVisible();
  await app.saveScreenshot('calendar-settings-blocked');
});

test('an edit conflict', async ({ app, backend }) => {
  const { salesperson, prospect } = await openOwnProspect(app, backend);
  await app.pressButton('Edit');
  await app.fillField('Phone', '085 012 9999');
  await salesperson.api.patch(`/prospects/${prospect.id}`, { phone: '087 555 0101' });
  await app.pressButton('Save prospect');
  await expect(app.getText('Changed on another device')).toBeVisible();
  await app.saveScreenshot('outbox-conflict');
});

test('a write refused after the prospect was reassigned', async ({ app, backend }) => {
  const { salesperson, prospect } = await openOwnProspect(app, backend);
  const colleague = await createColleague(backend, salesperson);
  await app.setOffline(true);
  await app.pressButton('Add activity');
  await app.pressButton('Save activity');
  await updateRow(backend, 'prospects', prospect.id, { owner_id: colleague.id });
  await app.setOffline(false);
  await expect(app.getText('No longer available')).toBeVisible();
  await app.saveScreenshot('prospects-detail-gone');

  await app.openApp();
  await app.pressButton('View');
  await app.saveScreenshot('outbox-failed');

  await app.pressButton('Discard');
  await app.getControl('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(app.getText('Not sent')).toBeHidden();
  await app.saveScreenshot('outbox-empty');
});
