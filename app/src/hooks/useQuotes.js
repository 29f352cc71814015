import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../contexts/AuthContext';
import { useServices } from '../contexts/ServicesContext';
import { createQuote, fetchQuote, fetchQuotePdf } from '../services/api/quoteApi';
import { useCatalogue } from './useCatalogue';

const getDetailKey = (id) => ['quotes', 'detail', id];

/** Nothing is fetched when `id` is undefined. */
export function useQuote(id) {
  const api = useApi();
  return useQuery({
    queryKey: getDetailKey(id),
    queryFn: () => fetchQuote(api, id),
    enabled: Boolean(id),
    meta: { isPersisted: true },
  });
}

export function useCreateQuote() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { refetch: refetchCatalogue } = useCatalogue();
  return useMutation({
    mutationFn: (values) => createQuote(api, values),
    onSuccess: (quote) => queryClient.setQueryData(getDetailKey(quote.id), quote),
    // A refusal usually means that the cached catalogue predates the last import.
    onError: (error) => {
      if (!error.isTemporary) refetchCatalogue();
    },
  });
}

/** `mutate(quote)` downloads the quote's PDF and opens the share sheet. */
export function useShareQuote() {
  const api = useApi();
  const { fileSharing } = useServices();
  return useMutation({
    mutationFn: async (quote) =>
      fileSharing.shareFile({
        fileName: `${quote.reference}.pdf`,
        mimeType: 'application/pdf',
        content: await fetchQuotePdf(api, quote.id),
      }),
  });
}
