import {
  MAX_TYPED_VIN_LENGTH,
  removeVinSpaces,
  VIN_LENGTH,
  vinField,
} from '@showlane/domain/stock/vinField';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { RowGroup } from '../../../components/common/RowGroup';
import { TextField } from '../../../components/forms/TextField';
import { Column } from '../../../components/layout/Column';
import { UsedCarRow } from '../UsedCarRow';

/** Links to `duplicateCar` for as long as the typed VIN is that car's. */
export const VinField = ({ control, duplicateCar }) => {
  const { t } = useTranslation();
  const vin = removeVinSpaces(useWatch({ control, name: 'vin' })).toUpperCase();

  return (
    <Column gap="sm">
      <TextField
        control={control}
        name="vin"
        label={t('stock.fields.vin')}
        hint={t('stock.hints.vin')}
        maxLength={MAX_TYPED_VIN_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        accessory={
          <AppText
            variant="captionStrong"
            colour={vinField.safeParse(vin).success ? 'success' : 'secondary'}
          >
            {`${vin.length}/${VIN_LENGTH}`}
          </AppText>
        }
      />
      {duplicateCar?.vin === vin && (
        <RowGroup>
          <UsedCarRow
            car={duplicateCar}
            subtitle={t('stock.form.openDuplicate')}
            subtitleColour="accentText"
          />
        </RowGroup>
      )}
    </Column>
  );
};
