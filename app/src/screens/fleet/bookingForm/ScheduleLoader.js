import { useNavigation } from '@react-navigation/native';
import {
  buildPeriod,
  findNextFreePeriod,
  getDurationMinutes,
  suggestBookingPeriod,
} from '@showlane/domain/fleet/bookingPeriods';
import { findOverlappingBooking } from '@showlane/domain/fleet/bookingRules';
import { isVehicleBookable } from '@showlane/domain/fleet/fleetStatus';
import { isAfter } from 'date-fns/isAfter';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { useFormatters } from '../../../hooks/useFormatters';
import { useVehicleSchedule } from '../../../hooks/useVehicles';
import { NoVehiclesState } from '../NoVehiclesState';
import { BookingForm } from './BookingForm';

function getInitialPeriod({ booking, kind, date, timeZone }) {
  const now = new Date();
  if (booking && isAfter(booking.end, now)) return pick(booking, 'start', 'end');

  const suggestion = suggestBookingPeriod({ kind, now, timeZone, date });
  return booking ? buildPeriod(suggestion.start, getDurationMinutes(booking)) : suggestion;
}

/** Prefers, in this order: the requested car, a bookable one, the prospect's model, a free one. */
const sortVehicles = (vehicles, { vehicleId, prospect, period }) =>
  sortBy(vehicles, [
    (vehicle) => vehicle.id !== vehicleId,
    (vehicle) => !isVehicleBookable(vehicle),
    (vehicle) => vehicle.model_id !== prospect?.model_interest_id,
    (vehicle) => Boolean(findOverlappingBooking(vehicle.bookings, period)),
  ]);

/** Mounts BookingForm on the most fitting car, at a time when that car is free. */
export const ScheduleLoader = ({ title, kind, booking, prospect, vehicleId, date }) => {
  const navigation = useNavigation();
  const { timeZone } = useFormatters();
  const [period] = useState(() => getInitialPeriod({ booking, kind, date, timeZone }));
  const query = useVehicleSchedule(period);
  const vehicles = sortVehicles(
    query.data?.filter((vehicle) => vehicle.kind === kind),
    { vehicleId, prospect, period },
  );

  if (vehicles.length === 0) {
    return (
      <ScrollScreen title={title} dismiss="close" offlineBehaviour="blocked" isNarrow>
        <QueryContent query={query} skeleton={<CardListSkeleton leading="vehicle" />}>
          {() => (
            <NoVehiclesState
              kind={kind}
              onAddVehicle={() => navigation.replace('VehicleForm', { kind })}
            />
          )}
        </QueryContent>
      </ScrollScreen>
    );
  }

  const initialSlot = {
    vehicle_id: vehicles[0].id,
    ...findNextFreePeriod(vehicles[0].bookings, { id: booking?.id, ...period }),
  };
  return (
    <BookingForm
      title={title}
      kind={kind}
      booking={booking}
      prospect={prospect}
      vehicles={vehicles}
      initialSlot={initialSlot}
    />
  );
};
