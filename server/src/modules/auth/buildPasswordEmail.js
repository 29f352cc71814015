import { buildBrandedEmail } from '../branding/brandedLayout.js';
import { renderLinkButton, renderParagraphs } from '../branding/htmlElements.js';
import { LINK_LIFETIMES } from './passwordLinkService.js';

function getWording(purpose, branding) {
  if (purpose === 'invitation') {
    return {
      title: `Join ${branding.name} on Showlane`,
      request: 'Your account is ready. Choose a password, then sign in to the Showlane app.',
    };
  }
  return {
    title: 'Reset your Showlane password',
    request: 'Choose a new password below. If you didn’t ask for this, there’s nothing to do.',
  };
}

/** Builds the EmailSender message that carries a password link. */
export function buildPasswordEmail(config, { user, branding, purpose, url }) {
  const { title, request } = getWording(purpose, branding);
  const introduction = `Hello ${user.name},\n\n${request}`;
  const expiryNote = `This link works once and expires in ${LINK_LIFETIMES[purpose]}.`;

  return {
    ...buildBrandedEmail(config, {
      branding,
      title,
      bodyHtml:
        renderParagraphs(introduction) +
        renderLinkButton(branding, { url, label: 'Choose a password' }),
      footerHtml: renderParagraphs(expiryNote),
    }),
    to: user.email,
    text: [introduction, url, expiryNote].join('\n\n'),
  };
}
