import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import Fastify from 'fastify';
import { sendCsv } from '../../src/http/csv.js';

const downloadCsv = (options) =>
  Fastify()
    .get('/', (request, reply) =>
      sendCsv(reply, { title: 'Sales', headings: ['Name'], rows: [], ...options }),
    )
    .inject('/');

test('starts with a byte order mark and the headings', async () => {
  const response = await downloadCsv({ headings: ['Name', 'Sales'] });

  assert.equal(response.body, '\uFEFFName,Sales\r\n');
});

test('quotes cells that contain commas, quotes or line breaks', async () => {
  const response = await downloadCsv({ rows: [['Ó Sé, "Pat"\nCork']] });

  assert.equal(response.body, '\uFEFFName\r\n"Ó Sé, ""Pat""\nCork"\r\n');
});

for (const formula of ['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line']) {
  test(`writes ${JSON.stringify(formula)} as text, not as a formula`, async () => {
    const response = await downloadCsv({ rows: [[formula]] });

    assert.equal(response.body, `\uFEFFName\r\n"'${formula}"\r\n`);
  });
}

test('reads rows from an async iterable', async () => {
  const response = await downloadCsv({ rows: Readable.from([['Maya'], ['Conor']]) });

  assert.equal(response.body, '\uFEFFName\r\nMaya\r\nConor\r\n');
});

test('reduces the title to a file name that is safe in a header', async () => {
  const response = await downloadCsv({ title: 'Été "sale"\r\n/2027' });

  assert.equal(response.headers['content-disposition'], 'attachment; filename="ete-sale-2027.csv"');
});

test('writes every row of a file that spans several chunks', async () => {
  const names = Array.from({ length: 20_000 }, (_, index) => `Customer ${index}`);

  const response = await downloadCsv({ rows: names.map((name) => [name]) });

  assert.deepEqual(response.body.trim().split('\r\n'), ['Name', ...names]);
});
