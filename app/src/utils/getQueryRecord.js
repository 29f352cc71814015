/** Returns a query's data, but not a cached copy of a record that the server says is gone. */
export const getQueryRecord = (query) => (query.error?.isGone ? undefined : query.data);
