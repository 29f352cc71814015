import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ModelUnavailableScreen } from '../../components/quotes/ModelUnavailableScreen';
import { QuoteLoadingScreen } from '../../components/quotes/QuoteLoadingScreen';
import { useProspect } from '../../hooks/useProspect';
import { useQuoteDraft } from '../../hooks/useQuoteDrafts';
import { QuoteReviewForm } from './review/QuoteReviewForm';
import { useReviewPricing } from './review/useReviewPricing';

/**
 * The car comes from the params `usedCarId` or `shownPricing`, or else from the quote that
 * `revisedQuoteId` names. Without `prospectId`, saving asks for a prospect first.
 */
export const QuoteReviewScreen = ({ navigation, route }) => {
  const { prospectId, revisedQuoteId, usedCarId } = route.params;
  const { t } = useTranslation();
  const { pendingQuery, ...review } = useReviewPricing(route.params);
  const prospectQuery = useProspect(prospectId);
  // A used car's quote has no draft, so that it cannot overwrite a configuration in progress.
  const quoteDraft = useQuoteDraft(usedCarId ? {} : { prospectId, revisedQuoteId });
  const [initialProspectId] = useState(prospectId);

  // A prospect chosen later must not unmount the form while it loads.
  const isLoadingDefaults =
    Boolean(initialProspectId) && (prospectQuery.isLoading || !quoteDraft.isLoaded);

  if (pendingQuery || isLoadingDefaults)
    return <QuoteLoadingScreen title={t('quoteReview.title')} query={pendingQuery} />;
  if (!review.pricing) return <ModelUnavailableScreen title={t('quoteReview.title')} />;

  return (
    <QuoteReviewForm
      review={review}
      prospectId={prospectId}
      prospect={prospectQuery.data}
      quoteDraft={quoteDraft}
      onProspectChange={
        initialProspectId ? undefined : ({ id }) => navigation.setParams({ prospectId: id })
      }
    />
  );
};
