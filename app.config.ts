import type { ExpoConfig } from 'expo/config';

const AQUA = '#96D2D3';

const microphonePermission = 'Plumlet uses the microphone when you record a voice note.';

const faceIDPermission = 'Plumlet uses Face ID to unlock your journal, if you turn app lock on.';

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
    permissions: [
      'android.permission.health.READ_MENSTRUATION',
      'android.permission.health.READ_CERVICAL_MUCUS',
      'android.permission.health.READ_OVULATION_TEST',
      'android.permission.health.READ_BASAL_BODY_TEMPERATURE',
      'android.permission.health.READ_HEALTH_DATA_HISTORY',
    ],
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: AQUA },
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: AQUA }],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Plumlet can copy your cycle data from Health into your cycle log, which only you see.',
        NSHealthUpdateUsageDescription: 'Plumlet only reads from Health, and never writes to it.',
      },
    ],
    'react-native-health-connect',
    // Health Connect needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/mark.png', color: '#6B5CA5' }],
    'expo-background-task',
    [
      'expo-image-picker',
      {
        photosPermission: 'Plumlet adds the photos that you choose to your journal.',
        cameraPermission: 'Plumlet uses the camera when you take a photo for your journal.',
        microphonePermission,
      },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    './plugins/withSiriIntents',
    './plugins/withAssistantShortcuts',
  ],
};

export default config;
