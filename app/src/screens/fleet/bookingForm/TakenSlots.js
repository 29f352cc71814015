import { getLocalDate } from '@showlane/domain/common/dates';
import { findNextFreePeriod } from '@showlane/domain/fleet/bookingPeriods';
import {
  arePeriodsOverlapping,
  getHeldPeriod,
  isOpenBooking,
} from '@showlane/domain/fleet/bookingRules';
import { getStripRange } from '@showlane/domain/fleet/dayStrip';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconLabel } from '../../../components/common/IconLabel';
import { Notice } from '../../../components/feedback/Notice';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { SPACING } from '../../../constants/theme';
import { DayStrip } from '../DayStrip';
import { getBookingTitle } from '../fleetTitles';
import { useFleetFormatters } from '../useFleetFormatters';

const TakenSlotRow = ({ booking, isOverlapping }) => {
  const { formatPeriod } = useFleetFormatters();

  return (
    <View accessible>
      <AppText variant="label" colour={isOverlapping ? 'danger' : 'text'}>
        {formatPeriod(getHeldPeriod(booking))}
      </AppText>
      <AppText variant="caption" colour="secondary">
        {getBookingTitle(booking)}
      </AppText>
    </View>
  );
};

/** What is already booked on the dates of `slot` for its car, and the next free period on an overlap. */
export const TakenSlots = ({ query, slot, now, onPeriodChange }) => {
  const { t } = useTranslation();
  const { formatPeriodBounds, timeZone } = useFleetFormatters();
  const vehicle = query.data?.find(({ id }) => id === slot.vehicle_id);
  const bookings =
    vehicle?.bookings.filter((booking) => booking.id !== slot.id && isOpenBooking(booking)) ?? [];
  const range = getStripRange({
    date: getLocalDate(slot.start, timeZone),
    timeZone,
    periods: [...bookings.map(getHeldPeriod), slot],
  });
  const freePeriod = findNextFreePeriod(bookings, slot);
  const { end: freeTime } = formatPeriodBounds({ start: slot.start, end: freePeriod.start });

  return (
    <FieldFrame label={t('fleet.form.taken')}>
      <Card style={styles.card}>
        <DayStrip bookings={bookings} range={range} now={now} selectedPeriod={slot} />
        {!vehicle && (
          <IconLabel
            icon={Info}
            label={t(query.isLoading ? 'fleet.form.takenLoading' : 'fleet.form.takenUnknown')}
          />
        )}
        {vehicle && bookings.length === 0 && (
          <IconLabel icon={CircleCheck} colour="success" label={t('fleet.form.nothingTaken')} />
        )}
        {bookings.map((booking) => (
          <TakenSlotRow
            key={booking.id}
            booking={booking}
            isOverlapping={arePeriodsOverlapping(getHeldPeriod(booking), slot)}
          />
        ))}
        {freePeriod.start !== slot.start && (
          <Notice
            message={t('fleet.form.nextFree', { time: freeTime })}
            action={{
              label: t('fleet.form.useNextFree'),
              onPress: () => onPeriodChange(freePeriod),
            }}
          />
        )}
      </Card>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
