import isEmpty from 'lodash/isEmpty';
import { useTranslation } from 'react-i18next';
import { RowSection } from '../../components/layout/RowSection';
import { getUserName } from '../../utils/getUserName';
import { StockAgeLabel } from './StockAgeLabel';
import { UsedCarRow } from './UsedCarRow';

export const StockTodaySection = ({ today }) => {
  const { t } = useTranslation();
  if (isEmpty(today.pending_appraisals)) return null;

  return (
    <RowSection title={t('stock.today.title')}>
      {today.pending_appraisals.map((car) => (
        <UsedCarRow
          key={car.id}
          car={car}
          subtitle={t('stock.today.requestedBy', { name: getUserName(car.trade_in_owner_name) })}
        >
          <StockAgeLabel car={car} />
        </UsedCarRow>
      ))}
    </RowSection>
  );
};
