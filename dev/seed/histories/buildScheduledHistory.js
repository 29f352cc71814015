import { addMinutes } from 'date-fns/addMinutes';
import { pickBoolean, pickElement, pickInteger } from '../random.js';
import { generateUsedCar } from '../usedCarModels.js';
import {
  FIRST_CONTACT_ACTIVITIES,
  FOLLOW_UP_ACTIVITIES,
  PLANNED_ACTIVITIES,
  PLANNED_FIRST_CONTACT,
  WALK_IN_ACTIVITIES,
} from './activityTemplates.js';
import { buildHistory } from './history.js';

const isPastDay = (day) => day !== undefined && day < 0;

function buildFirstContact(clock, { source, createdAt }, days) {
  const isSameDay = days.contacted === days.created;
  return {
    ...pickElement(source === 'walk_in' ? WALK_IN_ACTIVITIES : FIRST_CONTACT_ACTIVITIES),
    dueAt: isSameDay
      ? addMinutes(createdAt, pickInteger(5, 55))
      : clock.pickBusinessInstant(days.contacted),
    isDone: true,
  };
}

/**
 * Builds a history from `values` and the `days` of its steps: `created`, and any of `contacted`,
 * `testDrive`, `quoted`, `followedUp`, `closed` and `nextStep`. Only past steps have happened.
 * `plannedTime` (HH:mm) fixes the time of a future step.
 */
export function buildScheduledHistory(clock, { days, closedStatus, plannedTime, ...values }) {
  const pickStepInstant = (day) =>
    plannedTime && !isPastDay(day)
      ? clock.getInstant(day, plannedTime)
      : clock.pickBusinessInstant(day);
  const history = buildHistory({ ...values, createdAt: clock.pickBusinessInstant(days.created) });

  if (isPastDay(days.contacted)) {
    const firstContact = buildFirstContact(clock, history, days);
    history.activities.push(firstContact);
    if (days.testDrive !== undefined) {
      history.testDrive = {
        bookedAt: addMinutes(firstContact.dueAt, 10),
        start: pickStepInstant(days.testDrive),
        state: isPastDay(days.testDrive) ? 'returned' : 'booked',
      };
    }
  }
  if (isPastDay(days.quoted)) {
    history.quote = { day: days.quoted, createdAt: clock.pickBusinessInstant(days.quoted) };
    if (pickBoolean(0.14)) history.tradeIn = generateUsedCar(clock);
  }
  if (isPastDay(days.followedUp)) {
    const dueAt = clock.pickBusinessInstant(days.followedUp);
    history.activities.push({ ...pickElement(FOLLOW_UP_ACTIVITIES), dueAt, isDone: true });
  }
  if (isPastDay(days.closed)) {
    history.outcome = {
      status: closedStatus,
      day: days.closed,
      closedAt: clock.pickBusinessInstant(days.closed),
    };
  } else if (days.nextStep !== undefined) {
    const template = isPastDay(days.contacted)
      ? pickElement(PLANNED_ACTIVITIES)
      : PLANNED_FIRST_CONTACT;
    history.activities.push({ ...template, dueAt: pickStepInstant(days.nextStep) });
  }
  return history;
}
