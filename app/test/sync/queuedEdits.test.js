import { findConflictingFields } from '@showlane/domain/validation/previousValues';
import { buildUpdateWrite } from '../../src/services/sync/outboxEntries';
import { FakeApiError } from '../support/fakeApiErrors';
import { buildProspect } from '../support/records';
import { buildActivityWrite, buildProspectWrite, setUpDevice } from './outboxTestSupport';

function refuseStaleEdits(fakeApi, record) {
  fakeApi.setHandler('PATCH /prospects/:id', ({ body }, callPrevious) => {
    const { previous_values: previousValues, ...changes } = body;
    if (findConflictingFields(record, changes, previousValues).length === 0) return callPrevious();
    throw new FakeApiError(409, 'edit_conflict', {
      field_errors: { name: 'changed_elsewhere' },
      record,
    });
  });
}

/** Queues two renames of `storedProspect`, which is the fake server's own record. */
async function setUpQueuedRenames() {
  const { fakeApi, outbox } = await setUpDevice({ isOnline: false });
  const storedProspect = buildProspect({ name: 'Original' });
  fakeApi.prospects.set(storedProspect.id, storedProspect);
  refuseStaleEdits(fakeApi, storedProspect);

  const saveRename = (previousName, name) =>
    outbox.saveWrite(
      buildUpdateWrite('prospects', { ...storedProspect, name: previousName }, { name }),
    );
  await saveRename('Original', 'First');
  await saveRename('First', 'Second');
  return { outbox, storedProspect, saveRename, getFirstEntry: () => outbox.getState().entries[0] };
}

describe("a user's queued edits never conflict with each other", () => {
  it('when they change the same field', async () => {
    const { outbox, storedProspect } = await setUpQueuedRenames();

    await outbox.flushOutbox();

    expect(storedProspect.name).toBe('Second');
  });

  it('when the first is discarded', async () => {
    const { outbox, storedProspect, getFirstEntry } = await setUpQueuedRenames();

    await outbox.discardEntry(getFirstEntry());
    await outbox.flushOutbox();

    expect(storedProspect.name).toBe('Second');
  });

  it('when a third follows a conflict with another device', async () => {
    const { outbox, storedProspect, saveRename, getFirstEntry } = await setUpQueuedRenames();
    storedProspect.name = 'Elsewhere';
    await outbox.flushOutbox();
    await saveRename('Second', 'Third');
    await outbox.flushOutbox();

    await outbox.resolveConflict(getFirstEntry(), { keepsOwnValues: true });

    expect(storedProspect.name).toBe('Third');
    expect(outbox.getState().entries).toEqual([]);
  });
});

describe('a conflict with another device', () => {
  it('is settled once for all queued edits of the field', async () => {
    const { outbox, storedProspect, getFirstEntry } = await setUpQueuedRenames();
    storedProspect.name = 'Elsewhere';
    await outbox.flushOutbox();

    await outbox.resolveConflict(getFirstEntry(), { keepsOwnValues: false });

    expect(storedProspect.name).toBe('Elsewhere');
    expect(outbox.getState().entries).toEqual([]);
  });
});

describe('discarding a prospect that was sent while the user was confirming', () => {
  it('keeps its unsent activity', async () => {
    const { outbox } = await setUpDevice({ isOnline: false });
    const prospectWrite = buildProspectWrite();
    await outbox.saveWrite(prospectWrite);
    const [prospectEntry] = outbox.getState().entries;
    await outbox.flushOutbox();
    await outbox.saveWrite(buildActivityWrite(prospectWrite));

    await outbox.discardEntry(prospectEntry);

    expect(outbox.getState().entries).toMatchObject([{ resource: 'activities' }]);
  });
});
