import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AppButton } from '../../components/common/AppButton';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { FormScreen } from '../../components/forms/FormScreen';
import { useToast } from '../../contexts/ToastContext';
import { useRecipientCounts } from '../../hooks/useCampaigns';
import { useLayout } from '../../hooks/useLayout';
import { translateOptions } from '../../utils/translateOptions';
import { AudienceFields } from './AudienceFields';
import { MessageFields } from './MessageFields';
import { RecipientCountCard } from './RecipientCountCard';
import { useCampaignForm } from './useCampaignForm';
import { useFormatCount } from './useFormatCount';

const STEPS = ['audience', 'message'];

export const CampaignForm = ({ title, draft, options }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const formatCount = useFormatCount();
  const { isShort } = useLayout();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  const handleSaved = ({ campaign, isForReview }) => {
    if (!isForReview) showToast(t('campaigns.draftSaved'));
    if (isForReview && !draft) navigation.replace('CampaignDetail', { campaignId: campaign.id });
    else navigation.goBack();
  };

  const { form, step, changeStep, saveDraft, saveForReview } = useCampaignForm({
    draft,
    options,
    onSaved: handleSaved,
  });
  const [channel, segment] = useWatch({ control: form.control, name: ['channel', 'segment'] });
  const countsQuery = useRecipientCounts({ channel, segment });

  const hasMessage = channel !== 'post';
  const isAudienceStep = step === 'audience';
  const hasNextStep = isAudienceStep && hasMessage;
  const isCountPinned = isAudienceStep && !isShort;
  const countLabel =
    countsQuery.data && formatCount('campaigns.recipientCount', countsQuery.data.recipient_count);

  const overview = (
    <>
      {hasMessage && (
        <SegmentedControl
          options={translateOptions(STEPS, 'campaigns.steps')}
          value={step}
          onChange={changeStep}
        />
      )}
      {isAudienceStep && !isKeyboardVisible && <RecipientCountCard query={countsQuery} />}
    </>
  );

  return (
    <FormScreen
      // Each step starts scrolled to its top.
      key={step}
      title={title}
      subtitle={!isCountPinned && countLabel}
      form={{ ...form, submitForm: hasNextStep ? () => changeStep('message') : saveForReview }}
      submitLabel={t(hasNextStep ? 'campaigns.next' : 'campaigns.review')}
      secondaryAction={
        <AppButton label={t('campaigns.saveDraft')} variant="secondary" onPress={saveDraft} />
      }
      hero={!isShort && overview}
    >
      {isShort && overview}
      {isAudienceStep ? (
        <AudienceFields
          control={form.control}
          channel={channel}
          options={options}
          draftModels={draft?.models}
        />
      ) : (
        <MessageFields form={form} channel={channel} options={options} />
      )}
    </FormScreen>
  );
};
