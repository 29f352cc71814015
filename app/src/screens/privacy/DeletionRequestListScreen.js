import { DELETION_STATES } from '@showlane/domain/privacy/deletionSchemas';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/common/RowGroup';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useDeletionRequestList } from '../../hooks/useDeletionRequests';
import { translateOptions } from '../../utils/translateOptions';
import { DeletionRequestRow } from './DeletionRequestRow';

export const DeletionRequestListScreen = () => {
  const { t } = useTranslation();
  const [state, setState] = useState('pending');
  const query = useDeletionRequestList(state);

  const stateControl = (
    <SegmentedControl
      options={translateOptions(DELETION_STATES, 'privacy.states')}
      value={state}
      onChange={setState}
    />
  );

  return (
    <Screen title={t('privacy.queueTitle')} hero={stateControl} offlineBehaviour="blocked">
      <PagedList
        key={state}
        query={query}
        renderItem={(request) => (
          <RowGroup>
            <DeletionRequestRow request={request} />
          </RowGroup>
        )}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t(`privacy.empty.${state}.title`)}
            message={t(`privacy.empty.${state}.message`)}
          />
        }
      />
    </Screen>
  );
};
