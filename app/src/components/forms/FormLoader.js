import { getQueryRecord } from '../../utils/getQueryRecord';
import { QueryFallback } from '../feedback/QueryFallback';
import { ScrollScreen } from '../layout/ScrollScreen';

/** Mounts an edit form, `children(record)`, only when `query` has the values to start it from. */
export const FormLoader = ({ query, title, children }) => {
  const record = getQueryRecord(query);
  if (record) return children(record);

  return (
    <ScrollScreen title={title} dismiss="close" isNarrow>
      <QueryFallback query={query} />
    </ScrollScreen>
  );
};
