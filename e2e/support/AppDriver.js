import path from 'node:path';
import { expect } from '@playwright/test';
import { DEV_PASSWORD } from '../../dev/accounts.js';
import { enlargeText } from './enlargeText.js';

const SCREENSHOT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const CORS_HEADERS = { 'access-control-allow-origin': '*' };

/** Uses the preview as a person would. A `name` is an exact string or a RegExp. */
export class AppDriver {
  constructor(page, backend, testInfo) {
    this.page = page;
    this.backend = backend;
    this.testInfo = testInfo;
  }

  async openApp(url = '/') {
    await this.page.addInitScript((apiUrl) => {
      globalThis.SHOWLANE_API_URL = apiUrl;
    }, this.backend.url);
    await this.page.goto(url);
  }

  async submitSignIn({ email, password = DEV_PASSWORD }) {
    await this.fillField('E-mail', email);
    await this.fillField('Password', password);
    await this.pressButton('Sign in');
  }

  /** Opens the app and signs in as a user from createUser, or as `{ email }` from dev/accounts.js. */
  async signIn(user) {
    await this.openApp();
    await this.submitSignIn(user);
    await expect(this.getControl('tab', 'Today')).toBeVisible();
  }

  async signOut() {
    await this.openMenuItem('Settings');
    await this.pressButton('Sign out');
    await this.getControl('dialog', 'Sign out?').getByRole('button', { name: 'Sign out' }).click();
    await expect(this.getControl('button', 'Sign in')).toBeVisible();
  }

  /** Waits until `text` is in the device's storage, where a restart will find it. */
  waitUntilStored(text) {
    return this.page.waitForFunction((value) => JSON.stringify(localStorage).includes(value), text);
  }

  /** Sheets come last in the document, so the last visible match is the one in front. */
  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  getField(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  }

  pressButton(name) {
    return this.getControl('button', name).click();
  }

  chooseOption(name) {
    return this.getControl('radio', name).click();
  }

  openTab(name) {
    return this.getControl('tab', name).click();
  }

  async openMenuItem(title) {
    await this.openTab('More');
    await this.pressButton(new RegExp(`^${title}`));
  }

  async openProspect(name) {
    await this.openTab('Prospects');
    await this.fillField('Name, phone or e-mail', name);
    await this.pressButton(new RegExp(`^${name}`));
    await expect(this.getText('Timeline')).toBeVisible();
  }

  fillField(label, text) {
    return this.getField(label).fill(text);
  }

  /** Opens a date or time picker and sets it to `value`: YYYY-MM-DD or HH:mm. */
  async pickDateTime(buttonName, value) {
    await this.pressButton(buttonName);
    await this.fillField('Picker value', value);
    await this.pressButton('Done');
  }

  /** Cuts or restores the API alone, so that the page can still reload as an installed app starts. */
  async setOffline(isOffline) {
    const apiPattern = `${this.backend.url}/**`;
    if (isOffline) await this.page.route(apiPattern, (route) => route.abort());
    else await this.page.unroute(apiPattern);
    await this.page.evaluate(
      (eventName) => globalThis.dispatchEvent(new Event(eventName)),
      isOffline ? 'offline' : 'online',
    );
  }

  /** Makes requests whose path starts with `pathPrefix` answer 500. */
  failRequests(pathPrefix) {
    return this.#interceptRequests(pathPrefix, (route) =>
      route.fulfill({ status: 500, headers: CORS_HEADERS, json: { code: 'internal_error' } }),
    );
  }

  /** Leaves requests whose path starts with `pathPrefix` unanswered. */
  stallRequests(pathPrefix) {
    return this.#interceptRequests(pathPrefix, () => {});
  }

  /** Lets the next request to `requestPath` reach the server, and loses its reply. */
  dropNextReply(requestPath) {
    const handleRoute = async (route) => {
      await route.fetch();
      await route.abort();
    };
    return this.page.route(this.backend.url + requestPath, handleRoute, { times: 1 });
  }

  #interceptRequests(pathPrefix, handleRoute) {
    return this.page.route(
      (url) => url.href.startsWith(this.backend.url + pathPrefix),
      handleRoute,
    );
  }

  /** Sends the app to the background and brings it back. */
  async returnToForeground() {
    for (const visibilityState of ['hidden', 'visible']) {
      await this.page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, visibilityState);
    }
  }

  /** Saves screenshots/<size>/<name>.png once nothing is loading, unless `isLoading` is the subject. */
  async saveScreenshot(name, { isLoading = false } = {}) {
    if (!isLoading) await expect(this.getControl('progressbar', 'Loading')).toBeHidden();
    const sizeName = this.testInfo.project.name.replace('screenshots-', '');
    if (sizeName === 'largeText') await enlargeText(this.page);
    await this.page.mouse.move(0, 0);
    await this.page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, sizeName, `${name}.png`),
      animations: 'disabled',
    });
  }
}
