import { closeAsDuplicateSchema } from '@showlane/domain/pipeline/duplicateSchemas';
import { isOpenStatus } from '@showlane/domain/prospects/prospectStatus';
import sortBy from 'lodash/sortBy';
import Merge from 'lucide-react-native/icons/merge';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormSheet } from '../../components/forms/FormSheet';
import { Column } from '../../components/layout/Column';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useCloseAsDuplicate } from '../../hooks/usePipeline';
import { getUserName } from '../../utils/getUserName';
import { joinDetails } from '../../utils/joinDetails';
import { describeMatch } from './describeMatch';
import { ProspectSummary } from './ProspectSummary';
import { SelectableCard } from './SelectableCard';

/** Asks which of `prospect` and its possible duplicate `match` stays, and closes the other. */
export const MergeDuplicateSheet = ({ prospect, match, onMerged, onClose }) => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { mutateAsync: closeAsDuplicate } = useCloseAsDuplicate();

  // Only an open record can be closed, so a won or lost match is always the one that stays.
  const candidateRecords = isOpenStatus(match.status)
    ? sortBy([prospect, match], (record) => new Date(record.created_at))
    : [match];

  const form = useAppForm({
    schema: closeAsDuplicateSchema,
    defaultValues: { duplicate_of_id: candidateRecords[0].id },
    onSubmit: ({ duplicate_of_id: keptId }) =>
      closeAsDuplicate({ id: keptId === match.id ? prospect.id : match.id, keptId }),
    onSaved: (duplicate) => onMerged(duplicate.duplicate_of_id),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'duplicate_of_id' });

  return (
    <FormSheet
      form={form}
      title={t('duplicates.mergeTitle')}
      subtitle={describeMatch(match)}
      submitLabel={t('duplicates.mergeSubmit')}
      onClose={onClose}
    >
      <OfflineBanner behaviour="blocked" />
      <FieldFrame label={t('duplicates.recordToKeep')} error={fieldState.error}>
        <Column gap="sm" role="radiogroup" aria-label={t('duplicates.recordToKeep')}>
          {candidateRecords.map((record) => (
            <SelectableCard
              key={record.id}
              isSelected={record.id === field.value}
              onPress={() => field.onChange(record.id)}
            >
              <ProspectSummary
                prospect={record}
                caption={joinDetails(
                  getUserName(record.owner_name),
                  t('duplicates.added', { date: formatShortDate(record.created_at) }),
                )}
              />
            </SelectableCard>
          ))}
        </Column>
      </FieldFrame>
      <Notice icon={Merge} message={t('duplicates.mergeNotice')} />
    </FormSheet>
  );
};
