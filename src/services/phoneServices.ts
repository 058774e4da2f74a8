import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { setLocalOffset } from '@plumlet/core/calendar/localClock';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';

import type { Services } from './Services';
import { Session } from './session/Session';
import { workInBackground } from './session/workInBackground';
import { Playback } from './voice/Playback';
import { CheckoutView } from './device/CheckoutView';
import { appearance } from './device/appearance';
import { defineBackgroundTask } from './device/backgroundTask';
import { biometrics } from './device/biometrics';
import { ClipView } from './device/ClipView';
import { connectivity, isOnMobileData } from './device/connectivity';
import { databases } from './device/databases';
import { DatePicker } from './device/DatePicker';
import { haptics } from './device/haptics';
import { healthConnect } from './device/health/healthConnect';
import { healthKit } from './device/health/healthKit';
import { capImageCache } from './device/imageCache';
import { keepAwake } from './device/keepAwake';
import { leftovers } from './device/leftovers';
import { mediaFolderOf } from './device/mediaFolder';
import { microphone } from './device/microphone';
import { notifications } from './device/notifications';
import { packing } from './device/packing';
import { photoSource } from './device/photoSource';
import { printer } from './device/printer';
import { privacyCover } from './device/privacyCover';
import { secrets } from './device/secrets';
import { sharing } from './device/sharing';
import { snapshots } from './device/snapshots';
import { textSharing } from './device/textSharing';
import { speaker } from './device/speaker';
import { travellingOffset } from './device/timeZone';
import { voiceInbox } from './device/voiceInbox';

const adapters = {
  CheckoutView,
  appearance,
  biometrics,
  ClipView,
  connectivity,
  databases,
  DatePicker,
  haptics,
  httpAdapter: axios.getAdapter('xhr'),
  isOnMobileData,
  leftovers,
  mediaFolderOf,
  microphone,
  newId: randomUUID,
  notifications,
  openSettings: () => Linking.openSettings(),
  openUrl: (url: string) => Linking.openURL(url),
  health: Platform.OS === 'ios' ? healthKit : healthConnect,
  keepAwake,
  packing,
  photos: photoSource,
  playback: new Playback(speaker),
  printer,
  privacyCover,
  secrets,
  sharing,
  snapshots,
  SheetTextInput: BottomSheetTextInput,
  voiceInbox,
  textSharing,
};

export function phoneServices(apiUrl: string): Services {
  setLocalOffset(travellingOffset());
  capImageCache();
  const session = new Session({ ...adapters, apiUrl });
  const backgroundTask = defineBackgroundTask('background-sync', () =>
    workInBackground(session, notifications),
  );
  return { ...adapters, apiUrl, session, backgroundTask };
}
