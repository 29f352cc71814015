import compact from 'lodash/compact';
import filter from 'lodash/filter';
import find from 'lodash/find';
import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../../components/forms/FormLoader';
import { useOrganisation, useOrganisations, useTimeZones } from '../../../hooks/useOrganisations';
import { getBlockingQuery } from '../getBlockingQuery';
import { OrganisationForm } from './OrganisationForm';

/** Edits `orgId`, or adds an organisation at `level`, under `parentId` if that is given. */
export const OrganisationFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { orgId, level, parentId } = route.params;
  const organisationsQuery = useOrganisations();
  const organisationQuery = useOrganisation(orgId);
  const timeZonesQuery = useTimeZones();
  const title = t(orgId ? `network.edit.${level}` : `network.new.${level}`);
  const queries = compact([orgId && organisationQuery, organisationsQuery, timeZonesQuery]);

  return (
    <FormLoader query={getBlockingQuery(queries)} title={title}>
      {() => (
        <OrganisationForm
          title={title}
          level={level}
          organisation={organisationQuery.data}
          parent={find(organisationsQuery.data, { id: parentId })}
          regions={filter(organisationsQuery.data, { level: 'region' })}
          timeZones={timeZonesQuery.data}
        />
      )}
    </FormLoader>
  );
};
