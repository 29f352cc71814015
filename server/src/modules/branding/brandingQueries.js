import { DEFAULT_ACCENT_COLOUR } from '@showlane/domain/accounts/branding';
import { sql } from 'kysely';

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
  const defaults = { name: national.name, accent_colour: DEFAULT_ACCENT_COLOUR, logo_id: null };
  return Object.assign(defaults, ...organisations.map(({ branding }) => branding));
}

/** Returns `{ content_type, content }`, or undefined if `logoId` is null or unknown. */
export const findLogo = (transaction, logoId) =>
  transaction
    .selectFrom('logos')
    .select(['content_type', 'content'])
    .where('id', '=', logoId)
    .executeTakeFirst();
