import { deriveAccentColours } from '@showlane/domain/accounts/branding';
import {
  formatRowAmount,
  getAmountNote,
  getBalanceRow,
  listAdjustmentRows,
  listPriceRows,
} from '@showlane/domain/quotes/breakdown';
import chunk from 'lodash/chunk.js';
import { PDF_COLOURS } from './pdfTheme.js';

const TABLE_GAP = 8;
const AMOUNT_DUE_PADDING = 12;

const LABEL_BY_KIND = {
  dealer_discount: 'Dealer discount',
  delivery_charge: 'Delivery',
  trade_in_allowance: 'Trade-in',
  trade_in_finance_owed: 'Finance owed on trade-in',
  total: 'Total',
  balance: 'Balance to pay',
  refund: 'Due to you',
};

const TEXT_BY_AMOUNT_NOTE = { included: 'Included', not_valued: 'To be valued' };

function getRowLabel({ kind, name }, { quote, formatters }) {
  if (kind === 'trim') return `${name} trim`;
  if (kind === 'campaign') return `${name}, ${formatters.formatPercent(quote.discount_pct)}`;
  return [LABEL_BY_KIND[kind], name].filter(Boolean).join(', ');
}

function buildCells(row, input) {
  const color = row.isDeduction ? PDF_COLOURS.success : PDF_COLOURS.text;
  const amount = TEXT_BY_AMOUNT_NOTE[getAmountNote(row)] ?? formatRowAmount(row, input.formatters);
  return [
    { text: getRowLabel(row, input), color, bold: row.kind === 'total' },
    { text: amount, color, bold: true, alignment: 'right', noWrap: true },
  ];
}

const buildTable = (rows, input) => ({
  table: { widths: ['*', 'auto'], body: rows.map((row) => buildCells(row, input)) },
  layout: {
    hLineWidth: (lineIndex) => (lineIndex < rows.length ? 0.5 : 0),
    hLineColor: (lineIndex) =>
      rows[lineIndex]?.kind === 'total' ? PDF_COLOURS.text : PDF_COLOURS.divider,
    vLineWidth: () => 0,
    paddingLeft: (columnIndex) => columnIndex * TABLE_GAP,
    paddingRight: () => 0,
    paddingTop: () => input.layout.rowPadding,
    paddingBottom: () => input.layout.rowPadding,
  },
});

function buildAmountDue(row, { branding, formatters }) {
  const { accentText } = deriveAccentColours(branding.accent_colour);
  const cells = [
    { text: LABEL_BY_KIND[row.kind], fontSize: 12, marginTop: 5 },
    { text: formatRowAmount(row, formatters), fontSize: 20, color: accentText, noWrap: true },
  ];
  return {
    bold: true,
    marginTop: TABLE_GAP,
    table: { widths: ['*', 'auto'], body: [cells] },
    layout: {
      hLineWidth: (lineIndex) => (lineIndex === 0 ? 1.5 : 0),
      vLineWidth: () => 0,
      paddingLeft: () => 0,
      paddingRight: () => 0,
      paddingTop: () => AMOUNT_DUE_PADDING,
    },
  };
}

/** Returns the car's lines and total, then any adjustments and the balance. */
export function buildPriceTables(input) {
  const { quote, layout } = input;
  const priceRows = listPriceRows(quote);
  const adjustmentRows = listAdjustmentRows(quote);
  const totalRow = { kind: 'total', amount: quote.total };

  const rowsByColumn = chunk(priceRows, Math.ceil(priceRows.length / layout.lineColumnCount));
  const priceColumns = { columns: rowsByColumn.map((rows) => buildTable(rows, input)) };
  if (adjustmentRows.length === 0) return [priceColumns, buildAmountDue(totalRow, input)];

  return [
    priceColumns,
    { ...buildTable([totalRow], input), fontSize: layout.fontSize + 2, marginBottom: TABLE_GAP },
    buildTable(adjustmentRows, input),
    buildAmountDue(getBalanceRow(quote), input),
  ];
}
