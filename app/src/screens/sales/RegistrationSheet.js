import { getCurrentDate } from '@showlane/domain/common/dates';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/forms/DateField';
import { FormSheet } from '../../components/forms/FormSheet';
import { useFormatters } from '../../hooks/useFormatters';
import { getCustomerName } from '../../utils/getCustomerName';
import { joinDetails } from '../../utils/joinDetails';
import { useSaleForm } from './useSaleForm';

export const RegistrationSheet = ({ sale, onClose }) => {
  const { t } = useTranslation();
  const { timeZone } = useFormatters();
  const form = useSaleForm(sale, {
    defaultValues: { registered_at: sale.registered_at ?? getCurrentDate(timeZone) },
    successMessage: t('sales.registrationSaved'),
    onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('sales.registration')}
      subtitle={joinDetails(sale.title, getCustomerName(sale.prospect_name))}
      submitLabel={t('sales.saveRegistration')}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="registered_at"
        label={t('sales.registeredAt')}
        hint={t('sales.registrationHint')}
      />
    </FormSheet>
  );
};
