import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderSignedInApp } from '../support/renderApp';
import { startFakeApi } from '../support/startFakeApi';
import { buildBooking, buildVehicle } from './fleetRecords';

export const OUT_VALUES = {
  state: 'out',
  licence_checked: true,
  out_km: 5000,
  fuel_out: 75,
  checked_out_at: new Date(),
};
export const ENDED_VALUES = { startOffset: -90 };

/** Starts a fake API that has one vehicle with one booking, and accepts every write to them. */
export async function startFleetApi(bookingValues, vehicleValues) {
  const fakeApi = await startFakeApi();
  const vehicle = buildVehicle(vehicleValues);
  const booking = buildBooking(vehicle, bookingValues);
  const bookingField = booking.state === 'out' ? 'current_booking' : 'next_booking';
  const scheduledVehicle = { ...vehicle, [bookingField]: booking, ...vehicleValues };
  fakeApi.setHandler('GET /vehicles', () => ({ items: [scheduledVehicle], next_cursor: null }));
  fakeApi.setHandler('GET /vehicles/:id', () => scheduledVehicle);
  fakeApi.setHandler('PATCH /vehicles/:id', () => scheduledVehicle);
  fakeApi.setHandler('GET /bookings', () => ({ items: [booking], next_cursor: null }));
  fakeApi.setHandler('GET /bookings/:id', () => booking);
  fakeApi.setHandler('PATCH /bookings/:id', () => booking);
  fakeApi.setHandler('POST /bookings/:id/:action', () => booking);
  return { ...fakeApi, booking };
}

export async function openVehicle(fakeApi, options) {
  const services = await renderSignedInApp(fakeApi, options);
  await pressControl('tab', 'Fleet');
  await pressButton(/^Terra/);
  await screen.findByText('Upcoming bookings');
  return services;
}

export async function openBooking(fakeApi, options) {
  await openVehicle(fakeApi, options);
  await pressButton(/^(Owen Daly|Conor Walsh)/);
  await screen.findByText('Customer and car');
}

export const getRequestBody = (fakeApi, route) => fakeApi.listRequests(route)[0].body;
