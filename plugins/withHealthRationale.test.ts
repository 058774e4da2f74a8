import { XML } from 'expo/config-plugins';

import { prebuildWith } from './test/prebuild';

const ACTIVITY = 'app.plumlet.health.PrivacyPolicyActivity';

const project = prebuildWith('withHealthRationale', 'android', {
  files: { '.env.production': 'EXPO_PUBLIC_API_URL=https://journal.example.org' },
});

const source = (file) => project.read(`app/src/main/${file}`);

let application;
beforeAll(async () => {
  [application] = (await XML.parseXMLAsync(source('AndroidManifest.xml'))).manifest.application;
});

const takerOf = (action, tag) =>
  application[tag].find((element) => JSON.stringify(element['intent-filter']).includes(action)).$;

it('answers Health Connect’s link up to Android 13', () => {
  expect(takerOf('SHOW_PERMISSIONS_RATIONALE', 'activity')['android:name']).toBe(ACTIVITY);
});

it('answers it from Android 14', () => {
  expect(takerOf('VIEW_PERMISSION_USAGE', 'activity-alias')['android:targetActivity']).toBe(
    ACTIVITY,
  );
});

it('gives that activity the policy of the release’s server', () => {
  const { $ } = application['meta-data'].find(({ $ }) => $['android:value'].endsWith('/privacy'));

  expect($['android:value']).toBe('https://journal.example.org/privacy');
  expect(source('java/app/plumlet/health/PrivacyPolicyActivity.kt')).toContain($['android:name']);
});
