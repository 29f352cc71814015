import { listTeamMembers } from './teamQueries.js';

export default async function registerTeamRoutes(server) {
  server.get('/team-members', { config: { permission: 'writeProspects' } }, (request) =>
    request.runUserTransaction(async (transaction, user) => ({
      items: await listTeamMembers(transaction, user.org_id),
      next_cursor: null,
    })),
  );
}
