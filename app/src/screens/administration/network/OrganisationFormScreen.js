import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../../components/forms/FormLoader';
import { useOrganisations, useTimeZones } from '../../../hooks/useOrganisations';
import { OrganisationForm } from './OrganisationForm';

/** Edits `orgId`, or adds an organisation at `level`, under `parentId` if that is given. */
export const OrganisationFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { orgId, level, parentId } = route.params;
  const organisationsQuery = useOrganisations();
  const timeZonesQuery = useTimeZones();
  const title = t(orgId ? `network.edit.${level}` : `network.new.${level}`);

  return (
    <FormLoader query={organisationsQuery} title={title}>
      {(organisations) => (
        <FormLoader query={timeZonesQuery} title={title}>
          {(timeZones) => (
            <OrganisationForm
              title={title}
              level={level}
              organisation={organisations.find(({ id }) => id === orgId)}
              parent={organisations.find(({ id }) => id === parentId)}
              regions={organisations.filter((organisation) => organisation.level === 'region')}
              timeZones={timeZones}
            />
          )}
        </FormLoader>
      )}
    </FormLoader>
  );
};
