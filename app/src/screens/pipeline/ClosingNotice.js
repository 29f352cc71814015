import { isOpenItem, isTestDrive } from '@showlane/domain/activities/agendaItemState';
import filter from 'lodash/filter';
import partition from 'lodash/partition';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { Notice } from '../../components/feedback/Notice';
import { useUpcomingProspectBookings } from '../../hooks/useBookings';
import { describeCancellations } from './describeCancellations';

/** Says what closing `prospect` will cancel. A reservation of `soldCarId` becomes its sale. */
export const ClosingNotice = ({ prospect, soldCarId }) => {
  const [testDrives, followUps] = partition(prospect.agenda_items.filter(isOpenItem), isTestDrive);
  // Closing keeps a test drive whose car is out, and only its booking has that state.
  const { data: bookings } = useUpcomingProspectBookings(prospect.id, {
    isEnabled: testDrives.length > 0,
  });
  const message = describeCancellations('closing.willCancel', {
    follow_up_count: followUps.length,
    test_drive_count: filter(bookings, { kind: 'test_drive', state: 'booked' }).length,
    reservation_count: prospect.reserved_cars.filter(({ id }) => id !== soldCarId).length,
  });
  return message ? <Notice icon={CalendarX} message={message} /> : null;
};
