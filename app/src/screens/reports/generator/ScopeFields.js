import { listLevelsBelow } from '@showlane/domain/reports/reportSchemas';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { SelectField } from '../../../components/forms/SelectField';
import { translateOptions } from '../../../utils/translateOptions';
import { useOrganisationOptions } from '../useOrganisationOptions';

/** The organisation that a report covers, and the levels below it that it can be grouped by. */
export const ScopeFields = ({ form }) => {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const organisationOptions = useOrganisationOptions();
  const [orgId, grouping] = useWatch({ control, name: ['filters.org_id', 'group_by'] });
  const selectedOption =
    organisationOptions.find(({ value }) => value === orgId) ?? organisationOptions[0];
  const groupings = listLevelsBelow(selectedOption.level);
  const validGrouping = groupings.includes(grouping) ? grouping : groupings[0];

  useEffect(() => {
    setValue('group_by', validGrouping);
  }, [setValue, validGrouping]);

  return (
    <>
      {organisationOptions.length > 1 && (
        <SelectField
          control={control}
          name="filters.org_id"
          label={t('reports.organisation')}
          options={organisationOptions}
        />
      )}
      <ChoiceField
        control={control}
        name="group_by"
        label={t('reports.generator.groupBy')}
        options={translateOptions(groupings, 'levels')}
      />
    </>
  );
};
