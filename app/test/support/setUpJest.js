import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-reanimated', () => jest.requireActual('./reanimatedMock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Jest has no XMLHttpRequest, so axios reaches the fake API through its Node build.
jest.mock('axios', () => {
  const axios = jest.requireActual('axios/dist/node/axios.cjs');
  axios.defaults.adapter = 'http';
  axios.defaults.proxy = false;
  return axios;
});

// The preset reports version 1000, for which React Navigation uses an API that is deprecated in ours.
Platform.constants.reactNativeVersion = ReactNativeVersion;

// A query's garbage collection timer outlasts its test, and must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timeoutId) => clearTimeout(timeoutId),
  clearInterval: (intervalId) => clearInterval(intervalId),
});

configure({ asyncUtilTimeout: 15_000 });
