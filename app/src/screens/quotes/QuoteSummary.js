import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Column } from '../../components/layout/Column';
import { PriceBreakdown } from '../../components/quotes/PriceBreakdown';
import { useFormatMileage } from '../../hooks/useFormatMileage';

/** The car's title above its figures, as both the review and the saved quote show them. */
export const QuoteSummary = ({ pricing, adjustments }) => {
  const { t } = useTranslation();
  const formatMileage = useFormatMileage();
  const [{ vin, mileage_km: mileageKm }] = pricing.lines;

  return (
    <Column>
      <View>
        <AppText role="heading" variant="section">
          {pricing.title}
        </AppText>
        {vin && (
          <AppText colour="secondary">
            {t('quotes.usedCarDetails', { mileage: formatMileage(mileageKm), vin })}
          </AppText>
        )}
      </View>
      <PriceBreakdown pricing={pricing} adjustments={adjustments} />
      <AppText variant="caption" colour="secondary" align="center">
        {t('quotes.taxNote')}
      </AppText>
    </Column>
  );
};
