import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/common/RoundButton';
import { useConfirm } from '../../contexts/ConfirmContext';
import { PricingRow } from './PricingRow';
import { useReviewPricing } from './review/useReviewPricing';

/** An unsaved quote, at the price that saving it today would give. */
export const QuoteDraftRow = ({ prospectId, draft, onDiscard }) => {
  const { pricing: shownPricing, revisedQuoteId } = draft;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const { pendingQuery, pricing, revisedQuote, isRetained } = useReviewPricing({
    shownPricing,
    revisedQuoteId,
  });

  function describeDraft() {
    if (!pricing && !pendingQuery) return t('quotes.draftNotOffered');
    if (revisedQuote) return t('quotes.draftRevision', { reference: revisedQuote.reference });
    return t('quotes.draft');
  }

  // A retained car may have left the catalogue, and then the configurator cannot show it.
  function handleOpen() {
    const params = { prospectId, revisedQuoteId };
    if (isRetained) navigation.navigate('QuoteReview', params);
    else navigation.navigate('Configurator', { ...params, modelId: shownPricing.model_id });
  }

  async function handleDiscard() {
    const isConfirmed = await askConfirmation({
      title: t('quotes.discardDraftTitle'),
      message: t('quotes.discardDraftMessage', { title: shownPricing.title }),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <PricingRow
      pricing={pricing ?? shownPricing}
      detail={describeDraft()}
      detailColour="warning"
      trailingControl={
        <RoundButton icon={Trash2} label={t('quotes.discardDraft')} onPress={handleDiscard} />
      }
      onPress={handleOpen}
    />
  );
};
