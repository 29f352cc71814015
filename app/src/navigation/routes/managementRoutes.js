import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flag from 'lucide-react-native/icons/flag';
import { FlagDetailScreen } from '../../screens/management/flags/FlagDetailScreen';
import { FlagFormScreen } from '../../screens/management/flags/FlagFormScreen';
import { FlagListScreen } from '../../screens/management/flags/FlagListScreen';
import { MeetingDetailScreen } from '../../screens/management/meetings/MeetingDetailScreen';
import { MeetingListScreen } from '../../screens/management/meetings/MeetingListScreen';
import { MeetingScreen } from '../../screens/management/meetings/MeetingScreen';
import { TeamMemberDayScreen } from '../../screens/management/team/TeamMemberDayScreen';

export const MANAGEMENT_ROUTES = [
  {
    name: 'Meeting',
    component: MeetingScreen,
    menu: {
      group: 'management',
      icon: ClipboardList,
      tone: 'info',
      titleKey: 'meetings.title',
      descriptionKey: 'meetings.description',
      permission: 'manageMeetings',
    },
  },
  { name: 'MeetingList', component: MeetingListScreen },
  { name: 'MeetingDetail', component: MeetingDetailScreen },
  {
    name: 'FlagList',
    component: FlagListScreen,
    keepsTabBar: true,
    menu: {
      group: 'management',
      icon: Flag,
      tone: 'warning',
      titleKey: 'flags.title',
      descriptionKey: 'flags.description',
      permission: 'readReports',
    },
  },
  { name: 'FlagDetail', component: FlagDetailScreen },
  { name: 'FlagForm', component: FlagFormScreen },
  { name: 'TeamMemberDay', component: TeamMemberDayScreen },
];
