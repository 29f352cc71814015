import { useNavigation } from '@react-navigation/native';
import { isQuotableProspect } from '@showlane/domain/quotes/isQuotableProspect';
import FileText from 'lucide-react-native/icons/file-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/common/RoundButton';
import { RowGroup } from '../../components/common/RowGroup';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { Section } from '../../components/layout/Section';
import { usePermission } from '../../contexts/AuthContext';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useDraft } from '../../hooks/useDraft';
import { getQuoteDraftKey } from '../../hooks/useQuotes';
import { joinDetails } from '../../utils/joinDetails';
import { PricingRow } from './PricingRow';
import { useValidityBadge } from './useValidityBadge';

const COLLAPSED_QUOTE_COUNT = 3;
const DETAIL_COLOUR_BY_STATE = { accepted: 'success', expired: 'danger' };

const QuoteRow = ({ quote }) => {
  const navigation = useNavigation();
  const { state, label } = useValidityBadge(quote);
  return (
    <PricingRow
      pricing={quote}
      detail={joinDetails(quote.reference, label)}
      detailColour={DETAIL_COLOUR_BY_STATE[state]}
      hasChevron
      onPress={() => navigation.navigate('Quote', { quoteId: quote.id })}
    />
  );
};

const DraftRow = ({ prospectId, draft: { pricing, revisedQuoteId }, onDiscard }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirm();

  const handleDiscard = async () => {
    const isConfirmed = await askConfirmation({
      title: t('quotes.discardDraftTitle'),
      message: t('quotes.discardDraftMessage', { title: pricing.title }),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  };

  return (
    <PricingRow
      pricing={pricing}
      detail={t('quotes.draft')}
      detailColour="warning"
      trailingControl={
        <RoundButton icon={Trash2} label={t('quotes.discardDraft')} onPress={handleDiscard} />
      }
      onPress={() =>
        navigation.navigate('Configurator', {
          prospectId,
          revisedQuoteId,
          modelId: pricing.model_id,
        })
      }
    />
  );
};

/** A prospect's saved quotes, newest first, under any draft that this device holds. */
export const ProspectQuotesSection = ({ prospect }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = usePermission('writeProspects');
  const { draft, removeDraft } = useDraft(getQuoteDraftKey(prospect.id));
  const [isExpanded, setIsExpanded] = useState(false);

  const canQuote = canWrite && isQuotableProspect(prospect);
  const hasDraft = canQuote && Boolean(draft);
  const quotes = isExpanded ? prospect.quotes : prospect.quotes.slice(0, COLLAPSED_QUOTE_COUNT);

  if (quotes.length === 0 && !hasDraft) {
    // A quoted prospect has no quotes only while a list row stands in for its detail.
    if (!canQuote || prospect.status === 'quoted') return null;

    const openPicker = () => navigation.navigate('ModelPicker', { prospectId: prospect.id });
    return (
      <Section title={t('quotes.sectionTitle')}>
        <EmptyCard
          icon={FileText}
          tone="warning"
          message={t('quotes.none')}
          action={{ label: t('quotes.start'), onPress: openPicker }}
        />
      </Section>
    );
  }

  const expandAction = quotes.length < prospect.quotes.length && {
    label: t('common.seeAll'),
    onPress: () => setIsExpanded(true),
  };

  return (
    <Section title={t('quotes.sectionTitle')} action={expandAction}>
      <RowGroup>
        {hasDraft && <DraftRow prospectId={prospect.id} draft={draft} onDiscard={removeDraft} />}
        {quotes.map((quote) => (
          <QuoteRow key={quote.id} quote={quote} />
        ))}
      </RowGroup>
    </Section>
  );
};
