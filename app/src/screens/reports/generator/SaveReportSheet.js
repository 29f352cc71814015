import { reportNameSchema } from '@showlane/domain/reports/reportSchemas';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useAppForm } from '../../../hooks/useAppForm';
import { useRecordId } from '../../../hooks/useRecordId';
import { useSaveReport } from '../../../hooks/useSavedReports';

export const SaveReportSheet = ({ definition, onSaved, onClose }) => {
  const { t } = useTranslation();
  const id = useRecordId();
  const saveMutation = useSaveReport();
  const preset = definition.period_preset;
  const form = useAppForm({
    schema: reportNameSchema,
    defaultValues: { name: '' },
    onSubmit: ({ name }) => saveMutation.mutateAsync({ ...definition, id, name }),
    onSaved,
  });

  return (
    <FormSheet
      form={form}
      title={t('reports.generator.save')}
      submitLabel={t('reports.generator.save')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('reports.generator.name')}
        hint={
          preset &&
          t('reports.generator.rollingPeriod', { name: t(`reports.period.presets.${preset}`) })
        }
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
};
