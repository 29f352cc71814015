import { addDays } from 'date-fns/addDays';
import { postRecord } from './factories.js';

export const createActivity = (user, prospect, values = {}) =>
  postRecord(user, '/activities', {
    prospect_id: prospect.id,
    type: 'call',
    due_at: addDays(new Date(), 2).toISOString(),
    ...values,
  });

export const createDoneActivity = (user, prospect, doneAt = new Date().toISOString()) =>
  createActivity(user, prospect, { due_at: doneAt, done_at: doneAt });
