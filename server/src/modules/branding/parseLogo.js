import { MAX_LOGO_SIDE_PIXELS } from '@showlane/domain/accounts/branding';
import findKey from 'lodash/findKey.js';
import pdfmake from 'pdfmake';
import { RuleError } from '../../http/errors.js';

const SIGNATURES = {
  'image/png': Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'),
  'image/jpeg': Buffer.from('ffd8ff', 'hex'),
};
const PNG_SIDE_OFFSETS = [16, 20];

// The image is passed inline, so pdfmake needs neither the network nor any file.
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(() => false);

const detectContentType = (content) =>
  findKey(SIGNATURES, (signature) => content.subarray(0, signature.length).equals(signature));

// Every quote PDF decodes a PNG's pixels, so their count is limited. A JPEG is embedded as it is.
const isOversizedPng = (content) =>
  PNG_SIDE_OFFSETS.some((offset) => content.readUInt32BE(offset) > MAX_LOGO_SIDE_PIXELS);

async function isEmbeddableInPdf(contentType, content) {
  try {
    if (contentType === 'image/png' && isOversizedPng(content)) return false;
    const image = `data:${contentType};base64,${content.toString('base64')}`;
    await pdfmake.createPdf({ content: { image } }).getBuffer();
    return true;
  } catch {
    return false;
  }
}

/** Returns `{ content_type, content }`. Answers 422 for a file that would break the quote PDF. */
export async function parseLogo(content) {
  const contentType = detectContentType(content);
  if (!contentType || !(await isEmbeddableInPdf(contentType, content))) {
    throw new RuleError(
      'invalid_logo',
      `file must be a JPEG, or a PNG of at most ${MAX_LOGO_SIDE_PIXELS} pixels a side`,
    );
  }
  return { content_type: contentType, content };
}
