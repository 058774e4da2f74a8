import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';

import type { Services } from '../Services';
import { Playback } from '../voice/Playback';
import { CheckoutView } from './CheckoutView';
import { connectivity } from './connectivity';
import { databases } from './databases';
import { DatePicker } from './DatePicker';
import { haptics } from './haptics';
import { healthConnect } from './health/healthConnect';
import { healthKit } from './health/healthKit';
import { keepAwake } from './keepAwake';
import { mediaFolderOf } from './mediaFolder';
import { microphone } from './microphone';
import { photoSource } from './photoSource';
import { printer } from './printer';
import { secrets } from './secrets';
import { sharing } from './sharing';
import { textSharing } from './textSharing';
import { speaker } from './speaker';
import { voiceInbox } from './voiceInbox';

export const phoneServices = (apiUrl: string): Services => ({
  apiUrl,
  CheckoutView,
  connectivity,
  databases,
  DatePicker,
  haptics,
  httpAdapter: axios.getAdapter('xhr'),
  mediaFolderOf,
  microphone,
  newId: randomUUID,
  openSettings: () => Linking.openSettings(),
  health: Platform.OS === 'ios' ? healthKit : healthConnect,
  keepAwake,
  photos: photoSource,
  playback: new Playback(speaker),
  printer,
  secrets,
  sharing,
  SheetTextInput: BottomSheetTextInput,
  voiceInbox,
  textSharing,
});
