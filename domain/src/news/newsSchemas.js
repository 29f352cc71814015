import {
  buildRequiredTextField,
  idField,
  makeOptional,
  nameField,
  pageQuerySchema,
} from '../validation/fields.js';
import { z } from '../validation/zod.js';

export const NEWS_KINDS = ['news', 'newsletter', 'training'];
export const MAX_NEWS_BODY_LENGTH = 20_000;
const MAX_URL_LENGTH = 2000;

const kindField = z.enum(NEWS_KINDS);

const webUrlField = buildRequiredTextField(MAX_URL_LENGTH).regex(
  /^https?:\/\/[^\s/]\S*$/i,
  'invalid_url',
);

const editableFieldsSchema = z.object({
  org_id: idField.optional(),
  kind: kindField,
  title: nameField,
  body: buildRequiredTextField(MAX_NEWS_BODY_LENGTH),
  material_url: makeOptional(webUrlField),
});

export const createNewsItemSchema = editableFieldsSchema.extend({ id: idField.optional() });

export const updateNewsItemSchema = editableFieldsSchema.partial();

export const newsListQuerySchema = pageQuerySchema.extend({ kind: kindField.optional() });
