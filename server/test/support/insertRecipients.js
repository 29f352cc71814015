import { sql } from 'kysely';

/** Gives `manager` `recipientCount` prospects who consent to e-mail and post, in one statement. */
export async function insertRecipients({ database }, manager, recipientCount) {
  await sql`
    INSERT INTO prospects (dealer_id, owner_id, first_owner_id, created_by, source, name,
      search_text, email, postal_address, consent_email, consent_post)
    SELECT ${manager.org_id}, ${manager.id}, ${manager.id}, ${manager.id}, 'web',
      'Customer ' || number, 'customer ' || number,
      format('%s.%s@example.com', number, ${manager.id}::text),
      format(E'%s Harbour Road\\n%s', number, ${manager.id}::text), true, true
    FROM generate_series(1, ${recipientCount}::integer) AS number
  `.execute(database);
}
