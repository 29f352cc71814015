import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { LinkButton } from '../../components/common/LinkButton';
import { Touchable } from '../../components/common/Touchable';
import { CardListSkeleton } from '../../components/feedback/CardListSkeleton';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { Section } from '../../components/layout/Section';
import { SyncMark } from '../../components/prospects/SyncMark';
import { TOUCH_TARGET_SIZE } from '../../constants/layout';
import { SPACING, SURFACE_COLOURS } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { buildTimeline } from './buildTimeline';

const COLLAPSED_EVENT_COUNT = 6;

const TimelineRow = ({ event, isLast }) => {
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatters();
  const Container = event.route ? Touchable : View;

  return (
    <Container style={styles.row} onPress={() => navigation.navigate(...event.route)}>
      <View style={styles.track}>
        <IconTile icon={event.icon} tone={event.tone} size={34} isRound />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, !isLast && styles.spacedText]}>
        <AppText variant="label">{event.title}</AppText>
        <AppText variant="caption" colour="secondary">
          {joinDetails(upperFirst(formatDayAndTime(event.time)), event.detail)}
        </AppText>
        <SyncMark syncState={event.syncState} />
      </View>
    </Container>
  );
};

export const TimelineSection = ({ query, isEditable }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // Until the history arrives, only what this device has yet to send is known to be complete.
  const events = buildTimeline(query.data, { isEditable }).filter(
    (event) => !query.isPartial || event.syncState,
  );
  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_EVENT_COUNT);

  return (
    <Section title={t('timeline.title')}>
      {visibleEvents.length > 0 && (
        <Card style={styles.card}>
          {visibleEvents.map((event, index) => (
            <TimelineRow
              key={event.key}
              event={event}
              isLast={index === visibleEvents.length - 1}
            />
          ))}
          {visibleEvents.length < events.length && (
            <LinkButton label={t('timeline.showEarlier')} onPress={() => setIsExpanded(true)} />
          )}
        </Card>
      )}
      {query.isPartial && (
        <QueryFallback query={query} skeleton={<CardListSkeleton cardCount={2} />} />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md, minHeight: TOUCH_TARGET_SIZE },
  track: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: SURFACE_COLOURS.light.divider },
  text: { flex: 1 },
  spacedText: { paddingBottom: SPACING.lg },
});
