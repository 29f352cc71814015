import keyBy from 'lodash/keyBy.js';
import { ApiError, NotFoundError } from '../../http/errors.js';

/**
 * lockWritableProspect for several `ids` in one query. It returns whole rows in the order of `ids`,
 * and locks them in id order so that two overlapping requests cannot deadlock.
 */
export async function lockWritableProspects(transaction, ids) {
  const prospects = await transaction
    .selectFrom('prospects')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('id')
    .forUpdate()
    .execute();
  const prospectsById = keyBy(prospects, 'id');

  const missingId = ids.find((id) => !prospectsById[id]);
  if (missingId) throw new NotFoundError('prospect', missingId);
  const erasedId = ids.find((id) => prospectsById[id].erased_at);
  if (erasedId) throw new ApiError(410, 'prospect_erased', `Prospect ${erasedId} was erased`);

  return ids.map((id) => prospectsById[id]);
}
