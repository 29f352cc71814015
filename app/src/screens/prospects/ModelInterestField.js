import { getShowcaseColour } from '@showlane/domain/catalogue/showcaseColour';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { HorizontalScroll } from '../../components/layout/HorizontalScroll';
import { VehicleTile } from '../../components/vehicles/VehicleTile';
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
        {catalogue.models.map((model) => (
          <VehicleTile
            key={model.id}
            label={model.name}
            bodyStyle={model.body_style}
            colourHex={getShowcaseColour(catalogue.options, model.id)}
            isSelected={model.id === field.value}
            onPress={() => field.onChange(model.id === field.value ? null : model.id)}
            style={styles.tile}
          />
        ))}
      </HorizontalScroll>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 0, width: 104, marginVertical: SPACING.xs },
});
