import { requireNativeModule } from 'expo';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { connectivity, isOnMobileData } from './connectivity';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
  NetworkStateType: { CELLULAR: 'CELLULAR' },
}));

function listening() {
  const subscription = { remove: jest.fn() };
  addNetworkStateListener.mockReturnValue(subscription);
  const listener = jest.fn();
  const stop = connectivity.onReconnect(listener);
  const [report] = addNetworkStateListener.mock.lastCall;
  return { listener, report, stop, subscription };
}

it('tells of a network that comes back', () => {
  const { listener, report } = listening();

  report({ isConnected: true });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('says nothing of a network that goes away', () => {
  const { listener, report } = listening();

  report({ isConnected: false });

  expect(listener).not.toHaveBeenCalled();
});

it('lets go of the system’s subscription', () => {
  const { stop, subscription } = listening();

  stop();

  expect(subscription.remove).toHaveBeenCalled();
});

it.each([
  ['an unlimited plan', 'CELLULAR', false, true],
  ['a hotspot', 'WIFI', true, true],
  ['the Wi-Fi at home', 'WIFI', false, false],
])('tells whether %s is mobile data', async (_, type, isMetered, expected) => {
  getNetworkStateAsync.mockResolvedValue({ type });
  requireNativeModule.mockReturnValue({ isMetered: async () => isMetered });

  expect(await isOnMobileData()).toBe(expected);
});
