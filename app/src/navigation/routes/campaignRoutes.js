import Megaphone from 'lucide-react-native/icons/megaphone';
import { CampaignDetailScreen } from '../../screens/campaigns/CampaignDetailScreen';
import { CampaignFormScreen } from '../../screens/campaigns/CampaignFormScreen';
import { CampaignListScreen } from '../../screens/campaigns/CampaignListScreen';

export const CAMPAIGN_ROUTES = [
  {
    name: 'CampaignList',
    component: CampaignListScreen,
    keepsTabBar: true,
    menu: {
      group: 'communication',
      icon: Megaphone,
      tone: 'violet',
      titleKey: 'campaigns.title',
      descriptionKey: 'campaigns.menuDescription',
      permission: 'manageCampaigns',
    },
  },
  { name: 'CampaignDetail', component: CampaignDetailScreen },
  { name: 'CampaignForm', component: CampaignFormScreen },
];
