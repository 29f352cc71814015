import { useNavigation } from '@react-navigation/native';
import { isQuotableProspect } from '@showlane/domain/quotes/isQuotableProspect';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/common/RowGroup';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { Section } from '../../components/layout/Section';
import { usePermission } from '../../contexts/AuthContext';
import { useQuoteDrafts } from '../../hooks/useQuoteDrafts';
import { joinDetails } from '../../utils/joinDetails';
import { PricingRow } from './PricingRow';
import { QuoteDraftRow } from './QuoteDraftRow';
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

/** A prospect's saved quotes, newest first, under the drafts that this device holds. */
export const ProspectQuotesSection = ({ prospect }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = usePermission('writeProspects');
  const { drafts: storedDrafts, removeDraft } = useQuoteDrafts(prospect.id);
  const [isExpanded, setIsExpanded] = useState(false);

  const canQuote = canWrite && isQuotableProspect(prospect);
  const drafts = canQuote ? storedDrafts : [];
  const quotes = isExpanded ? prospect.quotes : prospect.quotes.slice(0, COLLAPSED_QUOTE_COUNT);

  if (quotes.length === 0 && drafts.length === 0) {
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
        {drafts.map((draft) => (
          <QuoteDraftRow
            key={draft.revisedQuoteId ?? 'new'}
            prospectId={prospect.id}
            draft={draft}
            onDiscard={() => removeDraft(draft)}
          />
        ))}
        {quotes.map((quote) => (
          <QuoteRow key={quote.id} quote={quote} />
        ))}
      </RowGroup>
    </Section>
  );
};
