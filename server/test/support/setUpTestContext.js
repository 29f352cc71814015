import { after } from 'node:test';
import { createTestContext } from './createTestContext.js';

/** Creates the context that a test file shares, and closes it after the file's last test. */
export async function setUpTestContext(environment) {
  const context = await createTestContext(environment);
  after(() => context.close());
  return context;
}
