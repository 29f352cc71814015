import { useTranslation } from 'react-i18next';
import { ModelUnavailableScreen } from '../../components/quotes/ModelUnavailableScreen';
import { QuoteLoadingScreen } from '../../components/quotes/QuoteLoadingScreen';
import { useModelSummaries } from '../../hooks/useModelSummaries';
import { useQuoteDraft } from '../../hooks/useQuoteDrafts';
import { useQuote } from '../../hooks/useQuotes';
import { Configurator } from './Configurator';

/** Params: `modelId`, and optionally `prospectId` and `revisedQuoteId`. */
export const ConfiguratorScreen = ({ navigation, route }) => {
  const { modelId, prospectId, revisedQuoteId } = route.params;
  const { t } = useTranslation();
  const modelsQuery = useModelSummaries();
  const revisedQuery = useQuote(revisedQuoteId);
  const { isLoaded, draft, updateDraft } = useQuoteDraft(route.params);

  const title = t('configurator.menuTitle');
  const model = modelsQuery.data?.find(({ id }) => id === modelId);
  const pendingQuery = [modelsQuery, revisedQuoteId && revisedQuery].find(
    (query) => query && !query.data,
  );

  if (pendingQuery || !isLoaded) return <QuoteLoadingScreen title={title} query={pendingQuery} />;
  if (!model) return <ModelUnavailableScreen title={title} />;

  return (
    <Configurator
      key={modelId}
      model={model}
      prospectId={prospectId}
      revisedQuote={revisedQuery.data}
      initialPricing={[draft?.pricing, revisedQuery.data].find(
        (pricing) => pricing?.model_id === modelId,
      )}
      onChange={(pricing) => updateDraft({ pricing })}
      onCompare={() => navigation.navigate('ModelComparison', route.params)}
      onReview={(pricing) =>
        navigation.navigate('QuoteReview', { prospectId, revisedQuoteId, shownPricing: pricing })
      }
    />
  );
};
