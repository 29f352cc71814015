import { PROSPECT_SOURCES } from '@showlane/domain/prospects/prospectSchemas';
import User from 'lucide-react-native/icons/user';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { EmailField } from '../../components/forms/EmailField';
import { PhoneField } from '../../components/forms/PhoneField';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { Column } from '../../components/layout/Column';
import { usePermission } from '../../contexts/AuthContext';
import { useTeamMembers } from '../../hooks/useTeamMembers';
import { DuplicateWarning } from '../pipeline/DuplicateWarning';
import { ConsentField } from './ConsentField';
import { FleetCustomerField } from './FleetCustomerField';
import { ModelInterestField } from './ModelInterestField';

const OwnerField = ({ control }) => {
  const { t } = useTranslation();
  const { data: members = [] } = useTeamMembers();
  const options = members.map(({ id, name, role }) => ({
    value: id,
    label: name,
    description: t(`roles.${role}`),
  }));
  return (
    <SelectField control={control} name="owner_id" label={t('fields.owner_id')} options={options} />
  );
};

export const ProspectFields = ({ form, prospect }) => {
  const { t } = useTranslation();
  const canManage = usePermission('manageProspects');
  const { control } = form;
  const [source, fleetCustomerId] = useWatch({ control, name: ['source', 'fleet_customer_id'] });
  const getFieldProps = (name) => ({ control, name, label: t(`fields.${name}`) });

  return (
    <>
      <TextField
        {...getFieldProps('name')}
        icon={User}
        autoFocus={!prospect}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <Column gap="xs">
        <PhoneField {...getFieldProps('phone')} placeholder={t('common.optional')} />
        <DuplicateWarning control={control} field="phone" prospectId={prospect?.id} />
      </Column>
      <Column gap="xs">
        <EmailField
          {...getFieldProps('email')}
          placeholder={t('common.optional')}
          returnKeyType="done"
        />
        <DuplicateWarning control={control} field="email" prospectId={prospect?.id} />
      </Column>
      <ChoiceField
        {...getFieldProps('source')}
        options={PROSPECT_SOURCES.map((value) => ({ value, label: t(`prospectSources.${value}`) }))}
      />
      {(source === 'fleet' || Boolean(fleetCustomerId)) && <FleetCustomerField control={control} />}
      <ModelInterestField control={control} />
      {canManage && !prospect && <OwnerField control={control} />}
      <ConsentField form={form} />
      <TextField
        {...getFieldProps('postal_address')}
        placeholder={t('common.optional')}
        autoCapitalize="words"
        multiline
      />
    </>
  );
};
