import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout/Section';
import { OverdueList } from './OverdueList';

const VISIBLE_ACTIVITY_COUNT = 4;

export const OverdueSection = ({ day, followUp }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (day.overdueActivities.length === 0) return null;

  const seeAllAction = { label: t('common.seeAll'), onPress: () => navigation.navigate('Overdue') };
  return (
    <Section
      title={t('today.overdueFollowUps')}
      action={day.overdueCount > VISIBLE_ACTIVITY_COUNT && seeAllAction}
    >
      <OverdueList
        activities={day.overdueActivities.slice(0, VISIBLE_ACTIVITY_COUNT)}
        day={day}
        followUp={followUp}
      />
    </Section>
  );
};
