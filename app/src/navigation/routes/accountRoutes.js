import Settings from 'lucide-react-native/icons/settings';
import { ChangePasswordScreen } from '../../screens/account/ChangePasswordScreen';
import { SettingsScreen } from '../../screens/account/SettingsScreen';

export const ACCOUNT_ROUTES = [
  {
    name: 'Settings',
    component: SettingsScreen,
    keepsTabBar: true,
    menu: {
      group: 'account',
      icon: Settings,
      tone: 'neutral',
      titleKey: 'settings.title',
      descriptionKey: 'settings.menuDescription',
      permission: 'useApp',
    },
  },
  { name: 'ChangePassword', component: ChangePasswordScreen },
];
