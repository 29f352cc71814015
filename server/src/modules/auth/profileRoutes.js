import { profileSchema } from '@showlane/domain/accounts/userSchemas';
import { updateUser } from '../administration/userQueries.js';
import { getProfile } from './profileQueries.js';

export default async function registerProfileRoutes(server, { config }) {
  server.get('/me', { config: { permission: 'useApp' } }, (request) =>
    request.runUserTransaction((transaction, user) => getProfile(transaction, user.id, config)),
  );

  server.patch(
    '/me',
    { config: { permission: 'useApp' }, schema: { body: profileSchema } },
    (request) =>
      request.runUserTransaction(async (transaction, user) => {
        await updateUser(transaction, user.id, request.body);
        return getProfile(transaction, user.id, config);
      }),
  );
}
