import { actionSchema } from '@showlane/domain/management/meetingSchemas';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../../components/common/LinkButton';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useAppForm } from '../../../hooks/useAppForm';

/** Adds an action, or edits `action`. `onSubmit` receives `{ text, owner_id }`. */
export const ActionSheet = ({ action, team, onSubmit, onRemove, onClose }) => {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: actionSchema,
    defaultValues: { text: action?.text ?? '', owner_id: action?.owner_id ?? null },
    onSubmit,
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t(action ? 'meetings.editAction' : 'meetings.newAction')}
      submitLabel={t(action ? 'meetings.saveAction' : 'meetings.addToMeeting')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('meetings.actionText')}
        placeholder={t('meetings.actionPlaceholder')}
        multiline
      />
      <ChoiceField
        control={form.control}
        name="owner_id"
        label={t('meetings.owner')}
        options={team.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {onRemove && (
        <LinkButton label={t('meetings.removeAction')} colour="danger" onPress={onRemove} />
      )}
    </FormSheet>
  );
};
