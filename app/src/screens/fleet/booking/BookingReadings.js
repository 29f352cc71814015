import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { DetailRow } from '../../../components/common/DetailRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Section } from '../../../components/layout/Section';
import { SPACING } from '../../../constants/theme';
import { joinDetails } from '../../../utils/joinDetails';
import { FuelGauge } from '../FuelGauge';
import { useFleetFormatters } from '../useFleetFormatters';

const GAUGE_WIDTH = 116;

const Reading = ({ title, recordedAt, mileageKm, fuelLevel }) => {
  const { formatDayAndTime, formatMileage, formatPercent } = useFleetFormatters();

  return (
    <Column accessible gap="xs" align="center" flex={1}>
      <AppText variant="label">{title}</AppText>
      <FuelGauge level={fuelLevel} width={GAUGE_WIDTH} />
      <AppText variant="label" align="center">
        {joinDetails(formatMileage(mileageKm), formatPercent(fuelLevel))}
      </AppText>
      {Boolean(recordedAt) && (
        <AppText variant="caption" colour="secondary" align="center">
          {upperFirst(formatDayAndTime(recordedAt))}
        </AppText>
      )}
    </Column>
  );
};

/** The mileage and fuel recorded at check-out and, once the car is back, at return. */
export const BookingReadings = ({ booking }) => {
  const { t } = useTranslation();
  const { formatMileage } = useFleetFormatters();
  const isReturned = booking.state === 'returned';

  return (
    <Section title={t('fleet.readings.title')}>
      <RowGroup>
        <Row align="flex-start" style={styles.readings}>
          <Reading
            title={t('fleet.readings.out')}
            recordedAt={booking.checked_out_at}
            mileageKm={booking.out_km}
            fuelLevel={booking.fuel_out}
          />
          {isReturned && (
            <Reading
              title={t('fleet.readings.in')}
              recordedAt={booking.returned_at}
              mileageKm={booking.in_km}
              fuelLevel={booking.fuel_in}
            />
          )}
        </Row>
        {isReturned && (
          <DetailRow
            label={t('fleet.readings.driven')}
            value={formatMileage(booking.in_km - booking.out_km)}
          />
        )}
      </RowGroup>
    </Section>
  );
};

const styles = StyleSheet.create({
  readings: { paddingVertical: SPACING.lg },
});
