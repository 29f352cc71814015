import { BODY_STYLES } from '@showlane/domain/catalogue/vehicleArtwork';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { VehicleGridField } from '../../../components/vehicles/VehicleGridField';

/** Draws each body style in the chosen paint. */
export const BodyStyleField = ({ control }) => {
  const { t } = useTranslation();
  const colourHex = useWatch({ control, name: 'colour_hex' });
  const options = BODY_STYLES.map((bodyStyle) => ({
    value: bodyStyle,
    label: t(`bodyStyles.${bodyStyle}`),
    bodyStyle,
    colourHex,
  }));

  return (
    <VehicleGridField
      control={control}
      name="body_style"
      label={t('stock.fields.body_style')}
      options={options}
      isClearable
    />
  );
};
