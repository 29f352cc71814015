import { test } from '../support/fixtures.js';
import {
  saveQueryStates,
  saveScreenshotFromText,
  saveScreenshotWithText,
} from '../support/screenshotSteps.js';

test('reading news', async ({ app }) => {
  await app.signIn({ email: 'sales@showlane.test' });
  await saveScreenshotFromText(app, 'Latest news', 'news-today');

  await saveQueryStates(app, {
    name: 'news-list',
    requestPath: '/news',
    openScreen: () => app.openMenuItem('News'),
  });
  await saveScreenshotWithText(app, 'Quote a car in two minutes', 'news-list');

  await saveQueryStates(app, {
    name: 'news-article',
    requestPath: /\/news\/.+/,
    openScreen: () => app.pressButton(/Terra delivery times/),
  });
  await saveScreenshotWithText(app, 'What changes', 'news-article');
  await app.pressButton('Back');

  await app.pressButton(/Quote a car in two minutes/);
  await saveScreenshotWithText(app, 'Open training material', 'news-training');
  await app.setOffline(true);
  await saveScreenshotWithText(app, 'Offline', 'news-training-cached');
});

test('writing news', async ({ app }) => {
  await app.signIn({ email: 'director@showlane.test' });
  await app.openMenuItem('News');
  await app.pressButton(/Terra delivery times/);
  await app.pressButton('More actions');
  await app.saveScreenshot('news-menu');
  await app.pressButton('Close');
  await app.pressButton('Back');

  await app.pressButton('Write an item');
  await app.chooseOption('Training');
  await app.pressButton('Publish');
  await saveScreenshotWithText(app, 'This is needed.', 'news-form-invalid');

  await app.fillField('Title', 'A handover to remember');
  await app.fillField(
    'Text',
    'The last hour of a sale earns the next one.\n\n## Before they arrive\n- Charge the car\n- Print the **warranty**',
  );
  await app.saveScreenshot('news-form');
  await app.openTab('Preview');
  await app.saveScreenshot('news-form-preview');
});
