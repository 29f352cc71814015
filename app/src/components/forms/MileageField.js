import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { TextField } from './TextField';

export const MileageField = (fieldProps) => {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('fleet.mileage')}
      icon={Gauge}
      inputMode="numeric"
      returnKeyType="done"
      accessory={<AppText colour="secondary">{t('units.kilometresSymbol')}</AppText>}
      {...fieldProps}
    />
  );
};
