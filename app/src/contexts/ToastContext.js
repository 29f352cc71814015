import uniqueId from 'lodash/uniqueId';
import { createContext, useCallback, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { DIALOG_WIDTH } from '../constants/layout';
import { RADIUS } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 50;
const BOTTOM_BAR_CLEARANCE = 80;

const ToastContext = createContext(null);

const Toast = ({ message, onDismiss }) => {
  useAnnouncement(message);
  return (
    <Snackbar
      visible
      duration={BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS}
      onDismiss={onDismiss}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
};

export const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message) => setToast({ message, key: uniqueId() }), []);

  return (
    <ToastContext value={showToast}>
      {children}
      <View style={styles.overlay}>
        {toast && (
          <Toast key={toast.key} message={toast.message} onDismiss={() => setToast(null)} />
        )}
      </View>
    </ToastContext>
  );
};

/** Returns `showToast(message)`. */
export const useToast = () => useContext(ToastContext);

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  wrapper: { bottom: BOTTOM_BAR_CLEARANCE, maxWidth: DIALOG_WIDTH, alignSelf: 'center' },
  toast: { borderRadius: RADIUS.card },
});
