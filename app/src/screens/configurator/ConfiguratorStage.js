import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Row } from '../../components/layout/Row';
import { VehicleStage } from '../../components/quotes/VehicleStage';
import { SPACING } from '../../constants/theme';
import { SPECIFICATIONS } from './specifications';
import { useCatalogueText } from './useCatalogueText';

const WINDOW_HEIGHT_FRACTION = { compact: 0.21, large: 0.39 };

const SpecificationStrip = memo(function SpecificationStrip({ model }) {
  const { t } = useTranslation();
  const { describeSpecification } = useCatalogueText();

  return (
    <Row justify="space-evenly" style={styles.strip}>
      {SPECIFICATIONS.filter(({ field }) => model[field]).map(({ field, icon }) => (
        <Row key={field} accessible gap="sm">
          <AppIcon icon={icon} size="large" colour="secondary" />
          <View>
            <AppText variant="caption" colour="secondary">
              {t(`configurator.specifications.${field}`)}
            </AppText>
            <AppText variant="label">{describeSpecification(model, field)}</AppText>
          </View>
        </Row>
      ))}
    </Row>
  );
});

/** The configured car with its offer. When `isLarge`, it adds the title and specifications. */
export const ConfiguratorStage = ({ model, pricing, isLarge, fillsPane }) => {
  const { height } = useWindowDimensions();
  const { describeOffer } = useCatalogueText();

  const stageProps = {
    bodyStyle: pricing.body_style,
    colourHex: pricing.colour_hex,
    style: fillsPane
      ? styles.fill
      : { height: height * WINDOW_HEIGHT_FRACTION[isLarge ? 'large' : 'compact'] },
  };
  // A revision can retain a campaign that the catalogue no longer has, and so has no end date.
  const offer =
    isLarge && pricing.campaign_id === model.campaign?.id
      ? describeOffer({ ...model.campaign, discount_pct: pricing.discount_pct }, 'full')
      : describeOffer({ name: pricing.campaign_name, discount_pct: pricing.discount_pct }, 'named');
  const badge = pricing.campaign_id && { label: offer, tone: 'success' };

  if (!isLarge) return <VehicleStage {...stageProps} badge={badge} />;

  const header = (
    <Row justify="space-between" style={styles.header}>
      <AppText variant="title">{pricing.title}</AppText>
      {badge && <Badge {...badge} />}
    </Row>
  );
  return (
    <VehicleStage {...stageProps} header={header} footer={<SpecificationStrip model={model} />} />
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexWrap: 'wrap', paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  strip: { flexWrap: 'wrap', paddingBottom: SPACING.sm },
});
