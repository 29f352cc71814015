import { findDraftErrors, findSendErrors } from '@showlane/domain/campaigns/contentRules';
import isEmpty from 'lodash/isEmpty.js';
import { createRecordOnce } from '../../database/createRecordOnce.js';
import { ConflictError, FieldError, ForbiddenError, RuleError } from '../../http/errors.js';
import { findChannelError, findPostalSender } from './campaignOptions.js';
import {
  deleteCampaign,
  getCampaign,
  insertCampaign,
  lockCampaign,
  updateCampaign,
} from './campaignQueries.js';
import { insertMessages, requeueFailedMessages } from './messageQueries.js';
import { buildSampleOptOutUrl } from './optOutUrl.js';
import { enqueueCampaignJob } from './sendCampaignJob.js';

function assertNoFieldErrors(fieldErrors) {
  if (!isEmpty(fieldErrors)) throw new FieldError(fieldErrors);
}

async function lockOwnCampaign(transaction, id) {
  const campaign = await lockCampaign(transaction, id);
  if (campaign) return campaign;

  const { org_id: orgId } = await getCampaign(transaction, id);
  throw new ForbiddenError(`Only organisation ${orgId} may change campaign ${id}`);
}

async function lockOwnDraft(transaction, id) {
  const campaign = await lockOwnCampaign(transaction, id);
  if (campaign.state !== 'draft') {
    throw new ConflictError('campaign_not_draft', `Campaign ${id} has state ${campaign.state}`);
  }
  return campaign;
}

/** Returns a campaign with all that its detail screen and its preview show. */
export async function getCampaignDetail(transaction, id, config) {
  const campaign = await getCampaign(transaction, id);
  return {
    ...campaign,
    postal_sender: await findPostalSender(transaction, campaign.org_id),
    sample_opt_out_url: buildSampleOptOutUrl(config),
  };
}

export async function createDraft(transaction, user, input, config) {
  assertNoFieldErrors(findDraftErrors(input, buildSampleOptOutUrl(config)));
  const { id, isCreated } = await createRecordOnce(
    transaction,
    { table: 'marketing_campaigns', id: input.id, user },
    () => insertCampaign(transaction, { ...input, org_id: user.org_id, created_by: user.id }),
  );
  return { record: await getCampaignDetail(transaction, id, config), isCreated };
}

export async function editDraft(transaction, id, changes, config) {
  const draft = await lockOwnDraft(transaction, id);
  assertNoFieldErrors(findDraftErrors({ ...draft, ...changes }, buildSampleOptOutUrl(config)));
  if (!isEmpty(changes)) await updateCampaign(transaction, id, changes);
  return getCampaignDetail(transaction, id, config);
}

export async function deleteDraft(transaction, id) {
  await lockOwnDraft(transaction, id);
  await deleteCampaign(transaction, id);
}

async function startCampaign(transaction, draft, dependencies) {
  const { id, channel } = draft;
  const postalSender = await findPostalSender(transaction, draft.org_id);
  const channelError = findChannelError(channel, dependencies, postalSender);
  if (channelError) throw new RuleError(channelError, `Channel ${channel} is unavailable`);
  assertNoFieldErrors(findSendErrors(draft, buildSampleOptOutUrl(dependencies.config)));

  const recipientCount = await insertMessages(transaction, draft);
  if (recipientCount === 0)
    throw new RuleError('no_recipients', `Campaign ${id} has no recipients`);

  if (channel === 'post') {
    await updateCampaign(transaction, id, {
      state: 'sent',
      sent_at: new Date(),
      recipient_count: recipientCount,
    });
  } else {
    await updateCampaign(transaction, id, { state: 'sending', recipient_count: recipientCount });
    await enqueueCampaignJob(transaction, id);
  }
}

/** Starts a draft. A repeated request waits for the row lock, and then finds nothing to start. */
export async function sendCampaign(transaction, id, dependencies) {
  const campaign = await lockOwnCampaign(transaction, id);
  if (campaign.state === 'draft') await startCampaign(transaction, campaign, dependencies);
  return getCampaignDetail(transaction, id, dependencies.config);
}

/** Queues the failed messages of a finished campaign again. */
export async function retryCampaign(transaction, id, config) {
  const campaign = await lockOwnCampaign(transaction, id);
  if (campaign.state !== 'sending' && campaign.failed_count > 0) {
    await requeueFailedMessages(transaction, id);
    await updateCampaign(transaction, id, { state: 'sending', failed_count: 0 });
    await enqueueCampaignJob(transaction, id);
  }
  return getCampaignDetail(transaction, id, config);
}
