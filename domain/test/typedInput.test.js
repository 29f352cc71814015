import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseAmount } from '../src/common/money.js';
import { formatPhone, parsePhone } from '../src/common/phone.js';
import { amountField, dateField, instantField, nameField } from '../src/validation/fields.js';

describe('parsePhone', () => {
  const SPELLINGS = [
    '0850123456',
    '085-012 3456',
    '+353 85 012 3456',
    '00353850123456',
    '+353 (0)85 012 3456',
    '(085) 012.3456',
    '\u202a+353 85 012 3456\u202c',
  ];

  for (const text of SPELLINGS) {
    it(`reads ${JSON.stringify(text)} as E.164`, () => {
      assert.equal(parsePhone(text, 'IE'), '+353850123456');
    });
  }

  it('returns null for an incomplete number', () => {
    assert.equal(parsePhone('085 012', 'IE'), null);
  });
});

describe('formatPhone', () => {
  it('shows a national number without its calling code', () => {
    assert.equal(formatPhone('+353850123456', 'IE'), '085 012 3456');
  });

  it('shows a foreign number with its calling code', () => {
    assert.equal(formatPhone('+442079460018', 'IE'), '+44 20 7946 0018');
  });
});

describe('parseAmount', () => {
  const AMOUNTS = {
    500: '500.00',
    '12,5': '12.50',
    '12.50': '12.50',
    '12,000': '12000.00',
    '12.000': '12000.00',
    '€ 1.234,56': '1234.56',
    '1 234.56': '1234.56',
  };

  for (const [text, expected] of Object.entries(AMOUNTS)) {
    it(`reads "${text}" as ${expected}`, () => {
      assert.deepEqual(parseAmount(text), { amount: expected });
    });
  }

  for (const text of ['-5', '1e3', '0.125', '1,23,456', '1.234.56']) {
    it(`refuses "${text}"`, () => {
      assert.deepEqual(parseAmount(text), { errorCode: 'invalid_amount' });
    });
  }
});

describe('amountField', () => {
  for (const amount of [0.07, 1.1, 19950.35, 1416362.29, 99999999.99]) {
    it(`accepts the number ${amount}`, () => {
      assert.equal(amountField.parse(amount), amount.toFixed(2));
    });
  }

  it('refuses a number with three decimals', () => {
    assert.equal(amountField.safeParse(199.995).error.issues[0].message, 'invalid_amount');
  });

  it('refuses text that is longer than any amount', () => {
    assert.equal(amountField.safeParse(`${'0'.repeat(100)}1`).success, false);
  });
});

describe('instantField', () => {
  it('refuses an instant whose offset takes it out of the accepted years', () => {
    assert.equal(instantField.safeParse('1990-01-01T00:00:00+01:00').success, false);
  });

  it('refuses text that is no instant', () => {
    assert.equal(instantField.safeParse('soon').success, false);
  });
});

describe('nameField', () => {
  it('collapses white space', () => {
    assert.equal(nameField.parse('  Priya \n Raman '), 'Priya Raman');
  });

  it('refuses a NUL character', () => {
    assert.equal(nameField.safeParse('Priya\0').success, false);
  });
});

describe('dateField', () => {
  it('refuses a day that the month does not have', () => {
    assert.equal(dateField.safeParse('2027-02-29').success, false);
  });
});
