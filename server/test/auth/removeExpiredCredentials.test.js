import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import job from '../../src/modules/auth/removeExpiredCredentialsJob.js';
import { KEPT_GENERATION_COUNT, startSession } from '../../src/modules/auth/sessionService.js';
import { requestPasswordLink } from '../support/accountFactories.js';
import { createUser, updateRow } from '../support/factories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

const listRows = (table) => context.database.selectFrom(table).selectAll().execute();

async function createCredentials() {
  const user = await createUser(context);
  await requestPasswordLink(context, user.email);
}

describe('the nightly removal of expired credentials', () => {
  for (const table of ['sessions', 'password_links', 'attempt_counters']) {
    it(`deletes expired ${table}`, async () => {
      await createCredentials();
      await context.database
        .updateTable(table)
        .set({ expires_at: new Date(0) })
        .execute();

      await job.runTask(context);

      assert.deepEqual(await listRows(table), []);
    });

    it(`keeps unexpired ${table}`, async () => {
      await createCredentials();
      const expectedRows = await listRows(table);

      await job.runTask(context);

      assert.deepEqual(await listRows(table), expectedRows);
    });
  }

  for (const [generationsBehind, expectedCount] of [
    [KEPT_GENERATION_COUNT, 1],
    [KEPT_GENERATION_COUNT + 1, 0],
  ]) {
    it(`keeps ${expectedCount} refresh tokens that are ${generationsBehind} generations old`, async () => {
      const { sessionId } = await startSession(context.database, (await createUser(context)).id);
      await updateRow(context, 'sessions', sessionId, { generation: 1 + generationsBehind });

      await job.runTask(context);

      const tokens = await listRows('refresh_tokens');
      assert.equal(tokens.filter((token) => token.session_id === sessionId).length, expectedCount);
    });
  }
});
