import { useTranslation } from 'react-i18next';
import { AppointmentList } from '../../components/activities/AppointmentList';
import { AppText } from '../../components/common/AppText';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';

export const AgendaDayList = ({ dates, currentDate, itemsByDate, followUp }) => {
  const { t } = useTranslation();
  const { formatDatePattern } = useFormatters();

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
