import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READABLE_WIDTH } from '../../constants/layout';
import { SPACING } from '../../constants/theme';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { ActionBar } from '../layout/ActionBar';
import { Screen } from '../layout/Screen';
import { ScreenContent } from '../layout/ScreenContent';
import { FormError } from './FormError';
import { FormScrollContext } from './FormScrollContext';
import { SubmitButton } from './SubmitButton';

/**
 * A screen for a `form` from useAppForm. It keeps the focused field and the submit button above
 * the keyboard, and asks before unsaved changes are lost. Other props go to Screen.
 */
export const FormScreen = ({
  form,
  submitLabel,
  secondaryAction,
  onDiscard,
  isNarrow = true,
  children,
  ...screenProps
}) => {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);

  useUnsavedChangesGuard(form.hasUnsavedChanges, onDiscard);

  const scrollToView = (view) =>
    view.measureLayout(contentRef.current, (x, y) =>
      scrollRef.current.scrollTo({ y: y - SPACING.lg }),
    );

  const footer = (
    <KeyboardStickyView
      offset={{ opened: Math.max(insets.bottom - SPACING.md, 0) }}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {form.formState.errors.root && (
        <View style={styles.error}>
          <FormError control={form.control} />
        </View>
      )}
      <ActionBar>
        {secondaryAction}
        <SubmitButton form={form} label={submitLabel} />
      </ActionBar>
    </KeyboardStickyView>
  );

  return (
    <Screen dismiss="close" offlineBehaviour="blocked" footer={footer} {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.scroll}
      >
        <View ref={contentRef} collapsable={false}>
          <FormScrollContext value={scrollToView}>
            <ScreenContent isNarrow={isNarrow} hasFooter>
              {children}
            </ScreenContent>
          </FormScrollContext>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  error: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
