import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { useActionCompletion, useDeleteAction, useUpdateAction } from '../../../hooks/useMeetings';
import { TaskRow } from '../TaskRow';
import { ActionOwnerLine } from './ActionOwnerLine';
import { ActionSheet } from './ActionSheet';

/** An action that the server already has, so a change to it is saved at once. */
export const SavedActionRow = ({ action, meeting }) => {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const completion = useActionCompletion(action);
  const actionUpdate = useUpdateAction();
  const confirmDeletion = useConfirmedMutation(useDeleteAction());

  const handleRemove = () =>
    confirmDeletion({
      question: {
        title: t('meetings.removeQuestion'),
        message: t('meetings.removeMessage'),
        confirmLabel: t('meetings.removeAction'),
        isDestructive: true,
      },
      variables: action.id,
      successMessage: t('meetings.actionRemoved'),
      onSuccess: () => setIsEditing(false),
    });

  return (
    <>
      <TaskRow
        title={action.text}
        completion={completion}
        hasChevron
        onPress={() => setIsEditing(true)}
      >
        <ActionOwnerLine action={action} meetingDate={meeting.date} />
      </TaskRow>
      {isEditing && (
        <ActionSheet
          action={action}
          team={meeting.team}
          onSubmit={(values) => actionUpdate.mutateAsync({ ...values, id: action.id })}
          onRemove={handleRemove}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
};
