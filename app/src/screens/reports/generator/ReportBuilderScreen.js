import { getCurrentDate } from '@showlane/domain/common/dates';
import { getPresetPeriod } from '@showlane/domain/reports/periods';
import { listLevelsBelow, reportDefinitionSchema } from '@showlane/domain/reports/reportSchemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { Section } from '../../../components/layout/Section';
import { useCurrentUser } from '../../../contexts/AuthContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { DateRangeFields } from '../DateRangeFields';
import { usePeriodOptions } from '../usePeriodOptions';
import { FilterFields } from './FilterFields';
import { MetricsField } from './MetricsField';
import { ScopeFields } from './ScopeFields';

const DEFAULT_METRICS = ['sales_count', 'sales_amount', 'conversion_rate'];
const DEFAULT_PRESET = 'this_month';
const NO_FILTERS = { org_id: null, source: null, model_id: null };

const buildDefaultValues = (organisation, definition) => ({
  metrics: DEFAULT_METRICS,
  group_by: listLevelsBelow(organisation.level)[0],
  period_preset: DEFAULT_PRESET,
  ...getPresetPeriod(DEFAULT_PRESET, getCurrentDate(organisation.time_zone)),
  ...definition,
  filters: { ...NO_FILTERS, ...definition?.filters },
});

export const ReportBuilderScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { organisation } = useCurrentUser();
  const periodOptions = usePeriodOptions();
  const editedDefinition = route.params?.definition;
  const form = useAppForm({
    schema: reportDefinitionSchema,
    defaultValues: buildDefaultValues(organisation, editedDefinition),
    onSubmit: (definition) => definition,
    onSaved: (definition) => navigation.popTo('ReportResult', { definition }),
  });
  const { control } = form;
  const preset = useWatch({ control, name: 'period_preset' });

  // The hidden dates follow the preset, so that they can never hold an error.
  const handlePresetChange = (selectedPreset) => {
    if (!selectedPreset) return;
    const { from, to } = getPresetPeriod(selectedPreset, getCurrentDate(organisation.time_zone));
    form.setValue('from', from);
    form.setValue('to', to, { shouldValidate: true });
  };

  return (
    <FormScreen
      form={form}
      title={t(editedDefinition ? 'reports.generator.change' : 'reports.generator.newReport')}
      submitLabel={t('reports.generator.run')}
    >
      <MetricsField control={control} />
      <Section title={t('reports.generator.scope')}>
        <ScopeFields form={form} />
        <ChoiceField
          control={control}
          name="period_preset"
          label={t('reports.period.title')}
          hint={periodOptions.find(({ value }) => value === preset).description}
          options={periodOptions}
          onChange={handlePresetChange}
        />
        {!preset && <DateRangeFields control={control} />}
      </Section>
      <FilterFields control={control} />
    </FormScreen>
  );
};
