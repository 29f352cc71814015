import { mergeDuplicateFields } from '@showlane/domain/pipeline/mergeDuplicateFields';
import { deriveProspectColumns } from '@showlane/domain/prospects/deriveProspectColumns';
import { FieldError, RuleError } from '../../http/errors.js';
import { buildClosedValues } from '../pipeline/closingService.js';
import { lockWritableProspects } from '../pipeline/lockWritableProspects.js';
import { getProspect, updateProspect } from '../prospects/prospectQueries.js';
import { assertProspectOpen } from '../prospects/prospectService.js';
import { moveProspectCars } from '../stock/stockSaleService.js';
import { copyConsent } from './copyConsent.js';

const MOVED_TABLES = ['activities', 'quotes', 'bookings'];

function assertMergeable(duplicate, keptProspect) {
  assertProspectOpen(duplicate);
  if (keptProspect.id === duplicate.id || keptProspect.duplicate_of_id) {
    throw new FieldError({ duplicate_of_id: 'invalid' });
  }
  // Moving records would let them escape the erasure, or add someone else's to it.
  if (duplicate.deletion_requested_at || keptProspect.deletion_requested_at) {
    throw new RuleError('deletion_pending', 'One of the prospects has a pending deletion request');
  }
}

async function moveChildRecords(transaction, duplicate, keptProspect) {
  for (const table of MOVED_TABLES) {
    await transaction
      .updateTable(table)
      .set({ prospect_id: keptProspect.id, owner_id: keptProspect.owner_id })
      .where('prospect_id', '=', duplicate.id)
      .execute();
  }
  await moveProspectCars(transaction, {
    fromProspectId: duplicate.id,
    toProspectId: keptProspect.id,
  });
  await transaction
    .updateTable('prospects')
    .set({ duplicate_of_id: keptProspect.id })
    .where('duplicate_of_id', '=', duplicate.id)
    .execute();
}

/** Closes prospect `id` into prospect `keptId`, which receives its history. A repeat is a no-op. */
export async function closeAsDuplicate(transaction, id, keptId) {
  const [duplicate, keptProspect] = await lockWritableProspects(transaction, [id, keptId]);
  if (duplicate.duplicate_of_id === keptId) return getProspect(transaction, id);
  assertMergeable(duplicate, keptProspect);

  await moveChildRecords(transaction, duplicate, keptProspect);
  const mergedFields = mergeDuplicateFields(keptProspect, duplicate);
  await updateProspect(transaction, keptId, {
    ...mergedFields,
    ...deriveProspectColumns({ ...keptProspect, ...mergedFields }),
  });
  await copyConsent(transaction, duplicate, keptId);
  // A closed status blocks further work. duplicate_of_id keeps the record out of lists and figures.
  await updateProspect(transaction, id, {
    ...buildClosedValues(duplicate, 'lost'),
    lost_reason: 'other',
    duplicate_of_id: keptId,
  });
  return getProspect(transaction, id);
}
