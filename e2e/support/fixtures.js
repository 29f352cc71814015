import { test as baseTest, expect } from '@playwright/test';
import { prepareDatabase } from '../../dev/database/prepareDatabase.js';
import { createTestContext } from '../../server/test/support/createTestContext.js';
import { AppDriver } from './AppDriver.js';

export const test = baseTest.extend({
  isSeeded: [false, { option: true, scope: 'worker' }],

  /** The server tests' context, listening on loopback. Pass it to the factories. */
  backend: [
    async ({ isSeeded }, provide) => {
      const backend = await createTestContext();
      if (isSeeded) await prepareDatabase(backend.config);
      const url = await backend.server.listen({ host: '127.0.0.1', port: 0 });
      await provide({ ...backend, url });
      await backend.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** Drives the app, and fails the test if the app throws. */
  app: async ({ page, backend }, provide, testInfo) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    await provide(new AppDriver(page, backend, testInfo));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
