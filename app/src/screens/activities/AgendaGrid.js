import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { RADIUS, SPACING, SURFACE_COLOURS } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { AgendaTile } from './AgendaTile';

// The grid always covers these hours, and grows to include earlier and later items.
const FIRST_HOUR = 9;
const LAST_HOUR = 17;

const DayHeading = ({ date, isToday }) => {
  const { formatDatePattern } = useFormatters();
  const { accent } = useColours();
  return (
    <View accessible role="heading" style={styles.heading}>
      <AppText variant="caption" colour="secondary">
        {formatDatePattern(date, 'EEE')}
      </AppText>
      <View style={[styles.dayNumber, isToday && { backgroundColor: accent }]}>
        <AppText variant="section" colour={isToday ? 'onAccent' : 'text'}>
          {formatDatePattern(date, 'd')}
        </AppText>
      </View>
    </View>
  );
};

/** A column for each of `dates` and a row for each hour. */
export const AgendaGrid = ({ dates, currentDate, itemsByDate, followUp }) => {
  const { formatTime } = useFormatters();
  const getHour = (item) => Number.parseInt(formatTime(item.due_at), 10);
  const itemHours = dates.flatMap((date) => itemsByDate[date] ?? []).map(getHour);
  const hours = range(Math.min(FIRST_HOUR, ...itemHours), Math.max(LAST_HOUR, ...itemHours) + 1);

  const renderCell = (date, hour) => (
    <View key={date} style={styles.cell}>
      {itemsByDate[date]
        ?.filter((item) => getHour(item) === hour)
        .map((item) => (
          <AgendaTile key={item.id} item={item} onPress={() => followUp.openAgendaItem(item)} />
        ))}
    </View>
  );

  return (
    <Card style={styles.grid}>
      <View style={styles.headings}>
        <View style={styles.hourLabel} />
        {dates.map((date) => (
          <DayHeading key={date} date={date} isToday={date === currentDate} />
        ))}
      </View>
      {hours.map((hour) => (
        <View key={hour} style={styles.hourRow}>
          <AppText
            aria-hidden
            variant="caption"
            colour="secondary"
            align="center"
            style={styles.hourLabel}
          >
            {`${String(hour).padStart(2, '0')}:00`}
          </AppText>
          {dates.map((date) => renderCell(date, hour))}
        </View>
      ))}
    </Card>
  );
};

const borderColor = SURFACE_COLOURS.light.divider;

const styles = StyleSheet.create({
  grid: { flexGrow: 1, padding: 0 },
  headings: { flexDirection: 'row' },
  heading: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  dayNumber: { minWidth: 32, alignItems: 'center', padding: SPACING.xs, borderRadius: RADIUS.full },
  hourRow: { flexGrow: 1, flexDirection: 'row', minHeight: 54, borderTopWidth: 1, borderColor },
  hourLabel: { width: 52, paddingTop: SPACING.sm },
  cell: { flex: 1, gap: SPACING.xs, padding: SPACING.xs, borderLeftWidth: 1, borderColor },
});
