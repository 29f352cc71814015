// The one definition of a campaign's recipients. The count, the send, the consent check before
// each message and the address file are all built from the expressions in this file.
import { sql } from 'kysely';

const LAST_CONTACT_CONDITIONS = {
  within_30_days: sql`prospects.last_contacted_at >= now() - interval '30 days'`,
  over_30_days: sql`prospects.last_contacted_at < now() - interval '30 days'`,
  over_90_days: sql`prospects.last_contacted_at < now() - interval '90 days'`,
  over_180_days: sql`prospects.last_contacted_at < now() - interval '180 days'`,
  never: sql`prospects.last_contacted_at IS NULL`,
};

const IS_NOT_DELETED = sql`prospects.deletion_requested_at IS NULL AND prospects.erased_at IS NULL`;

/** The key of a prospect's address on `channel`. It is null if they have no valid one. */
export const buildAddressKey = (channel) =>
  channel === 'sms'
    ? sql`CASE WHEN prospects.phone_may_be_mobile THEN prospects.sms_address_key END`
    : sql.ref(`prospects.${channel}_address_key`);

const buildConsentMatch = (channel) => sql`
  consented_addresses.channel = ${channel}
  AND consented_addresses.address_key = ${buildAddressKey(channel)}`;

/** True for a prospect who may be sent marketing on `channel` at this moment. */
export const buildConsentCondition = (channel) => sql`
  ${IS_NOT_DELETED}
  AND EXISTS (SELECT FROM consented_addresses WHERE ${buildConsentMatch(channel)})`;

function selectSegment(transaction, segment) {
  const { statuses, model_ids: modelIds, region_ids: regionIds } = segment;
  let query = transaction
    .selectFrom('prospects')
    .where('prospects.duplicate_of_id', 'is', null)
    .where(IS_NOT_DELETED);

  if (statuses?.length) query = query.where('prospects.status', 'in', statuses);
  if (modelIds?.length) query = query.where('prospects.model_interest_id', 'in', modelIds);
  if (segment.last_contact) query = query.where(LAST_CONTACT_CONDITIONS[segment.last_contact]);
  if (regionIds?.length) {
    query = query.where('prospects.dealer_id', 'in', ({ selectFrom }) =>
      selectFrom('organisations').select('id').where('parent_id', 'in', regionIds),
    );
  }
  for (const channel of segment.consent_channels ?? []) {
    query = query.where(buildConsentCondition(channel));
  }
  return query;
}

/**
 * Selects one prospect, the newest, for each consented address in the segment, in `address_key`
 * order. Row-level security limits the segment to the user's scope.
 */
export const selectRecipients = (transaction, { channel, segment }) =>
  selectSegment(transaction, segment)
    .where(buildConsentCondition(channel))
    .distinctOn(buildAddressKey(channel))
    .select(['prospects.id as prospect_id', buildAddressKey(channel).as('address_key')])
    .orderBy(buildAddressKey(channel))
    .orderBy('prospects.created_at', 'desc');

/** Counts the recipients, and the prospects of the segment who are left out for each reason. */
export async function countRecipients(transaction, { channel, segment }) {
  // With the default of 4 MB, a national count spills its join and its sort to disk.
  await sql`SET LOCAL work_mem = '64MB'`.execute(transaction);

  const counts = await selectSegment(transaction, segment)
    .leftJoin('consented_addresses', (join) => join.on(buildConsentMatch(channel)))
    .select(({ fn }) => [
      fn.countAll().as('in_segment'),
      fn.count(buildAddressKey(channel)).as('with_address'),
      fn.count('consented_addresses.address_key').as('with_consent'),
      fn.count('consented_addresses.address_key').distinct().as('distinct_addresses'),
    ])
    .executeTakeFirstOrThrow();

  return {
    recipient_count: counts.distinct_addresses,
    no_address_count: counts.in_segment - counts.with_address,
    no_consent_count: counts.with_address - counts.with_consent,
    shared_address_count: counts.with_consent - counts.distinct_addresses,
  };
}
