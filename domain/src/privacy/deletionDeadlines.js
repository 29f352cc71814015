import { millisecondsInDay } from 'date-fns/constants';

export const DELETION_DEADLINE_DAYS = 30;

/** The age at which the daily job processes a request that no administrator has. */
export const AUTOMATIC_ERASURE_DAYS = 14;

const addElapsedDays = (instant, dayCount) =>
  new Date(new Date(instant).getTime() + dayCount * millisecondsInDay);

export const calculateDeletionDeadlines = (requestedAt) => ({
  automatic_erasure_at: addElapsedDays(requestedAt, AUTOMATIC_ERASURE_DAYS),
  due_at: addElapsedDays(requestedAt, DELETION_DEADLINE_DAYS),
});
