import { buildVehicleSvg, VEHICLE_ASPECT_RATIO } from '@showlane/domain/catalogue/vehicleArtwork';
import { buildPriceTables } from './buildPriceTables.js';
import { splitByFont } from './pdfFonts.js';
import { COLUMN_GAP, CONTENT_WIDTH, PAGE_MARGIN, PAGE_WIDTH, PDF_COLOURS } from './pdfTheme.js';

const BRAND_BAR_HEIGHT = 10;
const FOOTER_HEIGHT = 52;
const LOGO_BOUNDS = [150, 40];
const PANEL_PADDING = 8;
const PANEL_RADIUS = 12;
const SECTION_GAP = 18;

const STYLES = {
  title: { fontSize: 20, bold: true },
  overline: { fontSize: 7.5, bold: true, color: PDF_COLOURS.secondary, marginBottom: 3 },
  name: { fontSize: 11, bold: true, marginBottom: 1 },
  detail: { fontSize: 9, color: PDF_COLOURS.secondary, lineHeight: 1.1 },
};

function describeValidity({ quote, formatters }) {
  const lastDate = formatters.formatLongDate(quote.valid_until);
  const descriptionByState = {
    valid: { text: `Valid to ${lastDate}`, color: PDF_COLOURS.success },
    accepted: { text: 'Accepted', color: PDF_COLOURS.success },
    expired: { text: `Expired on ${lastDate}`, color: PDF_COLOURS.danger },
    superseded: { text: `Replaced by ${quote.superseded_by_reference}`, color: PDF_COLOURS.danger },
  };
  return descriptionByState[quote.state];
}

const buildBrandMark = ({ branding, logo }) =>
  logo
    ? {
        image: `data:${logo.content_type};base64,${Buffer.from(logo.content).toString('base64')}`,
        fit: LOGO_BOUNDS,
      }
    : { text: branding.name, style: 'title' };

const buildReference = ({ quote, formatters }) => ({
  width: 'auto',
  alignment: 'right',
  stack: [
    { text: `Quote ${quote.reference}`, style: 'title' },
    {
      style: 'detail',
      text: [
        `${formatters.formatLongDate(quote.created_at)} · `,
        { ...describeValidity({ quote, formatters }), bold: true },
      ],
    },
  ],
});

const buildParty = (heading, name, details) => ({
  // A fixed width makes a long e-mail address wrap. A "*" column would grow past the page.
  width: (CONTENT_WIDTH - 2 * COLUMN_GAP) / 3,
  stack: [
    { text: heading.toUpperCase(), style: 'overline' },
    { text: splitByFont(name), style: 'name' },
    ...details.filter(Boolean).map((text) => ({ text, style: 'detail' })),
  ],
});

const buildParties = ({ quote: { prospect, salesperson, dealer }, formatters }) => ({
  margin: [0, SECTION_GAP],
  columns: [
    buildParty('Prepared for', prospect.name || 'Deleted customer', [
      prospect.phone && formatters.formatPhone(prospect.phone),
      prospect.email,
    ]),
    buildParty('Your salesperson', salesperson?.name || 'The sales team', [salesperson?.email]),
    buildParty('Your dealer', dealer.name, [
      dealer.postal_address,
      dealer.phone && formatters.formatPhone(dealer.phone),
    ]),
  ],
});

function buildPicture({ quote, layout }) {
  const panelHeight = layout.pictureWidth / VEHICLE_ASPECT_RATIO + 2 * PANEL_PADDING;
  const panel = { type: 'rect', x: 0, y: 0, w: CONTENT_WIDTH, h: panelHeight, r: PANEL_RADIUS };
  return [
    { canvas: [{ ...panel, color: PDF_COLOURS.panel }] },
    {
      svg: buildVehicleSvg({
        bodyStyle: quote.body_style,
        colourHex: quote.colour_hex,
        instanceId: 'quote',
      }),
      width: layout.pictureWidth,
      relativePosition: {
        x: (CONTENT_WIDTH - layout.pictureWidth) / 2,
        y: PANEL_PADDING - panelHeight,
      },
    },
  ];
}

function buildCarHeading({ quote, formatters }) {
  const [{ vin, mileage_km: mileageKm }] = quote.lines;
  const stack = [{ text: quote.title, style: 'title', fontSize: 17 }];
  if (vin) {
    stack.push({
      text: `Used · ${formatters.formatNumber(mileageKm)} km · VIN ${vin}`,
      style: 'detail',
    });
  }
  return { stack, marginTop: SECTION_GAP, marginBottom: PANEL_PADDING };
}

const buildFooter = ({ quote }) => ({
  margin: [PAGE_MARGIN, PANEL_PADDING],
  style: 'detail',
  columns: [
    'All prices include tax. This quote is not an order, and is subject to availability.',
    { text: quote.reference, width: 'auto' },
  ],
});

/** Returns the pdfmake definition for `input`: `{ quote, branding, logo, formatters, layout }`. */
export function buildQuoteDocument(input) {
  const { quote, branding, layout } = input;
  const brandBar = { type: 'rect', x: 0, y: 0, w: PAGE_WIDTH, h: BRAND_BAR_HEIGHT };

  return {
    info: {
      title: `Quote ${quote.reference}`,
      author: quote.dealer.name,
      creationDate: quote.created_at,
    },
    language: 'en',
    pageSize: 'A4',
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, FOOTER_HEIGHT],
    defaultStyle: {
      font: 'Inter',
      fontSize: layout.fontSize,
      color: PDF_COLOURS.text,
      columnGap: COLUMN_GAP,
    },
    styles: STYLES,
    background: { canvas: [{ ...brandBar, color: branding.accent_colour }] },
    content: [
      { columns: [[buildBrandMark(input)], buildReference(input)] },
      buildParties(input),
      buildPicture(input),
      buildCarHeading(input),
      buildPriceTables(input),
    ],
    footer: buildFooter(input),
  };
}
