import sum from 'lodash/sum';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { Skeleton } from '../../components/feedback/Skeleton';
import { SkeletonBlock } from '../../components/feedback/SkeletonBlock';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { useColours } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinDetails } from '../../utils/joinDetails';
import { ProportionBar } from './ProportionBar';
import { useFormatCount } from './useFormatCount';

const EXCLUSION_FIELDS = ['no_consent_count', 'no_address_count', 'shared_address_count'];

const RecipientCounts = ({ counts, isStale }) => {
  const { t } = useTranslation();
  const formatCount = useFormatCount();
  const { secondary } = useColours();
  const headline = formatCount('campaigns.recipientCount', counts.recipient_count);
  const totalCount = sum(Object.values(counts));
  const exclusions = EXCLUSION_FIELDS.filter((field) => counts[field] > 0).map((field) =>
    formatCount(`campaigns.exclusions.${field}`, counts[field]),
  );
  const noExclusionsKey = totalCount === 0 ? 'campaigns.nobodyMatches' : 'campaigns.nobodyLeftOut';
  useAnnouncement(headline);

  return (
    <Column gap="sm">
      <Row gap="xs" justify="space-between" style={styles.headline}>
        <AppText variant="figure" colour={isStale ? 'secondary' : 'text'}>
          {headline}
        </AppText>
        {isStale && <ActivityIndicator color={secondary} aria-label={t('common.loading')} />}
        {!isStale && exclusions.length > 0 && (
          <AppText variant="captionStrong" colour="secondary">
            {formatCount('campaigns.leftOutCount', totalCount - counts.recipient_count)}
          </AppText>
        )}
      </Row>
      <ProportionBar
        totalCount={totalCount}
        parts={[{ count: counts.recipient_count, colour: 'accent' }]}
      />
      <AppText variant="caption" colour="secondary">
        {exclusions.length > 0 ? joinDetails(...exclusions) : t(noExclusionsKey)}
      </AppText>
    </Column>
  );
};

/** The live result of useRecipientCounts. */
export const RecipientCountCard = ({ query }) => {
  const { t } = useTranslation();

  if (query.isPaused || query.isError) {
    return (
      <EmptyCard
        icon={Users}
        message={t(query.isPaused ? 'campaigns.countOffline' : 'campaigns.countFailed')}
        action={
          query.isPaused ? null : { label: t('common.tryAgain'), onPress: () => query.refetch() }
        }
      />
    );
  }
  return (
    <Card>
      {query.data ? (
        <RecipientCounts counts={query.data} isStale={query.isPlaceholderData} />
      ) : (
        <Skeleton>
          <SkeletonBlock width="50%" height={26} />
          <SkeletonBlock height={6} />
          <SkeletonBlock width="75%" />
        </Skeleton>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ headline: { flexWrap: 'wrap' } });
