import { DEALER_ROLES } from '@showlane/domain/accounts/permissions';
import { getDayBounds } from '@showlane/domain/common/dates';
import { idField, instantField } from '@showlane/domain/validation/fields';
import { z } from '@showlane/domain/validation/zod';
import { sql } from 'kysely';
import { fetchPage } from '../../database/fetchPage.js';
import { NotFoundError } from '../../http/errors.js';

const FLAG_KEYSET = {
  columns: ['flag.created_at', 'flag.id'],
  direction: 'desc',
  cursorSchema: z.tuple([instantField, idField]),
};

const selectFlags = (transaction) =>
  transaction
    .selectFrom('improvement_flags as flag')
    .innerJoin('organisations as dealer', 'dealer.id', 'flag.dealer_id')
    .innerJoin('organisations as source', 'source.id', 'flag.source_org_id')
    .leftJoin('users as target', 'target.id', 'flag.target_user_id')
    .leftJoin('users as author', 'author.id', 'flag.created_by')
    .leftJoin('users as completer', 'completer.id', 'flag.done_by')
    .selectAll('flag')
    .select([
      'dealer.name as dealer_name',
      'source.name as source_org_name',
      'target.name as target_user_name',
      'author.name as created_by_name',
      'completer.name as done_by_name',
    ]);

export function listFlags(transaction, { state, ...page }) {
  const query = selectFlags(transaction);
  return fetchPage(state ? query.where('state', '=', state) : query, FLAG_KEYSET, page);
}

export const getFlag = (transaction, id) =>
  selectFlags(transaction)
    .where('flag.id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('flag', id));

export async function countOpenFlags(transaction) {
  const { count } = await transaction
    .selectFrom('improvement_flags')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('state', '=', 'open')
    .executeTakeFirstOrThrow();
  return count;
}

/** Selects the flags that `user` owns and that are open, or were completed on or after `date`. */
export const selectOwnFlagsOpenSince = (transaction, user, date) =>
  selectFlags(transaction)
    // Only a dealer's managers can see a flag against the dealer.
    .where((builder) =>
      builder('target_user_id', '=', user.id).or('target_org_id', '=', user.org_id),
    )
    .where((builder) =>
      builder('state', '=', 'open').or('done_at', '>=', getDayBounds(date, user.time_zone).start),
    )
    .orderBy('flag.created_at', 'desc');

export const findDealerBelow = (transaction, orgId, dealerId) =>
  transaction
    .selectFrom('organisations')
    .select('id')
    .where('id', '=', dealerId)
    .where('level', '=', 'dealer')
    .where('id', 'in', sql`(SELECT id FROM list_organisation_descendants(${orgId}))`)
    .executeTakeFirst();

export const findActiveDealerUser = (transaction, userId) =>
  transaction
    .selectFrom('users')
    .select(['id', 'org_id'])
    .where('id', '=', userId)
    .where('role', 'in', DEALER_ROLES)
    .where('active', '=', true)
    .executeTakeFirst();

export async function insertFlag(transaction, values) {
  const { id } = await transaction
    .insertInto('improvement_flags')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Leaves a flag that already has `values.state` alone, so that it keeps who completed it. */
export const updateFlagState = (transaction, id, values) =>
  transaction
    .updateTable('improvement_flags')
    .set(values)
    .where('id', '=', id)
    .where('state', '<>', values.state)
    .execute();
