import { buildRequiredTextField, emailField } from '../validation/fields.js';
import { z } from '../validation/zod.js';

export const MAX_PASSWORD_LENGTH = 200;
const MAX_TOKEN_LENGTH = 200;

export const signInSchema = z.object({
  email: emailField,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});

export const refreshTokenSchema = z.object({
  refresh_token: buildRequiredTextField(MAX_TOKEN_LENGTH),
});
