import { getCurrentDate } from '@showlane/domain/common/dates';
import { getPresetPeriod, PERIOD_PRESETS } from '@showlane/domain/reports/periods';
import { useTranslation } from 'react-i18next';
import { useMetricFormatters } from '../../hooks/useMetricFormatters';

/** Lists the period presets as options, followed by "Choose dates", whose value is null. */
export function usePeriodOptions() {
  const { t } = useTranslation();
  const { formatPeriod, timeZone } = useMetricFormatters();
  const today = getCurrentDate(timeZone);

  return [
    ...PERIOD_PRESETS.map((preset) => ({
      value: preset,
      label: t(`reports.period.presets.${preset}`),
      description: formatPeriod(getPresetPeriod(preset, today)),
    })),
    { value: null, label: t('reports.period.custom') },
  ];
}
