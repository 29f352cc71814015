import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { calculateChange, calculateMetrics } from '../src/reports/metrics.js';
import { findWeakestMetric } from '../src/reports/processQuality.js';

describe('calculateMetrics', () => {
  test('sums counts instead of averaging rates', () => {
    const records = [{ won_count: 1 }, { won_count: 1, lost_count: 8 }];

    assert.equal(calculateMetrics(records, ['conversion_rate']).conversion_rate, 0.2);
  });

  test('returns null for 0 divided by 0', () => {
    assert.equal(calculateMetrics([], ['conversion_rate']).conversion_rate, null);
  });

  test('sums amounts exactly', () => {
    const records = [{ sales_amount: '0.10' }, { sales_amount: '0.20' }, { sales_amount: null }];

    assert.equal(calculateMetrics(records, ['sales_amount']).sales_amount, '0.30');
  });
});

describe('calculateChange', () => {
  test('gives percent for a count', () => {
    assert.equal(calculateChange('sales_count', 54, 50), 8);
  });

  test('gives percent for an amount', () => {
    assert.equal(calculateChange('sales_amount', '750.00', '1000.00'), -25);
  });

  test('gives the points between the rounded percentages for a rate', () => {
    assert.equal(calculateChange('conversion_rate', 0.306, 0.294), 2);
  });

  test('returns null when the previous count is 0', () => {
    assert.equal(calculateChange('sales_count', 5, 0), null);
  });

  test('returns null when a rate is missing', () => {
    assert.equal(calculateChange('conversion_rate', null, 0.5), null);
  });
});

describe('findWeakestMetric', () => {
  const benchmark = {
    first_contact_minutes: 60,
    follow_up_rate: 0.8,
    next_step_rate: 0.8,
    test_drive_rate: 0.4,
    conversion_rate: 0.2,
  };

  test('ranks by relative shortfall, not by points', () => {
    const figures = { ...benchmark, follow_up_rate: 0.65, conversion_rate: 0.1 };

    assert.deepEqual(findWeakestMetric(figures, benchmark), {
      metric: 'conversion_rate',
      is_behind: true,
    });
  });

  test('treats a longer time to first contact as worse', () => {
    const figures = { ...benchmark, first_contact_minutes: 120, follow_up_rate: 0.7 };

    assert.equal(findWeakestMetric(figures, benchmark).metric, 'first_contact_minutes');
  });

  test('skips a metric without a value', () => {
    const figures = { ...benchmark, conversion_rate: null, next_step_rate: 0.7 };

    assert.equal(findWeakestMetric(figures, benchmark).metric, 'next_step_rate');
  });

  test('is not behind when every metric matches the benchmark', () => {
    assert.equal(findWeakestMetric(benchmark, benchmark).is_behind, false);
  });
});
