import { i18n } from '../../locales/i18n';

const COUNT_FIELDS = ['follow_up_count', 'test_drive_count', 'reservation_count'];

/**
 * Translates `sentenceKey` with the non-zero `counts` as its `items`, such as "2 follow-ups and
 * 1 test drive". Returns '' when every count is zero.
 */
export function describeCancellations(sentenceKey, counts) {
  const phrases = COUNT_FIELDS.filter((field) => counts[field] > 0).map((field) =>
    i18n.t(`closing.items.${field}`, { count: counts[field] }),
  );
  if (phrases.length === 0) return '';

  const last = phrases.pop();
  const items =
    phrases.length > 0 ? i18n.t('closing.itemList', { others: phrases.join(', '), last }) : last;
  return i18n.t(sentenceKey, { items });
}
