import { deriveAccentColours } from '@showlane/domain/accounts/branding';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandLogo } from '../../../components/branding/BrandLogo';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { VehicleImage } from '../../../components/vehicles/VehicleImage';
import { COLOURS, RADIUS, SPACING } from '../../../constants/theme';
import { SurfaceContext } from '../../../contexts/ThemeContext';

const AccentPill = ({ label, fill, textColour }) => (
  <View style={[styles.pill, { backgroundColor: fill }]}>
    <AppText variant="captionStrong" colour={textColour}>
      {label}
    </AppText>
  </View>
);

/** A miniature of the app, with the accent as a fill and as text on both surfaces. */
export const BrandPreview = ({ branding }) => {
  const { t } = useTranslation();
  const { accent, onAccent, accentText, accentOnDark } = deriveAccentColours(
    branding.accent_colour,
  );

  return (
    <Card accessible aria-label={t('branding.preview')} isPadded={false}>
      <SurfaceContext value="dark">
        <Row style={styles.header}>
          <BrandLogo branding={branding} />
          <AppText variant="section" numberOfLines={1} style={styles.fill}>
            {branding.name}
          </AppText>
          <AccentPill
            label={t('branding.preview')}
            fill={accentOnDark}
            textColour={COLOURS.charcoal}
          />
        </Row>
      </SurfaceContext>
      <Row style={styles.body}>
        <VehicleImage bodyStyle="suv" colourHex={branding.accent_colour} width="45%" />
        <Column gap="sm" align="center" flex={1}>
          <AppText variant="row" colour={accentText} align="center">
            {t('branding.sampleText')}
          </AppText>
          <AccentPill label={t('branding.sampleButton')} fill={accent} textColour={onAccent} />
        </Column>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  header: {
    padding: SPACING.md,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: COLOURS.charcoal,
  },
  body: { padding: SPACING.md },
  fill: { flex: 1 },
  pill: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.full },
});
