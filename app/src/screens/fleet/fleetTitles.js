import { i18n } from '../../locales/i18n';
import { getCustomerName } from '../../utils/getCustomerName';
import { getUserName } from '../../utils/getUserName';
import { joinDetails } from '../../utils/joinDetails';

/** The customer's name or, on a colleague's booking, the colleague's. */
export const getBookingTitle = (booking) =>
  booking.is_customer_visible
    ? getCustomerName(booking.customer_name)
    : i18n.t('fleet.colleagueCustomer', { name: getUserName(booking.owner_name) });

export const getVehicleTitle = (vehicle) => joinDetails(vehicle.model_name, vehicle.plate);
