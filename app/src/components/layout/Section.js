import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { LinkButton } from '../common/LinkButton';
import { Column } from './Column';
import { Row } from './Row';

/** A titled block. `action` is an optional `{ label, onPress }` link beside the title. */
export const Section = ({ title, action, children }) => (
  <Column gap="md">
    <Row>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {action && <LinkButton {...action} style={styles.action} />}
    </Row>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: { marginVertical: -SPACING.md, alignItems: 'flex-end' },
});
