import { insertName } from '@showlane/domain/campaigns/personalisation';
import { buildBrandedEmail } from '../branding/brandedLayout.js';
import { renderLink, renderParagraphs } from '../branding/htmlElements.js';
import { buildOptOutUrl } from './optOutUrl.js';

/** Builds the EmailSender message for one claimed `message` of `campaign`. */
export function buildCampaignEmail(config, { campaign, branding, postalSender }, message) {
  const optOutUrl = buildOptOutUrl(config, message.opt_out_token);
  const bodyText = insertName(campaign.body, message.name);
  const senderText = `${postalSender.name}\n${postalSender.postal_address}`;

  return {
    ...buildBrandedEmail(config, {
      branding,
      title: insertName(campaign.subject, message.name),
      bodyHtml: renderParagraphs(bodyText),
      footerHtml:
        renderParagraphs(senderText) +
        renderLink(branding, { url: optOutUrl, label: 'Unsubscribe' }),
    }),
    to: { name: message.name, address: message.email },
    text: `${bodyText}\n\n${senderText}\n\nUnsubscribe: ${optOutUrl}\n`,
    // RFC 8058: a mail client posts to this URL to unsubscribe in one click.
    list: { unsubscribe: optOutUrl },
    headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
  };
}
