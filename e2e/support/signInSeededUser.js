import { DEV_PASSWORD } from '../../dev/accounts.js';
import { createApiClient } from '../../server/test/support/createApiClient.js';

/** Returns a development account in the shape that the factories take as their `user`. */
export async function signInSeededUser({ server }, email) {
  const credentials = { email, password: DEV_PASSWORD };
  const { body } = await createApiClient(server).post('/auth/sign-in', credentials);
  return { ...body.user, api: createApiClient(server, body.access_token) };
}
