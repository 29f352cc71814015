import { buildUpdateWrite } from '../../src/services/sync/outboxEntries';
import { FakeApiError } from '../support/fakeApiErrors';
import {
  buildActivityWrite,
  buildProspectWrite,
  listStoredNames,
  setUpDevice,
} from './outboxTestSupport';

function refuseName(fakeApi, name) {
  fakeApi.setHandler('POST /prospects', ({ body }, callPrevious) => {
    if (body.name !== name) return callPrevious();
    throw new FakeApiError(422, 'invalid_input', { field_errors: { name: 'invalid' } });
  });
}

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

  it('is corrected by an edit that was queued before the refusal', async () => {
    const { fakeApi, outbox } = await setUpDevice({ isOnline: false });
    const write = buildProspectWrite('Refused');
    refuseName(fakeApi, 'Refused');
    await outbox.saveWrite(write);
    await outbox.saveWrite(buildUpdateWrite('prospects', write.record, { name: 'Corrected' }));

    await outbox.flushOutbox();

    expect(listStoredNames(fakeApi)).toEqual(['Corrected']);
  });

  it('is retried, and not reported as saved, when its form is saved unchanged', async () => {
    const { outbox, refusedWrite } = await setUpRefusedProspect();

    const result = await outbox.saveWrite(buildUpdateWrite('prospects', refusedWrite.record, {}));

    expect(result).toEqual({ isPending: true });
  });

  it('takes its dependants with it when discarded', async () => {
    const { outbox } = await setUpRefusedProspect();

    await outbox.discardEntry(outbox.getState().entries[0]);

    expect(outbox.getState().entries).toEqual([]);
  });
});

describe('a write stays pending', () => {
  it.each([426, 429, 503])('on status %i', async (status) => {
    const { fakeApi, outbox } = await setUpDevice({ isOnline: true });
    fakeApi.setHandler('POST /prospects', () => {
      throw new FakeApiError(status, 'any_code');
    });

    const result = await outbox.saveWrite(buildProspectWrite());

    expect(result).toEqual({ isPending: true });
  });

  it("on a proxy's page with status 200", async () => {
    const { fakeApi, outbox } = await setUpDevice({ isOnline: true });
    fakeApi.setHandler('POST /prospects', () => '<html>Down for maintenance</html>');

    const result = await outbox.saveWrite(buildProspectWrite());

    expect(result).toEqual({ isPending: true });
  });

  it('when the device cannot store renewed tokens', async () => {
    const { fakeApi, services, outbox } = await setUpDevice({ isOnline: true });
    fakeApi.expireAccessTokens();
    services.tokenStore.setItem = () => Promise.reject(new Error('Keychain is unavailable'));

    const result = await outbox.saveWrite(buildProspectWrite());

    expect(result).toEqual({ isPending: true });
  });

  it('after one request for a burst of flushes', async () => {
    const { fakeApi, outbox } = await setUpDevice({ isOnline: false });
    fakeApi.setHandler('POST /prospects', () => {
      throw new FakeApiError(429, 'too_many_requests');
    });
    await outbox.saveWrite(buildProspectWrite());

    await Promise.all([outbox.flushOutbox(), outbox.flushOutbox(), outbox.flushOutbox()]);

    expect(fakeApi.listRequests('POST /prospects')).toHaveLength(1);
  });
});
