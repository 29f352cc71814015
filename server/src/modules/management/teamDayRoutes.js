import { idParamsSchema } from '@showlane/domain/validation/fields';
import { getTeamMemberDay } from './teamDayQueries.js';

export default async function registerTeamDayRoutes(server) {
  server.get(
    '/team-members/:id/today',
    { config: { permission: 'manageProspects' }, schema: { params: idParamsSchema } },
    (request) =>
      request.runUserTransaction((transaction, user) =>
        getTeamMemberDay(transaction, user, request.params.id),
      ),
  );
}
