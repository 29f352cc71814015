import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Storage as sqliteStorage } from 'expo-sqlite/kv-store';
import { createCrashReporter } from './createCrashReporter';
import { createDeviceNetwork } from './createDeviceNetwork';
import { deviceCalendar } from './deviceCalendar';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceFileSharing } from './deviceFileSharing';
import { deviceHaptics } from './deviceHaptics';
import { deviceImagePicker } from './deviceImagePicker';
import { deviceLinks } from './deviceLinks';
import { secureTokenStore } from './secureTokenStore';

export const createDeviceServices = ({ apiUrl, sentryDsn }) => ({
  crashReporter: createCrashReporter(sentryDsn),
  calendar: deviceCalendar,
  tokenStore: secureTokenStore,
  // Separate stores, so that a large read cache never takes the space that unsent work needs.
  storage: AsyncStorage,
  cacheStorage: sqliteStorage,
  network: createDeviceNetwork(apiUrl),
  DateTimePicker: DeviceDateTimePicker,
  fileSharing: deviceFileSharing,
  imagePicker: deviceImagePicker,
  links: deviceLinks,
  haptics: deviceHaptics,
  generateId: randomUUID,
});
