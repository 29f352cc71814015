import { createFormatters } from '@showlane/domain/common/formatters';
import pdfmake from 'pdfmake';
import { buildQuoteDocument } from './buildQuoteDocument.js';
import { PDF_FONTS } from './pdfFonts.js';
import { PDF_LAYOUTS } from './pdfTheme.js';

const FONT_PATHS = Object.values(PDF_FONTS).flatMap(Object.values);

pdfmake.setFonts(PDF_FONTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((filePath) => FONT_PATHS.includes(filePath));

// pdfmake reports the page count only to its header and footer callbacks.
async function renderDocument(definition) {
  let pageCount;
  const recordPageCount = (pageNumber, totalPageCount) => {
    pageCount = totalPageCount;
  };
  const content = await pdfmake.createPdf({ ...definition, header: recordPageCount }).getBuffer();
  return { content, pageCount };
}

/** Renders `{ quote, branding, logo }` on A4. The same input always gives the same bytes. */
export async function renderOnOnePage({ brandedQuote, market }) {
  const formatters = createFormatters(market, brandedQuote.quote.dealer.time_zone);
  let pdf;
  for (const layout of PDF_LAYOUTS) {
    pdf = await renderDocument(buildQuoteDocument({ ...brandedQuote, formatters, layout }));
    if (pdf.pageCount === 1) break;
  }
  return pdf.content;
}
