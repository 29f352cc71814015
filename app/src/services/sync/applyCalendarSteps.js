import { isTestDrive } from '@showlane/domain/activities/agendaItemState';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { buildEventNotes } from './calendarEvents';
import { buildUpdateWrite } from './outboxEntries';

const getItemResource = (item) => (isTestDrive(item) ? 'bookings' : 'activities');

async function writeEvent({ item, write, event }, { calendar, calendarId, timeZone, apiUrl }) {
  if (!event) {
    const notes = buildEventNotes(item, apiUrl);
    return calendar.createEvent(calendarId, { ...write, notes, timeZone });
  }
  // The notes are left alone, since the user may have added to them.
  await calendar.updateEvent(event, write);
  return event.id;
}

async function queueItemChanges(outbox, item, changes) {
  const write = buildUpdateWrite(getItemResource(item), item, changes);
  if (!isEmpty(write.changes)) await outbox.queueAutomaticWrite(write);
}

/** Returns the item's new link, or null to drop it. */
async function applyStep(step, previousLink, context) {
  const { item, write, event, remove, link, itemChanges } = step;
  // After a kill between these two, the next sync adopts the event. The reverse order would lose it.
  if (itemChanges) await queueItemChanges(context.outbox, item, itemChanges);
  if (remove) await context.calendar.deleteEvent(remove);
  if (!write) return link;

  const eventId = await writeEvent(step, context);
  if (!item.calendar_event_id || item.calendar_event_id === previousLink?.eventId) {
    await queueItemChanges(context.outbox, item, { calendar_event_id: eventId });
  }
  return {
    ...write,
    eventId,
    calendarId: event?.calendarId ?? context.calendarId,
    item: { ...pick(item, 'id', 'type', 'prospect_id'), calendar_event_id: eventId },
  };
}

/** Applies the steps of planCalendarSync. A failed step stops no other; its error is thrown last. */
export async function applyCalendarSteps(steps, storedLinks, context) {
  const errors = [];
  let links = storedLinks;
  for (const step of steps) {
    try {
      const link = await applyStep(step, links[step.itemId], context);
      links = link ? { ...links, [step.itemId]: link } : omit(links, step.itemId);
      await context.writeLinks(links);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
