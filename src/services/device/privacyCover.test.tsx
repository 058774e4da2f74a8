import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { privacyCover } from './privacyCover';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('blurs the app only on iOS', async () => {
  await privacyCover.turnOn();

  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

it('secures its window only on Android', async () => {
  await privacyCover.turnOn();

  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
