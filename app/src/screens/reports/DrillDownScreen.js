import { ScrollView, StyleSheet } from 'react-native';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { ReportFallback } from './ReportFallback';
import { ReportScreen } from './ReportScreen';

/** The frame of a report from useDrillDown. Calls `children(report)` once it has run. */
export const DrillDownScreen = ({ title, drillDown, children }) => {
  const { query } = drillDown;
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <ReportScreen title={title} drillDown={drillDown}>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <ScreenContent>
          {query.data ? children(query.data) : <ReportFallback query={query} />}
        </ScreenContent>
      </ScrollView>
    </ReportScreen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
