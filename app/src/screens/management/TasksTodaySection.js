import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '../../components/common/IconLabel';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/layout/Section';
import { useFlagCompletion } from '../../hooks/useFlags';
import { useFormatters } from '../../hooks/useFormatters';
import { useActionCompletion } from '../../hooks/useMeetings';
import { getFlagAreaName } from './flags/flagAppearance';
import { TaskRow } from './TaskRow';

const OwnFlagRow = ({ flag }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TaskRow
      title={getFlagAreaName(flag.area)}
      subtitle={flag.note}
      completion={useFlagCompletion(flag)}
      hasChevron
      onPress={() => navigation.navigate('FlagDetail', { flagId: flag.id })}
    >
      <IconLabel
        icon={Flag}
        colour="warning"
        label={t('flags.flaggedBy', { name: flag.source_org_name })}
      />
    </TaskRow>
  );
};

const OwnActionRow = ({ action }) => {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  return (
    <TaskRow title={action.text} completion={useActionCompletion(action)}>
      <IconLabel
        icon={ClipboardList}
        label={t('meetings.fromMeeting', { date: formatWeekdayDate(action.meeting_date) })}
      />
    </TaskRow>
  );
};

export const TasksTodaySection = ({ today }) => {
  const { t } = useTranslation();
  const { flags = [], meeting_actions: actions = [] } = today;
  if (flags.length === 0 && actions.length === 0) return null;

  return (
    <Section title={t('management.yourActions')}>
      <RowGroup>
        {flags.map((flag) => (
          <OwnFlagRow key={flag.id} flag={flag} />
        ))}
        {actions.map((action) => (
          <OwnActionRow key={action.id} action={action} />
        ))}
      </RowGroup>
    </Section>
  );
};
