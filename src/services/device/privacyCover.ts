import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Hides the app in the system's switcher, whose picture is taken before JavaScript can react. */
export interface PrivacyCover {
  turnOn: () => Promise<void>;
  turnOff: () => Promise<void>;
}

const FULL_BLUR = 1;

// Android's way also blocks screenshots.
export const privacyCover: PrivacyCover =
  Platform.OS === 'ios'
    ? {
        turnOn: () => enableAppSwitcherProtectionAsync(FULL_BLUR),
        turnOff: () => disableAppSwitcherProtectionAsync(),
      }
    : { turnOn: () => preventScreenCaptureAsync(), turnOff: () => allowScreenCaptureAsync() };
