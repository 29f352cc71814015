import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import once from 'lodash/once.js';
import { DEV_PASSWORD } from '../../../dev/accounts.js';
import { runUserTransaction } from '../../src/database/runUserTransaction.js';
import { hashPassword } from '../../src/modules/auth/credentialService.js';
import { startSession } from '../../src/modules/auth/sessionService.js';
import { createApiClient } from './createApiClient.js';

const TIME_ZONE = 'Europe/Dublin';

const getPasswordHash = once(() => hashPassword(DEV_PASSWORD));

/** Inserts a row on the owner connection and returns it. */
export const insertRow = ({ database }, table, values) =>
  database.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();

export const updateRow = ({ database }, table, id, values) =>
  database.updateTable(table).set(values).where('id', '=', id).execute();

export const getRow = ({ database }, table, id) =>
  database.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirstOrThrow();

/** Posts `body` as `user`, asserts success, and returns the response body. */
export async function postRecord(user, url, body) {
  const response = await user.api.post(url, body);
  assert.ok(response.status < 300, `POST ${url} answered ${JSON.stringify(response.body)}`);
  return response.body;
}

export async function getNationalOrganisation({ database }) {
  await database
    .insertInto('organisations')
    .values({ name: 'Aurel Ireland', level: 'national', time_zone: TIME_ZONE })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return database
    .selectFrom('organisations')
    .selectAll()
    .where('level', '=', 'national')
    .executeTakeFirstOrThrow();
}

export const createRegion = async (context, values = {}) =>
  insertRow(context, 'organisations', {
    name: 'East',
    level: 'region',
    parent_id: (await getNationalOrganisation(context)).id,
    time_zone: TIME_ZONE,
    ...values,
  });

export const createDealer = async (context, values = {}) =>
  insertRow(context, 'organisations', {
    name: 'Aurel Northgate',
    level: 'dealer',
    time_zone: TIME_ZONE,
    ...values,
    parent_id: values.parent_id ?? (await createRegion(context)).id,
  });

const createDefaultOrganisation = (context, role) =>
  ['director', 'admin'].includes(role) ? getNationalOrganisation(context) : createDealer(context);

/**
 * Creates a signed-in user: by default a salesperson at a new dealer, or a national director or
 * administrator. `user.api` calls the server and `user.runTransaction` runs SQL as that user.
 */
export async function createUser(context, { role = 'sales', ...values } = {}) {
  const user = await insertRow(context, 'users', {
    role,
    name: 'Maya Doyle',
    email: `${randomUUID().slice(0, 8)}@showlane.test`,
    ...values,
    org_id: values.org_id ?? (await createDefaultOrganisation(context, role)).id,
  });
  await insertRow(context, 'user_passwords', {
    user_id: user.id,
    password_hash: await getPasswordHash(),
  });

  const { sessionId, refreshToken } = await startSession(context.database, user.id);
  const accessToken = context.server.jwt.sign({ sid: sessionId });
  return {
    ...user,
    accessToken,
    refreshToken,
    api: createApiClient(context.server, accessToken),
    runTransaction: (callback) => runUserTransaction(context.database, sessionId, callback),
  };
}

/** Creates a signed-in user in the same organisation as `user`. */
export const createColleague = (context, user, values = {}) =>
  createUser(context, { name: 'Conor Walsh', org_id: user.org_id, ...values });

export const createProspect = (user, values = {}) =>
  postRecord(user, '/prospects', { name: 'Priya Raman', ...values });
