import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterPills } from '../../components/common/FilterPills';
import { CardListSkeleton } from '../../components/feedback/CardListSkeleton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { usePermission } from '../../contexts/AuthContext';
import { useSaleList } from '../../hooks/useSales';
import { getCustomerName } from '../../utils/getCustomerName';
import { RegistrationSheet } from './RegistrationSheet';
import { SaleCard } from './SaleCard';

const FILTERS = ['awaiting', 'registered', 'all'];

export const SaleListScreen = () => {
  const { t } = useTranslation();
  const canWrite = usePermission('writeProspects');
  const [filter, setFilter] = useState('awaiting');
  const [saleToRegister, setSaleToRegister] = useState(null);
  const query = useSaleList(filter === 'all' ? undefined : filter);
  const awaitingCount = useSaleList('awaiting').data?.pages[0].awaiting_registration_count;

  const filterOptions = FILTERS.map((value) => ({
    value,
    label: t(`sales.filters.${value}`),
    count: value === 'awaiting' ? awaitingCount : undefined,
  }));

  const renderSale = (sale) => (
    <SaleCard
      sale={sale}
      title={getCustomerName(sale.prospect_name)}
      caption={sale.title}
      onRegister={canWrite && (() => setSaleToRegister(sale))}
    />
  );

  return (
    <Screen
      title={t('sales.title')}
      offlineBehaviour="blocked"
      hero={
        <FilterPills
          label={t('sales.registration')}
          options={filterOptions}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <PagedList
        key={filter}
        query={query}
        renderItem={renderSale}
        skeleton={<CardListSkeleton leading="vehicle" />}
        emptyState={
          <EmptyState
            icon={filter === 'all' ? Trophy : BadgeCheck}
            title={t(`sales.empty.${filter}.title`)}
            message={t(`sales.empty.${filter}.message`)}
          />
        }
      />
      {saleToRegister && (
        <RegistrationSheet sale={saleToRegister} onClose={() => setSaleToRegister(null)} />
      )}
    </Screen>
  );
};
