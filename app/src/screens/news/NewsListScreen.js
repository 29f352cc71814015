import { NEWS_KINDS } from '@showlane/domain/news/newsSchemas';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterPills } from '../../components/common/FilterPills';
import { RoundButton } from '../../components/common/RoundButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { usePermission } from '../../contexts/AuthContext';
import { useNewsList } from '../../hooks/useNews';
import { translateOptions } from '../../utils/translateOptions';
import { KIND_APPEARANCE } from './newsAppearance';
import { NewsCard } from './NewsCard';

export const NewsListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const canWrite = usePermission('writeNews');
  const [kind, setKind] = useState(null);
  const query = useNewsList(kind);
  // The unfiltered list supplies the count, so that it stays while another kind loads.
  const unreadCount = useNewsList(null).data?.pages[0].unread_count;

  const writeAction = canWrite && {
    icon: Plus,
    label: t('news.write'),
    onPress: () => navigation.navigate('NewsForm', { kind }),
  };
  const kindOptions = [
    { value: null, label: t('common.all') },
    ...translateOptions(NEWS_KINDS, 'news.kinds'),
  ];

  return (
    <Screen
      title={t('news.title')}
      subtitle={unreadCount > 0 && t('news.unreadCount', { count: unreadCount })}
      actions={writeAction && <RoundButton variant="accent" {...writeAction} />}
      hero={
        <FilterPills
          label={t('news.fields.kind')}
          options={kindOptions}
          value={kind}
          onChange={setKind}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={(newsItem) => <NewsCard newsItem={newsItem} />}
        emptyState={
          <EmptyState
            icon={KIND_APPEARANCE[kind ?? 'news'].icon}
            title={t(`news.empty.${kind ?? 'all'}`)}
            message={t('news.emptyMessage')}
            action={writeAction}
          />
        }
      />
    </Screen>
  );
};
