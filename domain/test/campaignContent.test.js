import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { findSendErrors } from '../src/campaigns/contentRules.js';
import { mayBeMobile } from '../src/campaigns/mayBeMobile.js';
import { insertName } from '../src/campaigns/personalisation.js';
import {
  buildSampleSmsText,
  buildSmsText,
  MAX_SMS_CHARACTER_COUNT,
  measureSms,
  simplifyPunctuation,
} from '../src/campaigns/smsText.js';

const optOutUrl = 'https://example.com/u/Xk4Tq9Lm2Rw7';
const FILLER_LENGTH = MAX_SMS_CHARACTER_COUNT - buildSampleSmsText('{name}, ', optOutUrl).length;
const LONGEST_BODY = `{name}, ${'a'.repeat(FILLER_LENGTH)}`;

describe('measureSms', () => {
  it('fits 612 GSM characters in 4 segments', () => {
    const { segmentCount, isWithinLimit } = measureSms('a'.repeat(612));

    assert.deepEqual([segmentCount, isWithinLimit], [4, true]);
  });

  it('names the curly apostrophe that turns 4 segments into 10', () => {
    const { segmentCount, nonGsmCharacters } = measureSms(`${'a'.repeat(611)}’`);

    assert.deepEqual([segmentCount, nonGsmCharacters], [10, ['’']]);
  });

  it('counts a euro sign as two characters', () => {
    assert.equal(measureSms('€5').characterCount, 3);
  });
});

describe('buildSmsText', () => {
  it('keeps the accents of a name that fits', () => {
    assert.match(buildSmsText({ body: 'Hi {name}', name: 'Siobhán', optOutUrl }), /^Hi Siobhán\n/);
  });

  it('drops the accents that would take the text over the limit', () => {
    const text = buildSmsText({ body: LONGEST_BODY, name: 'Siobhán O’Neill', optOutUrl });

    assert.match(text, /^Siobhan O'Neill, /);
  });

  it('stays within the limit for any name', () => {
    const nameArbitrary = fc.string({
      unit: 'grapheme',
      minLength: 1,
      maxLength: 120,
      size: 'max',
    });
    const isWithinLimit = (name) =>
      measureSms(buildSmsText({ body: LONGEST_BODY, name, optOutUrl })).isWithinLimit;

    fc.assert(fc.property(nameArbitrary, isWithinLimit), { seed: 8, numRuns: 30 });
  });
});

describe('simplifyPunctuation', () => {
  it('replaces typographic punctuation and keeps everything else', () => {
    assert.equal(
      simplifyPunctuation('{name}, it’s “new” –\n€5 off'),
      '{name}, it\'s "new" -\n€5 off',
    );
  });
});

describe('insertName', () => {
  it('keeps replacement patterns in a name as text', () => {
    assert.equal(insertName('Dear {Name}', 'A$&B'), 'Dear A$&B');
  });
});

describe('findSendErrors', () => {
  it('accepts an SMS that is exactly at the limit with its name and link', () => {
    assert.deepEqual(findSendErrors({ channel: 'sms', body: LONGEST_BODY }, optOutUrl), {});
  });

  it('refuses an SMS that is one character longer', () => {
    const fieldErrors = findSendErrors({ channel: 'sms', body: `${LONGEST_BODY}a` }, optOutUrl);

    assert.deepEqual(fieldErrors, { body: 'sms_too_long' });
  });

  it('requires a subject for e-mail', () => {
    const fieldErrors = findSendErrors({ channel: 'email', subject: '', body: 'Hello' }, optOutUrl);

    assert.deepEqual(fieldErrors, { subject: 'required' });
  });

  it('refuses a mistyped placeholder', () => {
    const fieldErrors = findSendErrors({ channel: 'sms', body: 'Hi {first name}' }, optOutUrl);

    assert.deepEqual(fieldErrors, { body: 'unknown_placeholder' });
  });
});

describe('mayBeMobile', () => {
  for (const [description, phone, expected] of [
    ['an Irish mobile', '+353850123456', true],
    ['an Irish landline', '+35312345678', false],
    ['a US number, which may be either', '+12025550123', true],
  ]) {
    it(`returns ${expected} for ${description}`, () => {
      assert.equal(mayBeMobile(phone), expected);
    });
  }
});
