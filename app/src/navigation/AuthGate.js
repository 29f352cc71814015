import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { CrashBoundary } from '../components/feedback/CrashBoundary';
import { useAuth } from '../contexts/AuthContext';
import { useServices } from '../contexts/ServicesContext';
import { ThemeProvider } from '../contexts/ThemeContext';
import { ToastProvider } from '../contexts/ToastContext';
import { useAppFonts } from '../hooks/useAppFonts';
import { useDeviceSignals } from '../hooks/useDeviceSignals';
import { UpdateRequiredScreen } from '../screens/account/UpdateRequiredScreen';
import { SignedInApp } from './SignedInApp';
import { SignedOutNavigator } from './SignedOutNavigator';
import { useLinkedRoute } from './useLinkedRoute';

export const AuthGate = () => {
  const { crashReporter } = useServices();
  const { isRestoring, isUpdateRequired, user, session } = useAuth();
  const { linkedRoute, clearLinkedRoute } = useLinkedRoute();
  const isReady = useAppFonts() && !isRestoring;

  useDeviceSignals();
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  const renderContent = () => {
    if (isUpdateRequired) return <UpdateRequiredScreen />;
    if (!session) return <SignedOutNavigator />;
    return <SignedInApp linkedRoute={linkedRoute} onLinkOpened={clearLinkedRoute} />;
  };

  return (
    <ThemeProvider brandColour={user?.branding.accent_colour}>
      <CrashBoundary onError={crashReporter.reportError}>
        <ToastProvider>{isReady && renderContent()}</ToastProvider>
      </CrashBoundary>
    </ThemeProvider>
  );
};
