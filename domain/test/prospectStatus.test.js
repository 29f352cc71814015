import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { advanceStatus, CLOSED_STATUSES, OPEN_STATUSES } from '../src/prospects/prospectStatus.js';

const reachedStatusLists = fc.array(fc.constantFrom(...OPEN_STATUSES));
const advanceThrough = (status, reachedStatuses) => reachedStatuses.reduce(advanceStatus, status);

describe('advanceStatus', () => {
  it('may skip stages', () => {
    assert.equal(advanceStatus('new', 'quoted'), 'quoted');
  });

  it('leaves a quoted prospect quoted after a test drive', () => {
    assert.equal(advanceStatus('quoted', 'test_drive'), 'quoted');
  });

  it('ends at the furthest stage reached, in any order', () => {
    const property = fc.property(reachedStatusLists, (reachedStatuses) => {
      const expected =
        OPEN_STATUSES.findLast((status) => reachedStatuses.includes(status)) ?? 'new';
      assert.equal(advanceThrough('new', reachedStatuses), expected);
    });

    fc.assert(property, { seed: 1 });
  });

  it('never moves a won or lost prospect', () => {
    const property = fc.property(
      fc.constantFrom(...CLOSED_STATUSES),
      reachedStatusLists,
      (status, reachedStatuses) => {
        assert.equal(advanceThrough(status, reachedStatuses), status);
      },
    );

    fc.assert(property, { seed: 1 });
  });
});
