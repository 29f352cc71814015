import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { findActivityForContact } from '../src/activities/findActivityForContact.js';
import { resolveQuickTime } from '../src/activities/quickTimes.js';

const TIME_ZONE = 'Europe/Dublin';

describe('findActivityForContact', () => {
  const CONTACT = { prospectId: 'priya', type: 'call', date: '2027-06-10', timeZone: TIME_ZONE };
  const NEXT_LOCAL_MIDNIGHT = '2027-06-10T23:00:00Z';

  const buildCall = (values) => ({
    prospect_id: 'priya',
    type: 'call',
    due_at: '2027-06-10T16:00:00Z',
    no_answer_count: 0,
    ...values,
  });

  it('returns a call that is due on the date', () => {
    const call = buildCall();

    assert.equal(findActivityForContact([call], CONTACT), call);
  });

  it('returns the retry of an unanswered call before it is due', () => {
    const call = buildCall({ due_at: NEXT_LOCAL_MIDNIGHT, no_answer_count: 1 });

    assert.equal(findActivityForContact([call], CONTACT), call);
  });

  const IGNORED_VALUES = {
    'a call planned for a later local date': { due_at: NEXT_LOCAL_MIDNIGHT },
    'a completed call': { done_at: '2027-06-10T09:00:00Z' },
    'another type': { type: 'visit' },
    "another prospect's call": { prospect_id: 'marco' },
  };

  for (const [description, values] of Object.entries(IGNORED_VALUES)) {
    it(`ignores ${description}`, () => {
      assert.equal(findActivityForContact([buildCall(values)], CONTACT), undefined);
    });
  }
});

describe('resolveQuickTime', () => {
  it('keeps "tomorrow" at 10:00 local time when the clocks go forward overnight', () => {
    const dueAt = resolveQuickTime('tomorrow', new Date('2027-03-27T23:30:00Z'), TIME_ZONE);

    assert.equal(dueAt, '2027-03-28T09:00:00.000Z');
  });

  it('counts "tomorrow" from the local date just after midnight', () => {
    const dueAt = resolveQuickTime('tomorrow', new Date('2027-06-10T23:30:00Z'), TIME_ZONE);

    assert.equal(dueAt, '2027-06-12T09:00:00.000Z');
  });
});
