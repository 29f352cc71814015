import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import kebabCase from 'lodash/kebabCase';
import { useApi } from '../contexts/AuthContext';
import { useServices } from '../contexts/ServicesContext';
import {
  createCampaign,
  deleteCampaign,
  fetchAddressFile,
  fetchCampaign,
  fetchCampaignOptions,
  fetchCampaigns,
  fetchRecipientCounts,
  retryCampaign,
  sendCampaign,
  updateCampaign,
} from '../services/api/campaignApi';
import { CURSOR_PAGING, listPageItems } from '../services/api/paging';

const DETAIL_POLL_INTERVAL_MS = 1500;
const LIST_POLL_INTERVAL_MS = 5000;

const buildDetailKey = (id) => ['campaigns', 'detail', id];

const isSending = (campaign) => campaign?.state === 'sending';

export function useCampaignList(state) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['campaigns', 'list', state],
    queryFn: ({ pageParam }) => fetchCampaigns(api, { state, cursor: pageParam }),
    refetchInterval: (query) =>
      listPageItems(query.state.data)?.some(isSending) && LIST_POLL_INTERVAL_MS,
  });
}

export function useCampaign(id) {
  const api = useApi();
  return useQuery({
    queryKey: buildDetailKey(id),
    queryFn: () => fetchCampaign(api, id),
    refetchInterval: (query) => isSending(query.state.data) && DETAIL_POLL_INTERVAL_MS,
  });
}

/** `data` is `{ channel_errors, regions, postal_sender, sample_opt_out_url }`. */
export function useCampaignOptions() {
  const api = useApi();
  return useQuery({ queryKey: ['campaigns', 'options'], queryFn: () => fetchCampaignOptions(api) });
}

export function useRecipientCounts({ channel, segment }) {
  const api = useApi();
  return useQuery({
    queryKey: ['campaigns', 'recipient-counts', channel, segment],
    queryFn: ({ signal }) => fetchRecipientCounts(api, { channel, segment }, signal),
    placeholderData: keepPreviousData,
    staleTime: 0,
    meta: { ignoresWrites: true },
  });
}

function useCampaignMutation(sendRequest) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: (campaign) => queryClient.setQueryData(buildDetailKey(campaign.id), campaign),
  });
}

export const useSaveCampaign = ({ isNew }) =>
  useCampaignMutation(isNew ? createCampaign : updateCampaign);

export const useSendCampaign = () => useCampaignMutation(sendCampaign);

export const useRetryCampaign = () => useCampaignMutation(retryCampaign);

export function useDeleteCampaign() {
  const api = useApi();
  return useMutation({ mutationFn: (id) => deleteCampaign(api, id) });
}

export function useShareAddressFile() {
  const api = useApi();
  const { fileSharing } = useServices();
  return useMutation({
    mutationFn: async (campaign) =>
      fileSharing.shareFile({
        fileName: `${kebabCase(`${campaign.name} addresses`)}.csv`,
        mimeType: 'text/csv',
        content: new Uint8Array(await fetchAddressFile(api, campaign.id)),
      }),
  });
}
