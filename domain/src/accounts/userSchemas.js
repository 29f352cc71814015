import {
  emailField,
  idField,
  makeOptional,
  nameField,
  pageQuerySchema,
  searchTextField,
} from '../validation/fields.js';
import { z } from '../validation/zod.js';
import { USER_ROLES } from './permissions.js';

/** An invited user is active but has not set a password yet. */
export const USER_STATUSES = ['active', 'invited', 'inactive'];

const userFieldsSchema = z.object({
  name: nameField,
  email: emailField,
  org_id: idField,
  role: z.enum(USER_ROLES),
});

export const userFormSchema = userFieldsSchema.extend({ successor_id: makeOptional(idField) });

export const createUserSchema = userFieldsSchema.extend({ id: idField.optional() });

export const updateUserSchema = userFormSchema.extend({ active: z.boolean() }).partial();

export const profileSchema = userFieldsSchema.pick({ name: true });

export const userListQuerySchema = pageQuerySchema.extend({
  search_text: searchTextField.optional(),
  status: z.enum(USER_STATUSES).optional(),
  org_id: idField.optional(),
});
