import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/forms/DateField';

export const DateRangeFields = ({ control }) => {
  const { t } = useTranslation();

  return (
    <>
      <DateField control={control} name="from" label={t('reports.period.from')} />
      <DateField control={control} name="to" label={t('reports.period.to')} />
    </>
  );
};
