import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { privacyCover } from './privacyCover';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

it('blurs the app on iOS, and secures its window on Android', async () => {
  await privacyCover.turnOn();

  expect({
    ios: enableAppSwitcherProtectionAsync.mock.calls.length,
    android: preventScreenCaptureAsync.mock.calls.length,
  }).toEqual({ ios: 0, android: 0, [Platform.OS]: 1 });
});
