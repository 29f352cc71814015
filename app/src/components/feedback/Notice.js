import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, TONES } from '../../constants/theme';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { LinkButton } from '../common/LinkButton';
import { Row } from '../layout/Row';

/** A tinted message in the flow of a screen. `action` is an optional `{ label, onPress }`. */
export const Notice = ({ message, tone = 'warning', icon = CircleAlert, action, role }) => (
  <Row role={role} gap="sm" style={[styles.notice, { backgroundColor: TONES[tone].fill }]}>
    <AppIcon icon={icon} colour={TONES[tone].text} />
    <AppText colour={TONES[tone].text} style={styles.message}>
      {message}
    </AppText>
    {action && <LinkButton {...action} colour={TONES[tone].text} />}
  </Row>
);

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.card, paddingHorizontal: SPACING.md },
  message: { flex: 1, paddingVertical: SPACING.sm },
});
