import { addMinutes } from 'date-fns/addMinutes';
import orderBy from 'lodash/orderBy.js';
import times from 'lodash/times.js';
import { getScopeColumns } from './histories/history.js';
import { generateMobileNumber, generateName } from './people.js';
import { pickElement, pickInteger } from './random.js';

const TEST_DRIVE_MINUTES = 45;
const LOAN_COUNT = 16;
const LOAN_DAY_COUNT = 2;
const LOAN_INTERVAL_DAY_COUNT = 5;
const DISTANCE_RANGES_KM = { test_drive: [8, 24], courtesy: [40, 260] };

/** A test drive that would overlap one listed before it moves to the next free slot. */
function buildTestDrives({ histories }, vehicle) {
  const bookings = [];
  const isTaken = (start) =>
    bookings.some(
      (booking) => start < booking.end && booking.start < addMinutes(start, TEST_DRIVE_MINUTES),
    );

  for (const history of histories) {
    const { testDrive, dealer, model } = history;
    if (!testDrive || dealer.id !== vehicle.dealer_id || model.id !== vehicle.model_id) continue;

    let { start } = testDrive;
    while (isTaken(start)) start = addMinutes(start, TEST_DRIVE_MINUTES);
    bookings.push({
      ...getScopeColumns(history),
      customer_name: history.name,
      start,
      end: addMinutes(start, TEST_DRIVE_MINUTES),
      state: testDrive.state,
      created_at: testDrive.bookedAt,
    });
  }
  return bookings;
}

function getLoanState(startDay) {
  if (startDay >= 0) return 'booked';
  return startDay + LOAN_DAY_COUNT < 0 ? 'returned' : 'out';
}

const buildCourtesyLoans = ({ clock }, vehicle, latestLoanDay) =>
  times(LOAN_COUNT, (index) => {
    const startDay = latestLoanDay - index * LOAN_INTERVAL_DAY_COUNT;
    return {
      dealer_id: vehicle.dealer_id,
      owner_id: vehicle.created_by,
      customer_name: generateName(),
      customer_phone: generateMobileNumber(),
      start: clock.getInstant(startDay, '09:00'),
      end: clock.getInstant(startDay + LOAN_DAY_COUNT, '17:00'),
      state: getLoanState(startDay),
      created_at: clock.pickBusinessInstant(startDay - LOAN_INTERVAL_DAY_COUNT),
    };
  });

/** Builds a vehicle's bookings, with odometer readings that lead up to its current mileage. */
export function buildVehicleBookings(context, vehicle, latestLoanDay) {
  const bookings =
    vehicle.kind === 'courtesy'
      ? buildCourtesyLoans(context, vehicle, latestLoanDay)
      : buildTestDrives(context, vehicle);
  let odometerKm = vehicle.mileage_km;

  function buildReadings({ state, start, end }) {
    if (state === 'booked') return { licence_checked: false };
    const readings = {
      licence_checked: true,
      checked_out_at: start,
      fuel_out: pickElement([50, 75, 100]),
    };
    if (state === 'returned') {
      readings.returned_at = end;
      readings.in_km = odometerKm;
      readings.fuel_in = readings.fuel_out - (vehicle.kind === 'courtesy' ? 25 : 0);
      odometerKm -= pickInteger(...DISTANCE_RANGES_KM[vehicle.kind]);
    }
    return { ...readings, out_km: odometerKm };
  }

  return orderBy(bookings, 'start', 'desc').map((booking) => ({
    ...booking,
    ...buildReadings(booking),
    vehicle_id: vehicle.id,
    kind: vehicle.kind,
    created_by: booking.owner_id,
  }));
}
