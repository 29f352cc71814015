import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../../components/forms/FormLoader';
import { useOrganisations } from '../../../hooks/useOrganisations';
import { useUser } from '../../../hooks/useUsers';
import { getBlockingQuery } from '../getBlockingQuery';
import { UserForm } from './UserForm';

/** Edits `userId`, or invites a new user, to `orgId` if that is given. */
export const UserFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { userId, orgId } = route.params ?? {};
  const organisationsQuery = useOrganisations();
  const userQuery = useUser(userId);
  const title = t(userId ? 'users.edit' : 'users.invite');
  const queries = userId ? [userQuery, organisationsQuery] : [organisationsQuery];

  return (
    <FormLoader query={getBlockingQuery(queries)} title={title}>
      {() => (
        <UserForm
          title={title}
          organisations={organisationsQuery.data}
          user={userQuery.data}
          initialOrgId={orgId}
        />
      )}
    </FormLoader>
  );
};
