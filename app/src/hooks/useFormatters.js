import { createFormatters } from '@showlane/domain/common/formatters';
import memoize from 'lodash/memoize';
import { useCurrentUser } from '../contexts/AuthContext';
import { createRelativeFormatters } from '../utils/createRelativeFormatters';

// Intl formatters are slow to construct, so every component shares one set.
const getFormatters = memoize(
  (market, timeZone) => {
    const formatters = createFormatters(market, timeZone);
    return { timeZone, ...formatters, ...createRelativeFormatters(formatters, timeZone) };
  },
  (market, timeZone) => JSON.stringify([market, timeZone]),
);

/** Returns the organisation's `timeZone`, and the domain and relative formatters for it. */
export function useFormatters() {
  const { market, organisation } = useCurrentUser();
  return getFormatters(market, organisation.time_zone);
}
