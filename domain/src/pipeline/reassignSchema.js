import { idField } from '../validation/fields.js';
import { z } from '../validation/zod.js';

export const MAX_REASSIGNED_PROSPECT_COUNT = 500;

export const reassignSchema = z.object({
  prospect_ids: z.array(idField).min(1).max(MAX_REASSIGNED_PROSPECT_COUNT),
  owner_id: idField,
});
