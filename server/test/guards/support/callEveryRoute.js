import differenceWith from 'lodash/differenceWith.js';
import isEqual from 'lodash/isEqual.js';
import uniqWith from 'lodash/uniqWith.js';
import { listSchemaFields } from './listSchemaFields.js';
import { buildExamples, listRouteExamples, sendExample } from './routeExamples.js';

const acceptsRecordId = (route) =>
  listSchemaFields(route.schema.body).some(({ path }) => path[0] === 'id');

function listRouteRequests(route, ownExamples, mixedExampleSets) {
  const listForeignExamples = (routeName) =>
    differenceWith(
      uniqWith(
        mixedExampleSets.flatMap((examples) => listRouteExamples(examples, routeName)),
        isEqual,
      ),
      listRouteExamples(ownExamples, routeName),
      isEqual,
    );

  const ownRequests = listRouteExamples(ownExamples, route.name);
  const foreignRequests = listForeignExamples(route.name);

  // A create that repeats a stored id answers with that record, so it is also a way to read one.
  if (acceptsRecordId(route)) {
    for (const { id } of listForeignExamples(`GET ${route.url}/:id`)) {
      foreignRequests.push({ body: { ...ownRequests[0].body, id } });
    }
  }

  // A successful write could close or delete a record that a later route needs.
  const skipsOwnRequests = route.method !== 'GET' && foreignRequests.length > 0;
  return skipsOwnRequests ? foreignRequests : [...foreignRequests, ...ownRequests];
}

/**
 * Sends every route's examples with `foreignRecords` in place of `ownRecords`: all at once, and one
 * at a time, as in the caller's own prospect with a foreign quote.
 * Returns `{ route, request, status, text }` for each.
 */
export async function callEveryRoute(routes, { api, ownRecords, foreignRecords = {} }) {
  const replacements = Object.entries(foreignRecords).map(([name, record]) => ({ [name]: record }));
  const ownExamples = buildExamples(ownRecords);
  const mixedExampleSets = [foreignRecords, ...replacements].map((replacement) =>
    buildExamples({ ...ownRecords, ...replacement }),
  );

  const calls = [];
  for (const route of routes) {
    for (const request of listRouteRequests(route, ownExamples, mixedExampleSets)) {
      const { status, rawBody } = await sendExample(api, route, request);
      calls.push({ route, request, status, text: rawBody.toString() });
    }
  }
  return calls;
}
