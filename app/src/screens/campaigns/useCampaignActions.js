import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useToast } from '../../contexts/ToastContext';
import {
  useDeleteCampaign,
  useRetryCampaign,
  useSendCampaign,
  useShareAddressFile,
} from '../../hooks/useCampaigns';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { describeError } from '../../utils/describeError';
import { useFormatCount } from './useFormatCount';

/** The actions of a campaign's detail screen. Each asks first where it should, and reports errors. */
export function useCampaignActions(campaign) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const showToast = useToast();
  const formatCount = useFormatCount();
  const sendMutation = useSendCampaign();
  const retryMutation = useRetryCampaign();
  const confirmDeletion = useConfirmedMutation(useDeleteCampaign());
  const shareMutation = useShareAddressFile();

  const onError = (error) => showToast(describeError(error));

  const shareAddressFile = () => shareMutation.mutate(campaign, { onError });

  const exportDraft = () =>
    sendMutation.mutate(campaign.id, { onError, onSuccess: shareAddressFile });

  async function sendDraft(recipientCount) {
    const isConfirmed = await askConfirmation({
      title: formatCount(`campaigns.confirmSend.${campaign.channel}`, recipientCount),
      message: t('campaigns.confirmSend.message'),
      confirmLabel: t('campaigns.confirmSend.action'),
    });
    if (isConfirmed) sendMutation.mutate(campaign.id, { onError });
  }

  async function retryFailedMessages() {
    const isConfirmed =
      campaign.unconfirmed_count === 0 ||
      (await askConfirmation({
        title: t('campaigns.confirmRetry.title'),
        message: formatCount('campaigns.confirmRetry.message', campaign.unconfirmed_count),
        confirmLabel: t('campaigns.confirmRetry.action'),
      }));
    if (isConfirmed) retryMutation.mutate(campaign.id, { onError });
  }

  const deleteDraft = () =>
    confirmDeletion({
      question: {
        title: t('campaigns.confirmDelete.title'),
        message: t('campaigns.confirmDelete.message', { name: campaign.name }),
        confirmLabel: t('campaigns.deleteDraft'),
        isDestructive: true,
      },
      variables: campaign.id,
      successMessage: t('campaigns.draftDeleted'),
      onSuccess: navigation.goBack,
    });

  return {
    isBusy: sendMutation.isPending || retryMutation.isPending || shareMutation.isPending,
    sendDraft,
    exportDraft,
    deleteDraft,
    retryFailedMessages,
    shareAddressFile,
  };
}
