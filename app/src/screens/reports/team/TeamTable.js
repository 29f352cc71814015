import { TEAM_METRICS } from '@showlane/domain/reports/metricSets';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../components/common/Divider';
import { PagedList } from '../../../components/layout/PagedList';
import { SPACING } from '../../../constants/theme';
import { SurfaceContext } from '../../../contexts/ThemeContext';
import { useLayout } from '../../../hooks/useLayout';
import { canOpenRow } from '../canOpenRow';
import { getRowName } from '../getRowName';
import { SortButton } from '../SortButton';
import { useOpenPipeline } from '../useOpenPipeline';
import { useSortedRows } from '../useSortedRows';
import { TeamColumns } from './TeamColumns';
import { TeamRow } from './TeamRow';

/** The report's people as a virtualised table, under column headings that stay in view. */
export const TeamTable = ({ query }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const openPipeline = useOpenPipeline();
  const { rows, totals, path } = query.data;
  const { sortedRows, sort, toggleSort } = useSortedRows(rows, 'sales_count');
  const hasSeveralDealers = path.at(-1).level !== 'dealer';

  const renderRow = (row) => (
    <TeamRow
      title={getRowName(row)}
      subtitle={hasSeveralDealers && row.org_name}
      figures={row}
      sortedMetric={sort.metric}
      onPress={canOpenRow(row) ? () => openPipeline(row) : undefined}
    />
  );

  const totalsRow = (
    <SurfaceContext value="dark">
      <TeamRow title={t('reports.team.total')} figures={totals} sortedMetric={sort.metric} />
    </SurfaceContext>
  );

  return (
    <>
      <View style={styles.headings}>
        <TeamColumns>
          {TEAM_METRICS.map((metric) => (
            <SortButton
              key={metric}
              metric={metric}
              label={t(isWide ? `metrics.${metric}` : `reports.team.columns.${metric}`)}
              sort={sort}
              onToggle={toggleSort}
              align="center"
              style={styles.heading}
            />
          ))}
        </TeamColumns>
      </View>
      <Divider />
      {/* The key returns the list to its top when the order changes. */}
      <PagedList
        key={`${sort.metric}-${sort.direction}`}
        query={query}
        items={sortedRows}
        renderItem={renderRow}
        header={totalsRow}
        columnCount={1}
      />
    </>
  );
};

const styles = StyleSheet.create({
  headings: { paddingHorizontal: SPACING.lg },
  heading: { flex: 1, paddingTop: SPACING.lg },
});
