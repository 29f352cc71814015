import { sql } from 'kysely';
import { NotFoundError } from '../../http/errors.js';

const PROSPECT_COLUMNS = [
  'prospects.id',
  'prospects.dealer_id',
  'prospects.owner_id',
  'prospects.name',
  'prospects.phone',
  'prospects.email',
  'prospects.postal_address',
  'prospects.consent_email',
  'prospects.consent_sms',
  'prospects.consent_post',
  'prospects.source',
  'prospects.model_interest_id',
  'prospects.fleet_customer_id',
  'prospects.status',
  'prospects.last_open_status',
  'prospects.lost_reason',
  'prospects.lost_competitor',
  'prospects.duplicate_of_id',
  'prospects.closed_at',
  'prospects.deletion_requested_at',
  'prospects.erased_at',
  'prospects.created_at',
  'prospects.updated_at',
];

const LINKED_NAME_COLUMNS = [
  sql`(SELECT name FROM users WHERE id = prospects.owner_id)`.as('owner_name'),
  sql`(SELECT name FROM models WHERE id = prospects.model_interest_id)`.as('model_interest_name'),
  sql`(SELECT company FROM fleet_customers WHERE id = prospects.fleet_customer_id)`.as(
    'fleet_customer_company',
  ),
];

const RESPONSE_COLUMNS = [...PROSPECT_COLUMNS, ...LINKED_NAME_COLUMNS];

/** Selects prospects as the API returns them. */
export const selectProspects = (transaction) =>
  transaction.selectFrom('prospects').select(RESPONSE_COLUMNS);

export const getProspect = (transaction, id) =>
  selectProspects(transaction)
    .where('prospects.id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('prospect', id));

export const lockProspect = (transaction, id) =>
  selectProspects(transaction)
    .where('prospects.id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('prospect', id));

/** Returns nothing if the id is taken. A concurrent insert of that id is waited for. */
export const insertProspect = (transaction, values) =>
  transaction
    .insertInto('prospects')
    .values(values)
    .onConflict((conflict) => conflict.doNothing())
    .returning(RESPONSE_COLUMNS)
    .executeTakeFirst();

export async function updateProspect(transaction, id, values) {
  await transaction.updateTable('prospects').set(values).where('id', '=', id).execute();
}
