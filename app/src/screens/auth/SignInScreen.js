import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { DIALOG_WIDTH } from '../../constants/layout';
import { RADIUS, SPACING } from '../../constants/theme';
import { SurfaceContext } from '../../contexts/ThemeContext';
import { SignInForm } from './SignInForm';
import { SignInHero } from './SignInHero';

// Keeps the password field and the button above the keyboard while the e-mail field has focus.
const KEYBOARD_CLEARANCE = 170;
const SIDE_PANEL_WIDTH = 380;

export const SignInScreen = ({ navigation }) => {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.screen, safeArea]}>
      <KeyboardAwareScrollView
        bottomOffset={isLandscape ? SPACING.lg : KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.content, isLandscape && styles.sideBySide]}>
          <SurfaceContext value="dark">
            <SignInHero />
          </SurfaceContext>
          <ScreenBody
            style={[
              styles.panel,
              isLandscape ? styles.sidePanel : { paddingBottom: insets.bottom },
            ]}
          >
            <SignInForm
              style={styles.form}
              onForgotPassword={(email) => navigation.navigate('ForgotPassword', { email })}
            />
          </ScreenBody>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  panel: { flexGrow: 0, alignItems: 'center' },
  sidePanel: {
    width: SIDE_PANEL_WIDTH,
    alignSelf: 'center',
    margin: SPACING.xxl,
    borderRadius: RADIUS.sheet,
  },
  form: { width: '100%', maxWidth: DIALOG_WIDTH, padding: SPACING.xxl },
});
