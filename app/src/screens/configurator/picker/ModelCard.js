import { listOptionsOfKind } from '@showlane/domain/catalogue/listModelSummaries';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { VehicleBackdrop } from '../../../components/vehicles/VehicleBackdrop';
import { VehicleImage } from '../../../components/vehicles/VehicleImage';
import { SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWindowShape } from '../../../hooks/useWindowShape';
import { joinDetails } from '../../../utils/joinDetails';
import { useCatalogueText } from '../useCatalogueText';

export const ModelCard = ({ model, isOfInterest, onPress }) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { describeOffer, describeSpecification } = useCatalogueText();
  const { isLandscape, isLarge } = useWindowShape();

  const trimCount = listOptionsOfKind(model, 'trim').length;
  const fromPrice = t('configurator.fromPrice', { price: formatPrice(model.from_price) });
  const offer = model.campaign && describeOffer(model.campaign, isLarge ? 'named' : 'short');
  const interest = isOfInterest && t('configurator.ofInterest');
  const summary = joinDetails(
    model.body_style && t(`bodyStyles.${model.body_style}`),
    trimCount > 0 && t('configurator.trimCount', { count: trimCount }),
    isLarge && model.fuel_type,
    isLarge && describeSpecification(model, 'power_kw'),
  );

  return (
    <Card
      aria-label={joinDetails(model.name, summary, fromPrice, offer, interest)}
      isPadded={false}
      isSelected={isOfInterest}
      onPress={onPress}
      style={styles.card}
    >
      <VehicleBackdrop style={[styles.backdrop, (isLarge || isLandscape) && styles.wideBackdrop]}>
        <VehicleImage bodyStyle={model.body_style} colourHex={model.colour_hex} width="94%" />
        {offer && (
          <View style={styles.offer}>
            <Badge label={offer} tone="success" />
          </View>
        )}
      </VehicleBackdrop>
      <View style={[styles.text, isLarge && styles.largeText]}>
        <View style={styles.heading}>
          <AppText variant={isLarge ? 'figure' : 'row'}>{model.name}</AppText>
          {interest && (
            <AppText variant="captionStrong" colour="accentText">
              {interest}
            </AppText>
          )}
        </View>
        <AppText variant={isLarge ? 'body' : 'caption'} colour="secondary" style={styles.summary}>
          {summary}
        </AppText>
        <AppText variant={isLarge ? 'section' : 'row'} colour="accentText">
          {fromPrice}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  backdrop: {
    aspectRatio: 1.55,
    paddingTop: SPACING.xxxl,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  wideBackdrop: { aspectRatio: 1.85 },
  offer: { position: 'absolute', inset: SPACING.sm, alignItems: 'flex-start' },
  text: { flexGrow: 1, padding: SPACING.md },
  largeText: { padding: SPACING.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  summary: { flexGrow: 1, marginBottom: SPACING.xs },
});
