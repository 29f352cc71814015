import { deliverEmails, requestPasswordLink } from '../../server/test/support/accountFactories.js';
import { getNationalOrganisation, updateRow } from '../../server/test/support/factories.js';
import { chooseLogo } from '../support/accountSteps.js';
import { expect, test } from '../support/fixtures.js';

const ADMINISTRATOR = { email: 'admin@showlane.test' };

let seededOrganisation;

test.beforeEach(async ({ app, backend }) => {
  // The port is known only once the backend listens, and pages load their logo from this address.
  backend.config.publicUrl = backend.url;
  seededOrganisation = await getNationalOrganisation(backend);
  await app.signIn(ADMINISTRATOR);
  await app.openMenuItem('Branding');
});

test.afterEach(({ backend }) =>
  updateRow(backend, 'organisations', seededOrganisation.id, {
    branding: seededOrganisation.branding,
  }),
);

for (const colourName of ['Navy', 'Yellow', 'Black']) {
  const prefix = `branding-${colourName.toLowerCase()}`;

  test(`a ${colourName} brand in the app, an e-mail and a public page`, async ({
    app,
    backend,
  }) => {
    await app.chooseOption(colourName);
    await chooseLogo(app);
    await expect(app.getField('Preview').locator('img')).toBeAttached();
    await app.saveScreenshot(`${prefix}-form`);
    await app.pressButton('Save branding');
    await expect(app.getText('Branding saved')).toBeVisible();

    await app.openTab('Users');
    await app.saveScreenshot(`${prefix}-list`);

    const linkPath = await requestPasswordLink(backend, ADMINISTRATOR.email);
    const messages = await deliverEmails(backend, ADMINISTRATOR.email);
    await app.page.goto(backend.url + linkPath);
    await app.saveScreenshot(`${prefix}-page`);
    await app.page.setContent(messages.at(-1).html);
    await app.saveScreenshot(`${prefix}-email`);
  });
}

test('a refused colour and logo', async ({ app }) => {
  await app.fillField('Accent colour', 'blue');
  await chooseLogo(app, 'oversized-logo.png');
  await expect(app.getText(/That picture can’t be used/)).toBeVisible();
  await app.saveScreenshot('branding-invalid');
});
