import AsyncStorage from '@react-native-async-storage/async-storage';
import noop from 'lodash/noop';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserNetwork } from './createBrowserNetwork';
import { createFakeCalendar } from './createFakeCalendar';

async function downloadFile({ fileName, mimeType, content }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

const pickImage = () =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/png,image/jpeg';
    input.oncancel = () => resolve(null);
    input.onchange = () =>
      resolve({ uri: URL.createObjectURL(input.files[0]), formDataPart: input.files[0] });
    input.click();
  });

/** Stand-ins for the device services. Sharing downloads a file; ?link=showlane://… is a cold-start link. */
export const createBrowserServices = ({ apiUrl }) => ({
  calendar: createFakeCalendar(localStorage),
  tokenStore: AsyncStorage,
  storage: AsyncStorage,
  cacheStorage: AsyncStorage,
  network: createBrowserNetwork(apiUrl),
  DateTimePicker: BrowserDateTimePicker,
  fileSharing: {
    shareFile: downloadFile,
    shareText: (content) =>
      downloadFile({ fileName: 'shared.txt', mimeType: 'text/plain', content }),
    removeSharedFiles: async () => {},
  },
  imagePicker: { pickImage },
  links: {
    getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
    subscribeToUrls: () => noop,
    openUrl: async (url) => console.info(`A device would open ${url}`),
    openSystemSettings: async () => console.info('A device would open its settings'),
  },
  haptics: { signalSelection: noop, signalSuccess: noop },
  generateId: () => crypto.randomUUID(),
  crashReporter: { reportError: (error) => window.reportError(error) },
});
