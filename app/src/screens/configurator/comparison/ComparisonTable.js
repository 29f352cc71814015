import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../../../components/layout/Row';
import { SPACING } from '../../../constants/theme';
import { useColours } from '../../../contexts/ThemeContext';
import { useLayout } from '../../../hooks/useLayout';
import { ComparisonHeading } from './ComparisonHeading';
import { ComparisonRows } from './ComparisonRows';

const HEADING_INDICES = [0];

/** One column for each of `models`. Their names stay in view unless the window is short. */
export const ComparisonTable = ({ models, onConfigure }) => {
  const insets = useSafeAreaInsets();
  const { background } = useColours();
  const { isShort } = useLayout();

  return (
    <ScrollView stickyHeaderIndices={isShort ? undefined : HEADING_INDICES}>
      <View style={{ backgroundColor: background }}>
        <Row gap="sm" align="stretch" style={styles.headings}>
          {models.map((model) => (
            <ComparisonHeading key={model.id} model={model} onPress={() => onConfigure(model)} />
          ))}
        </Row>
      </View>
      <View style={[styles.rows, { paddingBottom: SPACING.lg + insets.bottom }]}>
        <ComparisonRows models={models} />
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  headings: { padding: SPACING.lg, paddingBottom: SPACING.md },
  rows: { paddingHorizontal: SPACING.lg },
});
