import jwt from '@fastify/jwt';
import { PERMISSIONS } from '@showlane/domain/accounts/permissions';
import fastifyPlugin from 'fastify-plugin';
import { runUserTransaction } from '../database/runUserTransaction.js';
import { assertPermission } from '../http/assertPermission.js';
import { UnauthenticatedError } from '../http/errors.js';

const ACCESS_TOKEN_LIFETIME = '15m';

function assertAccessDeclared({ method, url, config }) {
  if (!config?.isPublic && !PERMISSIONS.includes(config?.permission)) {
    throw new Error(`${method} ${url} must set config.permission or config.isPublic`);
  }
}

async function verifyAccessToken(request) {
  if (request.is404 || request.routeOptions.config.isPublic) return;
  try {
    const claims = await request.jwtVerify();
    request.sessionId = claims.sid;
  } catch {
    throw new UnauthenticatedError(
      'invalid_token',
      'The access token is missing, invalid or expired',
    );
  }
}

/**
 * Requires an access token on every route that is not `config.isPublic`, and adds
 * `request.runUserTransaction(callback)`, which also checks the route's `config.permission`.
 */
export const authenticationPlugin = fastifyPlugin(async (server, { config, database }) => {
  await server.register(jwt, {
    secret: config.tokenSecret,
    sign: { expiresIn: ACCESS_TOKEN_LIFETIME },
    verify: { algorithms: ['HS256'], requiredClaims: ['sid', 'exp'] },
  });

  server.decorateRequest('sessionId', null);
  server.decorateRequest('runUserTransaction', function runPermittedTransaction(callback) {
    return runUserTransaction(database, this.sessionId, (transaction, user) => {
      assertPermission(user, this.routeOptions.config.permission);
      return callback(transaction, user);
    });
  });

  server.addHook('onRoute', assertAccessDeclared);
  server.addHook('onRequest', verifyAccessToken);
});
