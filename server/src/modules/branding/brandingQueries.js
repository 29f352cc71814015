import { DEFAULT_ACCENT_COLOUR } from '@showlane/domain/accounts/branding';
import { sql } from 'kysely';

const PRODUCT_NAME = 'Showlane';

/** The branding of a network that sets none. */
export const buildDefaultBranding = (name) => ({
  name,
  accent_colour: DEFAULT_ACCENT_COLOUR,
  logo_id: null,
});

/**
 * Returns `{ name, accent_colour, logo_id }` for an organisation. Each value comes from the
 * nearest organisation, going up the tree, that sets it.
 */
export async function getBranding(transaction, orgId) {
  const { rows: organisations } = await sql`
    SELECT name, branding
    FROM list_organisation_ancestors(${orgId})
    JOIN organisations USING (id)
    ORDER BY distance DESC
  `.execute(transaction);

  const [national] = organisations;
  const defaults = buildDefaultBranding(national.name);
  return Object.assign(defaults, ...organisations.map(({ branding }) => branding));
}

/** The branding of a public page that belongs to no organisation, such as an unknown link. */
export async function getNationalBranding(transaction) {
  const national = await transaction
    .selectFrom('organisations')
    .select('id')
    .where('level', '=', 'national')
    .executeTakeFirst();
  return national ? getBranding(transaction, national.id) : buildDefaultBranding(PRODUCT_NAME);
}

/** Returns `{ content_type, content }`, or undefined if `logoId` is null or unknown. */
export const findLogo = (transaction, logoId) =>
  transaction
    .selectFrom('logos')
    .select(['content_type', 'content'])
    .where('id', '=', logoId)
    .executeTakeFirst();

export const insertLogo = (transaction, logo) =>
  transaction.insertInto('logos').values(logo).returning('id').executeTakeFirstOrThrow();
