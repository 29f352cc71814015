import { expect, test } from '../support/fixtures.js';

const SALESPERSON = { email: 'sales@showlane.test' };

test('reading news', async ({ app }) => {
  await app.signIn(SALESPERSON);
  await app.getControl('button', /Terra delivery times/).scrollIntoViewIfNeeded();
  await app.saveScreenshot('news-today');

  await app.openMenuItem('News');
  await app.saveScreenshot('news-list');

  await app.pressButton(/Terra delivery times/);
  await app.saveScreenshot('news-article');
  await app.pressButton('Back');

  await app.pressButton(/Quote a car in two minutes/);
  await app.saveScreenshot('news-training');

  await app.setOffline(true);
  await expect(app.getText('Offline')).toBeVisible();
  await app.saveScreenshot('news-offline');
});

test('writing news', async ({ app }) => {
  await app.signIn({ email: 'director@showlane.test' });
  await app.openMenuItem('News');
  await app.pressButton('Write an item');
  await app.chooseOption('Training');
  await app.pressButton('Publish');
  await expect(app.getText('This is needed.')).toBeVisible();
  await app.saveScreenshot('news-form-invalid');

  await app.fillField('Title', 'A handover to remember');
  await app.fillField(
    'Text',
    'The last hour of a sale earns the next one.\n\n## Before they arrive\n- Charge the car\n- Print the **warranty**',
  );
  await app.saveScreenshot('news-form');

  await app.openTab('Preview');
  await app.saveScreenshot('news-form-preview');
});

test('the list when empty, loading and failed', async ({ app, page }) => {
  await page.route('**/news', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [], next_cursor: null } }),
  );
  await app.signIn(SALESPERSON);
  await app.openMenuItem('News');
  await expect(app.getText('No news yet')).toBeVisible();
  await app.saveScreenshot('news-list-empty');

  await app.stallRequests('/news?kind=training');
  await app.chooseOption('Training');
  await app.saveScreenshot('news-list-loading', { isLoading: true });

  await app.failRequests('/news?kind=newsletter');
  await app.chooseOption('Newsletter');
  await expect(app.getText('Couldn’t load this')).toBeVisible();
  await app.saveScreenshot('news-list-error');
});
