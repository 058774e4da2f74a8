import { CARE_ACTIONS } from '@plumlet/core/care/actions';
import { XML } from 'expo/config-plugins';

import { prebuildWith } from './test/prebuild';

const ACTIVITY = 'app.plumlet.voice.SpokenEntryActivity';

const project = prebuildWith('withAssistantShortcuts', 'android');

const source = (file) => project.read(`app/src/main/${file}`);
const xml = (file) => XML.parseXMLAsync(source(file));
const shortcuts = async () => (await xml('res/xml/shortcuts.xml')).shortcuts.shortcut;

async function activityNamed(name) {
  const { manifest } = await xml('AndroidManifest.xml');
  return manifest.application[0].activity.find(({ $ }) => $['android:name'] === name);
}

it('offers exactly the actions that the app files', async () => {
  expect((await shortcuts()).map(({ $ }) => $['android:shortcutId'])).toEqual(CARE_ACTIONS);
});

it('defines every label that a shortcut names', async () => {
  const { resources } = await xml('res/values/strings.xml');

  const named = (await shortcuts()).map(({ $ }) => $['android:shortcutShortLabel']);

  expect(resources.string.map(({ $ }) => `@string/${$.name}`)).toEqual(
    expect.arrayContaining(named),
  );
});

it('sends a shortcut’s link to the activity that leaves the note', async () => {
  const wet = (await shortcuts()).find(({ $ }) => $['android:shortcutId'] === 'wet');

  expect(wet.intent[0].$).toMatchObject({
    'android:data': 'plumlet://log?action=wet',
    'android:targetPackage': 'org.example.sample',
    'android:targetClass': ACTIVITY,
  });
});

it('puts that activity’s source where its package says', () => {
  expect(source('java/app/plumlet/voice/SpokenEntryActivity.kt')).toMatch(
    /^package app\.plumlet\.voice\n/,
  );
});

it('keeps that activity out of Recents, which would deliver its link again', async () => {
  expect((await activityNamed(ACTIVITY)).$['android:excludeFromRecents']).toBe('true');
});

it('gives web pages no way to reach that activity', async () => {
  expect(await activityNamed(ACTIVITY)).not.toHaveProperty('intent-filter');
});

it('lets no other app start that activity by its own name', async () => {
  expect((await activityNamed(ACTIVITY)).$['android:exported']).toBe('false');
});

it('sends the assistant to an exported alias of it', async () => {
  const [capability] = (await xml('res/xml/shortcuts.xml')).shortcuts.capability;
  const { manifest } = await xml('AndroidManifest.xml');

  expect(manifest.application[0]['activity-alias']).toContainEqual({
    $: {
      'android:name': capability.intent[0].$['android:targetClass'],
      'android:targetActivity': ACTIVITY,
      'android:exported': 'true',
    },
  });
});

it('announces the shortcuts on the launcher’s activity', async () => {
  expect((await activityNamed('.MainActivity'))['meta-data']).toEqual([
    { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
  ]);
});

it('adds nothing when prebuild runs a second time', async () => {
  const first = await xml('AndroidManifest.xml');

  project.run();

  expect(await xml('AndroidManifest.xml')).toEqual(first);
});
