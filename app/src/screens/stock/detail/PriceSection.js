import { calculateMargin } from '@showlane/domain/stock/calculateMargin';
import { isForSale } from '@showlane/domain/stock/usedCarStatus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { DetailRow } from '../../../components/common/DetailRow';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { RowSection } from '../../../components/layout/RowSection';
import { SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { StockAgeLabel } from '../StockAgeLabel';

const HeadlineRow = ({ car, label, amount, fallbackText }) => {
  const { formatPrice } = useFormatters();

  return (
    <Row justify="space-between" style={styles.headline}>
      <Column gap="xs">
        <AppText variant="row">{label}</AppText>
        <StockAgeLabel car={car} />
      </Column>
      {amount ? (
        <AppText variant="figure" colour={isForSale(car) ? 'accentText' : 'text'}>
          {formatPrice(amount)}
        </AppText>
      ) : (
        <AppText colour="secondary">{fallbackText}</AppText>
      )}
    </Row>
  );
};

/** Leads with the appraisal until the car has an asking price. */
export const PriceSection = ({ car }) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const margin = car.status !== 'sold' && calculateMargin(car);

  if (car.status === 'appraised' && !car.asking) {
    return (
      <RowSection title={t('stock.detail.price')}>
        <HeadlineRow
          car={car}
          label={t('stock.detail.appraisal')}
          amount={car.appraisal}
          fallbackText={t(
            car.is_awaiting_appraisal
              ? 'stock.detail.appraisalPending'
              : 'stock.detail.appraisalDone',
          )}
        />
      </RowSection>
    );
  }

  return (
    <RowSection title={t('stock.detail.price')}>
      <HeadlineRow
        car={car}
        label={t('stock.fields.asking')}
        amount={car.asking}
        fallbackText={t('stock.notPriced')}
      />
      {car.appraisal && (
        <DetailRow label={t('stock.fields.appraisal')} value={formatPrice(car.appraisal)} />
      )}
      {margin && (
        <DetailRow
          label={t('stock.detail.margin')}
          value={formatPrice(margin)}
          valueColour={Number(margin) < 0 ? 'danger' : 'success'}
        />
      )}
    </RowSection>
  );
};

const styles = StyleSheet.create({
  headline: { flexWrap: 'wrap', paddingVertical: SPACING.lg },
});
