import { PROSPECT_SOURCES } from '@showlane/domain/prospects/prospectSchemas';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/forms/SelectField';
import { useReportFilterOptions } from '../../../hooks/useReports';

export const FilterFields = ({ control }) => {
  const { t } = useTranslation();
  const models = useReportFilterOptions().data?.models ?? [];

  const sourceOptions = [
    { value: null, label: t('reports.generator.allSources') },
    ...PROSPECT_SOURCES.map((source) => ({ value: source, label: t(`prospectSources.${source}`) })),
  ];
  const modelOptions = [
    { value: null, label: t('reports.generator.allModels') },
    ...models.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <>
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
    </>
  );
};
