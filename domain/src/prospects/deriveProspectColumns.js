import { mayBeMobile } from '../campaigns/mayBeMobile.js';
import { buildProspectSearchText } from './prospectSearchText.js';

/** Returns the columns to store whenever a prospect's name, phone or e-mail is written. */
export const deriveProspectColumns = (prospect) => ({
  search_text: buildProspectSearchText(prospect),
  phone_may_be_mobile: Boolean(prospect.phone) && mayBeMobile(prospect.phone),
});
