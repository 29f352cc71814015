import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/common/DetailRow';
import { RowSection } from '../../components/layout/RowSection';
import { useFormatters } from '../../hooks/useFormatters';
import { getUserName } from '../../utils/getUserName';

export const DeletionRequestDetails = ({ request }) => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();

  const outcomeValues =
    request.state === 'done'
      ? {
          erasedAt: formatLongDate(request.processed_at),
          erasedBy: request.processed_by
            ? getUserName(request.processed_by_name)
            : t('privacy.automaticErasure'),
        }
      : {
          automaticErasureAt: formatLongDate(request.automatic_erasure_at),
          dueAt: formatLongDate(request.due_at),
        };
  const valuesByLabelKey = {
    requestedAt: formatLongDate(request.requested_at),
    requestedBy: getUserName(request.created_by_name),
    ...outcomeValues,
  };

  return (
    <RowSection title={t('privacy.details.title')}>
      {Object.entries(valuesByLabelKey).map(([key, value]) => (
        <DetailRow key={key} label={t(`privacy.details.${key}`)} value={value} />
      ))}
    </RowSection>
  );
};
