import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';

import type { Services } from '../Services';
import { Session } from '../session/Session';
import { workInBackground } from '../session/workInBackground';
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

const adapters = {
  CheckoutView,
  biometrics,
  connectivity,
  databases,
  DatePicker,
  haptics,
  httpAdapter: axios.getAdapter('xhr'),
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
};

export function phoneServices(apiUrl: string): Services {
  const session = new Session({ ...adapters, apiUrl });
  const backgroundTask = defineBackgroundTask('background-sync', () =>
    workInBackground(session, notifications),
  );
  return { ...adapters, apiUrl, session, backgroundTask };
}
