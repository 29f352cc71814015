import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getDayBounds, getLocalDate } from '../src/common/dates.js';
import { createFormatters } from '../src/common/formatters.js';

const formatters = createFormatters(
  { country: 'IE', currency: 'EUR', locale: 'en-IE' },
  'America/Los_Angeles',
);

describe('getLocalDate', () => {
  it('reads an instant in the given time zone', () => {
    assert.equal(getLocalDate('2026-06-30T23:30:00Z', 'Europe/Dublin'), '2026-07-01');
  });
});

describe('getDayBounds', () => {
  it('spans 23 hours on the day that summer time starts', () => {
    assert.deepEqual(getDayBounds('2027-03-28', 'Europe/Dublin'), {
      start: new Date('2027-03-28T00:00:00Z'),
      end: new Date('2027-03-28T23:00:00Z'),
    });
  });
});

describe('createFormatters', () => {
  it('never shifts a date that has no time', () => {
    assert.equal(formatters.formatLongDate('2027-01-22'), '22 January 2027');
  });

  it('shows cents in a price only when it has some', () => {
    assert.deepEqual(['36900.00', '41657.50'].map(formatters.formatPrice), [
      '€36,900',
      '€41,657.50',
    ]);
  });
});
