import { sql } from 'kysely';
import {
  buildAddressKey,
  buildConsentCondition,
  joinSharedAddress,
  selectRecipients,
} from './recipientQueries.js';

const selectMessagesInState = (connection, campaignId, state) =>
  connection
    .selectFrom('messages')
    .where('campaign_id', '=', campaignId)
    .where('state', '=', state);

/** Inserts one message for each recipient of `campaign`, and returns how many. */
export async function insertMessages(transaction, campaign) {
  const state = campaign.channel === 'post' ? 'exported' : 'queued';
  const { numAffectedRows } = await sql`
    INSERT INTO messages (campaign_id, channel, state, prospect_id, address_key)
    SELECT ${campaign.id}, ${campaign.channel}, ${state}, prospect_id, address_key
    FROM ${selectRecipients(transaction, campaign).as('recipients')}
  `.execute(transaction);
  return Number(numAffectedRows);
}

export const requeueFailedMessages = (transaction, campaignId) =>
  transaction
    .updateTable('messages')
    .set({ state: 'queued', failure_reason: null, attempt_count: 0, next_attempt_at: sql`now()` })
    .where('campaign_id', '=', campaignId)
    .where('state', '=', 'failed')
    .execute();

export const selectMessagesWithProspects = (transaction, channel) =>
  joinSharedAddress(
    transaction
      .selectFrom('messages')
      .innerJoin('prospects', 'prospects.id', 'messages.prospect_id'),
    channel,
  );

/** True while a message's prospect still has the address it was meant for, and consent for it. */
export const buildStillConsentedCondition = (channel) =>
  sql`messages.address_key = ${buildAddressKey(channel)} AND ${buildConsentCondition(channel)}`;

/**
 * Marks up to `limit` due messages as in flight, and returns them with their prospects' current
 * name and addresses, and `has_consent`.
 */
export async function claimMessages(connection, campaign, limit) {
  const dueMessages = selectMessagesInState(connection, campaign.id, 'queued')
    .select('id')
    .where('next_attempt_at', '<=', sql`now()`)
    .orderBy('next_attempt_at')
    .limit(limit);
  const claimedMessages = await connection
    .updateTable('messages')
    .set({ state: 'sending', attempt_count: sql`attempt_count + 1` })
    .where(sql`id = ANY (ARRAY${dueMessages})`)
    .returning('id')
    .execute();
  if (claimedMessages.length === 0) return [];

  return selectMessagesWithProspects(connection, campaign.channel)
    .select(['messages.id', 'opt_out_token', 'attempt_count', 'name', 'email', 'phone'])
    .select(buildStillConsentedCondition(campaign.channel).as('has_consent'))
    .where(
      'messages.id',
      'in',
      claimedMessages.map(({ id }) => id),
    )
    .execute();
}

/**
 * Stores `outcomes` and adds them to the campaign's counts.
 * An outcome is `{ id, state, provider_id?, failure_reason?, retry_delay_seconds? }`.
 */
export async function recordOutcomes(connection, campaignId, outcomes) {
  await sql`
    WITH recorded AS (
      UPDATE messages SET
        state = outcome.state,
        provider_id = outcome.provider_id,
        failure_reason = outcome.failure_reason,
        next_attempt_at = now() + make_interval(secs => coalesce(outcome.retry_delay_seconds, 0))
      FROM jsonb_to_recordset(${JSON.stringify(outcomes)}) AS outcome
        (id uuid, state text, provider_id text, failure_reason text, retry_delay_seconds integer)
      WHERE messages.id = outcome.id AND messages.id = ANY (${outcomes.map(({ id }) => id)})
      RETURNING messages.state
    )
    UPDATE marketing_campaigns SET
      sent_count = sent_count + (SELECT count(*) FROM recorded WHERE state = 'sent'),
      failed_count = failed_count + (SELECT count(*) FROM recorded WHERE state = 'failed'),
      skipped_count = skipped_count + (SELECT count(*) FROM recorded WHERE state = 'skipped')
    WHERE id = ${campaignId}
  `.execute(connection);
}

export const listMessagesInFlight = (connection, campaignId) =>
  selectMessagesInState(connection, campaignId, 'sending').select('id').execute();

/** Returns when the campaign's next queued message is due, or null if none is queued. */
export async function findNextAttemptTime(connection, campaignId) {
  const message = await selectMessagesInState(connection, campaignId, 'queued')
    .select('next_attempt_at')
    .orderBy('next_attempt_at')
    .limit(1)
    .executeTakeFirst();
  return message?.next_attempt_at ?? null;
}
