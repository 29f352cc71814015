import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Notice } from '../feedback/Notice';

/** Says which prices a revision of `revisedQuote` uses, and which lines are no longer offered. */
export const PricingNotices = ({ pricing, revisedQuote, isRetained, unavailableLines }) => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const hasLostCampaign =
    revisedQuote?.campaign_id && revisedQuote.campaign_name !== pricing.campaign_name;

  return (
    <>
      {revisedQuote && (
        <Notice
          tone="info"
          icon={History}
          message={t(isRetained ? 'quotes.pricesRetained' : 'quotes.pricesCurrent', {
            context: hasLostCampaign ? 'withoutCampaign' : undefined,
            reference: revisedQuote.reference,
            campaign: revisedQuote.campaign_name,
            date: formatShortDate(revisedQuote.valid_until),
          })}
        />
      )}
      {unavailableLines.length > 0 && (
        <Notice
          message={t('quotes.noLongerOffered', {
            names: unavailableLines.map((line) => line.name).join(', '),
          })}
        />
      )}
    </>
  );
};
