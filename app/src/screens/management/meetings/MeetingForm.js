import { useNavigation } from '@react-navigation/native';
import { updateMeetingSchema } from '@showlane/domain/management/meetingSchemas';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../../../components/common/RoundButton';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { FormScreen } from '../../../components/forms/FormScreen';
import { SPACING } from '../../../constants/theme';
import { useToast } from '../../../contexts/ToastContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { useSaveMeeting } from '../../../hooks/useMeetings';
import { translateOptions } from '../../../utils/translateOptions';
import { ActionsSection } from './ActionsSection';
import { ResultsSection } from './ResultsSection';
import { TargetsSection } from './TargetsSection';

const VIEWS = ['results', 'actions', 'targets'];

/** Today's meeting. A wide pane shows all of VIEWS together, and a narrow one switches among them. */
export const MeetingForm = ({ meeting }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { isWide } = useLayout();
  const { formatDatePattern } = useFormatters();
  const [view, setView] = useState('results');
  const [resultsDate, setResultsDate] = useState(meeting.results_date);
  const saveMutation = useSaveMeeting(meeting);
  const form = useAppForm({
    schema: updateMeetingSchema,
    defaultValues: { targets: meeting.targets, actions: [] },
    onSubmit: (values) => saveMutation.mutateAsync({ ...values, results_date: resultsDate }),
    onSaved: () => {
      showToast(t('meetings.saved'));
      navigation.goBack();
    },
  });

  async function submitForm() {
    await form.submitForm();
    if (form.getFieldState('targets').invalid) setView('targets');
  }

  const sections = {
    results: (
      <ResultsSection meetingDate={meeting.date} date={resultsDate} onChangeDate={setResultsDate} />
    ),
    actions: <ActionsSection control={form.control} meeting={meeting} />,
    targets: <TargetsSection control={form.control} />,
  };
  // A hidden section stays mounted, so that rotating the device keeps its open sheet.
  const renderSection = (name) => (
    <View style={!isWide && name !== view && styles.hidden}>{sections[name]}</View>
  );

  return (
    <FormScreen
      // Each view starts scrolled to its top.
      key={view}
      form={{ ...form, submitForm }}
      title={t('meetings.title')}
      subtitle={formatDatePattern(meeting.date, 'EEEE d MMMM')}
      actions={
        <RoundButton
          icon={History}
          label={t('meetings.past')}
          onPress={() => navigation.navigate('MeetingList')}
        />
      }
      hero={
        !isWide && (
          <SegmentedControl
            options={translateOptions(VIEWS, 'meetings.views')}
            value={view}
            onChange={setView}
          />
        )
      }
      submitLabel={t('meetings.save')}
      isNarrow={false}
    >
      <View style={isWide && styles.columns}>
        <View style={isWide && styles.column}>{renderSection('results')}</View>
        <View style={isWide && styles.column}>
          {renderSection('actions')}
          {renderSection('targets')}
        </View>
      </View>
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1, gap: SPACING.lg },
  hidden: { display: 'none' },
});
