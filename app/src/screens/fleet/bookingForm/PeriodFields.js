import { buildPeriod, getDurationMinutes } from '@showlane/domain/fleet/bookingPeriods';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { isBefore } from 'date-fns/isBefore';
import { useTranslation } from 'react-i18next';
import { FilterPills } from '../../../components/common/FilterPills';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { Column } from '../../../components/layout/Column';
import { TwoColumns } from '../../../components/layout/TwoColumns';
import { useFleetFormatters } from '../useFleetFormatters';

const LENGTH_MINUTES = {
  test_drive: [30, 45, minutesInHour, 2 * minutesInHour],
  courtesy: [8 * minutesInHour, minutesInDay, 2 * minutesInDay, 7 * minutesInDay],
};

/** A booking's start, end and usual lengths. Moving the start keeps the length of `period`. */
export const PeriodFields = ({ control, kind, period, now, onChange }) => {
  const { t } = useTranslation();
  const { formatBookingLength } = useFleetFormatters();
  const { start, end } = period;
  const durationMinutes = getDurationMinutes(period);

  const handleStartChange = (newStart) =>
    onChange(
      durationMinutes > 0 ? buildPeriod(newStart, durationMinutes) : { start: newStart, end },
    );

  return (
    <Column gap="xs">
      <TwoColumns
        start={
          <DateTimeField
            control={control}
            name="start"
            label={t('fleet.booking.start')}
            onChange={handleStartChange}
          />
        }
        end={
          <DateTimeField
            control={control}
            name="end"
            label={t('fleet.booking.end')}
            hint={isBefore(end, now) && t('fleet.form.pastHint')}
            onChange={(newEnd) => onChange({ start, end: newEnd })}
          />
        }
      />
      <FilterPills
        label={t('fleet.form.length')}
        options={LENGTH_MINUTES[kind].map((value) => ({
          value,
          label: formatBookingLength(value),
        }))}
        value={durationMinutes}
        onChange={(minuteCount) => onChange(buildPeriod(start, minuteCount))}
      />
    </Column>
  );
};
