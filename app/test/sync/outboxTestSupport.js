import { randomUUID } from 'node:crypto';
import { onlineManager } from '@tanstack/react-query';
import { buildCreateWrite } from '../../src/services/sync/outboxEntries';
import { createFakeServices } from '../support/createFakeServices';
import { startAppProcess, startSignedInProcess } from '../support/startAppProcess';
import { startFakeApi } from '../support/startFakeApi';

export const buildProspectWrite = (name = 'Marco Bellini') =>
  buildCreateWrite('prospects', { id: randomUUID(), name });

export const buildActivityWrite = (prospectWrite) =>
  buildCreateWrite('activities', { id: randomUUID(), prospect_id: prospectWrite.recordId });

export const listStoredNames = (fakeApi) => [...fakeApi.prospects.values()].map(({ name }) => name);

export async function setUpDevice({ isOnline }) {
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

  return { fakeApi, services, appProcess, outbox: appProcess.session.outbox, restartAndFlush };
}
