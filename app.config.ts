import type { ExpoConfig } from 'expo/config';

const AQUA = '#96D2D3';

const microphonePermission = 'Plumlet uses the microphone when you record a voice note.';

const config: ExpoConfig = {
  name: 'Plumlet',
  slug: 'plumlet',
  scheme: 'plumlet',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.plumlet.journal' },
  android: {
    package: 'app.plumlet.journal',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: AQUA },
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: AQUA }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Plumlet adds the photos that you choose to your journal.',
        cameraPermission: 'Plumlet uses the camera when you take a photo for your journal.',
        microphonePermission,
      },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
  ],
};

export default config;
