import { getCurrentDate } from '@showlane/domain/common/dates';
import { getQuoteState } from '@showlane/domain/quotes/getQuoteState';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Column } from '../../components/layout/Column';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { CarSummary } from '../sales/CarSummary';
import { SelectableCard } from './SelectableCard';

export const SoldQuoteField = ({ control, quotes }) => {
  const { t } = useTranslation();
  const { formatMoney, formatShortDate, timeZone } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'quote_id' });

  const describeState = (quote) =>
    t(`markWon.quoteStates.${getQuoteState(quote, getCurrentDate(timeZone))}`, {
      date: formatShortDate(quote.valid_until),
    });

  return (
    <FieldFrame label={t('markWon.quote')} error={fieldState.error}>
      <Column gap="sm" role="radiogroup" aria-label={t('markWon.quote')}>
        {quotes.map((quote) => (
          <SelectableCard
            key={quote.id}
            isSelected={quote.id === field.value}
            onPress={() => field.onChange(quote.id)}
          >
            <CarSummary
              car={quote}
              title={quote.title}
              caption={joinDetails(quote.reference, describeState(quote))}
              price={formatMoney(quote.total)}
            />
          </SelectableCard>
        ))}
      </Column>
    </FieldFrame>
  );
};
