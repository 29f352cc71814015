import deburr from 'lodash/deburr.js';
import { SegmentedMessage } from 'sms-segments-calculator';
import { insertName, SAMPLE_NAME } from './personalisation.js';

export const MAX_SMS_CHARACTER_COUNT = 612;
export const MAX_SMS_SEGMENT_COUNT = 4;
const FALLBACK_NAME = 'customer';

/** `nonGsmCharacters` are those that force UCS-2, in which a segment holds 67 instead of 153. */
export function measureSms(text) {
  const message = new SegmentedMessage(text);
  return {
    encoding: message.encodingName,
    characterCount: message.numberOfCharacters,
    segmentCount: message.segmentsCount,
    nonGsmCharacters: [...new Set(message.getNonGsmCharacters())],
    isWithinLimit:
      message.numberOfCharacters <= MAX_SMS_CHARACTER_COUNT &&
      message.segmentsCount <= MAX_SMS_SEGMENT_COUNT,
  };
}

/** Replaces curly quotes, long dashes and the like with their GSM-7 equivalents. */
export const simplifyPunctuation = (text) =>
  new SegmentedMessage(text, 'auto', true).graphemes.join('');

const joinSmsText = (body, name, optOutUrl) => `${insertName(body, name)}\nOpt out: ${optOutUrl}`;

export const buildSampleSmsText = (body, optOutUrl) => joinSmsText(body, SAMPLE_NAME, optOutUrl);

/**
 * Returns one recipient's final text. Where `name` would take it over the limit, the name loses
 * its accents, then all but its first word, and at last becomes "customer". So the result is
 * within the limit whenever the sample text of `body` is.
 */
export function buildSmsText({ body, name, optOutUrl }) {
  const unaccentedName = deburr(name).replaceAll('’', "'");
  const fittingText = [name, unaccentedName, unaccentedName.split(' ')[0]]
    .map((candidateName) => joinSmsText(body, candidateName, optOutUrl))
    .find((text) => measureSms(text).isWithinLimit);
  return fittingText ?? joinSmsText(body, FALLBACK_NAME, optOutUrl);
}
