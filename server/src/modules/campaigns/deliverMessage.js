import { buildSmsText } from '@showlane/domain/campaigns/smsText';
import { SendError } from '../../senders/SendError.js';
import { buildCampaignEmail } from './buildCampaignEmail.js';
import { findChannelError } from './campaignOptions.js';
import { buildOptOutUrl } from './optOutUrl.js';

/** The wait after the first, second, third and fourth temporary failure. */
export const RETRY_DELAYS_SECONDS = [10, 60, 300, 1800];

async function sendMessage(dependencies, content, message) {
  const { config, emailSender, smsSender } = dependencies;
  const { channel, body } = content.campaign;

  // The configuration may have changed since the campaign started.
  const channelError = findChannelError(channel, dependencies, content.postalSender);
  if (channelError) throw new SendError('unavailable', `Channel ${channel}: ${channelError}`);

  if (channel === 'email') return emailSender.send(buildCampaignEmail(config, content, message));
  const optOutUrl = buildOptOutUrl(config, message.opt_out_token);
  return smsSender.send(message.phone, buildSmsText({ body, name: message.name, optOutUrl }));
}

function buildFailureOutcome({ id, attempt_count: attemptCount }, error) {
  const reason = error instanceof SendError ? error.reason : 'unconfirmed';
  const retryDelaySeconds = RETRY_DELAYS_SECONDS[attemptCount - 1];
  return reason === 'unavailable' && retryDelaySeconds
    ? { id, state: 'queued', retry_delay_seconds: retryDelaySeconds }
    : { id, state: 'failed', failure_reason: reason };
}

/**
 * Makes one attempt at a claimed `message`, and returns the outcome for recordOutcomes.
 * `content` is `{ campaign, branding, postalSender }`.
 */
export async function deliverMessage(dependencies, content, message) {
  if (!message.has_consent) return { id: message.id, state: 'skipped' };
  try {
    const { providerId } = await sendMessage(dependencies, content, message);
    return { id: message.id, state: 'sent', provider_id: providerId };
  } catch (error) {
    dependencies.logger.warn({ err: error }, `Message ${message.id} was not sent`);
    return buildFailureOutcome(message, error);
  }
}
