import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Notice } from '../feedback/Notice';

const RevisionNotice = ({ pricing, revisedQuote, isRetained }) => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { reference, superseded_by_reference: revision, campaign_name: campaign } = revisedQuote;

  if (revision) return <Notice message={t('quotes.alreadyRevised', { reference, revision })} />;

  const hasLostCampaign = campaign && campaign !== pricing.campaign_name;
  const message = t(isRetained ? 'quotes.pricesRetained' : 'quotes.pricesCurrent', {
    context: hasLostCampaign ? 'withoutCampaign' : undefined,
    reference,
    campaign,
    date: formatShortDate(revisedQuote.valid_until),
  });
  return <Notice tone="info" icon={History} message={message} />;
};

/** Says which prices a revision of `revisedQuote` uses, and which lines are no longer offered. */
export const PricingNotices = ({ unavailableLines, ...revisionProps }) => {
  const { t } = useTranslation();
  const names = unavailableLines.map((line) => line.name).join(', ');

  return (
    <>
      {revisionProps.revisedQuote && <RevisionNotice {...revisionProps} />}
      {unavailableLines.length > 0 && <Notice message={t('quotes.noLongerOffered', { names })} />}
    </>
  );
};
