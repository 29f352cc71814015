import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconLabel } from '../../../components/common/IconLabel';
import { Column } from '../../../components/layout/Column';
import { TOUCH_TARGET_SIZE } from '../../../constants/layout';
import { SPACING } from '../../../constants/theme';
import { useColours } from '../../../contexts/ThemeContext';
import { useMetricFormatters } from '../../../hooks/useMetricFormatters';
import { getRowName } from '../getRowName';
import { SortButton } from '../SortButton';

const ROW_HEIGHT = 48;
const MIN_COLUMN_WIDTH = 56;
const MAX_HEADING_WIDTH = 128;
// More metrics scroll on a phone anyway, so the names can take more room.
const MAX_FITTING_METRIC_COUNT = 3;

// Every cell has one height, so that the fixed names line up with the scrolling figures.
const Cell = ({ style, children }) => {
  const { divider } = useColours();
  const height = ROW_HEIGHT * Math.max(useWindowDimensions().fontScale, 1);
  return <View style={[styles.cell, { height, borderColor: divider }, style]}>{children}</View>;
};

/** A sortable table whose first column stays in view while its `metrics` scroll sideways. */
export const ResultTable = ({ level, metrics, rows, totals, sort, onToggleSort }) => {
  const { t } = useTranslation();
  const { formatMetric } = useMetricFormatters();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const totalsRow = { ...totals, id: 'totals', name: t('reports.generator.total') };
  const tableRows = [totalsRow, ...rows];
  const getVariant = (row) => (row === totalsRow ? 'label' : 'body');

  const renderColumn = (metric) => (
    <View key={metric} style={styles.column}>
      <Cell style={[styles.figureCell, styles.headingCell]}>
        <SortButton
          metric={metric}
          label={t(`metrics.${metric}`)}
          sort={sort}
          onToggle={onToggleSort}
          align="right"
          style={styles.sortButton}
        />
      </Cell>
      {tableRows.map((row) => {
        const value = formatMetric(metric, row[metric]);
        return (
          <Cell key={row.id} style={styles.figureCell}>
            <AppText
              variant={getVariant(row)}
              aria-label={`${getRowName(row)}, ${t(`metrics.${metric}`)}: ${value}`}
              style={styles.figure}
            >
              {value}
            </AppText>
          </Cell>
        );
      })}
    </View>
  );

  return (
    <Column gap="sm">
      {Math.floor(contentWidth) > Math.ceil(viewportWidth) && (
        <IconLabel icon={MoveHorizontal} label={t('reports.generator.swipeHint')} />
      )}
      <Card isPadded={false} style={styles.table}>
        <View style={metrics.length > MAX_FITTING_METRIC_COUNT ? styles.wideNames : styles.names}>
          <Cell style={styles.headingCell}>
            <AppText variant="captionStrong" colour="secondary">
              {t(`levels.${level}`)}
            </AppText>
          </Cell>
          {tableRows.map((row) => (
            <Cell key={row.id}>
              <AppText variant={getVariant(row)} numberOfLines={2}>
                {getRowName(row)}
              </AppText>
            </Cell>
          ))}
        </View>
        <ScrollView
          horizontal
          persistentScrollbar
          bounces={false}
          onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
          onContentSizeChange={(width) => setContentWidth(width)}
          contentContainerStyle={styles.columns}
        >
          {metrics.map(renderColumn)}
        </ScrollView>
      </Card>
    </Column>
  );
};

const styles = StyleSheet.create({
  table: { flexDirection: 'row', paddingHorizontal: SPACING.md },
  names: { width: '28%' },
  wideNames: { width: '36%' },
  columns: { flexGrow: 1 },
  column: { flexGrow: 1, minWidth: MIN_COLUMN_WIDTH },
  cell: { justifyContent: 'center', borderTopWidth: 1 },
  headingCell: { borderTopWidth: 0 },
  figureCell: { alignItems: 'flex-end', paddingLeft: SPACING.md },
  figure: { fontVariant: ['tabular-nums'] },
  sortButton: {
    flexDirection: 'row-reverse',
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: MAX_HEADING_WIDTH,
  },
});
