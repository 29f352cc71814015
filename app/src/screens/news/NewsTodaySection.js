import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout/Section';
import { NewsCard } from './NewsCard';

export const NewsTodaySection = ({ today }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { latest_news: newsItem, unread_news_count: unreadCount } = today;
  if (!newsItem) return null;

  const action = {
    label: unreadCount > 0 ? t('news.unreadCount', { count: unreadCount }) : t('common.seeAll'),
    onPress: () => navigation.navigate('NewsList'),
  };
  return (
    <Section title={t('news.latest')} action={action}>
      <NewsCard newsItem={newsItem} />
    </Section>
  );
};
