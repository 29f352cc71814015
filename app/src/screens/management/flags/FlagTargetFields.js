import filter from 'lodash/filter';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { Notice } from '../../../components/feedback/Notice';
import { QueryContent } from '../../../components/feedback/QueryContent';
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
  const usersQuery = useFlagTargets(dealerId);

  useEffect(() => setValue('target_user_id', null), [dealerId, setValue]);

  const userOptions = [
    { value: null, label: t('flags.wholeDealer'), description: t('flags.dealerOwners') },
    ...(usersQuery.data ?? []).map(({ id, name, role }) => ({
      value: id,
      label: name,
      description: t(`roles.${role}`),
    })),
  ];

  const renderDealerField = ({ organisations }) => {
    const options = filter(organisations, { level: 'dealer' }).map(({ id, name }) => ({
      value: id,
      label: name,
    }));
    if (options.length === 0) return <Notice message={t('flags.noDealers')} />;
    return (
      <SelectField
        control={control}
        name="target_org_id"
        label={t('flags.dealer')}
        options={options}
      />
    );
  };

  return (
    <>
      <QueryContent query={organisationsQuery} skeleton={<CardListSkeleton cardCount={1} />}>
        {renderDealerField}
      </QueryContent>
      {usersQuery.isError && (
        <Notice
          tone="danger"
          message={describeError(usersQuery.error)}
          action={{ label: t('common.tryAgain'), onPress: () => usersQuery.refetch() }}
        />
      )}
      {dealerId && (
        <SelectField
          control={control}
          name="target_user_id"
          label={t('flags.person')}
          options={userOptions}
        />
      )}
    </>
  );
};
