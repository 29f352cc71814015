import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../contexts/AuthContext';
import {
  createNewsItem,
  deleteNewsItem,
  fetchNewsAudiences,
  fetchNewsItem,
  fetchNewsItems,
  markNewsItemRead,
  updateNewsItem,
} from '../services/api/newsApi';
import { CURSOR_PAGING } from '../services/api/paging';
import { useIsOnline } from './useIsOnline';

export function useNewsList(kind) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['news', 'list', kind],
    queryFn: ({ pageParam }) => fetchNewsItems(api, { kind, cursor: pageParam }),
    meta: { isPersisted: true },
  });
}

export function useNewsItem(id) {
  const api = useApi();
  return useQuery({
    queryKey: ['news', 'detail', id],
    queryFn: () => fetchNewsItem(api, id),
    meta: { isPersisted: true },
  });
}

export function useNewsAudiences() {
  const api = useApi();
  return useQuery({ queryKey: ['news', 'audiences'], queryFn: () => fetchNewsAudiences(api) });
}

/** Marks an unread `newsItem` as read, as soon as it has loaded and the server is reachable. */
export function useMarkNewsItemRead(newsItem) {
  const api = useApi();
  const isOnline = useIsOnline();
  const { mutate } = useMutation({ mutationFn: (id) => markNewsItemRead(api, id) });
  const unreadId = newsItem?.is_read === false ? newsItem.id : null;

  useEffect(() => {
    if (unreadId && isOnline) mutate(unreadId);
  }, [unreadId, isOnline, mutate]);
}

export function useSaveNewsItem({ isNew }) {
  const api = useApi();
  const saveNewsItem = isNew ? createNewsItem : updateNewsItem;
  return useMutation({ mutationFn: (values) => saveNewsItem(api, values) });
}

export function useWithdrawNewsItem() {
  const api = useApi();
  return useMutation({ mutationFn: (id) => deleteNewsItem(api, id) });
}
