import { createColleague, createUser } from '../../server/test/support/factories.js';
import { createNewsItem } from '../../server/test/support/newsFactories.js';
import { expect, test } from '../support/fixtures.js';

test('opening the latest news from Today marks it read', async ({ app, backend }) => {
  const manager = await createUser(backend, { role: 'manager' });
  await createNewsItem(manager, { title: 'Late opening' });
  await app.signIn(await createColleague(backend, manager));

  await app.pressButton(/Late opening.*Unread/);
  await expect(app.getControl('heading', 'Late opening')).toBeVisible();
  await app.pressButton('Back');

  await expect(app.getControl('button', /Late opening/)).toBeVisible();
  await expect(app.getControl('img', 'Unread')).toBeHidden();
});

test('a manager publishes, corrects and withdraws an item', async ({ app, backend }) => {
  await app.signIn(await createUser(backend, { role: 'manager' }));
  await app.openMenuItem('News');

  await app.pressButton('Write an item');
  await app.fillField('Title', 'Stocktake on Monday');
  await app.fillField('Text', 'Bring every key to the office.');
  await app.pressButton('Publish');

  await app.pressButton(/Stocktake on Monday/);
  await app.pressButton('More actions');
  await app.pressButton('Edit');
  await app.fillField('Title', 'Stocktake on Tuesday');
  await app.pressButton('Save changes');
  await expect(app.getControl('heading', 'Stocktake on Tuesday')).toBeVisible();

  await app.pressButton('More actions');
  await app.pressButton('Withdraw');
  await app.pressButton('Withdraw');
  await expect(app.getText('Item withdrawn')).toBeVisible();
  await expect(app.getControl('button', /Stocktake/)).toBeHidden();
});
