import { BODY_STYLES } from '@showlane/domain/catalogue/vehicleArtwork';
import sortBy from 'lodash/sortBy';
import CarFront from 'lucide-react-native/icons/car-front';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterPills } from '../../components/common/FilterPills';
import { RoundButton } from '../../components/common/RoundButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useModelSummaries } from '../../hooks/useModelSummaries';
import { useProspect } from '../../hooks/useProspect';
import { useProspectSubtitle } from '../../hooks/useProspectSubtitle';
import { useWindowShape } from '../../hooks/useWindowShape';
import { ModelCard } from './picker/ModelCard';
import { ModelGridSkeleton } from './picker/ModelGridSkeleton';

const COLUMN_COUNTS = { portrait: 2, landscape: 3 };

const FILTERS = [
  { value: 'all', labelKey: 'common.all', matchesModel: () => true },
  { value: 'offer', labelKey: 'configurator.onOffer', matchesModel: (model) => model.campaign },
  ...BODY_STYLES.map((bodyStyle) => ({
    value: bodyStyle,
    labelKey: `bodyStyles.${bodyStyle}`,
    matchesModel: (model) => model.body_style === bodyStyle,
  })),
];

export const ModelPickerScreen = ({ navigation, route }) => {
  const { prospectId, revisedQuoteId } = route.params ?? {};
  const { t } = useTranslation();
  const query = useModelSummaries();
  const interestId = useProspect(prospectId).data?.model_interest_id;
  const subtitle = useProspectSubtitle(prospectId);
  const columnCount = COLUMN_COUNTS[useWindowShape().isLandscape ? 'landscape' : 'portrait'];
  const [filterValue, setFilterValue] = useState('all');

  const models = sortBy(query.data, (model) => model.id !== interestId);
  const filters = FILTERS.filter(({ matchesModel }) => models.some(matchesModel));
  const filter = filters.find(({ value }) => value === filterValue) ?? FILTERS[0];
  const visibleModels = models.filter(filter.matchesModel);

  const openModel = (routeName, model) =>
    navigation.navigate(routeName, { prospectId, revisedQuoteId, modelId: model.id });

  const compareButton = models.length > 1 && (
    <RoundButton
      icon={Columns2}
      label={t('comparison.title')}
      onPress={() => openModel('ModelComparison', visibleModels[0])}
    />
  );
  const filterPills = filters.length > 1 && (
    <FilterPills
      label={t('configurator.filterLabel')}
      options={filters.map(({ value, labelKey }) => ({ value, label: t(labelKey) }))}
      value={filter.value}
      onChange={setFilterValue}
    />
  );

  return (
    <Screen
      title={t('configurator.chooseModel')}
      subtitle={subtitle}
      actions={compareButton}
      hero={filterPills}
    >
      <PagedList
        query={query}
        items={query.data && visibleModels}
        columnCount={columnCount}
        renderItem={(model) => (
          <ModelCard
            model={model}
            isOfInterest={model.id === interestId}
            onPress={() => openModel('Configurator', model)}
          />
        )}
        skeleton={<ModelGridSkeleton columnCount={columnCount} />}
        emptyState={
          <EmptyState
            icon={CarFront}
            title={t('configurator.emptyTitle')}
            message={t('configurator.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};
