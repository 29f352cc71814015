import { MAX_CAR_NAME_LENGTH } from '@showlane/domain/stock/usedCarSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MileageField } from '../../../components/forms/MileageField';
import { TextField } from '../../../components/forms/TextField';
import { Row } from '../../../components/layout/Row';
import { BodyStyleField } from './BodyStyleField';
import { PaintField } from './PaintField';

const YEAR_LENGTH = 4;
const NAME_INPUT_PROPS = {
  maxLength: MAX_CAR_NAME_LENGTH,
  autoCapitalize: 'words',
  autoCorrect: false,
};

export const CarDetailFields = ({ control }) => {
  const { t } = useTranslation();
  const getFieldProps = (name) => ({
    control,
    name,
    label: t(`stock.fields.${name}`),
    style: styles.field,
  });

  return (
    <>
      <Row align="flex-start">
        <TextField {...getFieldProps('make')} {...NAME_INPUT_PROPS} />
        <TextField {...getFieldProps('model')} {...NAME_INPUT_PROPS} />
      </Row>
      <Row align="flex-start">
        <TextField {...getFieldProps('year')} inputMode="numeric" maxLength={YEAR_LENGTH} />
        <MileageField {...getFieldProps('mileage_km')} icon={null} />
      </Row>
      <BodyStyleField control={control} />
      <PaintField control={control} />
    </>
  );
};

const styles = StyleSheet.create({
  field: { flex: 1 },
});
