import { addEventListener, configure } from '@react-native-community/netinfo';
import { createDeviceNetwork } from '../../src/services/device/createDeviceNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

describe('createDeviceNetwork', () => {
  it('probes our own health route on both platforms', () => {
    createDeviceNetwork('https://api.example.com');

    expect(configure.mock.lastCall[0]).toMatchObject({
      reachabilityUrl: 'https://api.example.com/health',
      useNativeReachability: false,
    });
  });

  it.each([
    [null, true],
    [true, true],
    [false, false],
  ])('reads isInternetReachable %s as %s', (isInternetReachable, expected) => {
    const listener = jest.fn();
    createDeviceNetwork('https://api.example.com').subscribeToReachability(listener);

    addEventListener.mock.lastCall[0]({ isConnected: true, isInternetReachable });

    expect(listener).toHaveBeenCalledWith(expected);
  });
});
