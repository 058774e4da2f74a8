import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

import type { Appearance } from './device/appearance';
import type { BackgroundTask } from './device/backgroundTask';
import type { Biometrics } from './device/biometrics';
import type { CheckoutViewProps } from './device/CheckoutView';
import type { ClipViewProps } from './device/ClipView';
import type { Connectivity } from './device/connectivity';
import type { DatePickerProps } from './device/DatePicker';
import type { Haptics } from './device/haptics';
import type { HealthSource } from './device/health/HealthSource';
import type { KeepAwake } from './device/keepAwake';
import type { Microphone } from './device/microphone';
import type { Notifications } from './device/notifications';
import type { Packing } from './device/packing';
import type { PhotoSource } from './device/photoSource';
import type { Printer } from './device/printer';
import type { PrivacyCover } from './device/privacyCover';
import type { Sharing } from './device/sharing';
import type { Snapshots } from './device/snapshots';
import type { StorageServices } from './device/StorageServices';
import type { TextSharing } from './device/textSharing';
import type { VoiceInbox } from './device/voiceInbox';
import type { Session } from './session/Session';
import type { Playback } from './voice/Playback';

/** Everything outside the app. An entry point builds these and hands them to `App`. */
export interface Services extends StorageServices {
  CheckoutView: ComponentType<CheckoutViewProps>;
  appearance: Appearance;
  backgroundTask: BackgroundTask;
  biometrics: Biometrics;
  ClipView: ComponentType<ClipViewProps>;
  connectivity: Connectivity;
  DatePicker: ComponentType<DatePickerProps>;
  haptics: Haptics;
  microphone: Microphone;
  notifications: Notifications;
  /** Opens Plumlet's part of the system's settings. */
  openSettings: () => Promise<void>;
  /** Hands an address to the browser, or to the app that takes it. Rejects if none does. */
  openUrl: (url: string) => Promise<unknown>;
  health: HealthSource;
  keepAwake: KeepAwake;
  packing: Packing;
  photos: PhotoSource;
  playback: Playback;
  printer: Printer;
  privacyCover: PrivacyCover;
  session: Session;
  sharing: Sharing;
  snapshots: Snapshots;
  /** The kind of input for which a sheet lifts itself above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
  voiceInbox: VoiceInbox;
  textSharing: TextSharing;
}
