import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/forms/AmountField';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FormSheet } from '../../components/forms/FormSheet';
import { toAmountText } from '../../utils/toAmountText';
import { useSaleForm } from './useSaleForm';

export const SaleCorrectionSheet = ({ sale, onClose }) => {
  const { t } = useTranslation();
  const form = useSaleForm(sale, {
    defaultValues: { amount: toAmountText(sale.amount), sold_at: sale.sold_at },
    successMessage: t('sales.corrected'),
    onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('sales.correct')}
      subtitle={t('sales.correctHint')}
      submitLabel={t('common.saveChanges')}
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="amount"
        label={t('sales.amount')}
        returnKeyType="done"
      />
      <DateTimeField control={form.control} name="sold_at" label={t('sales.soldAt')} />
    </FormSheet>
  );
};
