import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, it } from 'node:test';
import { sql } from 'kysely';
import range from 'lodash/range.js';
import { MAX_PREPARED_STATEMENT_COUNT } from '../../src/database/PreparingClient.js';
import { createTestContext } from '../support/createTestContext.js';
import { createColleague, createProspect, createUser } from '../support/factories.js';

// PostgreSQL reuses one plan from a statement's sixth call.
const PLAN_REUSE_CALL_COUNT = 6;

describe('prepared statements on one connection', () => {
  let context;
  beforeEach(async () => {
    context = await createTestContext({ DATABASE_POOL_SIZE: '1' });
  });
  afterEach(() => context.close());

  const listPreparedStatements = (pattern) =>
    context.database
      .selectFrom('pg_prepared_statements')
      .select('statement')
      .where('statement', 'like', pattern)
      .execute();

  it('are prepared once for each role', async () => {
    const salesperson = await createUser(context);
    const colleague = await createColleague(context, salesperson);
    const manager = await createUser(context, { role: 'manager' });

    for (const user of [salesperson, manager, colleague]) await user.api.get('/activities');

    assert.equal((await listPreparedStatements('%from "activities"%')).length, 2);
  });

  it('apply the policy to the current user when a plan is reused', async () => {
    const salesperson = await createUser(context);
    const colleague = await createColleague(context, salesperson);
    const url = `/prospects/${(await createProspect(salesperson)).id}`;
    await Promise.all(range(PLAN_REUSE_CALL_COUNT).map(() => salesperson.api.get(url)));

    const response = await colleague.api.get(url);

    assert.equal(response.status, 404);
  });

  it('answer 503 once after a migration adds a column, and then recover', async () => {
    const salesperson = await createUser(context);
    await salesperson.api.get('/activities');
    await sql`ALTER TABLE activities ADD location text`.execute(context.database);
    context.server.log.level = 'silent';

    const firstResponse = await salesperson.api.get('/activities');
    const secondResponse = await salesperson.api.get('/activities');

    assert.deepEqual([firstResponse.status, secondResponse.status], [503, 200]);
  });

  it('are limited to MAX_PREPARED_STATEMENT_COUNT', async () => {
    for (const number of range(MAX_PREPARED_STATEMENT_COUNT + 1)) {
      await sql`SELECT ${sql.lit(number)}`.execute(context.database);
    }

    assert.equal((await listPreparedStatements('%')).length, MAX_PREPARED_STATEMENT_COUNT);
  });
});
