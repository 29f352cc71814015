// Styles are inline because many e-mail clients drop style sheets. Every function escapes its text.
import { deriveAccentColours } from '@showlane/domain/accounts/branding';
import escapeHtml from 'escape-html';

function buildButtonStyle(branding) {
  const { accent, onAccent } = deriveAccentColours(branding.accent_colour);
  return `display:block;box-sizing:border-box;width:100%;margin:24px 0 16px;padding:14px 24px;
    border:0;border-radius:12px;background:${accent};color:${onAccent};font:inherit;
    font-weight:600;text-align:center;text-decoration:none;cursor:pointer`;
}

/** Renders plain `text`: a blank line starts a paragraph and a line break is kept. */
export const renderParagraphs = (text) =>
  text
    .split(/\n\s*\n/)
    .map((paragraph) => escapeHtml(paragraph).replaceAll('\n', '<br>'))
    .map((paragraphHtml) => `<p style="margin:0 0 16px">${paragraphHtml}</p>`)
    .join('');

export function renderLink(branding, { url, label }) {
  const { accentText } = deriveAccentColours(branding.accent_colour);
  return `<a href="${escapeHtml(url)}" style="color:${accentText}">${escapeHtml(label)}</a>`;
}

export const renderLinkButton = (branding, { url, label }) =>
  `<a href="${escapeHtml(url)}" style="${buildButtonStyle(branding)}">${escapeHtml(label)}</a>`;

export const renderSubmitButton = (branding, { label }) =>
  `<button type="submit" style="${buildButtonStyle(branding)}">${escapeHtml(label)}</button>`;
