import { periodSelectionSchema } from '@showlane/domain/reports/reportSchemas';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/forms/FormSheet';
import { OptionSheet } from '../../components/forms/OptionSheet';
import { useAppForm } from '../../hooks/useAppForm';
import { useReportPeriod } from '../../hooks/useReportPeriod';
import { DateRangeFields } from './DateRangeFields';
import { usePeriodOptions } from './usePeriodOptions';

const DateRangeSheet = ({ period, onSelect, onClose }) => {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: periodSelectionSchema,
    defaultValues: period,
    onSubmit: onSelect,
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('reports.period.custom')}
      submitLabel={t('reports.period.apply')}
      onClose={onClose}
    >
      <DateRangeFields control={form.control} />
    </FormSheet>
  );
};

/** Changes the reports' period. `renderTrigger` receives the props of the button that opens it. */
export const PeriodPicker = ({ renderTrigger }) => {
  const { t } = useTranslation();
  const options = usePeriodOptions();
  const { preset, period, selectPeriod } = useReportPeriod();
  const [visibleSheet, setVisibleSheet] = useState(null);

  const closeSheet = () => setVisibleSheet(null);

  const handlePresetSelect = (selectedPreset) => {
    if (selectedPreset) selectPeriod({ period_preset: selectedPreset });
    else setVisibleSheet('dates');
  };

  return (
    <>
      {renderTrigger({
        icon: Calendar,
        label: t('reports.period.change'),
        onPress: () => setVisibleSheet('presets'),
      })}
      {visibleSheet === 'presets' && (
        <OptionSheet
          title={t('reports.period.title')}
          options={options}
          value={preset}
          onSelect={handlePresetSelect}
          onClose={closeSheet}
        />
      )}
      {visibleSheet === 'dates' && (
        <DateRangeSheet period={period} onSelect={selectPeriod} onClose={closeSheet} />
      )}
    </>
  );
};
