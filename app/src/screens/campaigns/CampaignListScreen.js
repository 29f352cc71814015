import { CAMPAIGN_STATES } from '@showlane/domain/campaigns/campaignSchemas';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterPills } from '../../components/common/FilterPills';
import { RoundButton } from '../../components/common/RoundButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useCampaignList } from '../../hooks/useCampaigns';
import { translateOptions } from '../../utils/translateOptions';
import { CampaignCard } from './CampaignCard';

export const CampaignListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [state, setState] = useState(null);
  const query = useCampaignList(state);

  const createAction = {
    icon: Plus,
    label: t('campaigns.new'),
    onPress: () => navigation.navigate('CampaignForm'),
  };
  const stateOptions = [
    { value: null, label: t('common.all') },
    ...translateOptions(CAMPAIGN_STATES, 'campaigns.states'),
  ];
  const emptyState = state ? (
    <EmptyState
      icon={Megaphone}
      title={t(`campaigns.noneInState.${state}`)}
      action={{
        label: t('common.clearFilters'),
        variant: 'secondary',
        onPress: () => setState(null),
      }}
    />
  ) : (
    <EmptyState
      icon={Megaphone}
      title={t('campaigns.emptyTitle')}
      message={t('campaigns.emptyMessage')}
      action={createAction}
    />
  );

  return (
    <Screen
      title={t('campaigns.title')}
      offlineBehaviour="blocked"
      actions={<RoundButton variant="accent" {...createAction} />}
      hero={
        <FilterPills
          label={t('campaigns.stateFilter')}
          options={stateOptions}
          value={state}
          onChange={setState}
        />
      }
    >
      <PagedList
        query={query}
        emptyState={emptyState}
        renderItem={(campaign) => (
          <CampaignCard
            campaign={campaign}
            onPress={() => navigation.navigate('CampaignDetail', { campaignId: campaign.id })}
          />
        )}
      />
    </Screen>
  );
};
