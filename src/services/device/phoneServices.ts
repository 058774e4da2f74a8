import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';

import { collectInBackground } from '../notifications/collectNotifications';
import type { Services } from '../Services';
import { Playback } from '../voice/Playback';
import { CheckoutView } from './CheckoutView';
import { defineBackgroundTask } from './backgroundTask';
import { biometrics } from './biometrics';
import { connectivity } from './connectivity';
import { databases } from './databases';
import { DatePicker } from './DatePicker';
import { haptics } from './haptics';
import { healthConnect } from './health/healthConnect';
import { healthKit } from './health/healthKit';
import { keepAwake } from './keepAwake';
import { mediaFolderOf } from './mediaFolder';
import { microphone } from './microphone';
import { notifications } from './notifications';
import { packing } from './packing';
import { photoSource } from './photoSource';
import { printer } from './printer';
import { privacyCover } from './privacyCover';
import { secrets } from './secrets';
import { sharing } from './sharing';
import { textSharing } from './textSharing';
import { speaker } from './speaker';
import { voiceInbox } from './voiceInbox';

const httpAdapter = axios.getAdapter('xhr');

export const phoneServices = (apiUrl: string): Services => ({
  apiUrl,
  CheckoutView,
  backgroundTask: defineBackgroundTask('special-moments', () =>
    collectInBackground({ apiUrl, httpAdapter, notifications, secrets }),
  ),
  biometrics,
  connectivity,
  databases,
  DatePicker,
  haptics,
  httpAdapter,
  mediaFolderOf,
  microphone,
  newId: randomUUID,
  notifications,
  openSettings: () => Linking.openSettings(),
  health: Platform.OS === 'ios' ? healthKit : healthConnect,
  keepAwake,
  packing,
  photos: photoSource,
  playback: new Playback(speaker),
  printer,
  privacyCover,
  secrets,
  sharing,
  SheetTextInput: BottomSheetTextInput,
  voiceInbox,
  textSharing,
});
