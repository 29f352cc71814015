import { getAgendaItemState } from '@showlane/domain/activities/agendaItemState';
import { addDaysToDate, getCurrentDate, getLocalDate } from '@showlane/domain/common/dates';
import { useQuery } from '@tanstack/react-query';
import { daysInWeek } from 'date-fns/constants';
import groupBy from 'lodash/groupBy';
import { useApi, useCurrentUser } from '../contexts/AuthContext';
import { fetchAgenda } from '../services/api/agendaApi';
import { mergeAgendaItems } from '../services/sync/mergeOutbox';
import { useUnfetchedEntries } from './useOutbox';
import { useToday } from './useToday';

/** Merges the outbox into fetched `items`, and groups the user's own by local date. */
export function useAgendaByDate(items, fetchedAt) {
  const user = useCurrentUser();
  const ownItems = mergeAgendaItems(items ?? [], useUnfetchedEntries(fetchedAt)).filter(
    (item) => item.user_id === user.id && getAgendaItemState(item) !== 'cancelled',
  );
  return groupBy(ownItems, (item) => getLocalDate(item.due_at, user.organisation.time_zone));
}

/**
 * `data` maps dates to agenda items. Today's response stands in for the week that starts today, so
 * `lastLoadedDate` is before `to` if that response was fetched on an earlier day.
 */
export function useWeekAgenda({ from, to }) {
  const api = useApi();
  const { organisation } = useCurrentUser();
  const todayQuery = useToday();
  const isCurrentWeek = from === getCurrentDate(organisation.time_zone);
  const agendaQuery = useQuery({
    queryKey: ['agenda', from, to],
    queryFn: () => fetchAgenda(api, { from, to }),
    enabled: !isCurrentWeek,
    meta: { isPersisted: true },
  });

  const query = isCurrentWeek ? todayQuery : agendaQuery;
  const items = isCurrentWeek ? todayQuery.data?.agenda_items : agendaQuery.data?.items;
  const itemsByDate = useAgendaByDate(items, query.dataUpdatedAt);
  const firstLoadedDate = isCurrentWeek
    ? getLocalDate(query.dataUpdatedAt, organisation.time_zone)
    : from;
  return {
    ...query,
    data: items && itemsByDate,
    lastLoadedDate: addDaysToDate(firstLoadedDate, daysInWeek - 1),
  };
}
