import { MAX_TARGET } from '@showlane/domain/management/meetingSchemas';
import Users from 'lucide-react-native/icons/users';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { EmptyCard } from '../../../components/feedback/EmptyCard';
import { TextBox } from '../../../components/forms/TextBox';
import { MetricRow, MetricTable } from './MetricTable';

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

export const TargetFields = ({ control }) => {
  const { t } = useTranslation();
  const { defaultValues, errors } = useFormState({ control });
  if (defaultValues.targets.length === 0)
    return <EmptyCard icon={Users} message={t('management.noTeam')} />;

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

  return <MetricTable>{defaultValues.targets.map(renderRow)}</MetricTable>;
};

const styles = StyleSheet.create({
  input: { textAlign: 'center' },
});
