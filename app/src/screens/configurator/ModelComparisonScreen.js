import sortBy from 'lodash/sortBy';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterPills } from '../../components/common/FilterPills';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { useModelSummaries } from '../../hooks/useModelSummaries';
import { ComparisonTable } from './comparison/ComparisonTable';

const MAX_MODEL_COUNT = 3;
const INITIAL_MODEL_COUNT = 2;

/** Orders `models` with `modelId` first, and then by how near they are to it in price. */
function sortByPriceDistance(models, modelId) {
  const referencePrice = Number(models.find((model) => model.id === modelId)?.from_price ?? 0);
  return sortBy(models, [
    (model) => model.id !== modelId,
    (model) => Math.abs(Number(model.from_price) - referencePrice),
  ]);
}

export const ModelComparisonScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = useModelSummaries();
  const [chosenIds, setChosenIds] = useState(null);

  const models = sortByPriceDistance(query.data ?? [], route.params.modelId);
  const comparedModels = chosenIds
    ? models.filter((model) => chosenIds.includes(model.id))
    : models.slice(0, INITIAL_MODEL_COUNT);
  const isFull = comparedModels.length === MAX_MODEL_COUNT;

  const handleConfigure = (model) =>
    navigation.popTo('Configurator', { ...route.params, modelId: model.id });

  const modelPills = (
    <FilterPills
      isMultiple
      label={t('comparison.title')}
      options={models.map((model) => ({
        value: model.id,
        label: model.name,
        isDisabled: isFull && !comparedModels.includes(model),
      }))}
      value={comparedModels.map((model) => model.id)}
      onChange={setChosenIds}
    />
  );

  return (
    <Screen
      title={t('comparison.title')}
      subtitle={t(isFull ? 'comparison.fullHint' : 'comparison.hint')}
      hero={modelPills}
    >
      {comparedModels.length > 0 ? (
        <ComparisonTable models={comparedModels} onConfigure={handleConfigure} />
      ) : (
        <EmptyState
          icon={Columns2}
          title={t('comparison.emptyTitle')}
          message={t('comparison.emptyMessage')}
        />
      )}
    </Screen>
  );
};
