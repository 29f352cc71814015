import { TARGET_METRICS } from '@showlane/domain/management/meetingSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { RowGroup } from '../../../components/common/RowGroup';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { SPACING } from '../../../constants/theme';

const MetricCells = ({ renderCell, ...rowProps }) => (
  <Row gap="sm" align="flex-end" {...rowProps}>
    {TARGET_METRICS.map((metric) => (
      <Column key={metric} flex={1}>
        {renderCell(metric)}
      </Column>
    ))}
  </Row>
);

const MetricHeading = ({ metric }) => {
  const { t } = useTranslation();
  const name = t(`metrics.${metric}`);
  // With at most one line per word, large text shrinks and never breaks inside a word.
  const wordCount = name.split(' ').length;
  return (
    <AppText variant="caption" colour="secondary" numberOfLines={wordCount} adjustsFontSizeToFit>
      {name}
    </AppText>
  );
};

/** A name above one cell for each target metric, so that four columns fit a small phone. */
export const MetricRow = ({ name, renderCell, children }) => (
  <Column gap="xs" style={styles.row}>
    <AppText variant="label">{name}</AppText>
    <MetricCells renderCell={renderCell} />
    {children}
  </Column>
);

/** A card of MetricRow children under the metrics' names. */
export const MetricTable = ({ children }) => (
  <RowGroup>
    <MetricCells
      aria-hidden
      renderCell={(metric) => <MetricHeading metric={metric} />}
      style={styles.row}
    />
    {children}
  </RowGroup>
);

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
