import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { selectLatestNewsItem, selectUnreadCount } from './newsQueries.js';

export const getNewsToday = (transaction) =>
  transaction
    .selectNoFrom([
      jsonObjectFrom(selectLatestNewsItem(transaction)).as('latest_news'),
      selectUnreadCount(transaction).as('unread_news_count'),
    ])
    .executeTakeFirstOrThrow();
