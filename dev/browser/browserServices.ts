import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { Linking, TextInput } from 'react-native';

import { connectivity } from '../../src/services/device/connectivity';
import { haptics } from '../../src/services/device/haptics';
import { keepAwake } from '../../src/services/device/keepAwake';
import { speaker } from '../../src/services/device/speaker';
import { textSharing } from '../../src/services/device/textSharing';
import type { Services } from '../../src/services/Services';
import { Session } from '../../src/services/session/Session';
import { Playback } from '../../src/services/voice/Playback';
import { FakeHealthSource, sampleReadings } from '../fakeHealthSource';
import { VoiceInboxInMemory } from '../voiceInbox';
import { appearance } from './appearance';
import { CheckoutView } from './CheckoutView';
import { ClipView } from './ClipView';
import { databases } from './databases';
import { DatePicker } from './DatePicker';
import { mediaFolderOf } from './mediaFolder';
import { microphone } from './microphone';
import { backgroundTask, notifications } from './notifications';
import { packing } from './packing';
import { photoSource } from './photoSource';
import { printer } from './printer';
import { biometrics, privacyCover } from './privacyStandIns';
import { secrets } from './secrets';
import { sharing } from './sharing';
import { snapshots } from './snapshots';
import './preview.css';

const network = { isMobile: false };

/** The real adapter where its library runs in a browser, and a stand-in where it doesn't. */
const adapters = {
  CheckoutView,
  appearance,
  backgroundTask,
  biometrics,
  ClipView,
  connectivity,
  databases,
  DatePicker,
  haptics,
  httpAdapter: axios.getAdapter('xhr'),
  isOnMobileData: async () => network.isMobile,
  mediaFolderOf,
  microphone,
  newId: randomUUID,
  notifications,
  openSettings: async () => console.info('A phone would open its settings here.'),
  openUrl: (url: string) => Linking.openURL(url),
  health: new FakeHealthSource(sampleReadings()),
  keepAwake,
  packing,
  photos: photoSource,
  playback: new Playback(speaker),
  printer,
  privacyCover,
  secrets,
  sharing,
  snapshots,
  // The sheet's own input calls `currentlyFocusedInput` on blur, which react-native-web lacks.
  SheetTextInput: TextInput,
  voiceInbox: new VoiceInboxInMemory(),
  // A desktop browser has no share sheet.
  textSharing: { ...textSharing, share: textSharing.copy },
};

// For the console and for tours: `standIns.voiceInbox.say('wet')`, `standIns.health.access = 'denied'`.
Object.assign(globalThis, {
  standIns: { network, health: adapters.health, voiceInbox: adapters.voiceInbox },
});

export const browserServices = (apiUrl: string): Services => ({
  ...adapters,
  apiUrl,
  session: new Session({ ...adapters, apiUrl }),
});
