import { useTranslation } from 'react-i18next';
import { AppointmentList } from '../../components/activities/AppointmentList';
import { Section } from '../../components/layout/Section';
import { useFormatters } from '../../hooks/useFormatters';

/** The appointments of the first day after today that has any. */
export const NextDaySection = ({ day: { nextDayAppointments: items }, followUp }) => {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  if (items.length === 0) return null;

  return (
    <Section title={t('today.comingUp', { day: formatRelativeDay(items[0].due_at) })}>
      <AppointmentList items={items} followUp={followUp} />
    </Section>
  );
};
