import { getShowcaseColour } from '@showlane/domain/catalogue/showcaseColour';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { HorizontalScroll } from '../../components/layout/HorizontalScroll';
import { VehicleImage } from '../../components/vehicles/VehicleImage';
import { SPACING } from '../../constants/theme';
import { useCatalogue } from '../../hooks/useCatalogue';

/** Pressing the chosen model again clears the choice. */
export const ModelInterestField = ({ control }) => {
  const { t } = useTranslation();
  const { data: catalogue } = useCatalogue();
  const { field, fieldState } = useController({ control, name: 'model_interest_id' });
  if (!catalogue?.models.length) return null;

  return (
    <FieldFrame label={t('fields.model_interest_id')} error={fieldState.error}>
      <HorizontalScroll>
        {catalogue.models.map((model) => {
          const isSelected = model.id === field.value;
          return (
            <Card
              key={model.id}
              role="radio"
              aria-checked={isSelected}
              isSelected={isSelected}
              onPress={() => field.onChange(isSelected ? null : model.id)}
              style={styles.card}
            >
              <VehicleImage
                bodyStyle={model.body_style}
                colourHex={getShowcaseColour(catalogue.options, model.id)}
              />
              <AppText variant="captionStrong" align="center" numberOfLines={2}>
                {model.name}
              </AppText>
            </Card>
          );
        })}
      </HorizontalScroll>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  card: { width: 104, marginVertical: SPACING.xs, padding: SPACING.sm },
});
