import { GENERATOR_METRICS } from '@showlane/domain/reports/metricSets';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { Column } from '../../../components/layout/Column';

/** Picks the report's metrics. Their order of selection is the order of the table's columns. */
export const MetricsField = ({ control }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'metrics' });
  const { ref, value, onChange } = field;

  return (
    <FieldFrame label={t('reports.generator.metrics')} error={fieldState.error} focusRef={ref}>
      <Column>
        {Object.entries(GENERATOR_METRICS).map(([topic, metrics]) => (
          <View key={topic}>
            <AppText variant="caption" colour="secondary">
              {t(`reports.generator.topics.${topic}`)}
            </AppText>
            <ChipGroup
              isMultiple
              label={t(`reports.generator.topics.${topic}`)}
              options={metrics.map((metric) => ({ value: metric, label: t(`metrics.${metric}`) }))}
              value={value}
              onChange={onChange}
            />
          </View>
        ))}
      </Column>
    </FieldFrame>
  );
};
