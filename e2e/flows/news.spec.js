import { createColleague, createUser } from '../../server/test/support/factories.js';
import { createNewsItem } from '../../server/test/support/newsFactories.js';
import { expect, test } from '../support/fixtures.js';

async function openItemMenu(app, backend) {
  const manager = await createUser(backend, { role: 'manager' });
  await createNewsItem(manager, { title: 'Stocktake on Monday' });
  await app.signIn(manager);
  await app.pressButton(/Stocktake on Monday/);
  await app.pressButton('More actions');
}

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

test('a published item appears in the list', async ({ app, backend }) => {
  await app.signIn(await createUser(backend, { role: 'manager' }));
  await app.openMenuItem('News');

  await app.pressButton('Write an item');
  await app.fillField('Title', 'Stocktake on Monday');
  await app.fillField('Text', 'Bring every key to the office.');
  await app.pressButton('Publish');

  await expect(app.getControl('button', /Stocktake on Monday/)).toBeVisible();
});

test('an edited item shows its new title', async ({ app, backend }) => {
  await openItemMenu(app, backend);

  await app.pressButton('Edit');
  await app.fillField('Title', 'Stocktake on Tuesday');
  await app.pressButton('Save changes');

  await expect(app.getControl('heading', 'Stocktake on Tuesday')).toBeVisible();
});

test('a withdrawn item leaves Today', async ({ app, backend }) => {
  await openItemMenu(app, backend);

  await app.pressButton('Withdraw');
  await expect(app.getText('Withdraw this item?')).toBeVisible();
  await app.pressButton('Withdraw');

  await expect(app.getText('Item withdrawn')).toBeVisible();
  await expect(app.getControl('button', /Stocktake/)).toBeHidden();
});
