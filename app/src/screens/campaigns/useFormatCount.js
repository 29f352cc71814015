import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns `formatCount(key, count)`, which gives the translation `count` as `{{number}}`. */
export function useFormatCount() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (key, count) => t(key, { count, number: formatNumber(count) });
}
