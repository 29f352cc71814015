import { getUsedCarTitle } from '@showlane/domain/stock/getUsedCarTitle';
import {
  appraisalSchema,
  askingSchema,
  tradeInOfferSchema,
} from '@showlane/domain/stock/usedCarSchemas';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/common/DetailRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { OfflineBanner } from '../../../components/feedback/OfflineBanner';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useToast } from '../../../contexts/ToastContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { useFormatMileage } from '../../../hooks/useFormatMileage';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSaveUsedCarEdits } from '../../../hooks/useUsedCars';
import { joinDetails } from '../../../utils/joinDetails';
import { toAmountText } from '../../../utils/toAmountText';
import { PriceField } from '../PriceField';

const FORM_BY_PURPOSE = {
  appraisal: { schema: appraisalSchema },
  offer: { schema: tradeInOfferSchema },
  stocking: { schema: askingSchema, fixedValues: { status: 'in_stock' } },
};

/** Asks for the amounts of one step. `purpose` is "appraisal", "offer" or "stocking". */
export const PriceSheet = ({ car, purpose, onClose }) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const formatMileage = useFormatMileage();
  const showToast = useToast();
  const { saveEdits } = useSaveUsedCarEdits(car);
  const { schema, fixedValues } = FORM_BY_PURPOSE[purpose];
  const fieldNames = Object.keys(schema.shape).filter(
    (name) => name !== 'trade_in_offer' || car.trade_in_owner_id,
  );

  const form = useAppForm({
    schema,
    defaultValues: mapValues(pick(car, fieldNames), toAmountText),
    onSubmit: (values) => saveEdits({ ...values, ...fixedValues }),
    onSaved: () => {
      showToast(t(`stock.priceSheets.${purpose}.saved`));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(`stock.priceSheets.${purpose}.title`)}
      subtitle={joinDetails(getUsedCarTitle(car), formatMileage(car.mileage_km))}
      submitLabel={t(`stock.priceSheets.${purpose}.submit`)}
      onClose={onClose}
    >
      <OfflineBanner behaviour="blocked" />
      {car.appraisal && purpose !== 'appraisal' && (
        <RowGroup>
          <DetailRow label={t('stock.fields.appraisal')} value={formatPrice(car.appraisal)} />
        </RowGroup>
      )}
      {fieldNames.map((name) => (
        <PriceField key={name} control={form.control} name={name} returnKeyType="done" />
      ))}
    </FormSheet>
  );
};
