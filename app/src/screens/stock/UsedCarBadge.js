import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/common/Badge';

const TONE_BY_STATUS = {
  appraised: 'info',
  in_stock: 'success',
  reserved: 'violet',
  sold: 'neutral',
};

export const UsedCarBadge = ({ car }) => {
  const { t } = useTranslation();
  if (car.is_awaiting_appraisal) return <Badge tone="warning" label={t('stock.toAppraise')} />;
  return <Badge tone={TONE_BY_STATUS[car.status]} label={t(`stock.statuses.${car.status}`)} />;
};
