import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ActionBar } from '../../components/layout/ActionBar';
import { Column } from '../../components/layout/Column';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { READABLE_WIDTH } from '../../constants/layout';
import { SPACING } from '../../constants/theme';
import { usePermission } from '../../contexts/AuthContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useMarkNewsItemRead, useNewsItem } from '../../hooks/useNews';
import { getQueryRecord } from '../../utils/getQueryRecord';
import { joinDetails } from '../../utils/joinDetails';
import { ArticleSkeleton } from './ArticleSkeleton';
import { MarkdownBody } from './MarkdownBody';
import { NewsItemMenu } from './NewsItemMenu';
import { useOpenLink } from './useOpenLink';

const NewsHeadline = ({ newsItem }) => {
  const { t } = useTranslation();
  const { formatLongDate, formatShortDate } = useFormatters();
  return (
    <Column gap="sm" style={styles.headline}>
      <AppText role="heading" variant="figure">
        {newsItem.title}
      </AppText>
      <AppText colour="secondary">
        {joinDetails(
          newsItem.org_name,
          formatLongDate(newsItem.published_at),
          newsItem.edited_at && t('news.edited', { date: formatShortDate(newsItem.edited_at) }),
        )}
      </AppText>
    </Column>
  );
};

export const NewsDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const canWrite = usePermission('writeNews');
  const query = useNewsItem(route.params.newsId);
  const newsItem = getQueryRecord(query);
  useMarkNewsItemRead(newsItem);

  const footer = newsItem?.material_url && (
    <ActionBar>
      <AppButton
        icon={ExternalLink}
        label={t('news.openMaterial')}
        onPress={() => openLink(newsItem.material_url)}
      />
    </ActionBar>
  );

  return (
    <ScrollScreen
      title={t(`news.kinds.${newsItem?.kind ?? 'news'}`)}
      actions={canWrite && newsItem?.is_within_organisation && <NewsItemMenu newsItem={newsItem} />}
      hero={newsItem && <NewsHeadline newsItem={newsItem} />}
      footer={footer}
      onRefresh={query.refetch}
      isNarrow
    >
      <QueryContent query={query} skeleton={<ArticleSkeleton />}>
        {({ body }) => <MarkdownBody markdown={body} />}
      </QueryContent>
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  // Lines up with the narrow text below it.
  headline: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: READABLE_WIDTH - 2 * SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
