import { QueryFallback } from '../feedback/QueryFallback';
import { ScrollScreen } from '../layout/ScrollScreen';
import { QuoteSkeleton } from './QuoteSkeleton';

/** Shows the state of a `query` that has no data, or only a skeleton when there is no query. */
export const QuoteLoadingScreen = ({ title, query }) => (
  <ScrollScreen title={title}>
    {query ? <QueryFallback query={query} skeleton={<QuoteSkeleton />} /> : <QuoteSkeleton />}
  </ScrollScreen>
);
