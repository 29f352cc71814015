import Building2 from 'lucide-react-native/icons/building-2';
import Car from 'lucide-react-native/icons/car';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import { AdminTodayScreen } from '../screens/administration/AdminTodayScreen';
import { OrganisationListScreen } from '../screens/administration/OrganisationListScreen';
import { UserListScreen } from '../screens/administration/UserListScreen';
import { FleetListScreen } from '../screens/fleet/FleetListScreen';
import { DirectorTodayScreen } from '../screens/management/DirectorTodayScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { ProspectListScreen } from '../screens/prospects/ProspectListScreen';
import { StockListScreen } from '../screens/stock/StockListScreen';
import { TodayScreen } from '../screens/today/TodayScreen';

const TODAY_SCREEN_BY_ROLE = { director: DirectorTodayScreen, admin: AdminTodayScreen };

// A tab that `isList` keeps its first screen beside the others in a split window.
const SALES_TABS = [
  { name: 'ProspectsTab', icon: Users, RootScreen: ProspectListScreen, isList: true },
  { name: 'StockTab', icon: Car, RootScreen: StockListScreen, isList: true },
  { name: 'FleetTab', icon: KeyRound, RootScreen: FleetListScreen, isList: true },
];

const ADMINISTRATION_TABS = [
  { name: 'UsersTab', icon: Users, RootScreen: UserListScreen, isList: true },
  { name: 'NetworkTab', icon: Building2, RootScreen: OrganisationListScreen, isList: true },
];

export const listTabs = (role) => [
  { name: 'TodayTab', icon: Sun, RootScreen: TODAY_SCREEN_BY_ROLE[role] ?? TodayScreen },
  ...(role === 'admin' ? ADMINISTRATION_TABS : SALES_TABS),
  { name: 'MoreTab', icon: LayoutGrid, RootScreen: MoreScreen, isList: true },
];
