import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { LinkButton } from '../common/LinkButton';
import { Row } from '../layout/Row';

/** The empty state of one Section. `action` is an optional `{ label, onPress }`. */
export const EmptyCard = ({ icon, tone, message, action }) => (
  <Card>
    <Row>
      <IconTile icon={icon} tone={tone} />
      <AppText colour="secondary" style={styles.message}>
        {message}
      </AppText>
      {action && <LinkButton {...action} />}
    </Row>
  </Card>
);

const styles = StyleSheet.create({
  message: { flex: 1 },
});
