import { isOpenBooking } from '@showlane/domain/fleet/bookingRules';
import Lock from 'lucide-react-native/icons/lock';
import { Avatar } from '../../components/common/Avatar';
import { IconTile } from '../../components/common/IconTile';
import { getBookingTitle } from './fleetTitles';

/** The customer's initials or, on a colleague's booking, a lock. */
export const BookingAvatar = ({ booking }) =>
  booking.is_customer_visible ? (
    <Avatar name={getBookingTitle(booking)} tone={isOpenBooking(booking) ? 'violet' : 'neutral'} />
  ) : (
    <IconTile icon={Lock} isRound />
  );
