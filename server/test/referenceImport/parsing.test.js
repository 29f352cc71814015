import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { createErrorCollector } from '../../src/modules/referenceImport/importErrors.js';
import { readReferenceDirectory } from '../../src/modules/referenceImport/parsing/readReferenceDirectory.js';
import { createDirectory } from './createDirectory.js';

const MARKET = { currency: 'EUR', locale: 'en-IE' };
const HEADER = 'code,name,base_price\n';
const MODELS = `${HEADER}C,Corso Coupé,47500.50\n`;

async function readTable(table, content) {
  const collector = createErrorCollector();
  const directory = await createDirectory({ [`${table}.csv`]: content });
  const recordsByTable = await readReferenceDirectory(directory, { market: MARKET, collector });
  const [record] = recordsByTable[table]?.values() ?? [];
  return { record, error: collector.errors[0] };
}

async function readFirstPrice(...prices) {
  const rows = prices.map((price, index) => `M${index},Terra,"${price}"\n`);
  const { record, error } = await readTable('models', HEADER + rows.join(''));
  return error?.code ?? record.base_price;
}

const readCampaign = ({ discount = '5', starts = '2027-01-01', ends = '2027-12-31' }) =>
  readTable(
    'sales_campaigns',
    `code,name,discount_pct,starts,ends\nW,Winter,"${discount}","${starts}","${ends}"\n`,
  );

describe('body styles', () => {
  const readBodyStyle = (text) =>
    readTable('models', `code,name,base_price,body_style\nL,Lumo,29400,${text}\n`);

  it('reads "Sedan" as saloon', async () => {
    assert.equal((await readBodyStyle('Sedan')).record.body_style, 'saloon');
  });

  it('refuses one that has no artwork', async () => {
    assert.equal((await readBodyStyle('Limousine')).error.code, 'invalid_choice');
  });
});

describe('file formats', () => {
  for (const [format, content] of Object.entries({
    'UTF-8 with a byte-order mark': `\uFEFF${MODELS}`,
    'UTF-16': iconv.encode(MODELS, 'utf-16'),
    'Windows-1252': iconv.encode(MODELS, 'windows-1252'),
    'CRLF line ends': MODELS.replaceAll('\n', '\r\n'),
    semicolons: MODELS.replaceAll(',', ';'),
    tabs: MODELS.replaceAll(',', '\t'),
    'a title row and empty rows': `Prices; January\n\n${MODELS},,\n\n`,
    'reordered, respelled and extra columns':
      ' Base Price ,Notes,NAME,Code\n47500.5,x,Corso Coupé,C\n',
  })) {
    it(`reads ${format}`, async () => {
      const { record, error } = await readTable('models', content);

      assert.equal(error, undefined);
      assert.deepEqual([record.name, record.base_price], ['Corso Coupé', '47500.50']);
    });
  }

  for (const [problem, content, expectedCode] of [
    ['an empty file', '', 'missing_header'],
    ['a file with no rows', HEADER, 'no_rows'],
    ['a missing column', 'code,name\nC,Corso\n', 'missing_column'],
    ['a repeated column', 'code,name,base_price,Base price\nC,Corso,1,2\n', 'duplicate_column'],
    ['a repeated code', `${MODELS}C,Other,1\n`, 'duplicate_code'],
    ['an unquoted thousands separator', `${HEADER}C,Corso,47,500\n`, 'wrong_cell_count'],
    ['a truncated last row', 'code,name,base_price,body_style\nC,Corso,47', 'wrong_cell_count'],
    ['an unclosed quote', `${HEADER}C,"Corso,47500\n`, 'invalid_quotes'],
    ['a formula error', `${HEADER}C,#N/A,47500\n`, 'formula_error'],
    ['a workbook', Buffer.from('PK\x03\x04\0\0\0\x01\x02\x03\0\0'), 'not_text'],
    ['a file over 20 MB', Buffer.alloc(20 * 1024 * 1024 + 1), 'file_too_large'],
  ]) {
    it(`refuses ${problem}`, async () => {
      const { error } = await readTable('models', content);

      assert.equal(error.code, expectedCode);
    });
  }

  it('numbers rows as a spreadsheet does', async () => {
    const { error } = await readTable(
      'models',
      `Prices\n\n${HEADER}A,"Two\nlines",1\n\nB,Lumo,POA\n`,
    );

    assert.equal(error.row, 6);
  });
});

describe('prices', () => {
  for (const [prices, expected] of [
    [['36,900'], '36900.00'],
    [['EUR 36900'], '36900.00'],
    [['36.900', '750,50'], '36900.00'],
    [['36.900'], 'ambiguous_number'],
    [['36,900', '750,50'], 'ambiguous_number'],
    [['£36,900'], 'unexpected_currency'],
    [['3.69E+04'], 'scientific_notation'],
    [['-500'], 'invalid_number'],
    [['36900.505'], 'invalid_number'],
  ]) {
    it(`gives ${expected} for the first of ${prices.join(' and ')}`, async () => {
      assert.equal(await readFirstPrice(...prices), expected);
    });
  }

  it('reads any amount in the currency formats of five locales', async () => {
    const locales = fc.constantFrom('en-IE', 'de-DE', 'fr-FR', 'nl-NL', 'de-CH');
    const property = fc.asyncProperty(fc.nat(), locales, async (cents, locale) => {
      const text = (cents / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' });
      assert.equal(await readFirstPrice(text), (cents / 100).toFixed(2));
    });

    await fc.assert(property, { seed: 1 });
  });
});

describe('percentages', () => {
  for (const [discount, expected] of [
    ['9,5 %', '9.50'],
    ['0.5%', '0.50'],
    ['0.05', 'ambiguous_percentage'],
    ['101', 'too_large'],
  ]) {
    it(`gives ${expected} for ${discount}`, async () => {
      const { record, error } = await readCampaign({ discount });

      assert.equal(error?.code ?? record.discount_pct, expected);
    });
  }
});

describe('dates', () => {
  for (const starts of [
    '2027/1/13',
    '20270113',
    '13/01/2027',
    '1/13/27',
    '13.01.27',
    '13-Jan-27',
    'Wednesday, January 13th, 2027',
    '2027-01-13 00:00:00',
  ]) {
    it(`reads ${starts}`, async () => {
      const { record } = await readCampaign({ starts });

      assert.equal(record.starts, '2027-01-13');
    });
  }

  for (const [ends, expected] of [
    ['31/03/2027', '2027-02-01'],
    ['03/31/2027', '2027-01-02'],
    ['03/04/2027', 'ambiguous_date'],
  ]) {
    it(`gives ${expected} for 01/02/2027 beside ${ends}`, async () => {
      const { record, error } = await readCampaign({ starts: '01/02/2027', ends });

      assert.equal(error?.code ?? record.starts, expected);
    });
  }

  it('refuses a date that does not exist', async () => {
    const { error } = await readCampaign({ starts: '2027-02-30' });

    assert.equal(error.code, 'invalid_date');
  });
});
