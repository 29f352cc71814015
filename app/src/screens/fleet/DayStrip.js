import { arePeriodsOverlapping } from '@showlane/domain/fleet/bookingRules';
import { getStripOffset } from '@showlane/domain/fleet/dayStrip';
import { getBookingStatus, getOccupiedPeriod } from '@showlane/domain/fleet/fleetStatus';
import { isWithinInterval } from 'date-fns/isWithinInterval';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { GRADIENTS, RADIUS, SPACING, SURFACE_COLOURS, TONES } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';

const TRACK_HEIGHT = 10;
const MARKER_OVERHANG = 4;

const [BOOKED_COLOUR] = GRADIENTS.violet;
const ENDED_COLOUR = SURFACE_COLOURS.dark.secondary;
const COLOUR_BY_STATUS = {
  booked: BOOKED_COLOUR,
  out: TONES.info.text,
  overdue: TONES.danger.text,
};

const toPercentage = (fraction) => `${fraction * 100}%`;

const StripSegment = ({ period, range, style }) => {
  if (!arePeriodsOverlapping(period, range)) return null;

  const position = {
    left: toPercentage(getStripOffset(period.start, range)),
    right: toPercentage(1 - getStripOffset(period.end, range)),
  };
  return <View style={[styles.segment, position, style]} />;
};

/**
 * Draws `bookings` along `range`, from getStripRange, with a marker at `now`. `selectedPeriod` is
 * outlined over them. It is hidden from screen readers, so its parent gives the times as text.
 */
export const DayStrip = ({ bookings, range, now, selectedPeriod }) => {
  const colours = useColours();
  const { formatTime } = useFormatters();
  const midpoint = new Date((range.start.getTime() + range.end.getTime()) / 2);
  const markerStyle = {
    left: toPercentage(getStripOffset(now, range)),
    backgroundColor: colours.text,
  };

  return (
    <Column aria-hidden gap="sm">
      <View style={[styles.track, { backgroundColor: colours.control }]}>
        {bookings.map((booking) => (
          <StripSegment
            key={booking.id}
            period={getOccupiedPeriod(booking, now)}
            range={range}
            style={{
              backgroundColor: COLOUR_BY_STATUS[getBookingStatus(booking, now)] ?? ENDED_COLOUR,
            }}
          />
        ))}
        {selectedPeriod && (
          <StripSegment
            period={selectedPeriod}
            range={range}
            style={[styles.selection, { borderColor: colours.accent }]}
          />
        )}
        {isWithinInterval(now, range) && <View style={[styles.marker, markerStyle]} />}
      </View>
      <Row justify="space-between">
        {[range.start, midpoint, range.end].map((instant) => (
          <AppText key={instant.getTime()} variant="caption" colour="secondary">
            {formatTime(instant)}
          </AppText>
        ))}
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  track: { height: TRACK_HEIGHT, borderRadius: RADIUS.full },
  segment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  selection: {
    top: -MARKER_OVERHANG,
    bottom: -MARKER_OVERHANG,
    borderWidth: 2,
    borderRadius: SPACING.xs,
  },
  marker: {
    position: 'absolute',
    top: -MARKER_OVERHANG,
    bottom: -MARKER_OVERHANG,
    width: 2,
    borderRadius: RADIUS.full,
  },
});
