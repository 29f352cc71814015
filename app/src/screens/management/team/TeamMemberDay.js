import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { AgendaRow } from '../../../components/activities/AgendaRow';
import { Avatar } from '../../../components/common/Avatar';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowSection } from '../../../components/layout/RowSection';
import { TwoColumns } from '../../../components/layout/TwoColumns';
import { ACTIVITY_APPEARANCE } from '../../../constants/prospectAppearance';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { getCustomerName } from '../../../utils/getCustomerName';
import { joinDetails } from '../../../utils/joinDetails';

/**
 * A colleague's appointments, overdue follow-ups and new leads, each opening its prospect.
 * The section that `countName` counts comes first.
 */
export const TeamMemberDay = ({ day, countName = 'appointment_count', onOpenProspect }) => {
  const { t } = useTranslation();
  const { formatDuration, formatElapsedTime, getDayOffset } = useFormatters();
  const currentTime = useCurrentTime();
  const appointments = day.agenda_items.filter((item) => getDayOffset(item.due_at) === 0);
  const overdueItems = day.agenda_items.filter((item) => getDayOffset(item.due_at) < 0);

  const getItemProps = (item, detail) => ({
    title: getCustomerName(item.prospect_name),
    subtitle: joinDetails(t(`activityTypes.${item.type}`), detail),
    onPress: () => onOpenProspect(item.prospect_id),
  });

  const renderAppointment = (item) => (
    <AgendaRow
      key={item.id}
      item={item}
      timeCaption={formatDuration(item.duration_minutes)}
      trailing={null}
      {...getItemProps(item, item.note)}
    />
  );

  const renderOverdueItem = (item) => (
    <ListRow
      key={item.id}
      leading={<IconTile {...ACTIVITY_APPEARANCE[item.type]} />}
      subtitleColour="danger"
      hasChevron
      {...getItemProps(item, t('activities.daysLate', { count: -getDayOffset(item.due_at) }))}
    />
  );

  const renderLead = (lead) => (
    <ListRow
      key={lead.id}
      title={lead.name}
      subtitle={t('today.leadWaiting', {
        lead: t(`today.leadKinds.${lead.source}`),
        duration: formatElapsedTime(differenceInMinutes(currentTime, lead.created_at)),
      })}
      subtitleColour="info"
      leading={<Avatar name={lead.name} tone="info" />}
      hasChevron
      onPress={() => onOpenProspect(lead.id)}
    />
  );

  const { [countName]: firstSection, ...otherSections } = {
    appointment_count: (
      <RowSection
        key="appointments"
        title={t('today.appointments')}
        emptyState={{ icon: Calendar, message: t('management.noAppointments') }}
      >
        {appointments.map(renderAppointment)}
      </RowSection>
    ),
    overdue_count: (
      <RowSection
        key="overdue"
        title={t('today.overdueFollowUps')}
        emptyState={{ icon: Check, tone: 'success', message: t('management.noOverdue') }}
      >
        {overdueItems.map(renderOverdueItem)}
        {day.omitted_overdue_count > 0 && (
          <ListRow
            title={t('management.olderOverdue', { count: day.omitted_overdue_count })}
            titleColour="secondary"
          />
        )}
      </RowSection>
    ),
    uncontacted_count: (
      <RowSection
        key="leads"
        title={t('management.newLeads')}
        emptyState={{ icon: Check, tone: 'success', message: t('management.noLeads') }}
      >
        {day.uncontacted_leads.map(renderLead)}
      </RowSection>
    ),
  };

  return <TwoColumns start={firstSection} end={Object.values(otherSections)} />;
};
