import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { DetailRow } from '../../../components/common/DetailRow';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { RowSection } from '../../../components/layout/RowSection';
import { SPACING } from '../../../constants/theme';
import { joinDetails } from '../../../utils/joinDetails';
import { FuelGauge } from '../FuelGauge';
import { useFleetFormatters } from '../useFleetFormatters';

const GAUGE_WIDTH = 116;

const Reading = ({ title, fuelLevel, summary, caption }) => (
  <Column accessible gap="xs" align="center" flex={1}>
    <AppText variant="label">{title}</AppText>
    <FuelGauge level={fuelLevel} width={GAUGE_WIDTH} />
    <AppText variant="label" align="center">
      {summary}
    </AppText>
    <AppText variant="caption" colour="secondary" align="center">
      {caption}
    </AppText>
  </Column>
);

/** The mileage and fuel recorded at check-out and, once the car is back, at return. */
export const ReadingsSection = ({ booking }) => {
  const { t } = useTranslation();
  const { formatDayAndTime, formatMileage, formatPercent } = useFleetFormatters();
  const isReturned = booking.state === 'returned';

  const describeReading = (mileageKm, fuelLevel, recordedAt) => ({
    fuelLevel,
    summary: joinDetails(formatMileage(mileageKm), formatPercent(fuelLevel)),
    caption: upperFirst(formatDayAndTime(recordedAt)),
  });

  return (
    <RowSection title={t('fleet.readings.title')}>
      <Row align="flex-start" style={styles.readings}>
        <Reading
          title={t('fleet.readings.out')}
          {...describeReading(booking.out_km, booking.fuel_out, booking.checked_out_at)}
        />
        {isReturned ? (
          <Reading
            title={t('fleet.readings.in')}
            {...describeReading(booking.in_km, booking.fuel_in, booking.returned_at)}
          />
        ) : (
          <Reading
            title={t('fleet.readings.in')}
            fuelLevel={null}
            summary={t('fleet.readings.notReturned')}
            caption={t('fleet.readings.due', { time: formatDayAndTime(booking.end) })}
          />
        )}
      </Row>
      {isReturned && (
        <DetailRow
          label={t('fleet.readings.driven')}
          value={formatMileage(booking.in_km - booking.out_km)}
        />
      )}
    </RowSection>
  );
};

const styles = StyleSheet.create({
  readings: { paddingVertical: SPACING.lg },
});
