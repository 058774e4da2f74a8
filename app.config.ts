import type { ExpoConfig } from 'expo/config';

// Bundling a release reads this file, so a wrong address stops the build and never reaches a phone.
const isRelease = process.env.NODE_ENV === 'production';
if (isRelease && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error('Set EXPO_PUBLIC_API_URL to the server’s https address to build a release.');
}

/** Both stores want a higher one with each upload. */
const BUILD_NUMBER = 2;

const AQUA = '#96D2D3';
const NIGHT = '#11181F';

const microphonePermission = 'Plumlet uses the microphone when you record a voice note or a clip.';

const faceIDPermission = 'Plumlet uses Face ID to unlock your journal, if you turn app lock on.';

/** All that the Android app asks for, through its libraries too, and why. */
const ANDROID_PERMISSIONS = {
  INTERNET: 'Reaches the server and the checkout.',
  ACCESS_NETWORK_STATE: 'Syncs as soon as the phone is back online.',
  CAMERA: 'Takes a photo or a clip for a memory.',
  WRITE_EXTERNAL_STORAGE: 'expo-image-picker opens no camera without it on Android 8 and 9.',
  RECORD_AUDIO: 'Records a voice note.',
  MODIFY_AUDIO_SETTINGS: 'Plays a voice note through the loudspeaker.',
  VIBRATE: 'Answers a tap on a counter or a log.',
  USE_BIOMETRIC: 'Opens the app lock.',
  USE_FINGERPRINT: 'Opens the app lock on Android 8.',
  DETECT_SCREEN_CAPTURE:
    'expo-screen-capture, which hides a locked app, crashes at launch without it.',
  POST_NOTIFICATIONS: 'Tells of a partner’s special moment.',
  WAKE_LOCK: 'Lets the background task that collects those finish.',
  RECEIVE_BOOT_COMPLETED: 'Schedules that task again after a restart.',
  'health.READ_MENSTRUATION': 'Imports periods into the cycle log.',
  'health.READ_CERVICAL_MUCUS': 'Imports cervical mucus into the cycle log.',
  'health.READ_OVULATION_TEST': 'Imports ovulation tests into the cycle log.',
  'health.READ_BASAL_BODY_TEMPERATURE': 'Imports temperatures into the cycle log.',
  'health.READ_HEALTH_DATA_HISTORY': 'Imports more than the last 30 days.',
};

/** What Expo's template and the libraries would add, and Plumlet never uses. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The system's photo picker needs neither.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  // expo-notifications brings Google's push service, install tracking and each launcher's badge.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** What leaves the phone, in Apple's terms. Pregnancy counts as sensitive. */
const COLLECTED_DATA = [
  'Name',
  'EmailAddress',
  'UserID',
  'DeviceID',
  'Health',
  'SensitiveInfo',
  'PhotosorVideos',
  'AudioData',
  'OtherUserContent',
  'PurchaseHistory',
  // The time zone.
  'OtherDataTypes',
  // Only the print shop gets these, but Apple counts what is typed into an app's web view.
  'PhysicalAddress',
  'PaymentInfo',
];

/** The system calls for which Apple wants a reason, with its codes. The libraries make them. */
const API_REASONS = {
  // The app's own files, and those that a parent picks.
  FileTimestamp: ['C617.1', '3B52.1'],
  // The app's own preferences.
  UserDefaults: ['CA92.1'],
  // Whether a file will fit.
  DiskSpace: ['E174.1'],
  // Timers.
  SystemBootTime: ['35F9.1'],
};

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

const config: ExpoConfig = {
  name: 'Plumlet',
  slug: 'plumlet',
  scheme: 'plumlet',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.plumlet.journal',
    buildNumber: String(BUILD_NUMBER),
    // TLS is the system's, and on iOS so is SQLCipher's cipher: expo-sqlite builds it on CommonCrypto.
    config: { usesNonExemptEncryption: false },
    privacyManifests,
    infoPlist: {
      // "Save Image" in the share sheet needs this.
      NSPhotoLibraryAddUsageDescription:
        'Plumlet saves a photo or a clip to your library when you ask it to.',
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'app.plumlet.journal',
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    permissions: Object.keys(ANDROID_PERMISSIONS).map((name) => `android.permission.${name}`),
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: AQUA },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 240,
        backgroundColor: AQUA,
        dark: { image: './assets/mark.png', backgroundColor: NIGHT },
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Plumlet copies your cycle data from Health into your cycle log. Those days are stored on Plumlet’s server with your account, and your partner can’t see them.',
        NSHealthUpdateUsageDescription: 'Plumlet only reads from Health, and never writes to it.',
      },
    ],
    './plugins/withHealthRationale',
    // Health Connect needs Android 8, and iOS 27 ends an app that has no scenes.
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } },
    ],
    './plugins/withLaunchInBackground',
    // The app is in English, and a mirrored layout would turn the book's pages the wrong way.
    ['expo-localization', { supportsRTL: false }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/mark.png', color: '#6B5CA5' }],
    'expo-background-task',
    [
      'expo-image-picker',
      {
        photosPermission: 'Plumlet adds the photos and clips that you choose to your journal.',
        cameraPermission:
          'Plumlet uses the camera when you take a photo or a clip for your journal.',
        microphonePermission,
      },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
    './plugins/withSiriIntents',
    './plugins/withAssistantShortcuts',
  ],
};

export default config;
