import formBody from '@fastify/formbody';
import { newPasswordField } from '@showlane/domain/accounts/authSchemas';
import { z } from 'zod';
import { sendBrandedPage } from '../branding/brandedLayout.js';
import { getBranding, getNationalBranding } from '../branding/brandingQueries.js';
import { findPasswordLinkUser, redeemPasswordLink } from './passwordLinkService.js';
import {
  buildExpiredLinkPage,
  buildPasswordFormPage,
  buildPasswordSavedPage,
} from './passwordPages.js';

const passwordFormSchema = z
  .object({ password: newPasswordField, repeated_password: z.string() })
  .refine((form) => form.password === form.repeated_password, 'password_mismatch');

/** The page behind a password link. Opening it changes nothing, since mail scanners open links. */
export default async function registerPasswordPageRoutes(server, { config, database }) {
  await server.register(formBody);

  async function findAccount(token) {
    const user = await findPasswordLinkUser(database, token);
    return user && { email: user.email, branding: await getBranding(database, user.org_id) };
  }

  async function sendExpiredLinkPage(reply) {
    const branding = await getNationalBranding(database);
    return sendBrandedPage(reply.code(404), config, buildExpiredLinkPage(branding));
  }

  server.get('/set-password/:token', { config: { isPublic: true } }, async (request, reply) => {
    const account = await findAccount(request.params.token);
    if (!account) return sendExpiredLinkPage(reply);
    return sendBrandedPage(reply, config, buildPasswordFormPage(account));
  });

  server.post('/set-password/:token', { config: { isPublic: true } }, async (request, reply) => {
    const { token } = request.params;
    const account = await findAccount(token);
    if (!account) return sendExpiredLinkPage(reply);

    const { data: form, error } = passwordFormSchema.safeParse(request.body);
    if (error) {
      const formPage = buildPasswordFormPage({ ...account, errorCode: error.issues[0].message });
      return sendBrandedPage(reply.code(422), config, formPage);
    }

    const isRedeemed = await redeemPasswordLink(database, { token, password: form.password });
    if (!isRedeemed) return sendExpiredLinkPage(reply);
    const { appDownloadUrls } = config;
    return sendBrandedPage(reply, config, buildPasswordSavedPage({ ...account, appDownloadUrls }));
  });
}
