import { getShowcaseColour } from '@showlane/domain/catalogue/showcaseColour';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { CardListSkeleton } from '../../components/feedback/CardListSkeleton';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Grid } from '../../components/layout/Grid';
import { VehicleImage } from '../../components/vehicles/VehicleImage';
import { SPACING } from '../../constants/theme';
import { useCatalogue } from '../../hooks/useCatalogue';

const COLUMN_COUNT = 3;

/** `onSelect` receives the chosen model's list price. */
export const SoldModelField = ({ control, onSelect }) => {
  const { t } = useTranslation();
  const query = useCatalogue();
  const { field, fieldState } = useController({ control, name: 'model_id' });
  const { ref, value, onChange } = field;

  const renderModel = (model, options) => (
    <Card
      key={model.id}
      role="radio"
      aria-checked={model.id === value}
      isSelected={model.id === value}
      onPress={() => {
        onChange(model.id);
        onSelect(model.base_price);
      }}
      style={styles.tile}
    >
      <VehicleImage bodyStyle={model.body_style} colourHex={getShowcaseColour(options, model.id)} />
      <AppText variant="captionStrong" align="center" numberOfLines={2}>
        {model.name}
      </AppText>
    </Card>
  );

  return (
    <FieldFrame label={t('markWon.model')} error={fieldState.error} focusRef={ref}>
      <QueryContent query={query} skeleton={<CardListSkeleton cardCount={1} leading="vehicle" />}>
        {({ models, options }) =>
          models.length > 0 ? (
            <Grid columnCount={COLUMN_COUNT}>
              {models.map((model) => renderModel(model, options))}
            </Grid>
          ) : (
            <Notice tone="neutral" message={t('markWon.noModels')} />
          )
        }
      </QueryContent>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.sm },
});
