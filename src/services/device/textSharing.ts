import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { openSystemScreen } from './systemScreens';

export interface TextSharing {
  /** Opens the system's share sheet. Closing it without sharing is no failure. */
  share: (message: string) => Promise<void>;
  copy: (text: string) => Promise<void>;
}

export const textSharing: TextSharing = {
  share: async (message) => openSystemScreen(Share.share({ message })),
  copy: async (text) => void (await setStringAsync(text)),
};
