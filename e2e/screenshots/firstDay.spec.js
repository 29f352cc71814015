import { createUser } from '../../server/test/support/factories.js';
import { expect, test } from '../support/fixtures.js';

test.use({ isSeeded: false });

test('the first administrator sets up an empty network', async ({ app, backend }) => {
  await app.signIn(await createUser(backend, { role: 'admin', name: 'Amara Nwosu' }));
  await app.saveScreenshot('admin-empty-today');
  await app.openMenuItem('Reference data');
  await expect(app.getText('No models yet')).toBeVisible();
  await app.saveScreenshot('admin-empty-catalogue');
  await app.openTab('Imports');
  await app.saveScreenshot('admin-empty-imports');
  await app.pressButton('Back');

  await app.openTab('Network');
  await app.saveScreenshot('admin-empty-network');
  await app.pressButton('Add region');
  await app.fillField('Name', 'East');
  await app.saveScreenshot('admin-empty-region-form');
});
