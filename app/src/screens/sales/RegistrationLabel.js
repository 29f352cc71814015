import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '../../components/common/IconLabel';
import { useFormatters } from '../../hooks/useFormatters';

export const RegistrationLabel = ({ sale }) => {
  const { t } = useTranslation();
  const { formatShortDate, getDayOffset } = useFormatters();

  if (sale.registered_at) {
    const label = t('sales.registeredOn', { date: formatShortDate(sale.registered_at) });
    return <IconLabel icon={BadgeCheck} label={label} colour="success" />;
  }
  const label = t('sales.awaitingFor', { count: Math.max(-getDayOffset(sale.sold_at), 0) });
  return <IconLabel icon={Hourglass} label={label} colour="warning" />;
};
