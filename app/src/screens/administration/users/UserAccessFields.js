import { ROLES_BY_LEVEL } from '@showlane/domain/accounts/permissions';
import sortBy from 'lodash/sortBy';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { SelectField } from '../../../components/forms/SelectField';
import { translateOptions } from '../../../utils/translateOptions';
import { LEVEL_APPEARANCE } from '../appearance';

// Most people work at a dealer.
const LEVEL_ORDER = ['dealer', 'region', 'national'];

/** Where a user works, and one of the roles that fit that organisation's level. */
export const UserAccessFields = ({ form: { control, setValue }, organisations }) => {
  const { t } = useTranslation();
  const [orgId, role] = useWatch({ control, name: ['org_id', 'role'] });
  const level = organisations.find(({ id }) => id === orgId)?.level;

  useEffect(() => {
    if (level && !ROLES_BY_LEVEL[level].includes(role)) {
      setValue('role', ROLES_BY_LEVEL[level][0], { shouldValidate: true });
    }
  }, [level, role, setValue]);

  const sortedOrganisations = sortBy(organisations, (organisation) =>
    LEVEL_ORDER.indexOf(organisation.level),
  );
  const organisationOptions = sortedOrganisations.map((organisation) => ({
    value: organisation.id,
    label: organisation.name,
    description: t(`levels.${organisation.level}`),
    leading: <IconTile {...LEVEL_APPEARANCE[organisation.level]} />,
  }));

  return (
    <>
      <SelectField
        control={control}
        name="org_id"
        label={t('users.organisation')}
        hint={!level && t('users.organisationHint')}
        options={organisationOptions}
      />
      {level && (
        <ChoiceField
          control={control}
          name="role"
          label={t('users.role')}
          hint={role && t(`users.roleDescriptions.${role}`)}
          options={translateOptions(ROLES_BY_LEVEL[level], 'roles')}
        />
      )}
    </>
  );
};
