import { postRecord } from './factories.js';

export const createNewsItem = (user, values = {}) =>
  postRecord(user, '/news', {
    kind: 'news',
    title: 'The new Terra arrives in March',
    body: 'Demonstrators reach every dealer in the first week.',
    ...values,
  });
