import { usedCarSchema } from '@showlane/domain/stock/usedCarSchemas';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/forms/FormScreen';
import { usePermission } from '../../../contexts/AuthContext';
import { useToast } from '../../../contexts/ToastContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { PriceField } from '../PriceField';
import { CarDetailFields } from './CarDetailFields';
import { StockTermFields } from './StockTermFields';
import { useSaveArrival } from './useSaveArrival';
import { VinField } from './VinField';

const BLANK_DETAILS = {
  vin: '',
  make: '',
  model: '',
  year: '',
  mileage_km: '',
  body_style: null,
  colour_hex: null,
};

function getArrivalKind({ prospect, soldCar }) {
  if (soldCar) return 'restock';
  return prospect ? 'tradeIn' : 'purchase';
}

/**
 * Records a car that arrives. `route.params` may hold `prospect`, `{ id, name }`, for a trade-in,
 * or `soldCar`, the id and details of a car that comes back.
 */
export const UsedCarArrivalScreen = ({ navigation, route }) => {
  const { prospect, soldCar } = route.params ?? {};
  const { t } = useTranslation();
  const showToast = useToast();
  const canManageStock = usePermission('manageStock');
  const { saveArrival, duplicateCar } = useSaveArrival(soldCar?.id);
  const textKey = `stock.arrivals.${getArrivalKind({ prospect, soldCar })}`;

  const form = useAppForm({
    schema: usedCarSchema,
    defaultValues: {
      ...BLANK_DETAILS,
      // A car that comes back has been driven since.
      ...(soldCar && { ...soldCar, mileage_km: '' }),
      ...(canManageStock && {
        status: prospect ? 'appraised' : 'in_stock',
        appraisal: '',
        asking: '',
      }),
      ...(prospect && { trade_in_offer: '' }),
    },
    onSubmit: (values) => saveArrival({ ...values, trade_in_prospect_id: prospect?.id }),
    onSaved: (car) => {
      showToast(t(`${textKey}.saved`));
      if (soldCar) navigation.goBack();
      else navigation.replace('UsedCarDetail', { usedCarId: car.id });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(`${textKey}.title`)}
      subtitle={prospect?.name ?? soldCar?.vin}
      submitLabel={t(`${textKey}.submit`)}
    >
      {!soldCar && <VinField control={form.control} duplicateCar={duplicateCar} />}
      <CarDetailFields control={form.control} />
      {canManageStock && (
        <StockTermFields control={form.control} statuses={['appraised', 'in_stock']} />
      )}
      {prospect && (
        <PriceField
          control={form.control}
          name="trade_in_offer"
          placeholder={t('common.optional')}
          returnKeyType="done"
        />
      )}
    </FormScreen>
  );
};
