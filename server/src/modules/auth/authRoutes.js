import { refreshTokenSchema, signInSchema } from '@showlane/domain/accounts/authSchemas';
import { signIn } from './credentialService.js';
import { getProfile } from './profileQueries.js';
import { endSession, rotateRefreshToken } from './sessionService.js';

export default async function registerAuthRoutes(server, { config, database }) {
  const buildTokens = ({ sessionId, refreshToken }) => ({
    access_token: server.jwt.sign({ sid: sessionId }),
    refresh_token: refreshToken,
  });

  server.post(
    '/auth/sign-in',
    { config: { isPublic: true }, schema: { body: signInSchema } },
    async (request) => {
      const { userId, ...session } = await signIn(database, request.body);
      return { ...buildTokens(session), user: await getProfile(database, userId, config) };
    },
  );

  server.post(
    '/auth/refresh',
    { config: { isPublic: true }, schema: { body: refreshTokenSchema } },
    async (request) => buildTokens(await rotateRefreshToken(database, request.body.refresh_token)),
  );

  server.post(
    '/auth/sign-out',
    { config: { isPublic: true }, schema: { body: refreshTokenSchema } },
    async (request, reply) => {
      await endSession(database, request.body.refresh_token);
      return reply.code(204).send();
    },
  );
}
