/**
 * An example is a request to one route: `{ id, query, body }`, where `id` fills the path parameter.
 * A route's first example must succeed on a new record set. Further ones name other records.
 * - `callerName` is the user of the record set who sends it, if not the first with the permission.
 * - `ignoresBody` marks a route that accepts any body within the size limit.
 */
import assert from 'node:assert/strict';
import {
  buildAccountExamples,
  buildNetworkExamples,
  buildPrivacyExamples,
} from './administrationExamples.js';
import {
  buildMarketingExamples,
  buildReportExamples,
  buildTeamExamples,
} from './managementExamples.js';
import {
  buildDealExamples,
  buildFleetExamples,
  buildProspectExamples,
  buildStockExamples,
} from './salesExamples.js';

/** Returns the examples for a record set, keyed by route name. */
export const buildExamples = (records) => ({
  ...buildProspectExamples(records),
  ...buildDealExamples(records),
  ...buildStockExamples(records),
  ...buildFleetExamples(records),
  ...buildTeamExamples(records),
  ...buildReportExamples(records),
  ...buildMarketingExamples(records),
  ...buildAccountExamples(records),
  ...buildNetworkExamples(records),
  ...buildPrivacyExamples(records),
});

export function listRouteExamples(examples, routeName) {
  assert.ok(examples[routeName], `${routeName} has no example in server/test/guards/support`);
  return [examples[routeName]].flat();
}

export const sendExample = (api, { method, url }, { id, query, body, headers }) =>
  api.sendRequest({ method, url: url.replace(/:\w+/, id), query, body, headers });
