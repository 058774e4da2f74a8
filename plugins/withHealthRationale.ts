import { parseProjectEnv } from '@expo/env';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { addToManifest, withKotlinClass } from './android';

const ACTIVITY = 'app.plumlet.health.PrivacyPolicyActivity';

const named = (name: string) => [{ $: { 'android:name': name } }];

/** Prebuild loads only the development settings, and a release's address is in .env.production. */
function policyUrl(projectRoot: string) {
  const { env } = parseProjectEnv(projectRoot, { mode: 'production', silent: true });
  const { EXPO_PUBLIC_API_URL: apiUrl = '' } = { ...env, ...process.env };
  return `${apiUrl.replace(/\/$/, '')}/privacy`;
}

/** Health Connect must be able to show the privacy policy. Its library's plugin would open Home. */
const withHealthRationale: ConfigPlugin = (config) =>
  withAndroidManifest(withKotlinClass(config, ACTIVITY), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    addToManifest(application, 'meta-data', {
      $: {
        'android:name': 'app.plumlet.PRIVACY_POLICY',
        'android:value': policyUrl(mod.modRequest.projectRoot),
      },
    });
    // Up to Android 13.
    addToManifest(application, 'activity', {
      $: {
        'android:name': ACTIVITY,
        'android:exported': 'true',
        'android:theme': '@android:style/Theme.NoDisplay',
      },
      'intent-filter': [{ action: named('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE') }],
    });
    // From Android 14.
    addToManifest(application, 'activity-alias', {
      $: {
        'android:name': 'app.plumlet.health.ViewPermissionUsage',
        'android:targetActivity': ACTIVITY,
        'android:exported': 'true',
        'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
      },
      'intent-filter': [
        {
          action: named('android.intent.action.VIEW_PERMISSION_USAGE'),
          category: named('android.intent.category.HEALTH_PERMISSIONS'),
        },
      ],
    });
    return mod;
  });

export default withHealthRationale;
