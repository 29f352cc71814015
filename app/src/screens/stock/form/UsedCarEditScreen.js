import { getUsedCarTitle } from '@showlane/domain/stock/getUsedCarTitle';
import { CAR_DETAIL_FIELDS, usedCarSchema } from '@showlane/domain/stock/usedCarSchemas';
import { USED_CAR_STATUSES } from '@showlane/domain/stock/usedCarStatus';
import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../../components/forms/FormLoader';
import { FormScreen } from '../../../components/forms/FormScreen';
import { usePermission } from '../../../contexts/AuthContext';
import { useToast } from '../../../contexts/ToastContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { useSaveUsedCarEdits, useUsedCar } from '../../../hooks/useUsedCars';
import { toAmountText } from '../../../utils/toAmountText';
import { CarDetailFields } from './CarDetailFields';
import { StockTermFields } from './StockTermFields';
import { VinField } from './VinField';

const EditForm = ({ car, onSaved }) => {
  const { t } = useTranslation();
  const canManageStock = usePermission('manageStock');
  const { saveEdits, duplicateCar } = useSaveUsedCarEdits(car);

  const form = useAppForm({
    schema: usedCarSchema,
    defaultValues: {
      ...pick(car, CAR_DETAIL_FIELDS),
      ...(canManageStock && {
        status: car.status,
        appraisal: toAmountText(car.appraisal),
        asking: toAmountText(car.asking),
      }),
    },
    onSubmit: saveEdits,
    onSaved,
  });

  return (
    <FormScreen
      form={form}
      title={t('stock.form.editTitle')}
      subtitle={getUsedCarTitle(car)}
      submitLabel={t('common.saveChanges')}
    >
      <VinField control={form.control} duplicateCar={duplicateCar} />
      <CarDetailFields control={form.control} />
      {canManageStock && (
        <StockTermFields
          control={form.control}
          statuses={form.formState.defaultValues.status === 'sold' ? [] : USED_CAR_STATUSES}
        />
      )}
    </FormScreen>
  );
};

export const UsedCarEditScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const query = useUsedCar(route.params.usedCarId);

  const handleSaved = () => {
    showToast(t('stock.form.saved'));
    navigation.goBack();
  };

  return (
    <FormLoader query={query} title={t('stock.form.editTitle')}>
      {(car) => <EditForm car={car} onSaved={handleSaved} />}
    </FormLoader>
  );
};
