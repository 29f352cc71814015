import { isOpenItem, isTestDrive } from '@showlane/domain/activities/agendaItemState';
import differenceBy from 'lodash/differenceBy';
import { useCurrentUser } from '../contexts/AuthContext';
import { listQueuedProspects, mergeProspect } from '../services/sync/mergeOutbox';
import { useAgendaByDate } from './useAgenda';
import { useCurrentDate } from './useCurrentDate';
import { useUnfetchedEntries } from './useOutbox';
import { useToday } from './useToday';

function summariseProspects(today, entries, user) {
  const mergeEntries = (prospect) => mergeProspect(prospect, entries);
  const queuedProspects = differenceBy(
    listQueuedProspects(entries),
    today.uncontacted_leads,
    'id',
  ).filter((prospect) => prospect.owner_id === user.id);
  const leads = [...queuedProspects, ...today.uncontacted_leads]
    .map(mergeEntries)
    .filter(({ status }) => status === 'new');
  const withoutNextStep = today.prospects_without_next_step
    .map(mergeEntries)
    .filter((prospect) => !prospect.next_step);

  return {
    openCount: today.open_count + queuedProspects.length,
    leads,
    leadCount: today.uncontacted_count - today.uncontacted_leads.length + leads.length,
    withoutNextStep,
  };
}

function summariseAgenda(today, itemsByDate, currentDate) {
  const overdueActivities = Object.entries(itemsByDate)
    .flatMap(([date, items]) => (date < currentDate ? items : []))
    .filter((item) => isOpenItem(item) && !isTestDrive(item))
    .reverse();
  const nextDate = Object.keys(itemsByDate).find(
    (date) => date > currentDate && itemsByDate[date].some(isOpenItem),
  );
  const listOpenItems = (date) => (itemsByDate[date] ?? []).filter(isOpenItem);

  return {
    agendaItems: Object.values(itemsByDate).flat(),
    appointments: listOpenItems(currentDate),
    nextDayAppointments: listOpenItems(nextDate),
    overdueActivities,
    overdueCount: overdueActivities.length + today.omitted_overdue_count,
  };
}

/** Returns Today's `query` and, once it has data, `day`: that data as of now, with the outbox merged in. */
export function useSalesDay() {
  const user = useCurrentUser();
  const query = useToday();
  const today = query.data;
  const entries = useUnfetchedEntries(query.dataUpdatedAt);
  const itemsByDate = useAgendaByDate(today?.agenda_items, query.dataUpdatedAt);
  const currentDate = useCurrentDate();

  // After a change of role, the cached response may have no sales figures.
  if (!today?.agenda_items) return { query: { ...query, data: undefined } };
  return {
    query,
    day: {
      ...summariseProspects(today, entries, user),
      ...summariseAgenda(today, itemsByDate, currentDate),
    },
  };
}
