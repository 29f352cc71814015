import isMatch from 'lodash/isMatch';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCreateQuote } from '../../../hooks/useQuotes';
import { useRecordId } from '../../../hooks/useRecordId';
import { describeError, describeFieldError } from '../../../utils/describeError';

/** Returns `saveQuote(adjustments)`, which asks before accepting a changed total, and its wording. */
export function useSaveQuote({ prospectId, prospect, pricing, revisedQuote }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const askConfirmation = useConfirm();
  const { generateId } = useServices();
  // Every attempt repeats these ids, so that a lost response cannot cause a second quote.
  const idsRef = useRef({ id: useRecordId() });
  const { mutateAsync } = useCreateQuote();

  const formatTotals = ({ details }) => ({
    shownTotal: formatMoney(details.expected_total),
    currentTotal: formatMoney(details.total),
  });

  const confirmChangedTotal = (error) =>
    askConfirmation({
      title: t('quoteReview.totalChangedTitle'),
      message: t('quoteReview.totalChangedMessage', formatTotals(error)),
      confirmLabel: t('quoteReview.saveAtTotal', formatTotals(error)),
      cancelLabel: t('quoteReview.reviewAgain'),
    });

  async function postQuote(values, expectedTotal = pricing.total) {
    try {
      return await mutateAsync({
        ...values,
        model_id: pricing.model_id,
        option_ids: pricing.option_ids,
        used_car_id: pricing.used_car_id,
        expected_total: expectedTotal,
        // A quote can be superseded only once.
        supersedes_id: revisedQuote?.superseded_by_id ? null : revisedQuote?.id,
        ...idsRef.current,
      });
    } catch (error) {
      if (error.code !== 'total_changed' || !(await confirmChangedTotal(error))) throw error;
      return postQuote(values, error.details.total);
    }
  }

  async function saveQuote(adjustments) {
    const values = { ...adjustments, prospect_id: prospectId };
    const quote = await postQuote(values);
    if (isMatch(quote, values)) return quote;

    // The server had stored an earlier attempt. A quote is frozen, so the edits need a new one.
    const isSameProspect = quote.prospect_id === prospectId;
    idsRef.current = { id: generateId(), supersedes_id: isSameProspect ? quote.id : null };
    return postQuote(values);
  }

  function describeSaveError(error) {
    if (error.code === 'total_changed') return t('errors.total_changed', formatTotals(error));
    if (error.code === 'network_error')
      return t(pricing.model_id ? 'quoteReview.offlineWithDraft' : 'quoteReview.offline');
    if (prospect?.is_unsent) return t('quoteReview.prospectUnsent');
    const [fieldErrorCode] = Object.values(error.fieldErrors ?? {});
    return fieldErrorCode ? describeFieldError(fieldErrorCode) : describeError(error);
  }

  return { saveQuote, describeSaveError };
}
