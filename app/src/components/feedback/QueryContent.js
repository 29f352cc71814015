import { getQueryRecord } from '../../utils/getQueryRecord';
import { QueryFallback } from './QueryFallback';

/** Calls `children(data)` once `query` has data, and shows its other states until then. */
export const QueryContent = ({ query, skeleton, children }) => {
  const record = getQueryRecord(query);
  return record ? children(record) : <QueryFallback query={query} skeleton={skeleton} />;
};
