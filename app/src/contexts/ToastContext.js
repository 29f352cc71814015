import uniqueId from 'lodash/uniqueId';
import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DIALOG_WIDTH } from '../constants/layout';
import { RADIUS } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 50;
const BOTTOM_BAR_CLEARANCE = 80;

const ToastContext = createContext(null);

const Toast = ({ message, isAtTop, onDismiss }) => {
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <Snackbar
      visible
      duration={BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS}
      onDismiss={onDismiss}
      wrapperStyle={[styles.wrapper, isAtTop && { top: insets.top, bottom: 'auto' }]}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
};

export const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const showToast = useCallback((message) => setToast({ message, key: uniqueId() }), []);
  const value = useMemo(() => ({ showToast, setOpenSheetCount }), [showToast]);

  return (
    <ToastContext value={value}>
      {children}
      <View style={styles.overlay}>
        {toast && (
          <Toast
            key={toast.key}
            message={toast.message}
            isAtTop={openSheetCount > 0}
            onDismiss={() => setToast(null)}
          />
        )}
      </View>
    </ToastContext>
  );
};

/** Returns `showToast(message)`. */
export const useToast = () => useContext(ToastContext).showToast;

/** Moves toasts to the top of the window, off the calling sheet's buttons, while it is mounted. */
export function useToastsAtTop() {
  const { setOpenSheetCount } = useContext(ToastContext);
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  wrapper: { bottom: BOTTOM_BAR_CLEARANCE, maxWidth: DIALOG_WIDTH, alignSelf: 'center' },
  toast: { borderRadius: RADIUS.card },
});
