import { getShowcaseColour } from '@showlane/domain/catalogue/showcaseColour';
import { useTranslation } from 'react-i18next';
import { CardListSkeleton } from '../../components/feedback/CardListSkeleton';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { VehicleGridField } from '../../components/vehicles/VehicleGridField';
import { useCatalogue } from '../../hooks/useCatalogue';

/** `onSelect` receives the chosen model's list price. */
export const SoldModelField = ({ control, onSelect }) => {
  const { t } = useTranslation();
  const query = useCatalogue();

  const renderModels = ({ models, options }) => {
    if (models.length === 0) return <Notice tone="neutral" message={t('markWon.noModels')} />;

    return (
      <VehicleGridField
        control={control}
        name="model_id"
        label={t('markWon.model')}
        options={models.map((model) => ({
          value: model.id,
          label: model.name,
          bodyStyle: model.body_style,
          colourHex: getShowcaseColour(options, model.id),
        }))}
        onChange={(modelId) => onSelect(models.find(({ id }) => id === modelId).base_price)}
      />
    );
  };

  return (
    <QueryContent query={query} skeleton={<CardListSkeleton cardCount={1} leading="vehicle" />}>
      {renderModels}
    </QueryContent>
  );
};
