import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export const deviceHaptics = {
  signalSelection: () => selectionAsync(),
  signalSuccess: () => notificationAsync(NotificationFeedbackType.Success),
};
