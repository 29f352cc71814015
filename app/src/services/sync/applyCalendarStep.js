import { isTestDrive } from '@showlane/domain/activities/agendaItemState';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import { buildUpdateWrite } from './outboxEntries';

const getItemResource = (item) => (isTestDrive(item) ? 'bookings' : 'activities');

async function writeEvent({ write, event }, { calendar, calendarId, timeZone }) {
  if (!event) return calendar.createEvent(calendarId, { ...write, timeZone });
  // The notes are left alone, since the user may have added to them.
  await calendar.updateEvent(event, omit(write, 'notes'));
  return event.id;
}

async function queueItemChanges(outbox, item, changes) {
  const write = buildUpdateWrite(getItemResource(item), item, changes);
  if (!isEmpty(write.changes)) await outbox.queueAutomaticWrite(write);
}

/** Carries out one step of planCalendarSync, and returns the item's new link or null. */
export async function applyCalendarStep(step, previousLink, context) {
  const { item, write, remove, link, itemChanges } = step;
  if (remove) await context.calendar.deleteEvent(remove);
  if (itemChanges) await queueItemChanges(context.outbox, item, itemChanges);
  if (!write) return link;

  const eventId = await writeEvent(step, context);
  if (!item.calendar_event_id || item.calendar_event_id === previousLink?.eventId) {
    await queueItemChanges(context.outbox, item, { calendar_event_id: eventId });
  }
  return { ...omit(write, 'notes'), eventId, item: { ...item, calendar_event_id: eventId } };
}
