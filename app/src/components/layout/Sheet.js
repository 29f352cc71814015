import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DIALOG_WIDTH } from '../../constants/layout';
import { COLOURS, MOTION_DURATION_MS, RADIUS, SPACING } from '../../constants/theme';
import { useToastsAtTop } from '../../contexts/ToastContext';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../common/AppText';
import { RoundButton } from '../common/RoundButton';
import { Column } from './Column';
import { Row } from './Row';
import { ScreenBody } from './ScreenBody';

// The newest subscriber gets the event, so subscribing once keeps it with the sheet in front.
function useHardwareBack(onBack) {
  const handleBack = useEffectEvent(() => onBack());
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

const SheetOverlay = ({ title, subtitle, onClose, footer, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { hasRail: isDialog } = useLayout();
  const safeArea = {
    marginTop: insets.top + SPACING.md,
    marginBottom: isDialog ? insets.bottom + SPACING.md : 0,
  };

  useHardwareBack(onClose);
  useToastsAtTop();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Animated.View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={styles.backdrop}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, isDialog && styles.centred]}>
        <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          role="dialog"
          aria-label={title}
          entering={FadeInDown.duration(MOTION_DURATION_MS)}
          style={[styles.panel, isDialog && styles.dialogPanel, safeArea]}
        >
          <ScreenBody
            style={[styles.body, isDialog ? styles.dialogBody : { paddingBottom: insets.bottom }]}
          >
            <Row style={styles.header}>
              <View style={styles.titles}>
                <AppText role="heading" variant="section">
                  {title}
                </AppText>
                {Boolean(subtitle) && <AppText colour="secondary">{subtitle}</AppText>}
              </View>
              <RoundButton icon={X} label={t('common.close')} onPress={onClose} />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer && (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            )}
          </ScreenBody>
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
};

/**
 * A bottom sheet on a phone and a centred dialog on a tablet. Mount it to open it.
 * Its children render above the navigator, so they take callbacks and not useNavigation.
 */
export const Sheet = (props) => (
  <Portal>
    <SheetOverlay {...props} />
  </Portal>
);

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLOURS.backdrop },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  panel: { width: '100%', flexShrink: 1 },
  dialogPanel: { width: DIALOG_WIDTH },
  body: { flexShrink: 1 },
  dialogBody: { borderRadius: RADIUS.sheet },
  header: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  titles: { flex: 1 },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
