import { buildFlagBody, getRelativeDate } from '../../support/managementFactories.js';
import { REPORT_DEFINITION } from '../../support/reportFactories.js';

export const buildTeamExamples = ({ dealer, owner, meeting, meetingAction, flag }) => ({
  'GET /team-members': {},
  'GET /team-members/:id/today': { id: owner.id },
  'GET /meetings': {},
  'POST /meetings': { body: { id: meeting.id } },
  'GET /meetings/current': {},
  'GET /meetings/results': { query: { date: getRelativeDate(0) } },
  'GET /meetings/:id': { id: meeting.id },
  'PATCH /meetings/:id': [
    {
      id: meeting.id,
      body: {
        targets: [{ user_id: owner.id }],
        actions: [{ text: 'Call back', owner_id: owner.id }],
      },
    },
    {
      id: meeting.id,
      body: { actions: [{ id: meetingAction.id, text: 'Call back', owner_id: owner.id }] },
    },
  ],
  'PATCH /meeting-actions/:id': [
    { id: meetingAction.id, body: { is_done: true } },
    { id: meetingAction.id, body: { owner_id: owner.id } },
  ],
  'DELETE /meeting-actions/:id': { id: meetingAction.id },
  'GET /flags': {},
  'POST /flags': [
    { body: buildFlagBody({ target_user_id: owner.id }) },
    { body: buildFlagBody({ target_org_id: dealer.id }) },
  ],
  'GET /flags/targets': { query: { dealer_id: dealer.id } },
  'GET /flags/:id': { id: flag.id },
  'PATCH /flags/:id': { id: flag.id, body: { state: 'done' }, callerName: 'owner' },
});

export function buildReportExamples({ dealer, owner, savedReport }) {
  const scopedReports = [{}, { query: { org_id: dealer.id } }, { query: { user_id: owner.id } }];
  const customReport = { body: { ...REPORT_DEFINITION, filters: { org_id: dealer.id } } };
  return {
    'GET /reports/kpis': scopedReports,
    'GET /reports/headline': scopedReports,
    'GET /reports/team': scopedReports,
    'GET /reports/lost-sales': scopedReports,
    'GET /reports/process-quality': scopedReports,
    'GET /reports/filter-options': {},
    'POST /reports/custom': customReport,
    'POST /reports/custom.csv': customReport,
    'GET /saved-reports': {},
    'POST /saved-reports': { body: { ...REPORT_DEFINITION, name: 'June' } },
    'GET /saved-reports/:id': { id: savedReport.id },
    'DELETE /saved-reports/:id': { id: savedReport.id },
  };
}

export const buildMarketingExamples = ({
  dealer,
  campaign,
  failedCampaign,
  message,
  newsItem,
}) => ({
  'GET /campaigns': {},
  'POST /campaigns': { body: { name: 'Open weekend', channel: 'sms' } },
  'GET /campaigns/options': {},
  'POST /campaigns/recipient-count': { body: { channel: 'post' } },
  'GET /campaigns/:id': [{ id: campaign.id }, { id: failedCampaign.id }],
  'PATCH /campaigns/:id': { id: campaign.id, body: { name: 'Edited' } },
  'DELETE /campaigns/:id': { id: campaign.id },
  'POST /campaigns/:id/send': { id: campaign.id },
  'POST /campaigns/:id/retry': { id: failedCampaign.id },
  'GET /campaigns/:id/addresses.csv': { id: campaign.id },
  'GET /u/:token': { id: message.opt_out_token },
  'POST /u/:token': { id: message.opt_out_token, ignoresBody: true },
  'GET /news': {},
  'POST /news': { body: { org_id: dealer.id, kind: 'news', title: 'Launch', body: 'In March.' } },
  'GET /news/audiences': {},
  'GET /news/:id': { id: newsItem.id },
  'PATCH /news/:id': { id: newsItem.id, body: { org_id: dealer.id } },
  'DELETE /news/:id': { id: newsItem.id },
  'POST /news/:id/read': { id: newsItem.id },
});
