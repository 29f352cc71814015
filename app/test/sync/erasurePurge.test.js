import { waitFor } from '@testing-library/react-native';
import { buildUpdateWrite } from '../../src/services/sync/outboxEntries';
import { FakeApiError } from '../support/fakeApiErrors';
import { buildProspect } from '../support/records';
import { setUpSyncedActivity } from './calendarTestSupport';
import { setUpDevice } from './outboxTestSupport';

describe('a write under an erased prospect', () => {
  it("deletes that prospect's entries and drafts", async () => {
    const { fakeApi, appProcess, outbox } = await setUpDevice({ isOnline: false });
    const { drafts } = appProcess.session;
    const prospect = buildProspect();
    fakeApi.setHandler('PATCH /prospects/:id', () => {
      throw new FakeApiError(410, 'prospect_erased');
    });
    await drafts.writeValue(`prospect-form.${prospect.id}`, { name: 'Draft' });
    await drafts.writeValue('prospect-form.new', { name: 'Unrelated' });
    await outbox.saveWrite(buildUpdateWrite('prospects', prospect, { name: 'Edited' }));

    await outbox.flushOutbox();

    expect(outbox.getState().entries).toEqual([]);
    expect(await drafts.listKeys()).toEqual(['prospect-form.new']);
  });
});

describe('purging a prospect', () => {
  it('removes only the cached reads that include it', async () => {
    const { appProcess } = await setUpDevice({ isOnline: true });
    const { queryClient, purgeProspects } = appProcess.session;
    const [erasedProspect, otherProspect] = [buildProspect(), buildProspect()];
    queryClient.setQueryData(['list', 1], [erasedProspect, otherProspect]);
    queryClient.setQueryData(['list', 2], [otherProspect]);

    await purgeProspects([erasedProspect.id]);

    expect(queryClient.getQueriesData({})).toEqual([[['list', 2], [otherProspect]]]);
  });

  it('removes shared files', async () => {
    const { services, appProcess } = await setUpDevice({ isOnline: true });

    await appProcess.session.purgeProspects([buildProspect().id]);

    expect(services.fileSharing.removeSharedFiles).toHaveBeenCalledTimes(1);
  });

  it('removes its calendar events', async () => {
    const { fakeApi, phone, activity } = await setUpSyncedActivity();
    fakeApi.activities.clear();

    await phone.appProcess.session.purgeProspects([activity.prospect_id]);

    await waitFor(() => expect(phone.listEvents()).toEqual([]));
  });
});
