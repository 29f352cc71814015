import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { findNextFreePeriod, suggestBookingPeriod } from '../src/fleet/bookingPeriods.js';
import { canChangePeriod, findOverlappingBooking } from '../src/fleet/bookingRules.js';
import { getStripOffset, getStripRange } from '../src/fleet/dayStrip.js';
import { getBookingStatus, getOccupiedPeriod, getVehicleStatus } from '../src/fleet/fleetStatus.js';

// Dublin is at UTC on this date.
const DATE = '2027-01-15';
const TIME_ZONE = 'Europe/Dublin';

const buildInstant = (time, date = DATE) => new Date(`${date}T${time}:00Z`);
const buildPeriod = (startTime, endTime) => ({
  start: buildInstant(startTime),
  end: buildInstant(endTime),
});
const buildBooking = (values) => ({
  id: 'stored',
  state: 'booked',
  ...buildPeriod('10:00', '11:00'),
  ...values,
});

describe('getVehicleStatus', () => {
  const EXPECTED_STATUS_BY_TIME = {
    '08:59': 'available',
    '09:00': 'booked',
    '10:59': 'booked',
    '11:00': 'available',
  };

  for (const [time, expectedStatus] of Object.entries(EXPECTED_STATUS_BY_TIME)) {
    it(`is ${expectedStatus} at ${time} for a booking from 10:00 to 11:00`, () => {
      const vehicle = { status: 'available', next_booking: buildBooking() };

      assert.equal(getVehicleStatus(vehicle, buildInstant(time)), expectedStatus);
    });
  }

  it('stays maintenance during a booking', () => {
    const vehicle = { status: 'maintenance', next_booking: buildBooking() };

    assert.equal(getVehicleStatus(vehicle, buildInstant('10:30')), 'maintenance');
  });
});

describe('getBookingStatus', () => {
  const EXPECTED_STATUS_BY_STATE = { booked: 'missed', out: 'overdue', returned: 'returned' };

  for (const [state, expectedStatus] of Object.entries(EXPECTED_STATUS_BY_STATE)) {
    it(`is ${expectedStatus} after the end of a booking with state ${state}`, () => {
      assert.equal(
        getBookingStatus(buildBooking({ state }), buildInstant('11:01')),
        expectedStatus,
      );
    });
  }

  it('is the state before the end', () => {
    assert.equal(getBookingStatus(buildBooking({ state: 'out' }), buildInstant('10:59')), 'out');
  });
});

describe('getOccupiedPeriod', () => {
  it('extends an overdue booking to the current time', () => {
    const period = getOccupiedPeriod(buildBooking({ state: 'out' }), buildInstant('12:30'));

    assert.deepEqual(period, buildPeriod('10:00', '12:30'));
  });

  it('runs from an early check-out to the return', () => {
    const booking = buildBooking({
      state: 'returned',
      checked_out_at: buildInstant('09:55'),
      returned_at: buildInstant('10:40'),
    });

    assert.deepEqual(
      getOccupiedPeriod(booking, buildInstant('12:30')),
      buildPeriod('09:55', '10:40'),
    );
  });
});

describe('findOverlappingBooking', () => {
  it('finds a booking that lies inside the candidate', () => {
    const booking = buildBooking();

    assert.equal(findOverlappingBooking([booking], buildPeriod('09:00', '12:00')), booking);
  });

  it('ignores a booking that starts when the candidate ends', () => {
    assert.equal(
      findOverlappingBooking([buildBooking()], buildPeriod('09:00', '10:00')),
      undefined,
    );
  });
});

describe('canChangePeriod', () => {
  const testDrive = buildBooking({ kind: 'test_drive', is_customer_visible: true });
  const closed = { prospect_closed_at: buildInstant('09:00') };
  const CASES = [
    ["an open prospect's test drive", {}, true],
    ["a colleague's test drive", { is_customer_visible: false }, false],
    ["an erased prospect's test drive", { prospect_erased_at: buildInstant('09:00') }, false],
    ["a closed prospect's test drive", closed, false],
    ["a closed prospect's test drive that is out", { ...closed, state: 'out' }, true],
    ["a closed prospect's courtesy booking", { ...closed, kind: 'courtesy' }, true],
  ];

  for (const [description, values, expectedResult] of CASES) {
    it(`is ${expectedResult} for ${description}`, () => {
      assert.equal(canChangePeriod({ ...testDrive, ...values }), expectedResult);
    });
  }
});

describe('getStripRange', () => {
  const getRange = (periods) => getStripRange({ date: DATE, timeZone: TIME_ZONE, periods });

  it('spans 08:00 to 18:00 by default', () => {
    assert.deepEqual(getRange([]), buildPeriod('08:00', '18:00'));
  });

  it('widens in steps of two hours', () => {
    const periods = [buildPeriod('07:30', '08:15'), buildPeriod('19:00', '20:15')];

    assert.deepEqual(getRange(periods), buildPeriod('06:00', '22:00'));
  });

  it('does not widen for a period that covers the whole date', () => {
    const period = {
      start: buildInstant('10:00', '2027-01-14'),
      end: buildInstant('10:00', '2027-01-16'),
    };

    assert.deepEqual(getRange([period]), buildPeriod('08:00', '18:00'));
  });
});

describe('getStripOffset', () => {
  it('is 0.5 at the midpoint', () => {
    assert.equal(getStripOffset(buildInstant('13:00'), buildPeriod('08:00', '18:00')), 0.5);
  });

  it('is 1 after the end', () => {
    assert.equal(getStripOffset(buildInstant('23:00'), buildPeriod('08:00', '18:00')), 1);
  });
});

describe('suggestBookingPeriod', () => {
  const suggestStart = (time, date) =>
    suggestBookingPeriod({ kind: 'test_drive', now: buildInstant(time), timeZone: TIME_ZONE, date })
      .start;

  it('starts at the next quarter hour', () => {
    assert.equal(suggestStart('14:02'), '2027-01-15T14:15:00.000Z');
  });

  it('starts the next morning when the working day is over', () => {
    assert.equal(suggestStart('23:55'), '2027-01-16T09:00:00.000Z');
  });

  it('starts on the morning of a later date', () => {
    assert.equal(suggestStart('14:02', '2027-01-20'), '2027-01-20T09:00:00.000Z');
  });

  it('ignores a date that has passed', () => {
    assert.equal(suggestStart('14:02', '2027-01-02'), '2027-01-15T14:15:00.000Z');
  });
});

describe('findNextFreePeriod', () => {
  it('skips a gap that is too short', () => {
    const bookings = [buildBooking(), buildBooking(buildPeriod('11:30', '12:00'))];

    const { start } = findNextFreePeriod(bookings, buildPeriod('10:30', '11:30'));

    assert.equal(start, '2027-01-15T12:00:00.000Z');
  });
});
