import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { joinDetails } from '../../../utils/joinDetails';
import { CallCustomerButton } from '../CallCustomerButton';
import { getBookingTitle } from '../fleetTitles';
import { useFleetFormatters } from '../useFleetFormatters';

/** A booking's customer and car, each linked to its own screen. */
export const BookingParties = ({ booking, isOverdue }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMileage, formatPhone } = useFleetFormatters();
  const { vehicle, prospect_id: prospectId, customer_phone: phone } = booking;
  const title = getBookingTitle(booking);

  return (
    <Section title={t('fleet.booking.parties')}>
      <RowGroup>
        {booking.is_customer_visible ? (
          <ListRow
            title={title}
            subtitle={phone && formatPhone(phone)}
            leading={<Avatar name={title} tone="violet" />}
            trailingControl={
              <CallCustomerButton booking={booking} variant={isOverdue ? 'accent' : 'plain'} />
            }
            hasChevron={Boolean(prospectId) && !phone}
            onPress={prospectId && (() => navigation.push('ProspectDetail', { prospectId }))}
          />
        ) : (
          <ListRow
            title={title}
            subtitle={t('fleet.booking.hiddenCustomer')}
            leading={<IconTile icon={Lock} isRound />}
          />
        )}
        <ListRow
          title={vehicle.model_name}
          subtitle={joinDetails(vehicle.plate, formatMileage(vehicle.mileage_km))}
          leading={<IconTile icon={KeyRound} isRound />}
          hasChevron
          onPress={() => navigation.push('VehicleDetail', { vehicleId: vehicle.id })}
        />
      </RowGroup>
    </Section>
  );
};
