import Palette from 'lucide-react-native/icons/palette';
import { ConfiguratorScreen } from '../../screens/configurator/ConfiguratorScreen';
import { ModelComparisonScreen } from '../../screens/configurator/ModelComparisonScreen';
import { ModelPickerScreen } from '../../screens/configurator/ModelPickerScreen';
import { QuoteReviewScreen } from '../../screens/quotes/QuoteReviewScreen';
import { QuoteScreen } from '../../screens/quotes/QuoteScreen';

export const QUOTE_ROUTES = [
  {
    name: 'ModelPicker',
    component: ModelPickerScreen,
    isFullWindow: true,
    menu: {
      group: 'sales',
      icon: Palette,
      tone: 'warning',
      titleKey: 'configurator.menuTitle',
      descriptionKey: 'configurator.menuDescription',
      permission: 'writeProspects',
    },
  },
  { name: 'ModelComparison', component: ModelComparisonScreen, isFullWindow: true },
  { name: 'Configurator', component: ConfiguratorScreen, isFullWindow: true },
  { name: 'QuoteReview', component: QuoteReviewScreen, isFullWindow: true },
  { name: 'Quote', component: QuoteScreen, isFullWindow: true },
];
