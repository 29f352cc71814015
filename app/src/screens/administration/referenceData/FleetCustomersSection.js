import Briefcase from 'lucide-react-native/icons/briefcase';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { SearchField } from '../../../components/common/SearchField';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { EmptyCard } from '../../../components/feedback/EmptyCard';
import { NoMatchesState } from '../../../components/feedback/NoMatchesState';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { Section } from '../../../components/layout/Section';
import { Sheet } from '../../../components/layout/Sheet';
import { useFleetCustomers } from '../../../hooks/useCatalogue';
import { useDebouncedSearch } from '../../../hooks/useDebouncedSearch';

const PREVIEW_COUNT = 3;

const FleetCustomerRows = ({ customers }) => {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {customers.map(({ id, company, fleet_size: fleetSize }) => (
        <ListRow
          key={id}
          title={company}
          subtitle={t('referenceData.fleetSize', { count: fleetSize })}
          leading={<IconTile icon={Briefcase} tone="info" />}
        />
      ))}
    </RowGroup>
  );
};

const FleetCustomerSearch = () => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const customersQuery = useFleetCustomers(useDebouncedSearch(searchText));

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('common.search')}
      />
      <QueryContent query={customersQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <NoMatchesState onClearFilters={() => setSearchText('')} />
          ) : (
            <FleetCustomerRows customers={items} />
          )
        }
      </QueryContent>
      {customersQuery.data?.next_cursor && (
        <AppText colour="secondary" align="center">
          {t('common.searchForMore')}
        </AppText>
      )}
    </>
  );
};

export const FleetCustomersSection = () => {
  const { t } = useTranslation();
  const customersQuery = useFleetCustomers('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('referenceData.fleetCustomers');
  const hasMore = customersQuery.data?.items.length > PREVIEW_COUNT;

  return (
    <Section
      title={title}
      action={hasMore && { label: t('common.seeAll'), onPress: () => setIsSheetOpen(true) }}
    >
      <QueryContent query={customersQuery} skeleton={<CardListSkeleton cardCount={1} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyCard icon={Briefcase} message={t('referenceData.noFleetCustomers')} />
          ) : (
            <FleetCustomerRows customers={items.slice(0, PREVIEW_COUNT)} />
          )
        }
      </QueryContent>
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <FleetCustomerSearch />
        </Sheet>
      )}
    </Section>
  );
};
