import { MAX_REASSIGNED_PROSPECT_COUNT } from '@showlane/domain/pipeline/reassignSchema';
import intersection from 'lodash/intersection';
import xor from 'lodash/xor';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/common/AppButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ActionBar } from '../../components/layout/ActionBar';
import { PagedList } from '../../components/layout/PagedList';
import { Section } from '../../components/layout/Section';
import { useReassignableProspects } from '../../hooks/usePipeline';
import { ProspectSummary } from './ProspectSummary';
import { ReassignSheet } from './ReassignSheet';
import { SelectableCard } from './SelectableCard';

/** `owner`'s open prospects as checkboxes, and the bar that reassigns the selected ones. */
export const ReassignList = ({ owner }) => {
  const { t } = useTranslation();
  const query = useReassignableProspects(owner.id);
  const [checkedIds, setCheckedIds] = useState([]);
  const [isReassigning, setIsReassigning] = useState(false);

  const listedIds = query.data?.map(({ id }) => id) ?? [];
  const selectedIds = intersection(checkedIds, listedIds).slice(0, MAX_REASSIGNED_PROSPECT_COUNT);
  const hasSelection = selectedIds.length > 0;

  const header = listedIds.length > 0 && (
    <Section
      title={t('reassign.openCount', { count: listedIds.length })}
      action={{
        label: t(hasSelection ? 'reassign.clear' : 'reassign.selectAll'),
        onPress: () => setCheckedIds(hasSelection ? [] : listedIds),
      }}
    />
  );

  const renderProspect = (prospect) => (
    <SelectableCard
      role="checkbox"
      isSelected={selectedIds.includes(prospect.id)}
      onPress={() => setCheckedIds(xor(selectedIds, [prospect.id]))}
    >
      <ProspectSummary prospect={prospect} caption={prospect.model_interest_name} />
    </SelectableCard>
  );

  return (
    <>
      <PagedList
        query={query}
        items={query.data}
        header={header}
        renderItem={renderProspect}
        emptyState={
          <EmptyState
            icon={Users}
            title={t('reassign.emptyTitle')}
            message={t('reassign.emptyMessage', { name: owner.name })}
          />
        }
      />
      {listedIds.length > 0 && (
        <ActionBar>
          <AppButton
            label={t('reassign.submit', { count: selectedIds.length })}
            icon={ArrowRightLeft}
            isDisabled={!hasSelection}
            onPress={() => setIsReassigning(true)}
          />
        </ActionBar>
      )}
      {isReassigning && (
        <ReassignSheet
          subtitle={t('reassign.selection', { count: selectedIds.length, name: owner.name })}
          prospectIds={selectedIds}
          currentOwnerId={owner.id}
          onClose={() => setIsReassigning(false)}
        />
      )}
    </>
  );
};
