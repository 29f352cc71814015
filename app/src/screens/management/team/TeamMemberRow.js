import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { IconLabel } from '../../../components/common/IconLabel';
import { ListRow } from '../../../components/common/ListRow';
import { joinDetails } from '../../../utils/joinDetails';

export const TeamMemberRow = ({ member }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    appointment_count: appointmentCount,
    overdue_count: overdueCount,
    uncontacted_count: leadCount,
  } = member;
  const progress =
    appointmentCount > 0
      ? t('management.progress', { doneCount: member.done_count, totalCount: appointmentCount })
      : t('management.nothingPlanned');

  return (
    <ListRow
      title={member.name}
      subtitle={joinDetails(
        progress,
        leadCount > 0 && t('management.leadCount', { count: leadCount }),
      )}
      leading={<Avatar name={member.name} tone="violet" />}
      hasChevron
      onPress={() => navigation.navigate('TeamMemberDay', { member })}
    >
      {overdueCount > 0 && (
        <IconLabel
          icon={AlarmClock}
          colour="danger"
          label={t('management.overdueCount', { count: overdueCount })}
        />
      )}
    </ListRow>
  );
};
