import { changePasswordSchema, forgotPasswordSchema } from '@showlane/domain/accounts/authSchemas';
import { assertCurrentPassword, replacePassword } from './credentialService.js';
import { assertEmailConfigured, requestPasswordReset } from './passwordLinkService.js';

export default async function registerPasswordRoutes(server, { database, emailSender }) {
  server.post(
    '/auth/forgot-password',
    { config: { isPublic: true }, schema: { body: forgotPasswordSchema } },
    async (request, reply) => {
      assertEmailConfigured(emailSender);
      await requestPasswordReset(database, request.body.email);
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/change-password',
    { config: { permission: 'useApp' }, schema: { body: changePasswordSchema } },
    async (request, reply) => {
      const { current_password: currentPassword, new_password: password } = request.body;
      const userId = await request.runUserTransaction((transaction, user) => user.id);
      await assertCurrentPassword(database, userId, currentPassword);
      await database
        .transaction()
        .execute((transaction) =>
          replacePassword(transaction, { userId, password, keptSessionId: request.sessionId }),
        );
      return reply.code(204).send();
    },
  );
}
