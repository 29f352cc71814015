import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/common/AppButton';
import { DashboardSkeleton } from '../../components/feedback/DashboardSkeleton';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ActionBar } from '../../components/layout/ActionBar';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useCurrentUser } from '../../contexts/AuthContext';
import { useCampaign } from '../../hooks/useCampaigns';
import { getQueryRecord } from '../../utils/getQueryRecord';
import { getDisplayState } from './campaignAppearance';
import { CampaignContent } from './CampaignContent';
import { CampaignHero } from './CampaignHero';
import { DraftReview } from './DraftReview';
import { useCampaignActions } from './useCampaignActions';
import { useFormatCount } from './useFormatCount';

export const CampaignDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const formatCount = useFormatCount();
  const query = useCampaign(route.params.campaignId);
  const campaign = getQueryRecord(query);
  const actions = useCampaignActions(campaign);

  // A director reads the campaigns of the organisations under theirs, but does not act on them.
  const ownState = campaign?.org_id === user.org_id ? getDisplayState(campaign) : null;
  const screenProps = {
    title: t('campaigns.detailTitle'),
    offlineBehaviour: 'blocked',
    onRefresh: query.refetch,
  };
  if (ownState === 'draft')
    return <DraftReview draft={campaign} actions={actions} {...screenProps} />;

  function getMainAction() {
    if (ownState === 'exported') {
      return {
        icon: Share,
        label: t('campaigns.shareAddressFile'),
        onPress: actions.shareAddressFile,
      };
    }
    if (['sent', 'failed'].includes(ownState) && campaign.failed_count > 0) {
      const label = formatCount('campaigns.retryFailed', campaign.failed_count);
      return { icon: RotateCw, label, onPress: actions.retryFailedMessages };
    }
    return null;
  }

  const mainAction = getMainAction();
  const footer = mainAction && (
    <ActionBar>
      <AppButton {...mainAction} isBusy={actions.isBusy} />
    </ActionBar>
  );

  return (
    <ScrollScreen
      {...screenProps}
      hero={campaign && <CampaignHero campaign={campaign} />}
      footer={footer}
    >
      <QueryContent query={query} skeleton={<DashboardSkeleton />}>
        {() => <CampaignContent campaign={campaign} />}
      </QueryContent>
    </ScrollScreen>
  );
};
