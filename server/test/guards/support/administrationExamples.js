import { DEV_PASSWORD } from '../../../../dev/accounts.js';
import { readLogoFixture } from '../../support/accountFactories.js';

const LOGO_FORM = new FormData();
LOGO_FORM.append('file', new Blob([readLogoFixture()]), 'logo');

export const buildAccountExamples = ({ account, passwordLink }) => ({
  'GET /health': {},
  'GET /app-version': {},
  'GET /openapi.json': {},
  'GET /open/prospects/:id': { id: account.id },
  'GET /open/bookings/:id': { id: account.id },
  'GET /me': {},
  'PATCH /me': { body: { name: 'Edited' } },
  'POST /auth/sign-in': { body: { email: account.email, password: DEV_PASSWORD } },
  'POST /auth/refresh': { body: { refresh_token: account.refreshToken } },
  'POST /auth/sign-out': { body: { refresh_token: 'unknown' } },
  'POST /auth/forgot-password': { body: { email: account.email } },
  'POST /auth/change-password': {
    body: { current_password: DEV_PASSWORD, new_password: DEV_PASSWORD },
  },
  'GET /set-password/:token': { id: passwordLink.token },
  'POST /set-password/:token': {
    id: passwordLink.token,
    body: { password: DEV_PASSWORD, repeated_password: DEV_PASSWORD },
  },
});

export const buildNetworkExamples = ({ dealer, invitedUser, logo, importRun }) => ({
  'GET /organisations': {},
  'POST /organisations': { body: { name: 'West', level: 'region' } },
  'GET /organisations/:id': { id: dealer.id },
  'PATCH /organisations/:id': { id: dealer.id, body: { name: 'Edited' } },
  'PUT /organisations/:id/branding': { id: dealer.id, body: { logo_id: logo.id } },
  'GET /time-zones': {},
  'POST /logos': { body: LOGO_FORM },
  'GET /logos/:id': { id: logo.id },
  'GET /users': {},
  'POST /users': {
    body: {
      name: 'Niamh Kelly',
      email: `${dealer.id}@showlane.test`,
      role: 'sales',
      org_id: dealer.id,
    },
  },
  'GET /users/:id': { id: invitedUser.id },
  'PATCH /users/:id': { id: invitedUser.id, body: { role: 'manager' } },
  'POST /users/:id/resend-invitation': { id: invitedUser.id },
  'GET /reference-imports': {},
  'POST /reference-imports': {},
  'GET /reference-imports/:id': { id: importRun.id },
});

export const buildPrivacyExamples = ({ owner, prospect, deletionRequest }) => ({
  'GET /deletion-requests': {},
  'POST /deletion-requests': [
    { body: { subject_kind: 'prospect', subject_id: prospect.id } },
    { body: { subject_kind: 'user', subject_id: owner.id } },
  ],
  'GET /deletion-requests/:id': { id: deletionRequest.id },
  'POST /deletion-requests/:id/related-requests': {
    id: deletionRequest.id,
    body: { prospect_id: prospect.id },
  },
  'POST /deletion-requests/:id/process': { id: deletionRequest.id },
});
