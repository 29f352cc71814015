import isEmpty from 'lodash/isEmpty';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/layout/Section';
import { getUserName } from '../../utils/getUserName';
import { StockAgeLabel } from './StockAgeLabel';
import { UsedCarRow } from './UsedCarRow';

export const StockTodaySection = ({ today }) => {
  const { t } = useTranslation();
  if (isEmpty(today.pending_appraisals)) return null;

  return (
    <Section title={t('stock.today.title')}>
      <RowGroup>
        {today.pending_appraisals.map((car) => (
          <UsedCarRow
            key={car.id}
            car={car}
            subtitle={t('stock.today.requestedBy', { name: getUserName(car.trade_in_owner_name) })}
          >
            <StockAgeLabel car={car} />
          </UsedCarRow>
        ))}
      </RowGroup>
    </Section>
  );
};
