import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { getCurrentDate } from '@showlane/domain/common/dates';
import times from 'lodash/times.js';
import { createModel, createOption, createSalesCampaign } from '../support/catalogueFactories.js';
import {
  createColleague,
  createDealer,
  createProspect,
  createUser,
  getRow,
  updateRow,
} from '../support/factories.js';
import {
  createConfigurableModel,
  createQuote,
  createQuoteFixture,
} from '../support/quoteFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

describe('POST /quotes', () => {
  it('totals 19,950.00 for a 20,000 model, a 1,000 option and a 5% campaign', async () => {
    const { model, postQuote } = await createQuoteFixture(context);
    const option = await createOption(context, model, { price: '1000' });
    const campaign = await createSalesCampaign(context, model, { discount_pct: '5' });

    const { status, body } = await postQuote({ option_ids: [option.id] });

    assert.deepEqual([status, body.total, body.campaign_id], [201, '19950.00', campaign.id]);
  });

  it('applies the adjustments to the balance and not to the total', async () => {
    const { postQuote } = await createQuoteFixture(context);
    const { model, options } = await createConfigurableModel(context);

    const { body } = await postQuote({
      model_id: model.id,
      option_ids: [options.sport.id, options.blue.id, options.towBar.id],
      dealer_discount: '500',
      delivery_charge: '850,00',
      trade_in_allowance: '12000',
      trade_in_finance_owed: '4000',
    });

    assert.deepEqual([body.total, body.balance], ['41657.50', '34007.50']);
  });

  it('applies only the best active campaign', async () => {
    const { model, postQuote } = await createQuoteFixture(context);
    await createSalesCampaign(context, model, { discount_pct: '5' });
    await createSalesCampaign(context, model, { discount_pct: '10' });
    await createSalesCampaign(context, model, { discount_pct: '20', active: false });

    assert.equal((await postQuote()).body.total, '18000.00');
  });

  // At every hour, at least one of these zones is on a different date from UTC.
  for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    it(`applies a campaign that lasts only today in ${timeZone}`, async () => {
      const dealer = await createDealer(context, { time_zone: timeZone });
      const { model, postQuote } = await createQuoteFixture(context, {
        userValues: { org_id: dealer.id },
      });
      const date = getCurrentDate(timeZone);
      await createSalesCampaign(context, model, { starts: date, ends: date });

      const { body } = await postQuote();

      assert.deepEqual([body.total, body.valid_until], ['19000.00', date]);
    });
  }

  it('moves the prospect to quoted', async () => {
    const { prospect, postQuote } = await createQuoteFixture(context);

    await postQuote();

    assert.equal((await getRow(context, 'prospects', prospect.id)).status, 'quoted');
  });

  it('adds the free trim and colour when the request names none', async () => {
    const { postQuote } = await createQuoteFixture(context);
    const { model, options } = await createConfigurableModel(context);

    const { body } = await postQuote({ model_id: model.id });

    assert.deepEqual(body.option_ids, [options.base.id, options.white.id]);
  });

  it("numbers colleagues' simultaneous quotes consecutively from 1001", async () => {
    const { salesperson, model } = await createQuoteFixture(context);
    const createColleagueQuote = async () => {
      const colleague = await createColleague(context, salesperson);
      return createQuote(colleague, await createProspect(colleague), { model_id: model.id });
    };

    const quotes = await Promise.all(times(8, createColleagueQuote));

    assert.deepEqual(
      quotes.map((quote) => quote.number).sort(),
      times(8, (index) => 1001 + index),
    );
  });

  it('returns 200 with the stored quote when the request is repeated', async () => {
    const { postQuote } = await createQuoteFixture(context);
    const id = randomUUID();
    const first = await postQuote({ id });

    const repeat = await postQuote({ id });

    assert.deepEqual([repeat.status, repeat.body], [200, first.body]);
  });

  it('returns 409 with both totals when expected_total is stale', async () => {
    const { postQuote } = await createQuoteFixture(context);

    const { status, body } = await postQuote({ expected_total: '19500' });

    assert.deepEqual(
      [status, body.code, body.expected_total, body.total],
      [409, 'total_changed', '19500.00', '20000.00'],
    );
  });

  it('accepts a matching expected_total without decimals', async () => {
    const { postQuote } = await createQuoteFixture(context);

    assert.equal((await postQuote({ expected_total: '20000' })).status, 201);
  });
});

