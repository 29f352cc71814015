import { idField, searchTextField } from '@showlane/domain/validation/fields';
import { z } from 'zod';

/** The fetchPage keyset that orders `table` by name. */
export const buildNameKeyset = (table) => ({
  columns: [`${table}.name`, `${table}.id`],
  direction: 'asc',
  cursorSchema: z.tuple([searchTextField, idField]),
});
