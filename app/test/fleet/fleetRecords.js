import { randomUUID } from 'node:crypto';
import { buildPeriod } from '@showlane/domain/fleet/bookingPeriods';
import { addMinutes } from 'date-fns/addMinutes';

export const buildVehicle = (values) => ({
  id: randomUUID(),
  kind: 'test_drive',
  plate: '271-D-1042',
  model_id: randomUUID(),
  model_name: 'Terra',
  body_style: 'suv',
  colour_hex: null,
  dealer_name: 'Aurel Northgate',
  status: 'available',
  mileage_km: 5000,
  fuel_level: 75,
  active: true,
  current_booking: null,
  next_booking: null,
  bookings: [],
  ...values,
});

/** Builds a one-hour booking of `vehicle` that starts `startOffset` minutes from now. */
export const buildBooking = (vehicle, { startOffset = 0, ...values } = {}) => ({
  id: randomUUID(),
  vehicle,
  vehicle_id: vehicle.id,
  kind: vehicle.kind,
  prospect_id: null,
  owner_name: 'Conor Walsh',
  is_customer_visible: true,
  customer_name: 'Owen Daly',
  customer_phone: '+353850123456',
  ...buildPeriod(addMinutes(new Date(), startOffset), 60),
  state: 'booked',
  no_show: false,
  licence_checked: false,
  out_km: null,
  ...values,
});
