import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Row } from '../layout/Row';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * `leading` and `trailing` are part of the pressable row. Buttons go in `leadingControl` and
 * `trailingControl`, outside it, because a screen reader cannot reach a button inside a button.
 */
export const ListRow = ({
  title,
  titleColour,
  subtitle,
  subtitleColour = 'secondary',
  leading,
  trailing,
  leadingControl,
  trailingControl,
  hasChevron = false,
  children,
  ...containerProps
}) => {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Row gap="sm">
      {leadingControl}
      <Container style={styles.main} {...containerProps}>
        {leading}
        <View style={styles.text}>
          <AppText variant="row" colour={titleColour} numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText colour={subtitleColour} numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {trailing}
        {hasChevron && <AppIcon icon={ChevronRight} colour="secondary" />}
      </Container>
      {trailingControl}
    </Row>
  );
};

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
