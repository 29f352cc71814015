import {
  createNewsItemSchema,
  newsListQuerySchema,
  updateNewsItemSchema,
} from '@showlane/domain/news/newsSchemas';
import { idParamsSchema } from '@showlane/domain/validation/fields';
import { sendCreateResult } from '../../http/sendCreateResult.js';
import { getNewsItem, listAudiences, listNewsItems } from './newsQueries.js';
import {
  editNewsItem,
  markNewsItemRead,
  publishNewsItem,
  withdrawNewsItem,
} from './newsService.js';

const READ_CONFIG = { permission: 'useApp' };
const WRITE_CONFIG = { permission: 'writeNews' };

export default async function registerNewsRoutes(server) {
  server.get(
    '/news',
    { config: READ_CONFIG, schema: { querystring: newsListQuerySchema } },
    (request) =>
      request.runUserTransaction((transaction) => listNewsItems(transaction, request.query)),
  );

  server.get('/news/audiences', { config: WRITE_CONFIG }, (request) =>
    request.runUserTransaction(async (transaction, user) => ({
      items: await listAudiences(transaction, user.org_id),
      next_cursor: null,
    })),
  );

  server.post(
    '/news',
    { config: WRITE_CONFIG, schema: { body: createNewsItemSchema } },
    async (request, reply) => {
      const result = await request.runUserTransaction((transaction, user) =>
        publishNewsItem(transaction, user, request.body),
      );
      return sendCreateResult(reply, result);
    },
  );

  server.get('/news/:id', { config: READ_CONFIG, schema: { params: idParamsSchema } }, (request) =>
    request.runUserTransaction((transaction) => getNewsItem(transaction, request.params.id)),
  );

  server.post(
    '/news/:id/read',
    { config: READ_CONFIG, schema: { params: idParamsSchema } },
    (request) =>
      request.runUserTransaction((transaction, user) =>
        markNewsItemRead(transaction, user, request.params.id),
      ),
  );

  server.patch(
    '/news/:id',
    { config: WRITE_CONFIG, schema: { params: idParamsSchema, body: updateNewsItemSchema } },
    (request) =>
      request.runUserTransaction((transaction, user) =>
        editNewsItem(transaction, user, request.params.id, request.body),
      ),
  );

  server.delete(
    '/news/:id',
    { config: WRITE_CONFIG, schema: { params: idParamsSchema } },
    async (request, reply) => {
      await request.runUserTransaction((transaction, user) =>
        withdrawNewsItem(transaction, user, request.params.id),
      );
      return reply.code(204).send();
    },
  );
}
