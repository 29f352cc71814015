import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { markLostSchema, markWonSchema } from '../src/pipeline/closingSchemas.js';
import { mergeDuplicateFields } from '../src/pipeline/mergeDuplicateFields.js';
import { calculateSaleAmount } from '../src/sales/calculateSaleAmount.js';

const ID = randomUUID();

const listInvalidFields = (schema, input) =>
  schema.safeParse(input).error?.issues.map(({ path }) => path[0]) ?? [];

describe('markLostSchema', () => {
  it('requires lost_reason', () => {
    assert.deepEqual(listInvalidFields(markLostSchema, {}), ['lost_reason']);
  });

  it('drops lost_competitor when the reason is not competitor', () => {
    const input = { lost_reason: 'price', lost_competitor: 'Kia' };

    assert.equal(markLostSchema.parse(input).lost_competitor, null);
  });
});

describe('markWonSchema', () => {
  const CASES = [
    ['accepts a quote alone', { quote_id: ID }, []],
    ['accepts a model with an amount of zero', { model_id: ID, amount: 0 }, []],
    ['requires an amount with a used car', { used_car_id: ID, amount: '' }, ['amount']],
    ['requires a car with an amount', { amount: '100' }, ['model_id', 'used_car_id']],
    ['rejects an amount beside a quote', { quote_id: ID, amount: '100' }, ['amount']],
    ['rejects two cars', { model_id: ID, used_car_id: ID, amount: '100' }, ['used_car_id']],
  ];

  for (const [title, input, expectedFields] of CASES) {
    it(title, () => assert.deepEqual(listInvalidFields(markWonSchema, input), expectedFields));
  }
});

describe('calculateSaleAmount', () => {
  it('subtracts the dealer discount exactly', () => {
    assert.equal(calculateSaleAmount({ total: '41657.30', dealer_discount: '500.10' }), '41157.20');
  });
});

describe('mergeDuplicateFields', () => {
  it('fills only the fields that the kept record lacks', () => {
    const duplicate = { phone: '+353850000002', email: 'priya@example.com' };

    const fields = mergeDuplicateFields({ phone: '+353850000001', email: null }, duplicate);

    assert.deepEqual([fields.phone, fields.email], [undefined, 'priya@example.com']);
  });

  it('copies no consent', () => {
    const duplicate = { email: 'priya@example.com', consent_email: true };

    assert.equal(mergeDuplicateFields({ email: null }, duplicate).consent_email, undefined);
  });

  it('advances the stage that reopening a closed record restores', () => {
    const keptProspect = { status: 'won', last_open_status: 'contacted' };

    const fields = mergeDuplicateFields(keptProspect, { status: 'quoted' });

    assert.deepEqual([fields.status, fields.last_open_status], ['won', 'quoted']);
  });

  it('takes the first contact from the duplicate when the kept record has none', () => {
    const duplicate = { first_contacted_at: new Date('2026-01-05T10:00:00Z') };

    const fields = mergeDuplicateFields({ first_contacted_at: null }, duplicate);

    assert.equal(fields.first_contacted_at, duplicate.first_contacted_at);
  });
});
