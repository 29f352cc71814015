import { buildVehicleBookings } from './buildVehicleBookings.js';
import { HISTORY_DAY_COUNT } from './createSeedClock.js';
import { BUSY_DEALER_CODE } from './dealerProfiles.js';
import { insertRows } from './insertRows.js';
import { generateId, pickInteger } from './random.js';
import { listStaff } from './seedUsers.js';

const FLEET = [
  { kind: 'test_drive', modelCode: 'TERRA', serialNumber: 1042, mileageKm: 5000 },
  { kind: 'test_drive', modelCode: 'CORSO', serialNumber: 8817, mileageKm: 8214 },
  { kind: 'test_drive', modelCode: 'PICO', serialNumber: 3110, mileageKm: 3260 },
  { kind: 'test_drive', modelCode: 'LUMO', serialNumber: 2764, mileageKm: 6480 },
  { kind: 'test_drive', modelCode: 'LUMO-TOURER', serialNumber: 4395, mileageKm: 4725 },
  { kind: 'test_drive', modelCode: 'PORTO', serialNumber: 6208, mileageKm: 3940 },
  { kind: 'courtesy', modelCode: 'PICO', serialNumber: 7451, mileageKm: 18350, latestLoanDay: -1 },
  { kind: 'courtesy', modelCode: 'LUMO', serialNumber: 9036, mileageKm: 22610, latestLoanDay: 1 },
];

const VEHICLE_IN_MAINTENANCE = {
  kind: 'test_drive',
  modelCode: 'LUMO',
  serialNumber: 5120,
  mileageKm: 11930,
};

// An Irish plate starts with the year and half-year of registration, such as 262.
function getPlatePrefix(clock) {
  const halfYear = clock.getMonth(-HISTORY_DAY_COUNT) <= 6 ? 1 : 2;
  return `${clock.getYear(-HISTORY_DAY_COUNT) % 100}${halfYear}`;
}

function buildVehicle({ clock, catalogue, dealers, users }, dealer, template) {
  const model = catalogue.modelsByCode[template.modelCode];
  const dealerIndex = dealers.indexOf(dealer);
  return {
    id: generateId(),
    dealer_id: dealer.id,
    created_by: listStaff(users, dealer, 'manager')[0].id,
    kind: template.kind,
    plate: `${getPlatePrefix(clock)}-${dealer.county}-${template.serialNumber + dealerIndex}`,
    model_id: model.id,
    colour_hex: model.options.find(({ kind }) => kind === 'colour').colour_hex,
    mileage_km: template.mileageKm + dealerIndex * pickInteger(50, 400),
  };
}

/** `bookings` are ordered latest first. */
function buildConditionColumns(bookings) {
  const latestUse = bookings.find(({ state }) => state !== 'booked');
  return {
    status: latestUse?.state === 'out' ? 'out' : 'available',
    fuel_level: latestUse?.fuel_in ?? latestUse?.fuel_out,
  };
}

export async function seedFleet(context) {
  const vehicles = [];
  const bookings = [];
  for (const dealer of context.dealers) {
    for (const template of FLEET) {
      const vehicle = buildVehicle(context, dealer, template);
      const vehicleBookings = buildVehicleBookings(context, vehicle, template.latestLoanDay);
      vehicles.push({ ...vehicle, ...buildConditionColumns(vehicleBookings) });
      bookings.push(...vehicleBookings);
    }
    if (dealer.code === BUSY_DEALER_CODE) {
      vehicles.push({
        ...buildVehicle(context, dealer, VEHICLE_IN_MAINTENANCE),
        status: 'maintenance',
      });
    }
  }
  await insertRows(context.transaction, 'fleet_vehicles', vehicles);
  await insertRows(context.transaction, 'bookings', bookings);
}
