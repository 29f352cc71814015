import max from 'lodash/max.js';
import min from 'lodash/min.js';
import pick from 'lodash/pick.js';
import { advanceStatus } from '../prospects/prospectStatus.js';

// Consent is absent, because only the server knows whether another record has withdrawn it.
const FILLABLE_FIELDS = [
  'phone',
  'email',
  'postal_address',
  'model_interest_id',
  'fleet_customer_id',
];

/** Returns the changes to `keptProspect` when `duplicate` is closed into it. Its own values stay. */
export function mergeDuplicateFields(keptProspect, duplicate) {
  const missingFields = FILLABLE_FIELDS.filter((field) => !keptProspect[field]);
  return {
    ...pick(duplicate, missingFields),
    status: advanceStatus(keptProspect.status, duplicate.status),
    last_open_status: advanceStatus(keptProspect.last_open_status, duplicate.status),
    first_contacted_at: min([keptProspect.first_contacted_at, duplicate.first_contacted_at]),
    last_contacted_at: max([keptProspect.last_contacted_at, duplicate.last_contacted_at]),
  };
}
