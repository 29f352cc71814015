import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../components/forms/FormLoader';
import { useProspect } from '../../hooks/useProspect';
import { ActivityForm } from './ActivityForm';

/** Edits `activityId`, or else adds an activity to `prospectId` from optional `initialValues`. */
export const ActivityFormScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { prospectId, activityId, initialValues } = route.params;
  const query = useProspect(prospectId);
  const title = t(activityId ? 'activities.editActivity' : 'activities.addActivity');

  return (
    <FormLoader query={query} title={title}>
      {(prospect) => (
        <ActivityForm
          title={title}
          prospect={prospect}
          activity={prospect.agenda_items.find(({ id }) => id === activityId)}
          initialValues={initialValues}
          onSaved={() => navigation.goBack()}
        />
      )}
    </FormLoader>
  );
};
