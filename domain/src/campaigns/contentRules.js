import { hasUnknownPlaceholder } from './personalisation.js';
import { buildSampleSmsText, measureSms } from './smsText.js';

// A letter is printed elsewhere, so a post campaign needs no content.
const CONTENT_FIELDS_BY_CHANNEL = { email: ['subject', 'body'], sms: ['body'], post: [] };

/** Returns the field errors that stop a draft being saved. A draft may be incomplete. */
export function findDraftErrors({ channel, body }, sampleOptOutUrl) {
  const isTooLong =
    channel === 'sms' && !measureSms(buildSampleSmsText(body, sampleOptOutUrl)).isWithinLimit;
  return isTooLong ? { body: 'sms_too_long' } : {};
}

/** Returns the field errors that stop `campaign` being sent. */
export function findSendErrors(campaign, sampleOptOutUrl) {
  const fieldErrors = findDraftErrors(campaign, sampleOptOutUrl);
  for (const field of CONTENT_FIELDS_BY_CHANNEL[campaign.channel]) {
    if (!campaign[field]) fieldErrors[field] = 'required';
    if (hasUnknownPlaceholder(campaign[field])) fieldErrors[field] = 'unknown_placeholder';
  }
  return fieldErrors;
}
