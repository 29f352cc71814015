import multipart from '@fastify/multipart';
import { MAX_LOGO_MEGABYTES } from '@showlane/domain/accounts/branding';
import { idParamsSchema } from '@showlane/domain/validation/fields';
import noop from 'lodash/noop.js';
import { FieldError, NotFoundError } from '../../http/errors.js';
import { findLogo, insertLogo } from './brandingQueries.js';
import { parseLogo } from './parseLogo.js';

const UPLOAD_LIMITS = { fileSize: MAX_LOGO_MEGABYTES * 1024 * 1024, parts: 1 };

async function readUploadedFile(request) {
  try {
    const file = await request.file();
    return await file.toBuffer();
  } catch (error) {
    // The multipart parser gives no status to a missing file or a truncated body.
    throw error.statusCode ? error : new FieldError({ file: 'required' });
  }
}

export default async function registerLogoRoutes(server, { database }) {
  await server.register(multipart, { limits: UPLOAD_LIMITS });

  server.post('/logos', { config: { permission: 'administer' } }, async (request, reply) => {
    // Permission is checked first and separately, so that a slow upload holds no connection.
    await request.runUserTransaction(noop);
    const logo = await parseLogo(await readUploadedFile(request));
    const record = await request.runUserTransaction((transaction) => insertLogo(transaction, logo));
    return reply.code(201).send(record);
  });

  // Public and embeddable from any origin, because e-mail clients load it.
  server.get(
    '/logos/:id',
    { config: { isPublic: true }, schema: { params: idParamsSchema } },
    async (request, reply) => {
      const logo = await findLogo(database, request.params.id);
      if (!logo) throw new NotFoundError('logo', request.params.id);
      return reply
        .type(logo.content_type)
        .header('cache-control', 'public, max-age=31536000, immutable')
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(logo.content);
    },
  );
}
