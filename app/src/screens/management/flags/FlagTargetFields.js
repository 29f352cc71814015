import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { SelectField } from '../../../components/forms/SelectField';
import { useFlagTargets } from '../../../hooks/useFlags';
import { useReportFilterOptions } from '../../../hooks/useReports';
import { describeError } from '../../../utils/describeError';

/** Chooses a dealer, and then optionally one person who works there. */
export const FlagTargetFields = ({ form }) => {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const dealerId = useWatch({ control, name: 'target_org_id' });
  const organisationsQuery = useReportFilterOptions();
  const peopleQuery = useFlagTargets(dealerId);
  const failedQuery = [organisationsQuery, peopleQuery].find((query) => query.isError);

  useEffect(() => setValue('target_user_id', null), [dealerId, setValue]);

  const dealerOptions = (organisationsQuery.data?.organisations ?? [])
    .filter(({ level }) => level === 'dealer')
    .map(({ id, name }) => ({ value: id, label: name }));
  const personOptions = [
    { value: null, label: t('flags.wholeDealer'), description: t('flags.dealerOwners') },
    ...(peopleQuery.data ?? []).map(({ id, name, role }) => ({
      value: id,
      label: name,
      description: t(`roles.${role}`),
    })),
  ];

  return (
    <>
      {failedQuery && (
        <Notice
          tone="danger"
          message={describeError(failedQuery.error)}
          action={{ label: t('common.tryAgain'), onPress: () => failedQuery.refetch() }}
        />
      )}
      <SelectField
        control={control}
        name="target_org_id"
        label={t('flags.dealer')}
        options={dealerOptions}
      />
      {dealerId && (
        <SelectField
          control={control}
          name="target_user_id"
          label={t('flags.person')}
          options={personOptions}
        />
      )}
    </>
  );
};
