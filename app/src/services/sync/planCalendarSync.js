import { MAX_DURATION_MINUTES } from '@showlane/domain/activities/activitySchemas';
import {
  getAgendaItemState,
  isOpenItem,
  isTestDrive,
} from '@showlane/domain/activities/agendaItemState';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import clamp from 'lodash/clamp';
import pick from 'lodash/pick';
import { buildEventDetails, selectOwnEvents } from './calendarEvents';

const pickTimes = (event) => pick(event, 'startsAt', 'endsAt');

const hasSameTimes = (first, second) =>
  first.startsAt === second.startsAt && first.endsAt === second.endsAt;

// A completed activity keeps its event as history, unless it was done early and frees its slot.
const needsEvent = (item, userId) =>
  item.sync_to_calendar &&
  item.user_id === userId &&
  getAgendaItemState(item) !== 'cancelled' &&
  !(item.done_at && item.done_at < item.due_at);

const isClaimedElsewhere = (item, link) =>
  Boolean(item.calendar_event_id) && item.calendar_event_id !== link.eventId;

function planUnlinkedItem(item, markedEvents) {
  const details = buildEventDetails(item);
  if (!item.calendar_event_id) return { write: details, event: markedEvents[0] };

  // After a reinstall the link is gone, but the event's id shows that it is this device's.
  const event = markedEvents.find(({ id }) => id === item.calendar_event_id);
  return event && { write: details, event };
}

function planMissingEvent(item, link) {
  if (isClaimedElsewhere(item, link)) return { link: null };
  if (isTestDrive(item)) {
    return isOpenItem(item) ? { write: buildEventDetails(item) } : { link: null };
  }
  return { link: null, itemChanges: { sync_to_calendar: false, calendar_event_id: null } };
}

function planRescheduledEvent(link, event) {
  const durationMinutes = differenceInMinutes(event.endsAt, event.startsAt);
  return {
    link: { ...link, ...pickTimes(event) },
    itemChanges: {
      due_at: event.startsAt,
      duration_minutes: clamp(durationMinutes, 1, MAX_DURATION_MINUTES),
    },
  };
}

function planLinkedItem(item, link, event, markedEvents) {
  if (!event) return planMissingEvent(item, link);

  // Two devices made an event at once, and the server kept the other one's id.
  if (isClaimedElsewhere(item, link) && markedEvents.length > 1) {
    return { remove: event, link: null };
  }

  const details = buildEventDetails(item);
  const isMovedInApp = !hasSameTimes(details, link);
  const isMovedInCalendar = !hasSameTimes(event, link);
  if (isMovedInCalendar && !isMovedInApp && isOpenItem(item) && !isTestDrive(item)) {
    return planRescheduledEvent(link, event);
  }

  const isOutdated = isMovedInApp || isMovedInCalendar || details.title !== link.title;
  return isOutdated || !item.calendar_event_id ? { write: details, event } : null;
}

/**
 * Decides what makes the calendar and the agenda agree. Returns steps for one `itemId` each:
 * - `write`: event details to put in `event`, or in a new event if there is none.
 * - `remove`: an event to delete.
 * - `link`: the item's new link, or null to drop it.
 * - `itemChanges`: changes to send for `item`.
 *
 * @param links By item id, what this device last wrote:
 *   `{ eventId, calendarId, title, startsAt, endsAt, item }`.
 * @param events Every event in the calendars of `calendarIds`, ours or not.
 * @param isComplete Whether `items` is the server's whole list, so that absence means removal.
 * @param isFirstSync Whether the links may have been lost, as after a reinstall.
 */
export function planCalendarSync({
  userId,
  items,
  events,
  calendarIds,
  links,
  isComplete,
  isFirstSync,
}) {
  const ownEvents = selectOwnEvents(events, userId);

  function planItem(itemId, item) {
    const link = links[itemId];
    const markedEvents = ownEvents.filter((event) => event.itemId === itemId);
    // A calendar account's full resync gives its events new ids.
    const event = markedEvents.find(({ id }) => id === link?.eventId) ?? markedEvents[0];
    // The event of a hidden or signed-out calendar is not listed, but has not been deleted.
    if (link && !event && !calendarIds.includes(link.calendarId)) return null;

    if (item && needsEvent(item, userId)) {
      return link
        ? planLinkedItem(item, link, event, markedEvents)
        : planUnlinkedItem(item, markedEvents);
    }
    const isKnownUnneeded = Boolean(item) || isComplete;
    return isKnownUnneeded && (link || isFirstSync) ? { remove: event, link: null } : null;
  }

  const itemById = new Map(items.map((item) => [item.id, item]));
  const itemIds = new Set([
    ...itemById.keys(),
    ...Object.keys(links),
    ...ownEvents.map((event) => event.itemId),
  ]);

  return [...itemIds].flatMap((itemId) => {
    const item = itemById.get(itemId);
    const step = planItem(itemId, item);
    return step ? [{ itemId, item, ...step }] : [];
  });
}
