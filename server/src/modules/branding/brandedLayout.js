import { deriveAccentColours } from '@showlane/domain/accounts/branding';
import escapeHtml from 'escape-html';

const FONT_FAMILY = "Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

function renderMasthead(config, branding) {
  const logoCell = branding.logo_id
    ? `<td style="padding-right:12px"><img src="${config.publicUrl}/logos/${branding.logo_id}" alt=""
        height="40" style="display:block;max-width:160px;object-fit:contain"></td>`
    : '';
  return `<table role="presentation" cellpadding="0" cellspacing="0"><tr>${logoCell}
    <td style="font-size:18px;font-weight:700">${escapeHtml(branding.name)}</td></tr></table>`;
}

// `title` is plain text. `bodyHtml` and `footerHtml` are markup, as htmlElements.js renders it.
function renderLayout(config, { branding, title, bodyHtml, footerHtml = '' }) {
  const { accent } = deriveAccentColours(branding.accent_colour);
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>${escapeHtml(title)}</title>
</head>
<body style="margin:0;padding:32px 16px;background:#F6F7F9">
  <div role="main" style="max-width:520px;margin:0 auto;color:#1A1A1A;font:16px/1.5 ${FONT_FAMILY};
    overflow-wrap:anywhere">
    <div style="overflow:hidden;border:1px solid #ECEEF1;border-radius:20px;background:#FFFFFF">
      <div style="height:8px;background:${accent}"></div>
      <div style="padding:24px 24px 12px">
        ${renderMasthead(config, branding)}
        <h1 style="margin:24px 0 12px;font-size:24px;line-height:1.25">${escapeHtml(title)}</h1>
        ${bodyHtml}
      </div>
    </div>
    <div style="padding:16px 24px;color:#5F6673;font-size:13px;text-align:center">${footerHtml}</div>
  </div>
</body>
</html>`;
}

/**
 * Returns the `from`, `subject` and `html` of an EmailSender message.
 * `content` is `{ branding, title, bodyHtml, footerHtml }`; its title is the subject.
 */
export const buildBrandedEmail = (config, content) => ({
  from: { name: content.branding.name, address: config.emailFrom },
  subject: content.title,
  html: renderLayout(config, content),
});

/** Answers with a public page. `content` is `{ branding, title, bodyHtml, footerHtml }`. */
export const sendBrandedPage = (reply, config, content) =>
  reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(renderLayout(config, content));
