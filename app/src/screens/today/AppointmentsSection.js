import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { AppointmentList } from '../../components/activities/AppointmentList';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { Section } from '../../components/layout/Section';

export const AppointmentsSection = ({ day, followUp }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section
      title={t('today.appointments')}
      action={{ label: t('agenda.title'), onPress: () => navigation.navigate('Agenda') }}
    >
      {day.appointments.length > 0 ? (
        <AppointmentList items={day.appointments} followUp={followUp} />
      ) : (
        <EmptyCard icon={CalendarCheck} tone="info" message={t('today.noAppointments')} />
      )}
    </Section>
  );
};
