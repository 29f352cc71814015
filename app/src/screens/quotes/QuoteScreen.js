import History from 'lucide-react-native/icons/history';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/common/DetailRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Notice } from '../../components/feedback/Notice';
import { MenuButton } from '../../components/layout/MenuButton';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { QuoteLoadingScreen } from '../../components/quotes/QuoteLoadingScreen';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { useQuote } from '../../hooks/useQuotes';
import { useWindowShape } from '../../hooks/useWindowShape';
import { getCustomerName } from '../../utils/getCustomerName';
import { getQueryRecord } from '../../utils/getQueryRecord';
import { getUserName } from '../../utils/getUserName';
import { QuoteActionBar } from './QuoteActionBar';
import { QuoteStage } from './QuoteStage';
import { QuoteSummary } from './QuoteSummary';
import { useValidityBadge } from './useValidityBadge';

const QuoteDetails = ({ quote }) => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  return (
    <RowGroup>
      <DetailRow label={t('quotes.customer')} value={getCustomerName(quote.prospect.name)} />
      <DetailRow label={t('quotes.salesperson')} value={getUserName(quote.salesperson?.name)} />
      <DetailRow label={t('quotes.dealer')} value={quote.dealer.name} />
      <DetailRow label={t('quotes.issued')} value={formatLongDate(quote.created_at)} />
      <DetailRow label={t('quotes.validUntil')} value={formatLongDate(quote.valid_until)} />
    </RowGroup>
  );
};

const QuoteContent = ({ quote, hasStage }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { state } = useValidityBadge(quote);

  const details = (
    <>
      {hasStage && <QuoteStage pricing={quote} />}
      <QuoteDetails quote={quote} />
    </>
  );
  const summary = (
    <>
      {['expired', 'superseded'].includes(state) && (
        <Notice
          message={t(`quotes.stateNotices.${state}`, { reference: quote.superseded_by_reference })}
        />
      )}
      <QuoteSummary pricing={quote} adjustments={quote} />
    </>
  );
  return isWide ? (
    <TwoColumns start={details} end={summary} />
  ) : (
    <TwoColumns start={summary} end={details} />
  );
};

export const QuoteScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { isLandscape } = useWindowShape();
  const query = useQuote(route.params.quoteId);
  const quote = getQueryRecord(query);
  if (!quote) return <QuoteLoadingScreen title={t('quotes.title')} query={query} />;

  const menuItems = [
    {
      icon: User,
      label: t('quotes.openProspect'),
      onPress: () => navigation.navigate('ProspectDetail', { prospectId: quote.prospect_id }),
    },
    quote.supersedes_id && {
      icon: History,
      label: t('quotes.openPrevious'),
      onPress: () => navigation.setParams({ quoteId: quote.supersedes_id }),
    },
  ];
  const title = t('quotes.titleWithReference', { reference: quote.reference });

  return (
    <ScrollScreen
      title={title}
      subtitle={getCustomerName(quote.prospect.name)}
      actions={<MenuButton title={title} items={menuItems} />}
      hero={!isLandscape && <QuoteStage pricing={quote} />}
      footer={<QuoteActionBar quote={quote} />}
      onRefresh={query.refetch}
    >
      <QuoteContent quote={quote} hasStage={isLandscape} />
    </ScrollScreen>
  );
};
