import { BookingDetailScreen } from '../../screens/fleet/booking/BookingDetailScreen';
import { BookingFormScreen } from '../../screens/fleet/bookingForm/BookingFormScreen';
import { CheckOutScreen } from '../../screens/fleet/checkOut/CheckOutScreen';
import { ReturnScreen } from '../../screens/fleet/checkOut/ReturnScreen';
import { InactiveVehicleListScreen } from '../../screens/fleet/list/InactiveVehicleListScreen';
import { VehicleDetailScreen } from '../../screens/fleet/vehicle/VehicleDetailScreen';
import { VehicleFormScreen } from '../../screens/fleet/vehicle/VehicleFormScreen';

export const FLEET_ROUTES = [
  { name: 'VehicleDetail', component: VehicleDetailScreen },
  { name: 'VehicleForm', component: VehicleFormScreen },
  { name: 'InactiveVehicleList', component: InactiveVehicleListScreen, keepsTabBar: true },
  { name: 'BookingDetail', component: BookingDetailScreen },
  { name: 'BookingForm', component: BookingFormScreen },
  { name: 'BookingCheckOut', component: CheckOutScreen },
  { name: 'BookingReturn', component: ReturnScreen },
];
