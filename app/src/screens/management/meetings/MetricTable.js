import { TARGET_METRICS } from '@showlane/domain/management/meetingSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { RowGroup } from '../../../components/common/RowGroup';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { SPACING } from '../../../constants/theme';
import { SurfaceContext } from '../../../contexts/ThemeContext';

const MetricCells = ({ renderCell, ...rowProps }) => (
  <Row gap="sm" align="flex-start" {...rowProps}>
    {TARGET_METRICS.map((metric) => (
      <Column key={metric} flex={1}>
        {renderCell(metric)}
      </Column>
    ))}
  </Row>
);

const MetricHeading = ({ metric, align }) => {
  const { t } = useTranslation();
  const name = t(`metrics.${metric}`);
  // With at most one line per word, large text shrinks and never breaks inside a word.
  const wordCount = name.split(' ').length;
  return (
    <AppText
      variant="caption"
      colour="secondary"
      align={align}
      numberOfLines={wordCount}
      adjustsFontSizeToFit
    >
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

/** The team's totals, whose captions head the columns, above a card of MetricRow children. */
export const MetricTable = ({ renderTotalCell, align, children }) => {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SurfaceContext value="dark">
        <RowGroup>
          <MetricRow name={t('meetings.wholeTeam')} renderCell={renderTotalCell}>
            <MetricCells
              aria-hidden
              renderCell={(metric) => <MetricHeading metric={metric} align={align} />}
            />
          </MetricRow>
        </RowGroup>
      </SurfaceContext>
      {children.length > 0 && <RowGroup>{children}</RowGroup>}
    </Column>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
