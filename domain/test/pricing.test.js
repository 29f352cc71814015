import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { findBestCampaign } from '../src/catalogue/findBestCampaign.js';
import { getQuoteState } from '../src/quotes/getQuoteState.js';
import { calculateQuoteTotal, findRetainedPricing, priceNewCar } from '../src/quotes/pricing.js';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const DATE = '2027-01-08';
const MODEL = { id: 'pico', name: 'Pico', base_price: '20000.00', body_style: 'hatchback' };
const TOW_BAR = { id: 'tow-bar', kind: 'extra', name: 'Tow bar', price: '1000.00' };

const buildCampaign = (values) => ({
  id: 'winter',
  name: 'Winter event',
  model_id: MODEL.id,
  discount_pct: '5.00',
  starts: '2027-01-01',
  ends: '2027-01-31',
  ...values,
});

const formatHundredths = (value) => `${value / 100n}.${String(value % 100n).padStart(2, '0')}`;
const centsListArbitrary = fc.array(fc.bigInt(0n, 200_000_000n), { minLength: 1 });
const basisPointsArbitrary = fc.bigInt(0n, 10_000n);

describe('calculateQuoteTotal', () => {
  it('discounts the base price and the options together', () => {
    assert.equal(calculateQuoteTotal(['20000.00', '1000.00'], '5'), '19950.00');
  });

  it('rounds half a cent up', () => {
    assert.equal(calculateQuoteTotal(['16999.00'], '2.5'), '16574.03');
  });

  it('equals exact integer arithmetic for any prices and discount', () => {
    fc.assert(
      fc.property(centsListArbitrary, basisPointsArbitrary, (centsList, basisPoints) => {
        const subtotal = centsList.reduce((sum, cents) => sum + cents);
        const expectedCents = (subtotal * (10_000n - basisPoints) + 5000n) / 10_000n;

        const total = calculateQuoteTotal(
          centsList.map(formatHundredths),
          formatHundredths(basisPoints),
        );

        assert.equal(total, formatHundredths(expectedCents));
      }),
    );
  });

  it('never falls when an option is added', () => {
    fc.assert(
      fc.property(centsListArbitrary, basisPointsArbitrary, (centsList, basisPoints) => {
        const prices = centsList.map(formatHundredths);
        const discountPct = formatHundredths(basisPoints);

        const totalWithOption = Number(calculateQuoteTotal(prices, discountPct));

        assert.ok(totalWithOption >= Number(calculateQuoteTotal(prices.slice(1), discountPct)));
      }),
    );
  });
});

describe('findBestCampaign', () => {
  it('picks the largest discount by value, not by text order', () => {
    const campaigns = [
      buildCampaign({ id: 'smaller', discount_pct: '9.50' }),
      buildCampaign({ id: 'larger', discount_pct: '10.00', model_id: null }),
    ];

    assert.equal(findBestCampaign(campaigns, MODEL.id, DATE).id, 'larger');
  });

  it('breaks a tie by the later end date', () => {
    const campaigns = [buildCampaign(), buildCampaign({ id: 'year', ends: '2027-12-31' })];

    assert.equal(findBestCampaign(campaigns, MODEL.id, DATE).id, 'year');
  });

  it("ignores another model's campaign", () => {
    assert.equal(
      findBestCampaign([buildCampaign({ model_id: 'terra' })], MODEL.id, DATE),
      undefined,
    );
  });

  for (const [description, date, isExpected] of [
    ['does not apply the day before it starts', '2026-12-31', false],
    ['applies on its first day', '2027-01-01', true],
    ['applies on its last day', '2027-01-31', true],
    ['does not apply the day after it ends', '2027-02-01', false],
  ]) {
    it(description, () => {
      assert.equal(Boolean(findBestCampaign([buildCampaign()], MODEL.id, date)), isExpected);
    });
  }
});

describe('priceNewCar', () => {
  const priceWith = (values) => priceNewCar({ model: MODEL, options: [], date: DATE, ...values });

  it('is valid for 14 days without a campaign', () => {
    assert.equal(priceWith().valid_until, '2027-01-22');
  });

  it("is valid only to the campaign's end when that is sooner", () => {
    assert.equal(
      priceWith({ campaign: buildCampaign({ ends: '2027-01-10' }) }).valid_until,
      '2027-01-10',
    );
  });

  it('titles the car by its model and trim', () => {
    const trim = { id: 'sport', kind: 'trim', name: 'Sport', price: '0.00' };

    assert.equal(priceWith({ options: [trim, TOW_BAR] }).title, 'Pico Sport');
  });
});

describe('getQuoteState', () => {
  for (const [expectedState, quote] of [
    ['valid', { valid_until: DATE }],
    ['expired', { valid_until: '2027-01-07' }],
    ['accepted', { valid_until: '2027-01-07', is_accepted: true }],
    ['superseded', { valid_until: DATE, superseded_by_id: 'revision' }],
  ]) {
    it(`returns ${expectedState}`, () => {
      assert.equal(getQuoteState(quote, DATE), expectedState);
    });
  }
});

describe('findRetainedPricing', () => {
  const quote = priceNewCar({ model: MODEL, options: [TOW_BAR], date: DATE });
  const sameCar = { model_id: MODEL.id, option_ids: [TOW_BAR.id] };

  it('retains the pricing of the same car on the last valid day', () => {
    assert.deepEqual(findRetainedPricing(quote, sameCar, quote.valid_until), quote);
  });

  it('retains nothing after expiry', () => {
    assert.equal(findRetainedPricing(quote, sameCar, '2027-01-23'), undefined);
  });

  it('retains nothing when an option is removed', () => {
    assert.equal(findRetainedPricing(quote, { ...sameCar, option_ids: [] }, DATE), undefined);
  });
});
