import { idField, instantField } from '@showlane/domain/validation/fields';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';
import { fetchPage } from '../../database/fetchPage.js';
import { NotFoundError } from '../../http/errors.js';

const MAX_LISTED_FAILURE_COUNT = 20;

const CAMPAIGN_KEYSET = {
  columns: ['marketing_campaigns.created_at', 'marketing_campaigns.id'],
  direction: 'desc',
  cursorSchema: z.tuple([instantField, idField]),
};

const selectCampaigns = (transaction) =>
  transaction
    .selectFrom('marketing_campaigns')
    .innerJoin('organisations', 'organisations.id', 'marketing_campaigns.org_id')
    .selectAll('marketing_campaigns')
    .select('organisations.name as org_name');

export function listCampaigns(transaction, { state, ...page }) {
  const query = selectCampaigns(transaction);
  return fetchPage(state ? query.where('state', '=', state) : query, CAMPAIGN_KEYSET, page);
}

const selectFailedMessages = ({ selectFrom }) =>
  selectFrom('messages')
    .whereRef('messages.campaign_id', '=', 'marketing_campaigns.id')
    .where('messages.state', '=', 'failed');

const selectSegmentRecords = ({ selectFrom }, table, filterName) =>
  jsonArrayFrom(
    selectFrom(`${table} as records`)
      .select(['records.id', 'records.name'])
      .where(sql`marketing_campaigns.segment -> ${sql.lit(filterName)} ? records.id::text`)
      .orderBy('records.name'),
  );

/** Returns a campaign with its segment's models and regions, and its first failed messages. */
export const getCampaign = (transaction, id) =>
  selectCampaigns(transaction)
    .select((builder) => [
      selectSegmentRecords(builder, 'models', 'model_ids').as('models'),
      selectSegmentRecords(builder, 'organisations', 'region_ids').as('regions'),
      selectFailedMessages(builder)
        .where('failure_reason', '=', 'unconfirmed')
        .select(builder.fn.countAll().as('message_count'))
        .as('unconfirmed_count'),
      jsonArrayFrom(
        selectFailedMessages(builder)
          .innerJoin('prospects', 'prospects.id', 'messages.prospect_id')
          .select(['messages.id', 'prospect_id', 'prospects.name', 'failure_reason'])
          .orderBy('next_attempt_at')
          .limit(MAX_LISTED_FAILURE_COUNT),
      ).as('failed_messages'),
    ])
    .where('marketing_campaigns.id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('campaign', id));

/** Returns undefined for a campaign that the user can only read. */
export const lockCampaign = (transaction, id) =>
  transaction
    .selectFrom('marketing_campaigns')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();

export async function insertCampaign(transaction, values) {
  const [{ id }] = await transaction
    .insertInto('marketing_campaigns')
    .values(values)
    .returning('id')
    .execute();
  return id;
}

export const updateCampaign = (transaction, id, values) =>
  transaction.updateTable('marketing_campaigns').set(values).where('id', '=', id).execute();

export const deleteCampaign = (transaction, id) =>
  transaction.deleteFrom('marketing_campaigns').where('id', '=', id).execute();

export const selectSendingCampaigns = (database) =>
  database.selectFrom('marketing_campaigns').selectAll().where('state', '=', 'sending');

/** A campaign has failed only if messages failed and none was sent. */
export const finishCampaign = (database, id) =>
  updateCampaign(database, id, {
    state: sql`CASE WHEN sent_count = 0 AND failed_count > 0 THEN 'failed' ELSE 'sent' END`,
    sent_at: sql`CASE WHEN sent_count > 0 THEN coalesce(sent_at, now()) END`,
  });
