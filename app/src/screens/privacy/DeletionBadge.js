import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/common/Badge';
import { useFormatters } from '../../hooks/useFormatters';

const URGENT_DAY_COUNT = 7;

export const DeletionBadge = ({ request }) => {
  const { t } = useTranslation();
  const { formatShortDate, getDayOffset } = useFormatters();
  if (request.state === 'done') return <Badge label={t('privacy.erased')} tone="success" />;

  const daysLeft = getDayOffset(request.due_at);
  if (daysLeft < 0) return <Badge label={t('privacy.overdue')} tone="danger" />;
  return (
    <Badge
      label={t('privacy.dueOn', { date: formatShortDate(request.due_at) })}
      tone={daysLeft <= URGENT_DAY_COUNT ? 'danger' : 'warning'}
    />
  );
};
