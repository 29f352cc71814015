import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { inflateSync } from 'node:zlib';
import { createFormatters } from '@showlane/domain/common/formatters';
import { MAX_OPTION_COUNT } from '@showlane/domain/quotes/quoteSchemas';
import times from 'lodash/times.js';
import { buildQuoteDocument } from '../../src/modules/quotes/pdf/buildQuoteDocument.js';
import { PDF_LAYOUTS } from '../../src/modules/quotes/pdf/pdfTheme.js';
import { getBrandedQuote } from '../../src/modules/quotes/quoteService.js';
import { createOption, createSalesCampaign } from '../support/catalogueFactories.js';
import { insertRow, updateRow } from '../support/factories.js';
import { createQuoteFixture } from '../support/quoteFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

const context = await setUpTestContext();

const fetchPdf = async (user, quote) =>
  (await user.api.get(`/quotes/${quote.id}/pdf`)).rawBody.toString('latin1');

const inflateStreams = (pdf) =>
  Array.from(pdf.matchAll(/FlateDecode\n>>\nstream\n(.*?)\nendstream/gs), ([, stream]) =>
    inflateSync(Buffer.from(stream, 'latin1')).toString('latin1'),
  ).join('');

function listTexts(node) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(listTexts);
  return listTexts(node.text ?? node.stack ?? node.columns ?? node.table?.body ?? []);
}

/** Returns the texts of a quote's document in reading order, separated by vertical bars. */
async function getDocumentText(user, quote) {
  const { content, footer } = buildQuoteDocument({
    ...(await user.runTransaction((transaction) => getBrandedQuote(transaction, quote.id))),
    formatters: createFormatters(context.config.market, quote.dealer.time_zone),
    layout: PDF_LAYOUTS[0],
  });
  return listTexts([content, footer]).join('|');
}

async function fetchPdfWithLogo(content) {
  const { salesperson, postQuote } = await createQuoteFixture(context);
  const logo = await insertRow(context, 'logos', { content_type: 'image/png', content });
  await updateRow(context, 'organisations', salesperson.org_id, { branding: { logo_id: logo.id } });
  return fetchPdf(salesperson, (await postQuote()).body);
}

describe('GET /quotes/:id/pdf', () => {
  it('returns a PDF named after the quote', async () => {
    const { salesperson, postQuote } = await createQuoteFixture(context);

    const { headers } = await salesperson.api.get(`/quotes/${(await postQuote()).body.id}/pdf`);

    assert.equal(headers['content-type'], 'application/pdf');
    assert.equal(headers['content-disposition'], 'attachment; filename="Q-1001.pdf"');
  });

  it('fits the largest allowed configuration on one page', async () => {
    const { salesperson, model, postQuote } = await createQuoteFixture(context);
    const options = await Promise.all(times(MAX_OPTION_COUNT, () => createOption(context, model)));
    const { body: quote } = await postQuote({
      option_ids: options.map(({ id }) => id),
      delivery_charge: '850',
    });

    const pdf = await fetchPdf(salesperson, quote);

    assert.equal(pdf.match(/\/Type \/Page\n/g).length, 1);
  });

  for (const [name, codePoint] of [
    ['Łukasz Dvořák', '0159'],
    ['Νίκος Παππάς', '03a0'],
    ['Ольга Жукова', '0416'],
    ['李明 Li Ming', '674e'],
  ]) {
    it(`embeds the glyph U+${codePoint} of ${name}`, async () => {
      const { salesperson, postQuote } = await createQuoteFixture(context, {
        prospectValues: { name },
      });

      const streams = inflateStreams(await fetchPdf(salesperson, (await postQuote()).body));

      // A font's ToUnicode map lists only the code points for which it has a glyph.
      assert.ok(streams.includes(`<${codePoint}>`));
    });
  }

  it("embeds the dealer's logo", async () => {
    assert.ok((await fetchPdfWithLogo(ONE_PIXEL_PNG)).includes('/Subtype /Image'));
  });

  it('still renders when the logo is corrupt', async () => {
    assert.ok((await fetchPdfWithLogo(ONE_PIXEL_PNG.subarray(0, 45))).startsWith('%PDF'));
  });

  it('is byte-identical after the model is deactivated and its option repriced', async () => {
    const { salesperson, model, postQuote } = await createQuoteFixture(context);
    const option = await createOption(context, model);
    const { body: quote } = await postQuote({ option_ids: [option.id] });
    const originalPdf = await fetchPdf(salesperson, quote);

    await updateRow(context, 'models', model.id, { active: false, name: 'Pico Classic' });
    await updateRow(context, 'options', option.id, { price: '2000', name: 'Hitch' });

    assert.ok((await fetchPdf(salesperson, quote)) === originalPdf);
  });
});

describe('the quote document', () => {
  it('prints a 9.5% discount and the total to the cent', async () => {
    const { salesperson, model, postQuote } = await createQuoteFixture(context, {
      modelValues: { base_price: '16999' },
    });
    await createSalesCampaign(context, model, { discount_pct: '9.5' });

    const text = await getDocumentText(salesperson, (await postQuote()).body);

    assert.ok(
      text.includes('Pico|€16,999.00|Winter event, 9.5%|− €1,614.90|Total|€15,384.10'),
      text,
    );
  });

  for (const [description, values, expectedText] of [
    ['names the customer', {}, 'PREPARED FOR|Priya Raman'],
    ['names the salesperson', {}, 'YOUR SALESPERSON|Maya Doyle'],
    ['names the dealer', {}, 'YOUR DEALER|Aurel Northgate'],
    ['states that prices include tax', {}, 'All prices include tax.'],
    [
      'words a negative balance as due to the customer',
      { trade_in_allowance: '21000' },
      'Due to you|€1,000.00',
    ],
    [
      'names the trade-in',
      { trade_in_description: '2019 Golf', trade_in_allowance: '12000' },
      'Trade-in, 2019 Golf|− €12,000.00',
    ],
  ]) {
    it(description, async () => {
      const { salesperson, postQuote } = await createQuoteFixture(context);

      const text = await getDocumentText(salesperson, (await postQuote(values)).body);

      assert.ok(text.includes(expectedText), text);
    });
  }

  it('says when the quote has expired', async () => {
    const { postQuote, salesperson } = await createQuoteFixture(context);
    const { body: quote } = await postQuote();
    await updateRow(context, 'quotes', quote.id, { valid_until: '2020-01-31' });

    assert.match(await getDocumentText(salesperson, quote), /Expired on 31 January 2020/);
  });
});
