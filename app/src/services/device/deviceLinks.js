import { Linking } from 'react-native';

export const deviceLinks = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  /** Rejects when no app on the device handles `url`. */
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
