import { PROSPECT_SOURCES } from '@showlane/domain/prospects/prospectSchemas';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/forms/SelectField';
import { Section } from '../../../components/layout/Section';
import { useReportFilterOptions } from '../../../hooks/useReports';
import { translateOptions } from '../../../utils/translateOptions';

export const FilterFields = ({ control }) => {
  const { t } = useTranslation();
  const models = useReportFilterOptions().data?.models ?? [];

  const sourceOptions = [
    { value: null, label: t('reports.generator.allSources') },
    ...translateOptions(PROSPECT_SOURCES, 'prospectSources'),
  ];
  const modelOptions = [
    { value: null, label: t('reports.generator.allModels') },
    ...models.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <Section title={t('reports.generator.filters')}>
      <SelectField
        control={control}
        name="filters.source"
        label={t('reports.generator.source')}
        options={sourceOptions}
      />
      <SelectField
        control={control}
        name="filters.model_id"
        label={t('reports.generator.model')}
        options={modelOptions}
      />
    </Section>
  );
};
