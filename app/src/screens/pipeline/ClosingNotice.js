import { isOpenItem, isTestDrive } from '@showlane/domain/activities/agendaItemState';
import partition from 'lodash/partition';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { Notice } from '../../components/feedback/Notice';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { describeCancellations } from './describeCancellations';

/** Says what closing `prospect` will cancel. A reservation of `soldCarId` becomes its sale. */
export const ClosingNotice = ({ prospect, soldCarId }) => {
  const currentTime = useCurrentTime();
  const [testDrives, followUps] = partition(prospect.agenda_items.filter(isOpenItem), isTestDrive);
  const message = describeCancellations('closing.willCancel', {
    follow_up_count: followUps.length,
    test_drive_count: testDrives.filter((item) => new Date(item.due_at) > currentTime).length,
    reservation_count: prospect.reserved_cars.filter(({ id }) => id !== soldCarId).length,
  });
  return message ? <Notice icon={CalendarX} message={message} /> : null;
};
