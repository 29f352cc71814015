import {
  createMeetingSchema,
  meetingResultsQuerySchema,
  updateMeetingSchema,
} from '@showlane/domain/management/meetingSchemas';
import { idParamsSchema, pageQuerySchema } from '@showlane/domain/validation/fields';
import { sendCreateResult } from '../../http/sendCreateResult.js';
import { getDayResults } from './getDayResults.js';
import { listMeetings } from './meetingQueries.js';
import {
  createMeeting,
  editMeeting,
  getCurrentMeeting,
  getMeetingDetail,
} from './meetingService.js';

const READ_CONFIG = { permission: 'readReports' };
const MANAGE_CONFIG = { permission: 'manageMeetings' };

export default async function registerMeetingRoutes(server) {
  server.get(
    '/meetings',
    { config: READ_CONFIG, schema: { querystring: pageQuerySchema } },
    (request) =>
      request.runUserTransaction((transaction) => listMeetings(transaction, request.query)),
  );

  server.get('/meetings/current', { config: MANAGE_CONFIG }, (request) =>
    request.runUserTransaction(getCurrentMeeting),
  );

  server.get(
    '/meetings/results',
    { config: MANAGE_CONFIG, schema: { querystring: meetingResultsQuerySchema } },
    (request) =>
      request.runUserTransaction((transaction, user) =>
        getDayResults(transaction, user.org_id, request.query.date),
      ),
  );

  server.get(
    '/meetings/:id',
    { config: READ_CONFIG, schema: { params: idParamsSchema } },
    (request) =>
      request.runUserTransaction((transaction) => getMeetingDetail(transaction, request.params.id)),
  );

  server.post(
    '/meetings',
    { config: MANAGE_CONFIG, schema: { body: createMeetingSchema } },
    async (request, reply) => {
      const result = await request.runUserTransaction((transaction, user) =>
        createMeeting(transaction, user, request.body),
      );
      return sendCreateResult(reply, result);
    },
  );

  server.patch(
    '/meetings/:id',
    { config: MANAGE_CONFIG, schema: { params: idParamsSchema, body: updateMeetingSchema } },
    (request) =>
      request.runUserTransaction((transaction, user) =>
        editMeeting(transaction, user, request.params.id, request.body),
      ),
  );
}
