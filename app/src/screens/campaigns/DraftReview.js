import { useNavigation } from '@react-navigation/native';
import { findSendErrors } from '@showlane/domain/campaigns/contentRules';
import isEmpty from 'lodash/isEmpty';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/common/AppButton';
import { RoundButton } from '../../components/common/RoundButton';
import { Notice } from '../../components/feedback/Notice';
import { ActionBar } from '../../components/layout/ActionBar';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useCampaignOptions, useRecipientCounts } from '../../hooks/useCampaigns';
import { CampaignContent } from './CampaignContent';
import { CampaignHero } from './CampaignHero';
import { ChannelErrorNotice } from './ChannelErrorNotice';
import { RecipientCountCard } from './RecipientCountCard';

/** The detail screen of a draft that the user can send. `actions` is from useCampaignActions. */
export const DraftReview = ({ draft, actions, ...screenProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countsQuery = useRecipientCounts(draft);
  const { data: options } = useCampaignOptions();

  const recipientCount = countsQuery.isPlaceholderData
    ? undefined
    : countsQuery.data?.recipient_count;
  const isContentReady = isEmpty(findSendErrors(draft, draft.sample_opt_out_url));
  const isSendable =
    isContentReady && recipientCount > 0 && !options?.channel_errors[draft.channel];
  const mainAction =
    draft.channel === 'post'
      ? { icon: Share, label: t('campaigns.export'), onPress: actions.exportDraft }
      : {
          icon: Send,
          label: t('campaigns.send'),
          onPress: () => actions.sendDraft(recipientCount),
        };

  const footer = (
    <ActionBar>
      <AppButton
        label={t('common.edit')}
        variant="secondary"
        onPress={() => navigation.navigate('CampaignForm', { campaignId: draft.id })}
      />
      <AppButton {...mainAction} isBusy={actions.isBusy} isDisabled={!isSendable} />
    </ActionBar>
  );

  return (
    <ScrollScreen
      {...screenProps}
      actions={
        <RoundButton
          icon={Trash}
          label={t('campaigns.deleteDraft')}
          onPress={actions.deleteDraft}
        />
      }
      hero={
        <CampaignHero campaign={draft}>
          <RecipientCountCard query={countsQuery} />
        </CampaignHero>
      }
      footer={footer}
    >
      {options && <ChannelErrorNotice channel={draft.channel} options={options} />}
      {!isContentReady && <Notice message={t('campaigns.finishMessage')} />}
      <CampaignContent campaign={draft} />
    </ScrollScreen>
  );
};
