import {
  buildBookingBody,
  buildFuturePeriod,
  CHECK_OUT_VALUES,
} from '../../support/fleetFactories.js';
import { getRelativeDate } from '../../support/managementFactories.js';
import { buildCarDetails } from '../../support/stockFactories.js';

const CAR_DETAILS = buildCarDetails();

export const buildProspectExamples = ({ owner, manager, prospect, buyer, quote, activity }) => ({
  'GET /today': {},
  'GET /agenda': { query: { from: getRelativeDate(0), to: getRelativeDate(7) } },
  'GET /calendar-items': {},
  'GET /competitors': {},
  'GET /prospects': [
    {},
    { query: { owner_id: owner.id } },
    { query: { search_text: prospect.name } },
  ],
  'POST /prospects': { body: { name: 'Priya Raman', owner_id: owner.id } },
  'POST /prospects/duplicate-check': { body: { email: prospect.email } },
  'POST /prospects/reassign': { body: { prospect_ids: [prospect.id], owner_id: manager.id } },
  'GET /prospects/:id': { id: prospect.id },
  'PATCH /prospects/:id': [
    { id: prospect.id, body: { name: 'Edited' } },
    { id: prospect.id, body: { name: 'Edited', previous_values: { name: 'Stale' } } },
  ],
  'GET /prospects/:id/deletion-preview': { id: prospect.id },
  'POST /prospects/:id/close-as-duplicate': {
    id: prospect.id,
    body: { duplicate_of_id: buyer.id },
  },
  'POST /prospects/:id/mark-lost': { id: prospect.id, body: { lost_reason: 'price' } },
  'POST /prospects/:id/reopen': { id: buyer.id },
  'GET /activities': [{}, { query: { prospect_id: prospect.id } }],
  'POST /activities': {
    body: { prospect_id: prospect.id, type: 'call', due_at: '2099-01-15T09:00:00Z' },
  },
  'GET /activities/:id': { id: activity.id },
  'PATCH /activities/:id': { id: activity.id, body: { note: 'Edited' } },
  'GET /quotes': [{}, { query: { prospect_id: prospect.id } }],
  'GET /quotes/:id': { id: quote.id },
  'GET /quotes/:id/pdf': { id: quote.id },
});

export const buildDealExamples = ({ prospect, buyer, model, usedCar, quote, sale }) => ({
  'GET /catalogue': {},
  'GET /fleet-customers': {},
  'POST /quotes': [
    { body: { prospect_id: prospect.id, used_car_id: usedCar.id } },
    { body: { prospect_id: prospect.id, model_id: model.id, supersedes_id: quote.id } },
  ],
  'POST /prospects/:id/mark-won': [
    { id: prospect.id, body: { quote_id: quote.id } },
    { id: prospect.id, body: { used_car_id: usedCar.id, amount: '9000' } },
  ],
  'GET /sales': [{}, { query: { prospect_id: buyer.id } }],
  'GET /sales/:id': { id: sale.id },
  'PATCH /sales/:id': { id: sale.id, body: { registered_at: getRelativeDate(0) } },
});

export const buildStockExamples = ({ prospect, usedCar, tradeIn, reservedCar, soldCar }) => ({
  'GET /used-cars': {},
  'POST /used-cars': { body: { ...CAR_DETAILS, trade_in_prospect_id: prospect.id } },
  'GET /used-cars/:id': [usedCar, tradeIn, reservedCar, soldCar].map(({ id }) => ({ id })),
  'PATCH /used-cars/:id': [
    { id: tradeIn.id, body: { mileage_km: 70_000 } },
    { id: tradeIn.id, body: { trade_in_prospect_id: prospect.id } },
  ],
  'POST /used-cars/:id/reserve': [usedCar, reservedCar].map(({ id }) => ({
    id,
    body: { prospect_id: prospect.id },
  })),
  'POST /used-cars/:id/release': { id: reservedCar.id },
  'POST /used-cars/:id/restock': {
    id: soldCar.id,
    body: { ...CAR_DETAILS, vin: soldCar.vin, trade_in_prospect_id: prospect.id },
  },
});

export const buildFleetExamples = ({
  model,
  prospect,
  vehicle,
  bookedVehicle,
  booking,
  checkedOutBooking,
}) => ({
  'GET /vehicles': {},
  'POST /vehicles': {
    body: { kind: 'courtesy', model_id: model.id, plate: '272-G-1', mileage_km: 10 },
  },
  'GET /vehicles/:id': { id: bookedVehicle.id },
  'PATCH /vehicles/:id': { id: vehicle.id, body: { mileage_km: 6000 } },
  'GET /bookings': [
    {},
    { query: { vehicle_id: bookedVehicle.id } },
    { query: { prospect_id: prospect.id } },
  ],
  'POST /bookings': { body: buildBookingBody(vehicle, { prospect_id: prospect.id }) },
  'GET /bookings/:id': [{ id: booking.id }, { id: checkedOutBooking.id }],
  'PATCH /bookings/:id': {
    id: booking.id,
    body: { vehicle_id: vehicle.id, ...buildFuturePeriod('14:00', '15:00') },
  },
  'POST /bookings/:id/cancel': { id: booking.id },
  'POST /bookings/:id/check-out': { id: booking.id, body: CHECK_OUT_VALUES },
  'POST /bookings/:id/return': { id: checkedOutBooking.id, body: { in_km: 5040, fuel_in: 50 } },
});
