import { getLocalDate } from '@showlane/domain/common/dates';
import { useCurrentTime } from './useCurrentTime';
import { useFormatters } from './useFormatters';

/** Returns today's date in the organisation's time zone, and re-renders when it changes. */
export const useCurrentDate = () => getLocalDate(useCurrentTime(), useFormatters().timeZone);
