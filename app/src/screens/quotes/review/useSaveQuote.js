import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCreateQuote } from '../../../hooks/useQuotes';
import { useRecordId } from '../../../hooks/useRecordId';
import { describeError, describeFieldError } from '../../../utils/describeError';

/** Returns `saveQuote(adjustments)`, which asks before accepting a changed total, and its wording. */
export function useSaveQuote({ prospectId, prospect, pricing, revisedQuote }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const askConfirmation = useConfirm();
  const id = useRecordId();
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

  async function saveQuote(adjustments, expectedTotal = pricing.total) {
    try {
      return await mutateAsync({
        ...adjustments,
        id,
        prospect_id: prospectId,
        model_id: pricing.model_id,
        option_ids: pricing.option_ids,
        used_car_id: pricing.used_car_id,
        supersedes_id: revisedQuote?.id,
        expected_total: expectedTotal,
      });
    } catch (error) {
      if (error.code !== 'total_changed' || !(await confirmChangedTotal(error))) throw error;
      return saveQuote(adjustments, error.details.total);
    }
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
