import { createQuoteSchema, quoteListQuerySchema } from '@showlane/domain/quotes/quoteSchemas';
import { idParamsSchema } from '@showlane/domain/validation/fields';
import { sendCreateResult } from '../../http/sendCreateResult.js';
import { renderQuotePdf } from './pdf/renderQuotePdf.js';
import { getQuote, listQuotes } from './quoteQueries.js';
import { createQuote, getBrandedQuote } from './quoteService.js';

export default async function registerQuoteRoutes(server, { config }) {
  server.get(
    '/quotes',
    { config: { permission: 'readProspects' }, schema: { querystring: quoteListQuerySchema } },
    (request) =>
      request.runUserTransaction((transaction) => listQuotes(transaction, request.query)),
  );

  server.post(
    '/quotes',
    { config: { permission: 'writeProspects' }, schema: { body: createQuoteSchema } },
    async (request, reply) => {
      const result = await request.runUserTransaction((transaction, user) =>
        createQuote(transaction, user, request.body),
      );
      return sendCreateResult(reply, result);
    },
  );

  server.get(
    '/quotes/:id',
    { config: { permission: 'readProspects' }, schema: { params: idParamsSchema } },
    (request) =>
      request.runUserTransaction((transaction) => getQuote(transaction, request.params.id)),
  );

  server.get(
    '/quotes/:id/pdf',
    { config: { permission: 'readProspects' }, schema: { params: idParamsSchema } },
    async (request, reply) => {
      const brandedQuote = await request.runUserTransaction((transaction) =>
        getBrandedQuote(transaction, request.params.id),
      );
      const pdf = await renderQuotePdf(brandedQuote, {
        market: config.market,
        logger: request.log,
      });
      return reply
        .type('application/pdf')
        .header('content-disposition', `attachment; filename="${brandedQuote.quote.reference}.pdf"`)
        .send(pdf);
    },
  );
}
