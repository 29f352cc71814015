import { sql } from 'kysely';

export default async function registerServiceRoutes(server, { config, database }) {
  // Every phone in a showroom polls this from one address, so it has no rate limit.
  server.get(
    '/health',
    { config: { isPublic: true, acceptsAnyAppVersion: true, rateLimit: false }, logLevel: 'warn' },
    async () => {
      await sql`SELECT 1`.execute(database);
      return { status: 'ok' };
    },
  );

  server.get('/app-version', { config: { isPublic: true, acceptsAnyAppVersion: true } }, () => ({
    minimum_version: config.minimumAppVersion,
    download_urls: config.appDownloadUrls,
  }));

  server.get('/openapi.json', { config: { isPublic: true } }, () => server.swagger());
}
