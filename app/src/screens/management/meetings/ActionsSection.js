import differenceBy from 'lodash/differenceBy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowSection } from '../../../components/layout/RowSection';
import { useServices } from '../../../contexts/ServicesContext';
import { ActionSheet } from './ActionSheet';
import { NewActionRow } from './NewActionRow';
import { SavedActionRow } from './SavedActionRow';

export const ActionsSection = ({ control, meeting }) => {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const [isAdding, setIsAdding] = useState(false);
  const { value, onChange } = useController({ control, name: 'actions' }).field;
  // A save whose response was lost leaves its actions both in the form and in the refetched meeting.
  const newActions = differenceBy(value, meeting.actions, 'id');

  const addAction = (values) => onChange([...newActions, { ...values, id: generateId() }]);
  const changeAction = (id, values) =>
    onChange(newActions.map((action) => (action.id === id ? { ...values, id } : action)));
  const removeAction = (id) => onChange(newActions.filter((action) => action.id !== id));

  return (
    <>
      <RowSection
        title={t('meetings.actions')}
        action={{ label: t('meetings.addAction'), onPress: () => setIsAdding(true) }}
        emptyState={{ icon: ListChecks, message: t('meetings.noOpenActions') }}
      >
        {meeting.actions.map((action) => (
          <SavedActionRow key={action.id} action={action} meeting={meeting} />
        ))}
        {newActions.map((action) => (
          <NewActionRow
            key={action.id}
            action={action}
            team={meeting.team}
            onChange={(values) => changeAction(action.id, values)}
            onRemove={() => removeAction(action.id)}
          />
        ))}
      </RowSection>
      {isAdding && (
        <ActionSheet team={meeting.team} onSubmit={addAction} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
};
