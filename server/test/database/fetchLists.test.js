import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { sql } from 'kysely';
import { fetchLists } from '../../src/database/fetchLists.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const INSTANT_TEXT = '2026-03-02T10:00:00+01:00';

const { database } = await setUpTestContext();

const COLUMNS_BY_DESCRIPTION = {
  'an instant': sql`${INSTANT_TEXT}::timestamptz`.as('due_at'),
  "a booking's start": sql`${INSTANT_TEXT}::timestamptz`.as('start'),
  'a null instant': sql`NULL::timestamptz`.as('done_at'),
  'a date': sql`'2026-03-02'::date`.as('registered_at'),
  'text that looks like an instant': sql`${INSTANT_TEXT}::text`.as('note'),
};

describe('fetchLists', () => {
  for (const [description, column] of Object.entries(COLUMNS_BY_DESCRIPTION)) {
    it(`returns ${description} as the query alone does`, async () => {
      const query = database.selectNoFrom(column);

      const { rows } = await fetchLists(database, { rows: query });

      assert.deepEqual(rows, await query.execute());
    });
  }
});
