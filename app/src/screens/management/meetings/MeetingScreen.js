import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../../components/forms/FormLoader';
import { useCurrentMeeting } from '../../../hooks/useMeetings';
import { MeetingForm } from './MeetingForm';

export const MeetingScreen = () => {
  const { t } = useTranslation();
  const query = useCurrentMeeting();
  return (
    <FormLoader query={query} title={t('meetings.title')}>
      {(meeting) => <MeetingForm meeting={meeting} />}
    </FormLoader>
  );
};
