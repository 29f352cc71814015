import { BODY_STYLES } from '@showlane/domain/catalogue/vehicleArtwork';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { Grid } from '../../../components/layout/Grid';
import { VehicleImage } from '../../../components/vehicles/VehicleImage';
import { SPACING } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { useOptionalChoice } from './useOptionalChoice';

/** Draws each body style in the chosen paint. */
export const BodyStyleField = ({ control }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const colourHex = useWatch({ control, name: 'colour_hex' });
  const { value, getOptionProps } = useOptionalChoice({ control, name: 'body_style' });
  const label = t('stock.fields.body_style');

  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label}>
        <Grid columnCount={isWide ? BODY_STYLES.length : 3}>
          {BODY_STYLES.map((bodyStyle) => (
            <Card
              key={bodyStyle}
              isPadded={false}
              isSelected={bodyStyle === value}
              style={styles.option}
              {...getOptionProps(bodyStyle)}
            >
              <VehicleImage bodyStyle={bodyStyle} colourHex={colourHex} />
              <AppText variant="captionStrong" numberOfLines={1}>
                {t(`bodyStyles.${bodyStyle}`)}
              </AppText>
            </Card>
          ))}
        </Grid>
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  option: { alignItems: 'center', paddingVertical: SPACING.sm, paddingHorizontal: SPACING.xs },
});
