import { Piscina } from 'piscina';

const IDLE_TIMEOUT_MS = 10 * 60 * 1000;

// Rendering is CPU-bound, and on the main thread it would delay every other request.
const workerPool = new Piscina({
  filename: import.meta.resolve('./renderOnOnePage.js'),
  name: 'renderOnOnePage',
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: IDLE_TIMEOUT_MS,
});

/** Returns the bytes of the PDF for `{ quote, branding, logo }`. */
export async function renderQuotePdf(brandedQuote, { market, logger }) {
  try {
    return await workerPool.run({ brandedQuote, market });
  } catch (error) {
    // A logo that pdfkit cannot decode must not stop a whole network from sending quotes.
    if (!brandedQuote.logo) throw error;
    logger.warn(`Rendering failed with logo_id ${brandedQuote.branding.logo_id}; omitting it`);
    return workerPool.run({ brandedQuote: { ...brandedQuote, logo: undefined }, market });
  }
}
