import { randomUUID } from 'node:crypto';
import { FakeApiError } from './fakeApiErrors';
import {
  buildActivity,
  buildProspect,
  buildProspectDetail,
  buildToday,
  buildUser,
} from './records';

const toPage = (items) => ({ items, next_cursor: null });

/** Adds accounts, prospects and activities to a fake API, and returns their state. */
export function registerDefaultRoutes({ setHandler }, accounts) {
  const users = accounts.map(({ email, role, name }) => buildUser({ email, role, name }));
  const userByAccessToken = new Map();
  const userByRefreshToken = new Map();
  const prospects = new Map();
  const activities = new Map();

  function issueTokens(user) {
    const tokens = { access_token: randomUUID(), refresh_token: randomUUID() };
    userByAccessToken.set(tokens.access_token, user);
    userByRefreshToken.set(tokens.refresh_token, user);
    return tokens;
  }

  function setUserHandler(route, handleRequest) {
    setHandler(route, (request) => {
      const user = userByAccessToken.get(request.accessToken);
      if (!user) throw new FakeApiError(401, 'invalid_token');
      return handleRequest({ ...request, user });
    });
  }

  function setWriteHandlers(path, records, buildRecord) {
    setUserHandler(`POST ${path}`, ({ body, user }) => {
      if (!records.has(body.id)) records.set(body.id, buildRecord(body, user));
      return records.get(body.id);
    });
    setUserHandler(`PATCH ${path}/:id`, ({ params, body: { previous_values, ...changes } }) =>
      Object.assign(records.get(params.id), changes),
    );
  }

  const listRecords = (records, field, value) =>
    [...records.values()].filter((record) => record[field] === value);

  setHandler('POST /auth/sign-in', ({ body }) => {
    const index = accounts.findIndex(
      ({ email, password }) => email === body.email && password === body.password,
    );
    if (index === -1) throw new FakeApiError(401, 'invalid_credentials');
    return { ...issueTokens(users[index]), user: users[index] };
  });
  setHandler('POST /auth/refresh', ({ body }) => {
    if (!userByRefreshToken.has(body.refresh_token)) throw new FakeApiError(401, 'session_ended');
    return issueTokens(userByRefreshToken.get(body.refresh_token));
  });
  setHandler('POST /auth/sign-out', ({ body }) => {
    userByRefreshToken.delete(body.refresh_token);
  });

  setUserHandler('GET /me', ({ user }) => user);
  setUserHandler('GET /team-members', () => toPage(users));
  setUserHandler('GET /catalogue', () => ({ models: [], options: [], sales_campaigns: [] }));
  setUserHandler('GET /today', ({ user }) =>
    buildToday({ agenda_items: listRecords(activities, 'user_id', user.id) }),
  );
  setUserHandler('GET /agenda', ({ user }) => toPage(listRecords(activities, 'user_id', user.id)));
  setUserHandler('GET /calendar-items', ({ user }) =>
    toPage(listRecords(activities, 'user_id', user.id)),
  );
  setUserHandler('GET /prospects', ({ user }) =>
    toPage(listRecords(prospects, 'owner_id', user.id)),
  );
  setUserHandler('GET /prospects/:id', ({ params }) => {
    if (!prospects.has(params.id)) throw new FakeApiError(404, 'not_found');
    const agendaItems = listRecords(activities, 'prospect_id', params.id);
    return buildProspectDetail({ ...prospects.get(params.id), agenda_items: agendaItems });
  });
  setWriteHandlers('/prospects', prospects, (body, user) =>
    buildProspect({ owner_id: user.id, ...body }),
  );
  setWriteHandlers('/activities', activities, (body, user) =>
    buildActivity({
      user_id: user.id,
      prospect_name: prospects.get(body.prospect_id)?.name,
      ...body,
    }),
  );

  return {
    prospects,
    activities,
    issueTokens,
    getUser: (email) => users.find((user) => user.email === email),
    expireAccessTokens: () => userByAccessToken.clear(),
    revokeRefreshTokens: () => userByRefreshToken.clear(),
  };
}
