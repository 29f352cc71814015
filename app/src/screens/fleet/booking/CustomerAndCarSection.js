import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowSection } from '../../../components/layout/RowSection';
import { joinDetails } from '../../../utils/joinDetails';
import { BookingAvatar } from '../BookingAvatar';
import { CallCustomerButton } from '../CallCustomerButton';
import { getBookingTitle } from '../fleetTitles';
import { useFleetFormatters } from '../useFleetFormatters';

/** A booking's customer and car, each linked to its own screen. */
export const CustomerAndCarSection = ({ booking, isOverdue }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMileage, formatPhone } = useFleetFormatters();
  const { vehicle, prospect_id: prospectId, customer_phone: phone } = booking;

  return (
    <RowSection title={t('fleet.booking.parties')}>
      <ListRow
        title={getBookingTitle(booking)}
        subtitle={
          booking.is_customer_visible
            ? phone && formatPhone(phone)
            : t('fleet.booking.hiddenCustomer')
        }
        leading={<BookingAvatar booking={booking} />}
        trailingControl={
          <CallCustomerButton booking={booking} variant={isOverdue ? 'accent' : 'plain'} />
        }
        hasChevron={Boolean(prospectId) && !phone}
        onPress={prospectId && (() => navigation.push('ProspectDetail', { prospectId }))}
      />
      <ListRow
        title={vehicle.model_name}
        subtitle={joinDetails(vehicle.plate, formatMileage(vehicle.mileage_km))}
        leading={<IconTile icon={KeyRound} isRound />}
        hasChevron
        onPress={() => navigation.push('VehicleDetail', { vehicleId: vehicle.id })}
      />
    </RowSection>
  );
};
