import { insertRows } from './insertRows.js';
import { NEWS_SAMPLES } from './newsSamples.js';
import { generateId } from './random.js';

const OLDEST_UNREAD_DAY = -7;

export async function seedNews({ transaction, clock, users }) {
  for (const { authorEmail, day, ...columns } of NEWS_SAMPLES) {
    const id = generateId();
    const author = users.find(({ email }) => email === authorEmail);
    const readers = day < OLDEST_UNREAD_DAY ? users : [author];

    await insertRows(transaction, 'news_items', [
      {
        ...columns,
        id,
        org_id: author.org_id,
        created_by: author.id,
        published_at: clock.pickBusinessInstant(day),
      },
    ]);
    await insertRows(
      transaction,
      'news_reads',
      readers.map((reader) => ({ user_id: reader.id, news_id: id })),
    );
  }
}
