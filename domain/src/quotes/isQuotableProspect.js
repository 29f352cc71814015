import { isOpenStatus } from '../prospects/prospectStatus.js';

export const isQuotableProspect = (prospect) =>
  isOpenStatus(prospect.status) && !prospect.erased_at;
