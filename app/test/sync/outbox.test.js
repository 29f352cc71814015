import { randomUUID } from 'node:crypto';
import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';
import { buildCreateWrite, buildUpdateWrite } from '../../src/services/sync/outboxEntries';
import { createFakeServices } from '../support/createFakeServices';
import { DROP_CONNECTION, FakeApiError } from '../support/fakeApiErrors';
import { buildProspect } from '../support/records';
import { COLLEAGUE_EMAIL, startAppProcess, startSignedInProcess } from '../support/startAppProcess';
import { startFakeApi } from '../support/startFakeApi';

const THREE_DAYS_MS = 3 * 24 * 60 * 60 * 1000;

const buildProspectWrite = (name = 'Marco Bellini') =>
  buildCreateWrite('prospects', { id: randomUUID(), name });

const buildActivityWrite = (prospectWrite) =>
  buildCreateWrite('activities', { id: randomUUID(), prospect_id: prospectWrite.recordId });

const listStoredNames = (fakeApi) => [...fakeApi.prospects.values()].map(({ name }) => name);

async function setUpDevice({ isOnline }) {
  const fakeApi = await startFakeApi();
  const services = createFakeServices();
  const appProcess = await startSignedInProcess(fakeApi, services);
  onlineManager.setOnline(isOnline);

  async function restartAndFlush() {
    appProcess.kill();
    const { session } = await startAppProcess(fakeApi, services);
    await session.outbox.flushOutbox();
    return session.outbox;
  }

  return { fakeApi, appProcess, outbox: appProcess.session.outbox, restartAndFlush };
}

function refuseName(fakeApi, name) {
  fakeApi.setHandler('POST /prospects', ({ body }, callPrevious) => {
    if (body.name !== name) return callPrevious();
    throw new FakeApiError(422, 'invalid_input', { field_errors: { name: 'invalid' } });
  });
}

describe('a write arrives exactly once', () => {
  afterEach(() => jest.restoreAllMocks());

  it('after a kill just after Save', async () => {
    const { fakeApi, outbox, restartAndFlush } = await setUpDevice({ isOnline: false });
    await outbox.saveWrite(buildProspectWrite());

    await restartAndFlush();

    expect(listStoredNames(fakeApi)).toEqual(['Marco Bellini']);
  });

  it('after a kill in mid-request', async () => {
    const { fakeApi, appProcess, outbox, restartAndFlush } = await setUpDevice({ isOnline: true });
    fakeApi.setHandler('POST /prospects', (request, callPrevious) => {
      appProcess.kill();
      return callPrevious();
    });
    await outbox.saveWrite(buildProspectWrite());

    const restartedOutbox = await restartAndFlush();

    expect(listStoredNames(fakeApi)).toEqual(['Marco Bellini']);
    expect(restartedOutbox.getState().entries).toEqual([]);
  });

  it('after a reply is lost once the server has committed', async () => {
    const { fakeApi, outbox } = await setUpDevice({ isOnline: true });
    fakeApi.setHandler('POST /prospects', (request, callPrevious) => {
      const record = callPrevious();
      return fakeApi.listRequests('POST /prospects').length === 1 ? DROP_CONNECTION : record;
    });
    await outbox.saveWrite(buildProspectWrite());

    await outbox.flushOutbox();

    expect(listStoredNames(fakeApi)).toEqual(['Marco Bellini']);
    expect(outbox.getState().entries).toEqual([]);
  });

  it('after three days offline with an expired access token', async () => {
    const { fakeApi, outbox, restartAndFlush } = await setUpDevice({ isOnline: false });
    await outbox.saveWrite(buildProspectWrite());
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + THREE_DAYS_MS);
    fakeApi.expireAccessTokens();

    await restartAndFlush();

    expect(listStoredNames(fakeApi)).toEqual(['Marco Bellini']);
  });

  it('for a prospect and its activity, both made offline', async () => {
    const { fakeApi, outbox } = await setUpDevice({ isOnline: false });
    const prospectWrite = buildProspectWrite();
    await outbox.saveWrite(prospectWrite);
    await outbox.saveWrite(buildActivityWrite(prospectWrite));

    await outbox.flushOutbox();

    expect([...fakeApi.activities.values()]).toMatchObject([{ prospect_name: 'Marco Bellini' }]);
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

describe('a refused write', () => {
  it('is thrown to the form when the answer is prompt', async () => {
    const { fakeApi, outbox } = await setUpDevice({ isOnline: true });
    refuseName(fakeApi, 'Refused');

    await expect(outbox.saveWrite(buildProspectWrite('Refused'))).rejects.toMatchObject({
      fieldErrors: { name: 'invalid' },
    });
    expect(outbox.getState().entries).toEqual([]);
  });

  async function setUpRefusedProspect() {
    const device = await setUpDevice({ isOnline: false });
    const refusedWrite = buildProspectWrite('Refused');
    refuseName(device.fakeApi, 'Refused');
    await device.outbox.saveWrite(refusedWrite);
    await device.outbox.saveWrite(buildActivityWrite(refusedWrite));
    await device.outbox.saveWrite(buildProspectWrite('Unrelated'));
    await device.outbox.flushOutbox();
    return { ...device, refusedWrite };
  }

  it('holds back its dependants', async () => {
    const { fakeApi } = await setUpRefusedProspect();

    expect(fakeApi.listRequests('POST /activities')).toEqual([]);
  });

  it('lets unrelated writes go on', async () => {
    const { fakeApi } = await setUpRefusedProspect();

    expect(listStoredNames(fakeApi)).toEqual(['Unrelated']);
  });

  it('is sent with its dependants once corrected', async () => {
    const { fakeApi, outbox, refusedWrite } = await setUpRefusedProspect();

    await outbox.saveWrite(
      buildUpdateWrite('prospects', refusedWrite.record, { name: 'Corrected' }),
    );
    await outbox.flushOutbox();

    expect([...fakeApi.activities.values()]).toMatchObject([{ prospect_name: 'Corrected' }]);
  });

  it('takes its dependants with it when discarded', async () => {
    const { outbox } = await setUpRefusedProspect();

    await outbox.discardEntry(outbox.getState().entries[0]);

    expect(outbox.getState().entries).toEqual([]);
  });
});

describe('other answers', () => {
  it.each([426, 429, 503])('keep a write pending on status %i', async (status) => {
    const { fakeApi, outbox } = await setUpDevice({ isOnline: true });
    fakeApi.setHandler('POST /prospects', () => {
      throw new FakeApiError(status, 'any_code');
    });

    const result = await outbox.saveWrite(buildProspectWrite());

    expect(result).toEqual({ isPending: true });
  });

  it("delete an erased prospect's entries and drafts on status 410", async () => {
    const { fakeApi, appProcess, outbox } = await setUpDevice({ isOnline: false });
    const prospect = buildProspect();
    fakeApi.setHandler('PATCH /prospects/:id', () => {
      throw new FakeApiError(410, 'prospect_erased');
    });
    await appProcess.session.drafts.writeValue(`prospect-form.${prospect.id}`, { name: 'Draft' });
    await outbox.saveWrite(buildUpdateWrite('prospects', prospect, { name: 'Edited' }));

    await outbox.flushOutbox();

    expect(outbox.getState().entries).toEqual([]);
    expect(await appProcess.session.drafts.listKeys()).toEqual([]);
  });
});
