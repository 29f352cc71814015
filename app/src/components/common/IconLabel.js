import { StyleSheet } from 'react-native';
import { FONTS } from '../../constants/theme';
import { Row } from '../layout/Row';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

/** A caption with a small icon before it, such as a card's next step. */
export const IconLabel = ({ icon, label, colour = 'secondary' }) => (
  <Row gap="xs">
    <AppIcon icon={icon} size="small" colour={colour} />
    <AppText variant="caption" colour={colour} style={styles.label}>
      {label}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  label: { flexShrink: 1, fontFamily: FONTS.medium, paddingLeft: 2 },
});
