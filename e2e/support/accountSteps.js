import { NEW_PASSWORD, readLogoFixture } from '../../server/test/support/accountFactories.js';
import { expect } from './fixtures.js';

/** Opens an e-mailed password link and saves NEW_PASSWORD on its page. */
export async function choosePassword(app, linkPath) {
  await app.page.goto(app.backend.url + linkPath);
  await app.fillField('New password', NEW_PASSWORD);
  await app.fillField('Repeat password', NEW_PASSWORD);
  await app.pressButton('Save password');
  await expect(app.getControl('heading', 'Your password is saved')).toBeVisible();
}

export async function chooseLogo(app, fileName = 'logo.png') {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(/^(Choose|Replace) logo$/);
  const file = { name: fileName, mimeType: 'image/png', buffer: readLogoFixture(fileName) };
  await (await fileChooser).setFiles(file);
}

/** Makes requests that match `pathGlob` state an app version below the server's minimum. */
export const sendOutdatedVersion = (app, pathGlob = '/**') =>
  app.page.route(app.backend.url + pathGlob, (route) =>
    route.continue({ headers: { ...route.request().headers(), 'x-app-version': '0.9.0' } }),
  );
