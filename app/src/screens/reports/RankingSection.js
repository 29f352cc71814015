import { useTranslation } from 'react-i18next';
import { HorizontalBar } from '../../components/charts/HorizontalBar';
import { AppText } from '../../components/common/AppText';
import { RowGroup } from '../../components/common/RowGroup';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useMetricFormatters } from '../../hooks/useMetricFormatters';
import { DrillDownRow } from './DrillDownRow';
import { sortRows } from './sortRows';

/** Ranks the report's rows by `metric`. A row opens the same report one level down. */
export const RankingSection = ({ report, metric, onOpen }) => {
  const { t } = useTranslation();
  const { formatMetric, formatRate } = useMetricFormatters();
  const rows = sortRows(report.rows, metric);
  if (rows.length === 0) return null;

  return (
    <Section title={t(`reports.rowLevels.${report.row_level}`)}>
      <RowGroup>
        {rows.map((row) => (
          <DrillDownRow key={row.id} row={row} onOpen={onOpen}>
            <Row justify="space-between">
              <AppText variant="caption" colour="secondary">
                {t('reports.rowConversion', { value: formatRate(row.conversion_rate) })}
              </AppText>
              <AppText variant="label">
                {t(`reports.rowFigures.${metric}`, {
                  count: row[metric],
                  value: formatMetric(metric, row[metric]),
                })}
              </AppText>
            </Row>
            <HorizontalBar value={row[metric]} maxValue={rows[0][metric]} />
          </DrillDownRow>
        ))}
      </RowGroup>
    </Section>
  );
};
