import { getQuoteState } from '@showlane/domain/quotes/getQuoteState';
import { useTranslation } from 'react-i18next';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useFormatters } from '../../hooks/useFormatters';

const TONE_BY_STATE = {
  valid: 'success',
  accepted: 'success',
  expired: 'danger',
  superseded: 'neutral',
};

/** Returns today's `state` of a quote or pricing, and the `label` and `tone` that show it. */
export function useValidityBadge(quote) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const state = getQuoteState(quote, useCurrentDate());
  const label = t(`quotes.states.${state}`, {
    date: formatShortDate(quote.valid_until),
    reference: quote.superseded_by_reference,
  });
  return { state, label, tone: TONE_BY_STATE[state] };
}
