import { useNavigation } from '@react-navigation/native';
import { updateMeetingSchema } from '@showlane/domain/management/meetingSchemas';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../../components/common/RoundButton';
import { FormLoader } from '../../../components/forms/FormLoader';
import { FormScreen } from '../../../components/forms/FormScreen';
import { Section } from '../../../components/layout/Section';
import { TwoColumns } from '../../../components/layout/TwoColumns';
import { useToast } from '../../../contexts/ToastContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCurrentMeeting, useSaveMeeting } from '../../../hooks/useMeetings';
import { ActionsSection } from './ActionsSection';
import { ResultsSection } from './ResultsSection';
import { TargetFields } from './TargetFields';

const MeetingForm = ({ meeting }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { formatDatePattern } = useFormatters();
  const [resultsDate, setResultsDate] = useState(meeting.results_date);
  const saveMeeting = useSaveMeeting(meeting);
  const form = useAppForm({
    schema: updateMeetingSchema,
    defaultValues: { targets: meeting.targets, actions: [] },
    onSubmit: (values) => saveMeeting.mutateAsync({ ...values, results_date: resultsDate }),
    onSaved: () => {
      showToast(t('meetings.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('meetings.title')}
      subtitle={formatDatePattern(meeting.date, 'EEEE d MMMM')}
      actions={
        <RoundButton
          icon={History}
          label={t('meetings.past')}
          onPress={() => navigation.navigate('MeetingList')}
        />
      }
      submitLabel={t('meetings.save')}
      isNarrow={false}
    >
      <TwoColumns
        start={
          <ResultsSection
            meetingDate={meeting.date}
            date={resultsDate}
            onChangeDate={setResultsDate}
          />
        }
        end={
          <>
            <ActionsSection control={form.control} meeting={meeting} />
            <Section title={t('meetings.todaysTargets')}>
              <TargetFields control={form.control} />
            </Section>
          </>
        }
      />
    </FormScreen>
  );
};

export const MeetingScreen = () => {
  const { t } = useTranslation();
  const query = useCurrentMeeting();
  return (
    <FormLoader query={query} title={t('meetings.title')}>
      {(meeting) => <MeetingForm meeting={meeting} />}
    </FormLoader>
  );
};
