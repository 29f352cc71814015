import sum from 'lodash/sum.js';
import { countUnreadByKind, findLatestNewsItem } from './newsQueries.js';

export const getNewsToday = async (transaction) => ({
  latest_news: (await findLatestNewsItem(transaction)) ?? null,
  unread_news_count: sum(Object.values(await countUnreadByKind(transaction))),
});
