import { useNavigation } from '@react-navigation/native';
import { userFormSchema } from '@showlane/domain/accounts/userSchemas';
import User from 'lucide-react-native/icons/user';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../../components/forms/EmailField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useToast } from '../../../contexts/ToastContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { useRecordId } from '../../../hooks/useRecordId';
import { useInviteUser, useUpdateUser } from '../../../hooks/useUsers';
import { pickEditedValues } from '../pickEditedValues';
import { SuccessorField } from './SuccessorField';
import { UserAccessFields } from './UserAccessFields';

export const UserForm = ({ title, organisations, user, initialOrgId = null }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const newUserId = useRecordId();
  const inviteMutation = useInviteUser();
  const updateMutation = useUpdateUser(user?.id);

  const handleSaved = ({ id, email }) => {
    showToast(t(user ? 'users.saved' : 'users.invited', { email }));
    if (user) navigation.goBack();
    else navigation.replace('UserDetail', { userId: id });
  };
  const form = useAppForm({
    schema: userFormSchema,
    defaultValues: {
      name: user?.name ?? '',
      email: user?.email ?? '',
      org_id: user?.org_id ?? initialOrgId,
      role: user?.role ?? null,
      successor_id: null,
    },
    onSubmit: (values) =>
      user
        ? updateMutation.mutateAsync(pickEditedValues(form, values))
        : inviteMutation.mutateAsync({ ...values, id: newUserId }),
    onSaved: handleSaved,
  });
  const orgId = useWatch({ control: form.control, name: 'org_id' });
  const needsSuccessor = user?.prospect_count > 0 && orgId !== user.org_id;

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={user?.name}
      submitLabel={t(user ? 'common.saveChanges' : 'users.sendInvitation')}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('users.name')}
        icon={User}
        autoCapitalize="words"
        autoComplete="off"
      />
      <EmailField
        control={form.control}
        name="email"
        label={t('users.email')}
        hint={t(user ? 'users.emailHint' : 'users.invitationHint')}
        returnKeyType="done"
      />
      <UserAccessFields form={form} organisations={organisations} />
      {needsSuccessor && (
        <SuccessorField
          control={form.control}
          user={user}
          label={t('users.successorForMove', { count: user.prospect_count, dealer: user.org_name })}
        />
      )}
    </FormScreen>
  );
};
