import {
  buildEmailAddress,
  deliverPasswordLink,
  NEW_PASSWORD,
} from '../../server/test/support/accountFactories.js';
import {
  createColleague,
  createProspect,
  createRegion,
  createUser,
  getRow,
  updateRow,
} from '../../server/test/support/factories.js';
import { chooseLogo, choosePassword, sendOutdatedVersion } from '../support/accountSteps.js';
import { VIEWPORTS } from '../support/browserOptions.js';
import { expect, test } from '../support/fixtures.js';

test('a salesperson invited to a new dealer sets a password and signs in', async ({
  app,
  backend,
}) => {
  const email = buildEmailAddress();
  await createRegion(backend, { name: 'Midlands' });
  await app.signIn(await createUser(backend, { role: 'admin' }));

  await app.openTab('Network');
  await app.fillField('Region, dealer or town', 'Midlands');
  await app.pressButton(/^Midlands/);
  await app.pressButton('Add dealer');
  await app.fillField('Name', 'Aurel Athlone');
  await app.pressButton('Save dealer');
  await app.pressButton('Invite');
  await app.fillField('Name', 'Niamh Kelly');
  await app.fillField('E-mail', email);
  await app.pressButton('Send invitation');
  await expect(app.getText(/hasn’t chosen a password yet/)).toBeVisible();
  await app.pressButton('Back');
  await app.signOut();
  await choosePassword(app, await deliverPasswordLink(backend, email));
  await app.signIn({ email, password: NEW_PASSWORD });

  await app.openTab('More');
  await expect(app.getText('Salesperson · Aurel Athlone')).toBeVisible();
});

test('deactivating a salesperson on a tablet hands their prospects to a successor', async ({
  app,
  backend,
}) => {
  const owner = await createUser(backend, { name: 'Fergal Hayes' });
  const successor = await createColleague(backend, owner);
  const prospect = await createProspect(owner);
  await app.page.setViewportSize(VIEWPORTS.tablet);
  await app.signIn(await createUser(backend, { role: 'admin' }));

  await app.openTab('Users');
  await app.fillField('Name, e-mail or dealer', owner.email);
  await app.pressButton(/Fergal Hayes/);
  await app.pressButton('Deactivate');
  await app.chooseOption(/Conor Walsh/);
  await app.pressButton('Deactivate');

  await expect(app.getControl('button', 'Reactivate')).toBeVisible();
  expect((await getRow(backend, 'prospects', prospect.id)).owner_id).toBe(successor.id);
});

test('saved branding themes the app at once', async ({ app, backend }) => {
  const administrator = await createUser(backend, { role: 'admin' });
  await app.signIn(administrator);

  await app.openMenuItem('Branding');
  await app.chooseOption('Yellow');
  await chooseLogo(app);
  await expect(app.getControl('button', 'Replace logo')).toBeVisible();
  await app.pressButton('Save branding');

  await app.openTab('Users');
  await expect(app.getControl('button', 'Invite user')).toHaveCSS(
    'background-color',
    'rgb(255, 212, 0)',
  );
  await updateRow(backend, 'organisations', administrator.org_id, { branding: {} });
});

test('a forgotten password is replaced through the e-mailed link', async ({ app, backend }) => {
  const { email } = await createUser(backend);
  await app.openApp();

  await app.fillField('E-mail', email);
  await app.pressButton('Forgot your password?');
  await app.pressButton('Send link');
  await expect(app.getText('Check your e-mail')).toBeVisible();
  await choosePassword(app, await deliverPasswordLink(backend, email));
  await app.openApp();
  await app.submitSignIn({ email, password: NEW_PASSWORD });

  await expect(app.getControl('tab', 'Today')).toBeVisible();
});

test('an outdated app keeps its outbox and sends it after the update', async ({ app, backend }) => {
  const salesperson = await createUser(backend);
  const listProspectNames = async () =>
    (await salesperson.api.get('/prospects')).body.items.map(({ name }) => name);
  await app.signIn(salesperson);
  await app.openTab('Prospects');
  await app.pressButton('Add prospect');
  await app.fillField('Name', 'Marco Bellini');

  await sendOutdatedVersion(app, '/prospects');
  await app.pressButton('Save prospect');
  await expect(app.getText('Time to update')).toBeVisible();
  expect(await listProspectNames()).toEqual([]);
  await app.page.unrouteAll();
  await app.openApp();

  await expect.poll(listProspectNames).toEqual(['Marco Bellini']);
});
