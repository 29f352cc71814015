import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Row } from '../layout/Row';
import { AppText } from './AppText';

export const DetailRow = ({ label, value, valueColour }) => (
  <Row accessible gap="lg" align="flex-start" style={styles.row}>
    <AppText colour="secondary" style={styles.label}>
      {label}
    </AppText>
    <AppText variant="label" colour={valueColour} align="right" selectable style={styles.value}>
      {value}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});
