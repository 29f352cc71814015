import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HorizontalBar } from '../../components/charts/HorizontalBar';
import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { RowGroup } from '../../components/common/RowGroup';
import { Touchable } from '../../components/common/Touchable';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { COLOURS, SPACING } from '../../constants/theme';
import { useMetricFormatters } from '../../hooks/useMetricFormatters';
import { canOpenRow } from './canOpenRow';
import { getRowName } from './getRowName';
import { sortRows } from './sortRows';

const CONVERSION_COLUMN_WIDTH = 100;

const RankingRow = ({ row, metric, maxValue, onPress }) => {
  const { t } = useTranslation();
  const { formatNumber, formatRate } = useMetricFormatters();
  const count = row[metric];

  return (
    <Touchable disabled={!canOpenRow(row)} onPress={onPress} style={styles.row}>
      <Column gap="xs" flex={1}>
        <Row>
          <AppText variant="row" numberOfLines={2} style={styles.stretch}>
            {getRowName(row)}
          </AppText>
          <AppText variant="label">
            {t(`reports.rowFigures.${metric}`, { count, value: formatNumber(count) })}
          </AppText>
        </Row>
        <Row gap="sm">
          <View style={styles.stretch}>
            <HorizontalBar value={count} maxValue={maxValue} />
          </View>
          <AppText variant="caption" colour="secondary" align="right" style={styles.conversion}>
            {t('reports.rowConversion', { value: formatRate(row.conversion_rate) })}
          </AppText>
        </Row>
      </Column>
      <AppIcon icon={ChevronRight} colour={canOpenRow(row) ? 'secondary' : COLOURS.transparent} />
    </Touchable>
  );
};

/** Ranks the report's rows by `metric`. A row opens the same report one level down. */
export const RankingSection = ({ report, metric, onOpen }) => {
  const { t } = useTranslation();
  const rows = sortRows(report.rows, metric);
  if (rows.length === 0) return null;

  return (
    <Section title={t(`reports.rowLevels.${report.row_level}`)}>
      <RowGroup>
        {rows.map((row) => (
          <RankingRow
            key={row.id}
            row={row}
            metric={metric}
            maxValue={rows[0][metric]}
            onPress={() => onOpen(row)}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  stretch: { flex: 1 },
  conversion: { minWidth: CONVERSION_COLUMN_WIDTH },
});
