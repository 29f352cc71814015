import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { getUserName } from '../../../utils/getUserName';
import { joinDetails } from '../../../utils/joinDetails';
import { TaskRow } from '../TaskRow';
import { ActionSheet } from './ActionSheet';

/** An action that exists only in the form until the meeting is saved. */
export const NewActionRow = ({ action, team, onChange, onRemove }) => {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const owner = team.find(({ id }) => id === action.owner_id);

  return (
    <>
      <TaskRow
        title={action.text}
        subtitle={joinDetails(getUserName(owner?.name), t('meetings.unsavedAction'))}
        leading={<IconTile icon={Plus} tone="info" size={32} isRound />}
        hasChevron
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ActionSheet
          action={action}
          team={team}
          onSubmit={onChange}
          onRemove={onRemove}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
};
