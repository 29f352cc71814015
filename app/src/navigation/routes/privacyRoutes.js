import UserX from 'lucide-react-native/icons/user-x';
import { AccountDeletionScreen } from '../../screens/privacy/AccountDeletionScreen';
import { DeletionRequestListScreen } from '../../screens/privacy/DeletionRequestListScreen';
import { DeletionRequestScreen } from '../../screens/privacy/DeletionRequestScreen';
import { ProspectDeletionScreen } from '../../screens/privacy/ProspectDeletionScreen';

export const PRIVACY_ROUTES = [
  { name: 'ProspectDeletion', component: ProspectDeletionScreen },
  { name: 'AccountDeletion', component: AccountDeletionScreen },
  { name: 'DeletionRequest', component: DeletionRequestScreen },
  {
    name: 'DeletionRequestList',
    component: DeletionRequestListScreen,
    keepsTabBar: true,
    menu: {
      group: 'administration',
      icon: UserX,
      tone: 'danger',
      titleKey: 'privacy.queueTitle',
      descriptionKey: 'privacy.menuDescription',
      permission: 'administer',
    },
  },
];
