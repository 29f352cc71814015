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

export const PriceSection = ({ car }) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const margin = car.status !== 'sold' && calculateMargin(car);

  return (
    <RowSection title={t('stock.detail.price')}>
      <Row justify="space-between" style={styles.asking}>
        <Column gap="xs">
          <AppText variant="row">{t('stock.fields.asking')}</AppText>
          <StockAgeLabel car={car} />
        </Column>
        {car.asking ? (
          <AppText variant="figure" colour={isForSale(car) ? 'accentText' : 'text'}>
            {formatPrice(car.asking)}
          </AppText>
        ) : (
          <AppText colour="secondary">{t('stock.notPriced')}</AppText>
        )}
      </Row>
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
  asking: { flexWrap: 'wrap', paddingVertical: SPACING.lg },
});
