import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../components/forms/FormLoader';
import { useProspect } from '../../hooks/useProspect';
import { ProspectForm } from './ProspectForm';

/**
 * Edits `prospectId`, or else captures a new prospect from optional `initialValues`, which may be
 * copied from `sourceProspectId`. With `returnTo`, saving goes back to that route with the new
 * `prospectId` in its params.
 */
export const ProspectFormScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { prospectId, initialValues, sourceProspectId, returnTo } = route.params ?? {};
  const query = useProspect(prospectId);

  const handleCreated = (createdId) => {
    if (returnTo) navigation.popTo(returnTo, { prospectId: createdId }, { merge: true });
    else navigation.replace('ProspectDetail', { prospectId: createdId });
  };

  if (!prospectId) {
    return (
      <ProspectForm
        initialValues={initialValues}
        sourceProspectId={sourceProspectId}
        onSaved={handleCreated}
      />
    );
  }
  return (
    <FormLoader query={query} title={t('prospects.editProspect')}>
      {(prospect) => <ProspectForm prospect={prospect} onSaved={() => navigation.goBack()} />}
    </FormLoader>
  );
};
