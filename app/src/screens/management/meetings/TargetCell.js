import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';

export const TargetCell = ({ metric, targets, variant = 'row' }) => {
  const { t } = useTranslation();
  const label = t('meetings.result', {
    metric: t(`metrics.${metric}`),
    value: targets[metric] ?? t('common.none'),
  });

  return (
    <AppText variant={variant} align="center" aria-label={label}>
      {targets[metric] ?? '–'}
    </AppText>
  );
};
