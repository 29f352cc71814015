import {
  createUserSchema,
  updateUserSchema,
  userListQuerySchema,
} from '@showlane/domain/accounts/userSchemas';
import { idParamsSchema } from '@showlane/domain/validation/fields';
import { sendCreateResult } from '../../http/sendCreateResult.js';
import { assertEmailConfigured } from '../auth/passwordLinkService.js';
import { listUsers } from './userQueries.js';
import { editUser, getUserDetail, inviteUser, resendInvitation } from './userService.js';

export default async function registerUserRoutes(server, { emailSender }) {
  server.get(
    '/users',
    { config: { permission: 'administer' }, schema: { querystring: userListQuerySchema } },
    (request) => request.runUserTransaction((transaction) => listUsers(transaction, request.query)),
  );

  server.post(
    '/users',
    { config: { permission: 'administer' }, schema: { body: createUserSchema } },
    async (request, reply) => {
      const result = await request.runUserTransaction((transaction, user) => {
        assertEmailConfigured(emailSender);
        return inviteUser(transaction, user, request.body);
      });
      return sendCreateResult(reply, result);
    },
  );

  server.get(
    '/users/:id',
    { config: { permission: 'administer' }, schema: { params: idParamsSchema } },
    (request) =>
      request.runUserTransaction((transaction) => getUserDetail(transaction, request.params.id)),
  );

  server.patch(
    '/users/:id',
    {
      config: { permission: 'administer' },
      schema: { params: idParamsSchema, body: updateUserSchema },
    },
    (request) =>
      request.runUserTransaction((transaction) =>
        editUser(transaction, request.params.id, request.body),
      ),
  );

  server.post(
    '/users/:id/resend-invitation',
    { config: { permission: 'administer' }, schema: { params: idParamsSchema } },
    async (request, reply) => {
      await request.runUserTransaction((transaction) => {
        assertEmailConfigured(emailSender);
        return resendInvitation(transaction, request.params.id);
      });
      return reply.code(204).send();
    },
  );
}
