import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';
import { useLayout } from '../../hooks/useLayout';
import { AppButton } from '../common/AppButton';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Column } from '../layout/Column';

const ARTWORK_SIZE = 128;

const IconArtwork = ({ icon }) => {
  const tint = { backgroundColor: useColours().accent };
  return (
    <View style={styles.artwork}>
      <View style={[styles.ring, styles.outerRing, tint]} />
      <View style={[styles.ring, styles.innerRing, tint]} />
      <AppIcon icon={icon} size={40} colour="accentText" />
    </View>
  );
};

/** Fills its parent with a message under `artwork` or `icon`. `action` is AppButton's props. */
export const EmptyState = ({ icon, artwork, title, message, action }) => {
  const { isShort } = useLayout();
  return (
    <Column align="center" gap="sm" style={styles.container}>
      {!isShort && (artwork || <IconArtwork icon={icon} />)}
      <AppText role="heading" variant="section" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText colour="secondary" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <AppButton {...action} style={styles.action} />}
    </Column>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  artwork: {
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
    marginBottom: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', borderRadius: RADIUS.full },
  outerRing: { inset: 0, opacity: 0.08 },
  innerRing: { inset: SPACING.xl, opacity: 0.14 },
  message: { maxWidth: 300 },
  action: { marginTop: SPACING.md },
});
