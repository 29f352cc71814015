import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { COLOURS } from './constants/theme';
import { AuthProvider } from './contexts/AuthProvider';
import { ServicesContext } from './contexts/ServicesContext';
import './locales/i18n';
import { AuthGate } from './navigation/AuthGate';

/** `config` is `{ apiUrl, appVersion }`. `services` is as createDeviceServices returns it. */
export const App = ({ config, services }) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <AuthProvider config={config}>
            <StatusBar style="light" />
            <AuthGate />
          </AuthProvider>
        </ServicesContext>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLOURS.charcoal },
});
