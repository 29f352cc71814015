import { MAX_TARGET } from '@showlane/domain/management/meetingSchemas';
import mapValues from 'lodash/mapValues';
import Users from 'lucide-react-native/icons/users';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { EmptyCard } from '../../../components/feedback/EmptyCard';
import { TextBox } from '../../../components/forms/TextBox';
import { Section } from '../../../components/layout/Section';
import { MetricRow } from './MetricTable';
import { TargetTable } from './TargetTable';

const TargetInput = ({ control, name, label }) => {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextBox
      ref={ref}
      aria-label={label}
      keyboardType="number-pad"
      maxLength={String(MAX_TARGET).length}
      placeholder="–"
      selectTextOnFocus
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      isInvalid={fieldState.invalid}
      style={styles.input}
    />
  );
};

const parseTargets = (values) => mapValues(values, (value) => Number.parseInt(value, 10));

export const TargetsSection = ({ control }) => {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const targets = useWatch({ control, name: 'targets' });

  const renderRow = ({ user_id: userId, name }, index) => (
    <MetricRow
      key={userId}
      name={name}
      renderCell={(metric) => (
        <TargetInput
          control={control}
          name={`targets.${index}.${metric}`}
          label={t('meetings.targetLabel', { metric: t(`metrics.${metric}`), name })}
        />
      )}
    >
      {errors.targets?.[index] && (
        <AppText role="alert" variant="caption" colour="danger">
          {t('meetings.invalidTarget', { max: MAX_TARGET })}
        </AppText>
      )}
    </MetricRow>
  );

  return (
    <Section title={t('meetings.todaysTargets')}>
      {targets.length > 0 ? (
        <TargetTable targets={targets.map(parseTargets)}>{targets.map(renderRow)}</TargetTable>
      ) : (
        <EmptyCard icon={Users} message={t('management.noTeam')} />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  input: { textAlign: 'center' },
});
