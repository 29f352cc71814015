import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getPresetPeriod, getPreviousPeriod, listTrendMonths } from '../src/reports/periods.js';

function parsePeriod(interval) {
  const [from, to] = interval.split('/');
  return { from, to };
}

describe('getPresetPeriod on Sunday 31 March 2024', () => {
  for (const [preset, expected] of [
    ['this_week', '2024-03-25/2024-03-31'],
    ['this_month', '2024-03-01/2024-03-31'],
    ['last_month', '2024-02-01/2024-02-29'],
    ['this_quarter', '2024-01-01/2024-03-31'],
    ['last_6_months', '2023-10-01/2024-03-31'],
    ['last_12_months', '2023-04-01/2024-03-31'],
    ['this_year', '2024-01-01/2024-12-31'],
  ]) {
    test(`${preset} is ${expected}`, () => {
      assert.deepEqual(getPresetPeriod(preset, '2024-03-31'), parsePeriod(expected));
    });
  }
});

describe('getPreviousPeriod', () => {
  for (const [title, period, today, expected] of [
    ['a finished month', '2024-02-01/2024-02-29', '2024-03-01', '2024-01-01/2024-01-31'],
    ['a month in progress', '2024-03-01/2024-03-31', '2024-03-08', '2024-02-01/2024-02-08'],
    ['the last day of February', '2024-02-01/2024-02-29', '2024-02-29', '2024-01-01/2024-01-29'],
    ['a day that February lacks', '2024-03-01/2024-03-31', '2024-03-30', '2024-02-01/2024-02-29'],
    ['a quarter in progress', '2024-04-01/2024-06-30', '2024-05-01', '2024-01-01/2024-01-31'],
    ['a week in progress', '2024-03-25/2024-03-31', '2024-03-26', '2024-03-18/2024-03-19'],
    ['ten past days', '2024-03-05/2024-03-14', '2024-06-01', '2024-02-24/2024-03-04'],
    ['today alone', '2024-01-01/2024-01-01', '2024-01-01', '2023-12-31/2023-12-31'],
  ]) {
    test(`compares ${title} with ${expected}`, () => {
      assert.deepEqual(getPreviousPeriod(parsePeriod(period), today), parsePeriod(expected));
    });
  }
});

describe('listTrendMonths', () => {
  test('extends a short period back to six months', () => {
    const months = listTrendMonths(parsePeriod('2024-03-04/2024-03-10'), '2024-09-01');

    assert.deepEqual([months.length, months[0]], [6, parsePeriod('2023-10-01/2023-10-31')]);
  });

  test('stops at the current month', () => {
    const months = listTrendMonths(parsePeriod('2024-01-01/2024-12-31'), '2024-08-15');

    assert.deepEqual([months.length, months.at(-1).from], [8, '2024-08-01']);
  });

  test('keeps the last twelve months of a longer period', () => {
    const months = listTrendMonths(parsePeriod('2021-01-01/2023-12-31'), '2024-08-15');

    assert.deepEqual([months.length, months[0].from], [12, '2023-01-01']);
  });
});
