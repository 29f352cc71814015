import { sendBrandedPage } from '../branding/brandedLayout.js';
import { getBranding, getNationalBranding } from '../branding/brandingQueries.js';
import { renderParagraphs, renderSubmitButton } from '../branding/htmlElements.js';
import { findMessageByToken, withdrawAddressConsent } from './optOutQueries.js';

const TOKEN_PATTERN = /^[A-Za-z0-9]+$/;
const CHANNEL_NAMES = { email: 'e-mail', sms: 'text message', post: 'post' };

const buildConfirmationPage = (branding, channelName) => ({
  title: 'Unsubscribe?',
  bodyHtml: `${renderParagraphs(`We will stop sending you offers by ${channelName}.`)}
    <form method="post">${renderSubmitButton(branding, { label: 'Unsubscribe' })}</form>`,
});

const buildUnsubscribedPage = (channelName) => ({
  title: 'You are unsubscribed',
  bodyHtml: renderParagraphs(
    `You will get no more offers from us by ${channelName}. If you change your mind, tell your dealer.`,
  ),
});

const UNKNOWN_LINK_PAGE = {
  title: 'This link does not work',
  bodyHtml: renderParagraphs(
    'Check that you have the whole link from your message, or ask your dealer to unsubscribe you.',
  ),
};

export default async function registerOptOutRoutes(server, { config, database }) {
  // RFC 8058 allows both form encodings. The token says everything, so the body is ignored.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, async () => null);

  server.route({
    method: ['GET', 'POST'],
    url: '/u/:token',
    config: { isPublic: true },
    async handler(request, reply) {
      const { token } = request.params;
      const message = TOKEN_PATTERN.test(token) && (await findMessageByToken(database, token));
      if (!message) {
        const branding = await getNationalBranding(database);
        return sendBrandedPage(reply.code(404), config, { branding, ...UNKNOWN_LINK_PAGE });
      }

      const branding = await getBranding(database, message.org_id);
      const channelName = CHANNEL_NAMES[message.channel];

      // Mail scanners open links, so only POST changes anything.
      if (request.method !== 'POST') {
        const page = buildConfirmationPage(branding, channelName);
        return sendBrandedPage(reply, config, { branding, ...page });
      }
      await withdrawAddressConsent(database, message);
      return sendBrandedPage(reply, config, { branding, ...buildUnsubscribedPage(channelName) });
    },
  });
}
