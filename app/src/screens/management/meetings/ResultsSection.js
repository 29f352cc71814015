import { addDaysToDate } from '@showlane/domain/common/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterPills } from '../../../components/common/FilterPills';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { DatePicker } from '../../../components/forms/DatePicker';
import { Section } from '../../../components/layout/Section';
import { useToast } from '../../../contexts/ToastContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDayResults } from '../../../hooks/useMeetings';
import { ResultsTable } from './ResultsTable';

const OTHER_DAY = 'other';

/** The results of `date`, which the manager can set to any day up to `meetingDate`. */
export const ResultsSection = ({ meetingDate, date, onChangeDate }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const { formatDatePattern, formatWeekdayDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const query = useDayResults(date);

  const yesterday = addDaysToDate(meetingDate, -1);
  const dayBeforeYesterday = addDaysToDate(yesterday, -1);
  const isOtherDay = ![yesterday, dayBeforeYesterday].includes(date);
  const options = [
    { value: yesterday, label: t('meetings.yesterday') },
    { value: dayBeforeYesterday, label: formatDatePattern(dayBeforeYesterday, 'EEEE') },
    { value: OTHER_DAY, label: t('meetings.otherDay') },
  ];

  const handleChipChange = (value) =>
    value === OTHER_DAY ? setIsPickerOpen(true) : onChangeDate(value);
  const handleDateSelect = (selectedDate) =>
    selectedDate > meetingDate ? showToast(t('meetings.futureDay')) : onChangeDate(selectedDate);

  return (
    <Section title={t('meetings.resultsFor', { date: formatWeekdayDate(date) })}>
      <FilterPills
        label={t('meetings.resultsDay')}
        options={options}
        value={isOtherDay ? OTHER_DAY : date}
        onChange={handleChipChange}
      />
      <QueryContent query={query}>{(results) => <ResultsTable results={results} />}</QueryContent>
      {isPickerOpen && (
        <DatePicker
          title={t('meetings.resultsDay')}
          value={date}
          onSelect={handleDateSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
};
