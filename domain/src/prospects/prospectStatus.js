/** In pipeline order. */
export const OPEN_STATUSES = ['new', 'contacted', 'test_drive', 'quoted'];
export const CLOSED_STATUSES = ['won', 'lost'];
export const PROSPECT_STATUSES = [...OPEN_STATUSES, ...CLOSED_STATUSES];

export const isOpenStatus = (status) => OPEN_STATUSES.includes(status);

/** Moves forward only, possibly skipping stages. A won or lost status does not move. */
export function advanceStatus(currentStatus, reachedStatus) {
  const isForward =
    isOpenStatus(currentStatus) &&
    OPEN_STATUSES.indexOf(reachedStatus) > OPEN_STATUSES.indexOf(currentStatus);
  return isForward ? reachedStatus : currentStatus;
}

/** Returns the statuses that a list's `status` filter selects: "open", one status, or all. */
export function expandStatusFilter(statusFilter) {
  if (statusFilter === 'open') return OPEN_STATUSES;
  return statusFilter ? [statusFilter] : PROSPECT_STATUSES;
}
