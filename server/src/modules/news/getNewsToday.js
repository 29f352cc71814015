import { countUnreadNewsItems, findLatestNewsItem } from './newsQueries.js';

export const getNewsToday = async (transaction) => ({
  latest_news: (await findLatestNewsItem(transaction)) ?? null,
  unread_news_count: await countUnreadNewsItems(transaction),
});
