import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { RADIUS, TYPE } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { extractExcerpt } from './markdown';
import { KIND_APPEARANCE } from './newsAppearance';

const UNREAD_DOT_SIZE = 10;

export const NewsCard = ({ newsItem }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accent } = useColours();
  const { formatShortDate } = useFormatters();
  const excerpt = useMemo(() => extractExcerpt(newsItem.body_start), [newsItem.body_start]);
  const details = joinDetails(
    t(`news.kinds.${newsItem.kind}`),
    newsItem.org_name,
    formatShortDate(newsItem.published_at),
  );

  return (
    <Card
      onPress={() => navigation.navigate('NewsDetail', { newsId: newsItem.id })}
      style={styles.card}
    >
      <Row align="flex-start">
        <IconTile {...KIND_APPEARANCE[newsItem.kind]} />
        <Column gap="xs" flex={1}>
          <AppText variant="row" numberOfLines={2}>
            {newsItem.title}
          </AppText>
          <AppText colour="secondary" numberOfLines={2}>
            {excerpt}
          </AppText>
          <AppText variant="caption" colour="secondary">
            {details}
          </AppText>
        </Column>
        {!newsItem.is_read && (
          <View
            role="img"
            aria-label={t('news.unread')}
            style={[styles.unreadDot, { backgroundColor: accent }]}
          />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  unreadDot: {
    width: UNREAD_DOT_SIZE,
    height: UNREAD_DOT_SIZE,
    marginTop: (TYPE.row.lineHeight - UNREAD_DOT_SIZE) / 2,
    borderRadius: RADIUS.full,
  },
});
