import Newspaper from 'lucide-react-native/icons/newspaper';
import { NewsDetailScreen } from '../../screens/news/NewsDetailScreen';
import { NewsFormScreen } from '../../screens/news/NewsFormScreen';
import { NewsListScreen } from '../../screens/news/NewsListScreen';

export const NEWS_ROUTES = [
  {
    name: 'NewsList',
    component: NewsListScreen,
    keepsTabBar: true,
    menu: {
      group: 'communication',
      icon: Newspaper,
      tone: 'info',
      titleKey: 'news.title',
      descriptionKey: 'news.menuDescription',
      permission: 'useApp',
    },
  },
  { name: 'NewsDetail', component: NewsDetailScreen },
  { name: 'NewsForm', component: NewsFormScreen },
];
