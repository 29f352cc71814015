import { useNavigation } from '@react-navigation/native';
import {
  buildCreateOrganisationSchema,
  buildUpdateOrganisationSchema,
} from '@showlane/domain/accounts/organisationSchemas';
import Hash from 'lucide-react-native/icons/hash';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/forms/FormScreen';
import { PhoneField } from '../../../components/forms/PhoneField';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { useCurrentUser } from '../../../contexts/AuthContext';
import { useToast } from '../../../contexts/ToastContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCreateOrganisation, useUpdateOrganisation } from '../../../hooks/useOrganisations';
import { useRecordId } from '../../../hooks/useRecordId';
import { LEVEL_APPEARANCE } from '../appearance';
import { pickEditedValues } from '../pickEditedValues';
import { formatTimeZone } from './formatTimeZone';

export const OrganisationForm = ({ title, level, organisation, parent, regions, timeZones }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { market } = useCurrentUser();
  const { formatPhone, timeZone: nationalTimeZone } = useFormatters();
  const showToast = useToast();
  const newOrgId = useRecordId();
  const createMutation = useCreateOrganisation();
  const updateMutation = useUpdateOrganisation(organisation?.id);
  const buildSchema = organisation ? buildUpdateOrganisationSchema : buildCreateOrganisationSchema;

  const handleSaved = ({ id, name }) => {
    showToast(t('network.saved', { name }));
    if (organisation) navigation.goBack();
    else navigation.replace('OrganisationDetail', { orgId: id });
  };
  const form = useAppForm({
    schema: buildSchema(market.country),
    defaultValues: {
      level,
      name: organisation?.name ?? '',
      parent_id: organisation?.parent_id ?? parent?.id ?? null,
      postal_address: organisation?.postal_address ?? '',
      phone: organisation?.phone ? formatPhone(organisation.phone) : '',
      time_zone: (organisation ?? parent)?.time_zone ?? nationalTimeZone,
      code: organisation?.code ?? '',
    },
    onSubmit: (values) =>
      organisation
        ? updateMutation.mutateAsync(pickEditedValues(form, values))
        : createMutation.mutateAsync({ ...values, id: newOrgId }),
    onSaved: handleSaved,
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={organisation?.name}
      submitLabel={t(organisation ? 'common.saveChanges' : `network.save.${level}`)}
    >
      <TextField
        control={control}
        name="name"
        label={t('network.name')}
        icon={LEVEL_APPEARANCE[level].icon}
        autoCapitalize="words"
      />
      {level === 'dealer' && (
        <SelectField
          control={control}
          name="parent_id"
          label={t('levels.region')}
          options={regions.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <TextField
        control={control}
        name="postal_address"
        label={t('network.address')}
        hint={level === 'dealer' && t('network.addressHint')}
        placeholder={t('common.optional')}
        autoCapitalize="words"
        multiline
      />
      <PhoneField
        control={control}
        name="phone"
        label={t('network.phone')}
        placeholder={t('common.optional')}
      />
      <SelectField
        control={control}
        name="time_zone"
        label={t('network.timeZone')}
        hint={t('network.timeZoneHint')}
        options={timeZones.map((value) => ({ value, label: formatTimeZone(value) }))}
      />
      <TextField
        control={control}
        name="code"
        label={t('network.code')}
        hint={t('network.codeHint')}
        icon={Hash}
        placeholder={t('common.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormScreen>
  );
};
