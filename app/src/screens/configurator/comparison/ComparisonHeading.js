import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { VehicleBackdrop } from '../../../components/vehicles/VehicleBackdrop';
import { VehicleImage } from '../../../components/vehicles/VehicleImage';
import { SPACING } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';

const MAX_IMAGE_WIDTH = 320;
const SHORT_WINDOW_IMAGE_WIDTH = 150;

export const ComparisonHeading = ({ model, onPress }) => {
  const { t } = useTranslation();
  const { isWide, isShort } = useLayout();

  return (
    <Card
      aria-label={t('comparison.configureModel', { name: model.name })}
      isPadded={false}
      onPress={onPress}
      style={styles.card}
    >
      <VehicleBackdrop style={styles.backdrop}>
        <View style={[styles.image, isShort && styles.shortImage]}>
          <VehicleImage bodyStyle={model.body_style} colourHex={model.colour_hex} />
        </View>
      </VehicleBackdrop>
      <View style={styles.text}>
        <AppText variant={isWide ? 'section' : 'label'} align="center">
          {model.name}
        </AppText>
        <AppText variant={isWide ? 'label' : 'captionStrong'} colour="accentText" align="center">
          {t('comparison.configure')}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
  backdrop: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  image: { width: '100%', maxWidth: MAX_IMAGE_WIDTH },
  shortImage: { maxWidth: SHORT_WINDOW_IMAGE_WIDTH },
  text: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
