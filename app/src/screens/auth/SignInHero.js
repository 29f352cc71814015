import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { AppText } from '../../components/common/AppText';
import { ShowlaneLogo } from '../../components/common/ShowlaneLogo';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { VehicleImage } from '../../components/vehicles/VehicleImage';
import { READABLE_WIDTH } from '../../constants/layout';
import { SPACING } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';

export const SignInHero = () => {
  const { t } = useTranslation();
  const { accent } = useColours();

  return (
    <View style={styles.hero}>
      <Column gap="sm" style={styles.brand}>
        <Row>
          <ShowlaneLogo />
          <AppText variant="title">{t('auth.appName')}</AppText>
        </Row>
        <AppText variant="input" colour="secondary">
          {t('auth.tagline')}
        </AppText>
      </Column>
      <View style={styles.stage}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Defs>
              <RadialGradient id="glow">
                <Stop offset={0} stopColor={accent} stopOpacity={0.3} />
                <Stop offset={1} stopColor={accent} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <Rect width="100%" height="100%" fill="url(#glow)" />
          </Svg>
        </View>
        <View style={styles.vehicle}>
          <VehicleImage bodyStyle="coupe" colourHex={accent} />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: { flexGrow: 1, flexShrink: 1 },
  brand: { paddingHorizontal: SPACING.xxl, paddingTop: SPACING.xxxl },
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
  vehicle: { width: '100%', maxWidth: READABLE_WIDTH },
});
