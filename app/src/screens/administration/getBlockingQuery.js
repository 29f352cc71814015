import { getQueryRecord } from '../../utils/getQueryRecord';

/** Returns the query that a FormLoader must wait for: one with no data yet, if there is any. */
export const getBlockingQuery = (queries) =>
  queries.find((query) => !getQueryRecord(query)) ?? queries[0];
