import { GENERATOR_METRICS } from '@showlane/domain/reports/metricSets';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { Section } from '../../../components/layout/Section';
import { translateOptions } from '../../../utils/translateOptions';

/** Picks the report's metrics. Their order of selection is the order of the table's columns. */
export const MetricsField = ({ control }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'metrics' });
  const { ref, value, onChange } = field;

  const renderTopic = ([topic, metrics], index) => {
    const label = t(`reports.generator.topics.${topic}`);
    const errorProps = index === 0 && { error: fieldState.error, focusRef: ref };
    return (
      <FieldFrame key={topic} label={label} {...errorProps}>
        <ChipGroup
          isMultiple
          label={label}
          options={translateOptions(metrics, 'metrics')}
          value={value}
          onChange={onChange}
        />
      </FieldFrame>
    );
  };

  return (
    <Section title={t('reports.generator.metrics')}>
      {Object.entries(GENERATOR_METRICS).map(renderTopic)}
    </Section>
  );
};
