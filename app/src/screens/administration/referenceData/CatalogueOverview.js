import Car from 'lucide-react-native/icons/car';
import { useTranslation } from 'react-i18next';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { TwoColumns } from '../../../components/layout/TwoColumns';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { FleetCustomersSection } from './FleetCustomersSection';
import { ModelsSection } from './ModelsSection';
import { SalesCampaignsSection } from './SalesCampaignsSection';

/** The reference data that salespeople see today. */
export const CatalogueOverview = () => {
  const { t } = useTranslation();
  const catalogueQuery = useCatalogue();

  const renderCatalogue = (catalogue) =>
    catalogue.models.length === 0 ? (
      <EmptyState
        icon={Car}
        title={t('referenceData.emptyTitle')}
        message={t('referenceData.emptyMessage')}
      />
    ) : (
      <TwoColumns
        start={<ModelsSection catalogue={catalogue} />}
        end={
          <>
            <SalesCampaignsSection catalogue={catalogue} />
            <FleetCustomersSection />
          </>
        }
      />
    );

  return (
    <ScrollContent onRefresh={catalogueQuery.refetch} hasFooter>
      <QueryContent query={catalogueQuery} skeleton={<CardListSkeleton leading="vehicle" />}>
        {renderCatalogue}
      </QueryContent>
    </ScrollContent>
  );
};
