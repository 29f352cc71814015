import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { ActivityFormScreen } from '../../screens/activities/ActivityFormScreen';
import { AgendaScreen } from '../../screens/activities/AgendaScreen';
import { CalendarSettingsScreen } from '../../screens/calendar/CalendarSettingsScreen';
import { OutboxScreen } from '../../screens/outbox/OutboxScreen';
import { ProspectDetailScreen } from '../../screens/prospects/ProspectDetailScreen';
import { ProspectFormScreen } from '../../screens/prospects/ProspectFormScreen';
import { ProspectSearchScreen } from '../../screens/prospects/ProspectSearchScreen';
import { OverdueScreen } from '../../screens/today/OverdueScreen';

export const PROSPECT_ROUTES = [
  { name: 'ProspectDetail', component: ProspectDetailScreen },
  { name: 'ProspectForm', component: ProspectFormScreen },
  { name: 'ProspectSearch', component: ProspectSearchScreen, keepsTabBar: true },
  { name: 'OwnerPipeline', component: ProspectSearchScreen, keepsTabBar: true },
  { name: 'ActivityForm', component: ActivityFormScreen },
  { name: 'Overdue', component: OverdueScreen, keepsTabBar: true },
  {
    name: 'Agenda',
    component: AgendaScreen,
    keepsTabBar: true,
    menu: {
      group: 'sales',
      icon: CalendarDays,
      tone: 'info',
      titleKey: 'agenda.menuTitle',
      descriptionKey: 'agenda.menuDescription',
      permission: 'writeProspects',
    },
  },
  { name: 'Outbox', component: OutboxScreen, keepsTabBar: true },
  { name: 'CalendarSettings', component: CalendarSettingsScreen, keepsTabBar: true },
];
