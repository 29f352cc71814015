import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import { createFakeCalendar } from '../../../dev/preview/services/createFakeCalendar';

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

function createFakeNetwork() {
  let isReachable = true;
  let reportReachability = () => {};
  return {
    checkReachability: jest.fn(),
    subscribeToReachability(listener) {
      reportReachability = listener;
      listener(isReachable);
    },
    setReachable(value) {
      isReachable = value;
      reportReachability(value);
    },
  };
}

/** One device. Reuse it to restart the app with its storage and calendar intact. */
export const createFakeServices = () => ({
  calendar: createFakeCalendar(createMemoryStorage()),
  tokenStore: createMemoryStorage(),
  storage: createMemoryStorage(),
  cacheStorage: createMemoryStorage(),
  network: createFakeNetwork(),
  // Pick with fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date).
  DateTimePicker: (pickerProps) => <View testID="date-time-picker" {...pickerProps} />,
  fileSharing: {
    shareFile: jest.fn().mockResolvedValue(),
    shareText: jest.fn().mockResolvedValue(),
    removeSharedFiles: jest.fn().mockResolvedValue(),
  },
  imagePicker: { pickImage: jest.fn().mockResolvedValue(null) },
  links: {
    getInitialUrl: jest.fn().mockResolvedValue(null),
    subscribeToUrls: jest.fn(),
    openUrl: jest.fn().mockResolvedValue(),
    openSystemSettings: jest.fn().mockResolvedValue(),
  },
  haptics: { signalSelection: jest.fn(), signalSuccess: jest.fn() },
  generateId: () => randomUUID(),
  crashReporter: { reportError: jest.fn() },
});