describe('POST /quotes refusals', () => {
  for (const [description, optionNames] of [
    ['an option and one that it excludes', ['exhaust', 'towBar']],
    ['an option and one that excludes it', ['towBar', 'exhaust']],
    ['two trims', ['base', 'sport']],
    ['two colours', ['white', 'blue']],
  ]) {
    it(`refuses ${description}`, async () => {
      const { postQuote } = await createQuoteFixture(context);
      const { model, options } = await createConfigurableModel(context);

      const { body } = await postQuote({
        model_id: model.id,
        option_ids: optionNames.map((name) => options[name].id),
      });

      assert.deepEqual(body.field_errors, { option_ids: 'options_conflict' });
    });
  }

  it('refuses an inactive option', async () => {
    const { model, postQuote } = await createQuoteFixture(context);
    const option = await createOption(context, model, { active: false });

    const { body } = await postQuote({ option_ids: [option.id] });

    assert.deepEqual(body.field_errors, { option_ids: 'option_not_offered' });
  });

  it("refuses another model's option", async () => {
    const { postQuote } = await createQuoteFixture(context);
    const option = await createOption(context, await createModel(context));

    const { body } = await postQuote({ option_ids: [option.id] });

    assert.deepEqual(body.field_errors, { option_ids: 'option_not_offered' });
  });

  it('refuses to omit the trim when none is free', async () => {
    const { model, postQuote } = await createQuoteFixture(context);
    await createOption(context, model, { kind: 'trim', price: '900' });

    assert.deepEqual((await postQuote()).body.field_errors, {
      option_ids: 'trim_and_colour_required',
    });
  });

  it('refuses an inactive model', async () => {
    const { postQuote } = await createQuoteFixture(context, { modelValues: { active: false } });

    assert.deepEqual((await postQuote()).body.field_errors, { model_id: 'model_not_offered' });
  });

  for (const [description, values, expectedErrors] of [
    ['no car', { model_id: null }, { model_id: 'required' }],
    ['both a model and a used car', { used_car_id: randomUUID() }, { used_car_id: 'invalid' }],
    ['a negative amount', { delivery_charge: '-1' }, { delivery_charge: 'invalid_amount' }],
    [
      'a discount above the total',
      { dealer_discount: '20000.01' },
      { dealer_discount: 'discount_above_total' },
    ],
    ['too many options', { option_ids: times(61, () => randomUUID()) }, { option_ids: 'too_long' }],
  ]) {
    it(`returns 422 for ${description}`, async () => {
      const { postQuote } = await createQuoteFixture(context);

      const { status, body } = await postQuote(values);

      assert.deepEqual([status, body.field_errors], [422, expectedErrors]);
    });
  }

  it('returns 422 for a closed prospect', async () => {
    const { prospect, postQuote } = await createQuoteFixture(context);
    await updateRow(context, 'prospects', prospect.id, { status: 'won', closed_at: new Date() });

    assert.equal((await postQuote()).body.code, 'prospect_closed');
  });

  it('returns 410 for an erased prospect', async () => {
    const { prospect, postQuote } = await createQuoteFixture(context);
    await updateRow(context, 'prospects', prospect.id, { erased_at: new Date() });

    assert.equal((await postQuote()).status, 410);
  });

  it("returns 404 for a colleague's prospect", async () => {
    const { salesperson, postQuote } = await createQuoteFixture(context);
    const otherProspect = await createProspect(await createColleague(context, salesperson));

    assert.equal((await postQuote({ prospect_id: otherProspect.id })).status, 404);
  });

  it('returns 403 to a director', async () => {
    const { prospect, model } = await createQuoteFixture(context);
    const director = await createUser(context, { role: 'director' });

    const { status } = await director.api.post('/quotes', {
      prospect_id: prospect.id,
      model_id: model.id,
    });

    assert.equal(status, 403);
  });
});
