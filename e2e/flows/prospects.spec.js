import { createModel } from '../../server/test/support/catalogueFactories.js';
import {
  createColleague,
  createProspect,
  createUser,
  getRow,
} from '../../server/test/support/factories.js';
import { VIEWPORTS } from '../support/browserOptions.js';
import { expect, test } from '../support/fixtures.js';

const EMPTY_MESSAGE = 'No prospects yet – add your first';

/** Opens the edit form, and then changes the stored prospect as another device would. */
async function editStaleProspect({ app, backend }, otherDeviceChanges) {
  const salesperson = await createUser(backend);
  const prospect = await createProspect(salesperson);
  await app.signIn(salesperson);
  await app.openProspect('Priya Raman');
  await app.pressButton('Edit');
  await app.fillField('Name', 'Priya Nair');
  await salesperson.api.patch(`/prospects/${prospect.id}`, otherDeviceChanges);
  await app.pressButton('Save prospect');
  return () => getRow(backend, 'prospects', prospect.id);
}

test('acceptance 1: a new dealer shows the empty state', async ({ app, backend }) => {
  await app.signIn(await createUser(backend));

  await app.openTab('Prospects');

  await expect(app.getText(EMPTY_MESSAGE)).toBeVisible();
});

test('acceptance 2: a new prospect is listed as new for its owner alone', async ({
  app,
  backend,
}) => {
  const salesperson = await createUser(backend);
  await app.signIn(salesperson);
  await app.openTab('Prospects');

  await app.pressButton('New prospect');
  await app.fillField('Name', 'Marco Bellini');
  await app.pressButton('Save prospect');
  await app.pressButton('Back');

  await expect(app.getControl('button', /^Marco Bellini New/)).toBeVisible();
  await app.signOut();
  await app.submitSignIn(await createColleague(backend, salesperson));
  await app.openTab('Prospects');
  await expect(app.getText(EMPTY_MESSAGE)).toBeVisible();
});

test('signing out leaves no customer in the storage of a shared device', async ({
  app,
  backend,
  page,
}) => {
  const salesperson = await createUser(backend);
  await createProspect(salesperson);
  await app.signIn(salesperson);
  await app.waitUntilStored('Priya Raman');

  await app.signOut();

  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Priya Raman');
});

test('a half-filled form survives the app being killed', async ({ app, backend, page }) => {
  await app.signIn(await createUser(backend));
  await app.pressButton('New prospect');
  await app.fillField('Name', 'Marco Bel');
  await app.waitUntilStored('Marco Bel');

  await page.reload();
  await app.pressButton('New prospect');

  await expect(app.getField('Name')).toHaveValue('Marco Bel');
});

test('rotating in mid-form keeps the typed text, the selection and the search', async ({
  app,
  backend,
  page,
}) => {
  const salesperson = await createUser(backend);
  await createProspect(salesperson);
  await app.signIn(salesperson);
  await app.openProspect('Priya');
  await app.pressButton('Add activity');
  await app.fillField('Note', 'Typed before rotating');

  for (const viewport of [VIEWPORTS.phoneLandscape, VIEWPORTS.tabletPortrait, VIEWPORTS.tablet]) {
    await page.setViewportSize(viewport);
    await expect(app.getField('Note')).toHaveValue('Typed before rotating');
  }

  await expect(app.getField('Name, phone or e-mail')).toHaveValue('Priya');
});

test('choosing another row beside a changed form asks first', async ({ app, backend, page }) => {
  const salesperson = await createUser(backend);
  await createProspect(salesperson);
  await page.setViewportSize(VIEWPORTS.tablet);
  await app.signIn(salesperson);
  await app.openTab('Prospects');
  await app.pressButton('New prospect');
  await app.fillField('Name', 'Marco Bellini');

  await app.pressButton(/^Priya Raman/);
  await app.pressButton('Keep editing');

  await expect(app.getField('Name')).toHaveValue('Marco Bellini');
});

test('edits to different fields on two devices both survive', async ({ app, backend }) => {
  const getStoredProspect = await editStaleProspect(
    { app, backend },
    { email: 'priya@example.com' },
  );

  await expect
    .poll(getStoredProspect)
    .toMatchObject({ name: 'Priya Nair', email: 'priya@example.com' });
});

for (const [choice, expectedName] of [
  ['Keep mine', 'Priya Nair'],
  ['Discard mine', 'Priya Menon'],
]) {
  test(`an edit conflict shows the other value, and "${choice}" settles it`, async ({
    app,
    backend,
  }) => {
    const getStoredProspect = await editStaleProspect({ app, backend }, { name: 'Priya Menon' });
    await expect(app.getControl('dialog', 'Changed on another device')).toContainText(
      'Priya Menon',
    );

    await app.pressButton(choice);

    await expect(app.getControl('heading', expectedName)).toBeVisible();
    await expect.poll(getStoredProspect).toMatchObject({ name: expectedName });
  });
}

test('a change on another device shows on return to the foreground', async ({ app, backend }) => {
  const salesperson = await createUser(backend);
  await app.signIn(salesperson);
  await expect(app.getText('You have no open prospects.')).toBeVisible();
  await createProspect(salesperson);

  await app.returnToForeground();

  await expect(app.getText('Priya Raman')).toBeVisible();
});

test('a prospect captured offline names its model of interest', async ({ app, backend }) => {
  await createModel(backend, { name: 'Gala' });
  await app.signIn(await createUser(backend));
  await app.pressButton('New prospect');
  await app.fillField('Name', 'Marco Bellini');
  await app.chooseOption('Gala');
  await app.setOffline(true);

  await app.pressButton('Save prospect');

  await expect(app.getText('Walk-in · interested in Gala')).toBeVisible();
});
