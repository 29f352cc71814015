import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { AppointmentList } from '../../components/activities/AppointmentList';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';

export const AgendaDayList = ({ dates, currentDate, itemsByDate, followUp }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDatePattern } = useFormatters();

  if (!dates.some((date) => itemsByDate[date])) {
    return (
      <EmptyState
        icon={CalendarDays}
        title={t('agenda.emptyTitle')}
        message={t('agenda.emptyMessage')}
        action={{
          icon: Search,
          label: t('prospects.findProspect'),
          onPress: () => navigation.navigate('ProspectSearch'),
        }}
      />
    );
  }

  return dates.map((date) => (
    <Column key={date} gap="sm">
      <Row justify="space-between">
        <AppText role="heading" variant="row" colour={date === currentDate ? 'accentText' : 'text'}>
          {joinDetails(
            date === currentDate && t('tabs.TodayTab'),
            formatDatePattern(date, 'EEEE d'),
          )}
        </AppText>
        {!itemsByDate[date] && <AppText colour="secondary">{t('agenda.free')}</AppText>}
      </Row>
      {itemsByDate[date] && <AppointmentList items={itemsByDate[date]} followUp={followUp} />}
    </Column>
  ));
};
