import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts/AuthContext';
import {
  createMeeting,
  deleteAction,
  fetchCurrentMeeting,
  fetchDayResults,
  fetchMeeting,
  fetchMeetings,
  updateAction,
  updateMeeting,
} from '../services/api/managementApi';
import { CURSOR_PAGING } from '../services/api/paging';
import { useCompletionToggle } from './useCompletionToggle';
import { useRecordId } from './useRecordId';

export function useMeetingList() {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['meetings', 'list'],
    queryFn: ({ pageParam }) => fetchMeetings(api, { cursor: pageParam }),
  });
}

export function useMeeting(id) {
  const api = useApi();
  return useQuery({ queryKey: ['meetings', 'detail', id], queryFn: () => fetchMeeting(api, id) });
}

/** Never cached, because the meeting form starts from it. */
export function useCurrentMeeting() {
  const api = useApi();
  return useQuery({
    queryKey: ['meetings', 'current'],
    queryFn: () => fetchCurrentMeeting(api),
    gcTime: 0,
  });
}

export function useDayResults(date) {
  const api = useApi();
  return useQuery({
    queryKey: ['meetings', 'results', date],
    queryFn: () => fetchDayResults(api, date),
  });
}

/** Creates the day's note, or updates it once `meeting` has an id. */
export function useSaveMeeting(meeting) {
  const api = useApi();
  const newId = useRecordId();
  return useMutation({
    mutationFn: (values) =>
      meeting.id
        ? updateMeeting(api, { ...values, id: meeting.id })
        : createMeeting(api, { ...values, id: newId, date: meeting.date }),
  });
}

export function useUpdateAction() {
  const api = useApi();
  return useMutation({ mutationFn: (changes) => updateAction(api, changes) });
}

export function useDeleteAction() {
  const api = useApi();
  return useMutation({ mutationFn: (id) => deleteAction(api, id) });
}

export function useActionCompletion(action) {
  const api = useApi();
  return useCompletionToggle(Boolean(action.done_at), (isDone) =>
    updateAction(api, { id: action.id, is_done: isDone }),
  );
}
