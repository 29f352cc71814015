import { buildRequiredTextField, emailField } from '../validation/fields.js';
import { z } from '../validation/zod.js';

export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 200;
const MIN_DISTINCT_CHARACTER_COUNT = 5;
const MAX_TOKEN_LENGTH = 200;

const passwordField = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const newPasswordField = passwordField
  .min(MIN_PASSWORD_LENGTH, 'password_too_short')
  .refine(
    (password) => new Set(password).size >= MIN_DISTINCT_CHARACTER_COUNT,
    'password_too_simple',
  );

export const signInSchema = z.object({
  email: emailField,
  password: passwordField,
});

export const forgotPasswordSchema = z.object({ email: emailField });

export const changePasswordSchema = z.object({
  current_password: passwordField,
  new_password: newPasswordField,
});

export const refreshTokenSchema = z.object({
  refresh_token: buildRequiredTextField(MAX_TOKEN_LENGTH),
});
