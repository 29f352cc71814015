import { agendaQuerySchema } from '@showlane/domain/activities/activitySchemas';
import { listCalendarItems, selectAgenda } from './agendaQueries.js';

// Neither list is paged: a device removes the calendar event of any item that is not listed.
export default async function registerAgendaRoutes(server) {
  server.get(
    '/agenda',
    { config: { permission: 'writeProspects' }, schema: { querystring: agendaQuerySchema } },
    (request) =>
      request.runUserTransaction(async (transaction, user) => ({
        items: await selectAgenda(transaction, user, request.query).execute(),
        next_cursor: null,
      })),
  );

  server.get('/calendar-items', { config: { permission: 'writeProspects' } }, (request) =>
    request.runUserTransaction(async (transaction, user) => ({
      items: await listCalendarItems(transaction, user),
      next_cursor: null,
    })),
  );
}
