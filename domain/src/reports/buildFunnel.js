import sumBy from 'lodash/sumBy.js';
import { OPEN_STATUSES } from '../prospects/prospectStatus.js';

const FUNNEL_STATUSES = [...OPEN_STATUSES, 'won'];

/**
 * Counts the prospects that reached each stage or a later one.
 * `groups` holds one `{ key, prospect_count }` for each furthest status reached.
 */
export const buildFunnel = (groups) =>
  FUNNEL_STATUSES.map((status, stageIndex) => ({
    status,
    prospect_count: sumBy(
      groups.filter(({ key }) => FUNNEL_STATUSES.indexOf(key) >= stageIndex),
      'prospect_count',
    ),
  }));
