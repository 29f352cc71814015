import fc from 'fast-check';
import { DROP_CONNECTION } from '../support/fakeApiErrors';
import { COLLEAGUE_EMAIL } from '../support/startAppProcess';
import {
  buildActivityWrite,
  buildProspectWrite,
  listStoredNames,
  setUpDevice,
} from './outboxTestSupport';

const THREE_DAYS_MS = 3 * 24 * 60 * 60 * 1000;

const listRequestedIds = (fakeApi) =>
  fakeApi.listRequests('POST /:resource').map(({ body }) => body.id);

describe('a write arrives exactly once', () => {
  afterEach(() => jest.restoreAllMocks());

  it('after a kill just after Save', async () => {
    const { fakeApi, outbox, restartAndFlush } = await setUpDevice({ isOnline: true });
    const write = buildProspectWrite();
    outbox.saveWrite(write);

    await restartAndFlush();

    expect(listRequestedIds(fakeApi)).toEqual([write.recordId]);
  });

  it('after a kill in mid-request', async () => {
    const { fakeApi, appProcess, outbox, restartAndFlush } = await setUpDevice({ isOnline: true });
    fakeApi.setHandler('POST /prospects', (request, callPrevious) => {
      appProcess.kill();
      return callPrevious();
    });
    const write = buildProspectWrite();
    await outbox.saveWrite(write);

    const restartedOutbox = await restartAndFlush();

    expect(listRequestedIds(fakeApi)).toEqual([write.recordId, write.recordId]);
    expect(listStoredNames(fakeApi)).toEqual(['Marco Bellini']);
    expect(restartedOutbox.getState().entries).toEqual([]);
  });

  it('after a reply is lost once the server has committed', async () => {
    const { fakeApi, outbox } = await setUpDevice({ isOnline: true });
    fakeApi.setHandler('POST /prospects', (request, callPrevious) => {
      const record = callPrevious();
      return fakeApi.listRequests('POST /prospects').length === 1 ? DROP_CONNECTION : record;
    });
    const write = buildProspectWrite();
    await outbox.saveWrite(write);

    await outbox.flushOutbox();

    expect(listRequestedIds(fakeApi)).toEqual([write.recordId, write.recordId]);
    expect(listStoredNames(fakeApi)).toEqual(['Marco Bellini']);
    expect(outbox.getState().entries).toEqual([]);
  });

  it('after three days offline with an expired access token', async () => {
    const { fakeApi, outbox, restartAndFlush } = await setUpDevice({ isOnline: false });
    await outbox.saveWrite(buildProspectWrite());
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + THREE_DAYS_MS);
    fakeApi.expireAccessTokens();

    const restartedOutbox = await restartAndFlush();

    expect(fakeApi.listRequests('POST /auth/refresh')).toHaveLength(1);
    expect(listStoredNames(fakeApi)).toEqual(['Marco Bellini']);
    expect(restartedOutbox.getState().entries).toEqual([]);
  });

  it('for a prospect and its activity, both made offline', async () => {
    const { fakeApi, outbox } = await setUpDevice({ isOnline: false });
    const prospectWrite = buildProspectWrite();
    const activityWrite = buildActivityWrite(prospectWrite);
    await outbox.saveWrite(prospectWrite);
    await outbox.saveWrite(activityWrite);

    await outbox.flushOutbox();

    expect(listRequestedIds(fakeApi)).toEqual([prospectWrite.recordId, activityWrite.recordId]);
  });

  it('as its author, after another user signed in on the device in between', async () => {
    const { fakeApi, appProcess, outbox } = await setUpDevice({ isOnline: false });
    const authorId = appProcess.user.id;
    await outbox.saveWrite(buildProspectWrite());
    await appProcess.signOut();
    await appProcess.signIn(COLLEAGUE_EMAIL);
    await appProcess.session.outbox.flushOutbox();
    await appProcess.signOut();

    await appProcess.signIn();
    await appProcess.session.outbox.flushOutbox();

    expect([...fakeApi.prospects.values()]).toMatchObject([{ owner_id: authorId }]);
  });

  it('in order, whichever requests and replies are dropped', async () => {
    const faultLists = fc.array(fc.constantFrom('none', 'request', 'reply'), { maxLength: 8 });

    const property = fc.asyncProperty(faultLists, async (faults) => {
      const { fakeApi, outbox } = await setUpDevice({ isOnline: false });
      fakeApi.setHandler('POST /prospects', (request, callPrevious) => {
        const fault = faults[fakeApi.listRequests('POST /prospects').length - 1] ?? 'none';
        const record = fault !== 'request' && callPrevious();
        return fault === 'none' ? record : DROP_CONNECTION;
      });
      for (const name of ['A', 'B', 'C']) await outbox.saveWrite(buildProspectWrite(name));

      while (outbox.getState().entries.length > 0) await outbox.flushOutbox();

      expect(listStoredNames(fakeApi)).toEqual(['A', 'B', 'C']);
    });

    await fc.assert(property, { seed: 1, numRuns: 15 });
  });
});
