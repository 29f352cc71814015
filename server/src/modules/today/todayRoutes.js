import { getAdministrationToday } from '../administration/getAdministrationToday.js';
import { getFleetToday } from '../fleet/getFleetToday.js';
import { getManagementToday } from '../management/getManagementToday.js';
import { getNewsToday } from '../news/getNewsToday.js';
import { getPrivacyToday } from '../privacy/getPrivacyToday.js';
import { getStockToday } from '../stock/getStockToday.js';
import { getSalesToday } from './getSalesToday.js';

// Each returns its part of the response, or nothing for a role that it does not concern.
const SECTION_GETTERS = [
  getSalesToday,
  getStockToday,
  getFleetToday,
  getManagementToday,
  getNewsToday,
  getAdministrationToday,
  getPrivacyToday,
];

async function getToday(transaction, user) {
  const today = {};
  for (const getSection of SECTION_GETTERS) {
    Object.assign(today, await getSection(transaction, user));
  }
  return today;
}

export default async function registerTodayRoutes(server) {
  server.get('/today', { config: { permission: 'useApp' } }, (request) =>
    request.runUserTransaction(getToday),
  );
}
