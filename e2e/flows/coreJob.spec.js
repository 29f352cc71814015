import { createUser } from '../../server/test/support/factories.js';
import { createConfigurableModel } from '../../server/test/support/quoteFactories.js';
import { VIEWPORTS } from '../support/browserOptions.js';
import { listCalendarEvents } from '../support/fakeCalendarState.js';
import { expect, test } from '../support/fixtures.js';
import { chooseSportOptions, saveConfiguredQuote } from '../support/quoteSteps.js';

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  test(`a walk-in is captured, quoted and followed up at ${viewport.width}×${viewport.height}`, async ({
    app,
    backend,
    page,
  }) => {
    const modelName = `Terra ${sizeName} edition`;
    await createConfigurableModel(backend, { name: modelName });
    await page.setViewportSize(viewport);
    await app.signIn(await createUser(backend));

    await app.pressButton('New prospect');
    await app.fillField('Name', 'Marco Bellini');
    await app.chooseOption(modelName);
    await app.pressButton('Save prospect');
    await app.pressButton('Configure');
    await app.pressButton(new RegExp(modelName));
    await chooseSportOptions(app);
    await saveConfiguredQuote(app);
    await app.pressButton('Back');
    await app.pressButton('Add activity');
    await app.pressButton('Save activity');

    await expect(app.getControl('img', 'Status: Quoted')).toBeVisible();
    await expect
      .poll(() => listCalendarEvents(page))
      .toMatchObject([{ title: 'Call · Marco Bellini' }]);
  });
}
