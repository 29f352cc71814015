import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Trophy from 'lucide-react-native/icons/trophy';
import { MarkWonScreen } from '../../screens/pipeline/MarkWonScreen';
import { ReassignProspectsScreen } from '../../screens/pipeline/ReassignProspectsScreen';
import { SaleListScreen } from '../../screens/sales/SaleListScreen';
import { SaleScreen } from '../../screens/sales/SaleScreen';

export const PIPELINE_ROUTES = [
  { name: 'MarkWon', component: MarkWonScreen },
  { name: 'Sale', component: SaleScreen },
  {
    name: 'SaleList',
    component: SaleListScreen,
    keepsTabBar: true,
    menu: {
      group: 'sales',
      icon: Trophy,
      tone: 'success',
      titleKey: 'sales.title',
      descriptionKey: 'sales.menuDescription',
      permission: 'readProspects',
    },
  },
  {
    name: 'ReassignProspects',
    component: ReassignProspectsScreen,
    menu: {
      group: 'management',
      icon: ArrowRightLeft,
      tone: 'teal',
      titleKey: 'reassign.title',
      descriptionKey: 'reassign.menuDescription',
      permission: 'manageProspects',
    },
  },
];
