import { addDaysToDate } from '@showlane/domain/common/dates';
import { daysInWeek } from 'date-fns/constants';
import times from 'lodash/times';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { LinkButton } from '../../components/common/LinkButton';
import { RoundButton } from '../../components/common/RoundButton';
import { DashboardSkeleton } from '../../components/feedback/DashboardSkeleton';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Row } from '../../components/layout/Row';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useWeekAgenda } from '../../hooks/useAgenda';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useFollowUp } from '../../hooks/useFollowUp';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { AgendaDayList } from './AgendaDayList';
import { AgendaGrid } from './AgendaGrid';

/** Seven days at a time, starting today. */
export const AgendaScreen = () => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { formatShortDate } = useFormatters();
  const followUp = useFollowUp();
  const currentDate = useCurrentDate();
  const [weekOffset, setWeekOffset] = useState(0);
  const dates = times(daysInWeek, (index) =>
    addDaysToDate(currentDate, weekOffset * daysInWeek + index),
  );
  const query = useWeekAgenda({ from: dates[0], to: dates.at(-1) });
  const isIncomplete = query.data && !query.isFetching && query.lastLoadedDate < dates.at(-1);
  const Week = isWide ? AgendaGrid : AgendaDayList;

  const renderWeek = (itemsByDate) => (
    <Week dates={dates} currentDate={currentDate} itemsByDate={itemsByDate} followUp={followUp} />
  );

  const weekSwitcher = (
    <Row justify="space-between">
      <RoundButton
        icon={ChevronLeft}
        label={t('agenda.previousWeek')}
        onPress={() => setWeekOffset(weekOffset - 1)}
      />
      <AppText variant="section">{`${formatShortDate(dates[0])} – ${formatShortDate(dates.at(-1))}`}</AppText>
      <RoundButton
        icon={ChevronRight}
        label={t('agenda.nextWeek')}
        onPress={() => setWeekOffset(weekOffset + 1)}
      />
    </Row>
  );

  return (
    <ScrollScreen
      title={t('agenda.title')}
      actions={
        weekOffset !== 0 && (
          <LinkButton label={t('tabs.TodayTab')} onPress={() => setWeekOffset(0)} />
        )
      }
      hero={weekSwitcher}
      onRefresh={query.refetch}
    >
      {isIncomplete && (
        <Notice message={t('agenda.incomplete', { date: formatShortDate(query.lastLoadedDate) })} />
      )}
      <QueryContent
        query={query}
        skeleton={isWide ? <Skeleton>{renderWeek({})}</Skeleton> : <DashboardSkeleton />}
      >
        {renderWeek}
      </QueryContent>
      {followUp.followUpSheet}
    </ScrollScreen>
  );
};
