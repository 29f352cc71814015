import { sql } from 'kysely';

/** The columns that describe the prospect `other`, and what it shares with the row `prospects`. */
export const selectMatchSummary = ({ selectFrom }) => [
  'other.id',
  'other.name',
  'other.status',
  'other.created_at',
  sql`(other.phone = prospects.phone) IS TRUE`.as('has_same_phone'),
  sql`(other.email = prospects.email) IS TRUE`.as('has_same_email'),
  selectFrom('users').select('name').whereRef('users.id', '=', 'other.owner_id').as('owner_name'),
];
