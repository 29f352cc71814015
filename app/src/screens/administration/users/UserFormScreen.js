import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../../components/forms/FormLoader';
import { useOrganisations } from '../../../hooks/useOrganisations';
import { useUser } from '../../../hooks/useUsers';
import { UserForm } from './UserForm';

/** Edits `userId`, or invites a new user, to `orgId` if that is given. */
export const UserFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { userId, orgId } = route.params ?? {};
  const organisationsQuery = useOrganisations();
  const userQuery = useUser(userId);
  const title = t(userId ? 'users.edit' : 'users.invite');

  return (
    <FormLoader query={organisationsQuery} title={title}>
      {(organisations) =>
        userId ? (
          <FormLoader query={userQuery} title={title}>
            {(user) => <UserForm title={title} organisations={organisations} user={user} />}
          </FormLoader>
        ) : (
          <UserForm title={title} organisations={organisations} initialOrgId={orgId} />
        )
      }
    </FormLoader>
  );
};
