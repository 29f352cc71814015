import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Portal } from 'react-native-paper';
import { useSession } from '../contexts/AuthContext';
import { ConfirmProvider } from '../contexts/ConfirmContext';
import { EditConflictPrompt } from '../screens/outbox/EditConflictPrompt';
import { BackgroundSync } from './BackgroundSync';
import { NAVIGATION_THEME } from './navigationTheme';
import { SignedInNavigator } from './SignedInNavigator';

export const SignedInApp = ({ linkedRoute, onLinkOpened }) => {
  const { queryClient } = useSession();
  const navigationRef = useNavigationContainerRef();
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  // Pushing keeps whatever the user was doing underneath.
  useEffect(() => {
    if (!isNavigationReady || !linkedRoute) return;
    navigationRef.dispatch(StackActions.push(linkedRoute.name, linkedRoute.params));
    onLinkOpened();
  }, [isNavigationReady, linkedRoute, navigationRef, onLinkOpened]);

  return (
    <QueryClientProvider client={queryClient}>
      <Portal.Host>
        <ConfirmProvider>
          <NavigationContainer
            ref={navigationRef}
            theme={NAVIGATION_THEME}
            onReady={() => setIsNavigationReady(true)}
          >
            <SignedInNavigator />
          </NavigationContainer>
          <BackgroundSync />
          <EditConflictPrompt />
        </ConfirmProvider>
      </Portal.Host>
    </QueryClientProvider>
  );
};
