// An agenda item is an activity, or a test-drive booking in the shape of one.

export const isTestDrive = (item) => item.type === 'test_drive';

/**
 * Returns "open", "done" or "cancelled". An activity's state is derived from its fields, so that
 * it is right for an edit that the server has not seen yet.
 */
export function getAgendaItemState(item) {
  if (isTestDrive(item)) return item.state;
  if (item.done_at) return 'done';
  return item.cancelled_at ? 'cancelled' : 'open';
}

export const isOpenItem = (item) => getAgendaItemState(item) === 'open';
