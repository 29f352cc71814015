import { expect } from './fixtures.js';

export async function saveScreenshotWithText(app, text, name) {
  await expect(app.getText(text)).toBeVisible();
  await app.saveScreenshot(name);
}

/** Scrolls `text` to the top of the screen, and saves a screenshot. */
export async function saveScreenshotFromText(app, text, name) {
  await app.getText(text).evaluate((element) => element.scrollIntoView());
  await app.saveScreenshot(name);
}

/**
 * Calls `openScreen`, and saves the screen while its requests to `requestPath` are loading, have
 * failed and are offline. The connection then returns, and the screen loads by itself.
 * `requestPath` is a string or a RegExp, and has no query string.
 */
export async function saveQueryStates(app, { name, requestPath, openScreen }) {
  const isRequestUrl = ({ origin, pathname }) =>
    origin === app.backend.url && pathname.match(requestPath)?.[0] === pathname;
  let failRequests;
  const failure = new Promise((resolve) => {
    failRequests = resolve;
  });
  await app.page.route(isRequestUrl, async (route) => {
    await failure;
    await route.fulfill({ status: 500, json: { code: 'internal_error' } });
  });

  await openScreen();
  await expect(app.getControl('progressbar', 'Loading')).toBeVisible();
  await app.saveScreenshot(`${name}-loading`, { isLoading: true });

  failRequests();
  await saveScreenshotWithText(app, /^Couldn’t /, `${name}-error`);

  await app.setOffline(true);
  await app.pressButton('Try again');
  await saveScreenshotWithText(app, /^(?!Offline).* a connection\.?$/, `${name}-offline`);

  await app.page.unroute(isRequestUrl);
  await app.setOffline(false);
}
