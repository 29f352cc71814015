import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/common/IconTile';
import { SwitchField } from '../../components/forms/SwitchField';

export const LicenceField = ({ control, hint }) => {
  const { t } = useTranslation();
  return (
    <SwitchField
      control={control}
      name="licence_checked"
      label={t('fleet.licence.label')}
      hint={hint}
      leading={<IconTile icon={IdCard} tone="info" />}
    />
  );
};
