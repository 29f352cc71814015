import { addEventListener } from '@react-native-community/netinfo';
import { createDeviceNetwork } from '../../src/services/device/createDeviceNetwork';
import { DROP_CONNECTION } from '../support/fakeApiErrors';
import { startFakeApi } from '../support/startFakeApi';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(() => jest.fn()),
  configure: jest.fn(),
}));

const HEALTHY_BODY = { status: 'ok' };
const WIFI_STATE = { isConnected: true, isInternetReachable: true };

let unsubscribe;

afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

async function setUpNetwork(healthBody) {
  const fakeApi = await startFakeApi();
  fakeApi.setHandler('GET /health', () => healthBody);
  const network = createDeviceNetwork(fakeApi.url);
  const listener = jest.fn();
  unsubscribe = network.subscribeToReachability(listener);
  return { fakeApi, network, listener, emitNetInfoState: addEventListener.mock.lastCall[0] };
}

const waitForNextCall = (listener) =>
  new Promise((resolve) => listener.mockImplementation(resolve));

describe('createDeviceNetwork', () => {
  it.each([
    ['answers', HEALTHY_BODY, true],
    ['is unreachable', DROP_CONNECTION, false],
    ['is replaced by a sign-in page', '<html>Accept the terms</html>', false],
  ])(
    'follows a server that %s, whatever NetInfo says of the internet',
    async (_, body, expected) => {
      const { listener, emitNetInfoState } = await setUpNetwork(body);

      emitNetInfoState(WIFI_STATE);

      expect(await waitForNextCall(listener)).toBe(expected);
    },
  );

  it('reports flight mode at once', async () => {
    const { listener, emitNetInfoState } = await setUpNetwork(HEALTHY_BODY);

    emitNetInfoState({ isConnected: false });

    expect(listener.mock.calls).toEqual([[false]]);
  });

  it('never reports an unreachable server as reachable during a recheck', async () => {
    const { network, listener } = await setUpNetwork(DROP_CONNECTION);
    await network.checkReachability();

    await network.checkReachability();

    expect(listener.mock.calls).toEqual([[false], [false]]);
  });

  it('makes one request for parallel checks', async () => {
    const { fakeApi, network } = await setUpNetwork(HEALTHY_BODY);

    await Promise.all([network.checkReachability(), network.checkReachability()]);

    expect(fakeApi.listRequests('GET /health')).toHaveLength(1);
  });

  it('rechecks by itself while offline', async () => {
    const { listener, emitNetInfoState } = await setUpNetwork(HEALTHY_BODY);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    emitNetInfoState({ isConnected: false });

    jest.runOnlyPendingTimers();

    expect(await waitForNextCall(listener)).toBe(true);
  });
});
