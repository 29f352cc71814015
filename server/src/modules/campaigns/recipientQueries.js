// The one definition of a campaign's recipients. The count, the send, the consent check before
// each message and the address file are all built from the expressions in this file.
import { sql } from 'kysely';
import union from 'lodash/union.js';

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

/** Joins, as `shared_<channel>`, the address of each prospect that another prospect has had too. */
export const joinSharedAddress = (query, channel) =>
  query.leftJoin(`contact_addresses as shared_${channel}`, (join) =>
    join
      .on(sql.ref(`shared_${channel}.is_shared`))
      .on(`shared_${channel}.channel`, '=', channel)
      .on(`shared_${channel}.address_key`, '=', buildAddressKey(channel)),
  );

/** True for a prospect who may be sent marketing on `channel` now. Needs joinSharedAddress. */
export const buildConsentCondition = (channel) => sql`
  ${IS_NOT_DELETED}
  AND ${buildAddressKey(channel)} IS NOT NULL
  AND coalesce(
    ${sql.ref(`shared_${channel}.is_consented`)},
    ${sql.ref(`prospects.consent_${channel}`)}
  )`;

function selectSegment(transaction, { channel, segment }) {
  const { consent_channels: consentChannels = [] } = segment;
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
  for (const joinedChannel of union([channel], consentChannels)) {
    query = joinSharedAddress(query, joinedChannel);
  }
  for (const consentChannel of consentChannels) {
    query = query.where(buildConsentCondition(consentChannel));
  }
  return query;
}

/**
 * Selects one prospect, the newest, for each consented address in the segment, in `address_key`
 * order. Row-level security limits the segment to the user's scope.
 */
export const selectRecipients = (transaction, { channel, segment }) =>
  selectSegment(transaction, { channel, segment })
    .where(buildConsentCondition(channel))
    .distinctOn(buildAddressKey(channel))
    .select(['prospects.id as prospect_id', buildAddressKey(channel).as('address_key')])
    .orderBy(buildAddressKey(channel))
    .orderBy('prospects.created_at', 'desc');

/** As selectRecipients, for a caller whose scope may be wider than the campaign's organisation. */
export const selectOrganisationRecipients = (transaction, campaign) =>
  selectRecipients(transaction, campaign).where(
    sql`prospects.dealer_id = ANY (ARRAY(SELECT list_organisation_descendants(${campaign.org_id})))`,
  );

/** Counts the recipients, and the prospects of the segment who are left out for each reason. */
export function countRecipients(transaction, { channel, segment }) {
  // Each shared address is a group with at most one recipient. All other prospects form one group.
  const groups = selectSegment(transaction, { channel, segment })
    .select(({ fn }) => [
      `shared_${channel}.address_key`,
      fn.countAll().as('in_segment'),
      fn.count(buildAddressKey(channel)).as('with_address'),
      fn.countAll().filterWhere(buildConsentCondition(channel)).as('with_consent'),
    ])
    .groupBy(`shared_${channel}.address_key`);
  const recipients = sql`CASE WHEN address_key IS NULL THEN with_consent ELSE least(with_consent, 1) END`;
  const sumGroups = (count) => sql`coalesce(sum(${count}), 0)::integer`;

  return transaction
    .selectFrom(groups.as('groups'))
    .select([
      sumGroups(recipients).as('recipient_count'),
      sumGroups(sql`in_segment - with_address`).as('no_address_count'),
      sumGroups(sql`with_address - with_consent`).as('no_consent_count'),
      sumGroups(sql`with_consent - ${recipients}`).as('shared_address_count'),
    ])
    .executeTakeFirstOrThrow();
}
