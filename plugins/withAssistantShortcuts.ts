import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { addToManifest, withKotlinClass } from './android';

const ACTIVITY = 'app.plumlet.voice.SpokenEntryActivity';
/** The assistant needs an exported way in. The system starts a launcher's shortcut as the app itself. */
const EXPORTED_ALIAS = 'app.plumlet.voice.AssistantEntry';
const CAPABILITY = 'actions.intent.OPEN_APP_FEATURE';
const SHORTCUTS_KEY = 'android.app.shortcuts';
const LINK = 'plumlet://log';

/** What to say for each action in core/care/actions.ts. */
const SPOKEN_NAMES = {
  left: 'Left feed',
  right: 'Right feed',
  bottle: 'Bottle',
  solids: 'Solids',
  wet: 'Wet diaper',
  dirty: 'Dirty diaper',
  both: 'Wet and dirty diaper',
  sleep: 'Sleep',
  nap: 'Nap',
  stopFeed: 'End of feed',
  stopSleep: 'End of sleep',
};

/** A launcher has room for four. A shortcut with no intent of its own is for the assistant alone. */
const IN_LAUNCHER = ['left', 'right', 'wet', 'sleep'];

const labelName = (action: string) => `shortcut_${action}`;

function shortcutsFor(appPackage: string | undefined) {
  const target = {
    'android:action': 'android.intent.action.VIEW',
    'android:targetPackage': appPackage,
    'android:targetClass': ACTIVITY,
  };
  // The assistant fills in the id of the shortcut whose name it heard.
  const capability = {
    $: { 'android:name': CAPABILITY },
    intent: {
      $: { ...target, 'android:targetClass': EXPORTED_ALIAS },
      'url-template': { $: { 'android:value': `${LINK}{?action}` } },
      parameter: { $: { 'android:name': 'feature', 'android:key': 'action' } },
    },
  };
  const shortcut = Object.keys(SPOKEN_NAMES).map((action) => {
    const label = `@string/${labelName(action)}`;
    const intent = { $: { ...target, 'android:data': `${LINK}?action=${action}` } };
    return {
      $: { 'android:shortcutId': action, 'android:shortcutShortLabel': label },
      intent: IN_LAUNCHER.includes(action) ? [intent] : [],
      'capability-binding': {
        $: { 'android:key': CAPABILITY },
        'parameter-binding': { $: { 'android:key': 'feature', 'android:value': label } },
      },
    };
  });
  const namespace = { 'xmlns:android': 'http://schemas.android.com/apk/res/android' };
  return { shortcuts: { $: namespace, capability, shortcut } };
}

const withShortcutsFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const main = path.join(mod.modRequest.platformProjectRoot, 'app/src/main');
      await XML.writeXMLAsync({
        path: path.join(main, 'res/xml/shortcuts.xml'),
        xml: shortcutsFor(mod.android?.package),
      });
      return mod;
    },
  ]);

const withLabels: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const labels = Object.entries(SPOKEN_NAMES).map(([action, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name: labelName(action), value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(labels, mod.modResults);
    return mod;
  });

const withManifestEntries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    addToManifest(application, 'activity', {
      $: {
        'android:name': ACTIVITY,
        'android:exported': 'false',
        'android:excludeFromRecents': 'true',
        'android:noHistory': 'true',
        // A shortcut clears the task that it opens in, which mustn't be the app's own.
        'android:taskAffinity': '',
        'android:theme': '@android:style/Theme.NoDisplay',
      },
    });

    addToManifest(application, 'activity-alias', {
      $: {
        'android:name': EXPORTED_ALIAS,
        'android:targetActivity': ACTIVITY,
        'android:exported': 'true',
      },
    });

    const launcher = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    addToManifest(launcher, 'meta-data', {
      $: { 'android:name': SHORTCUTS_KEY, 'android:resource': '@xml/shortcuts' },
    });
    return mod;
  });

/** Lets Android's assistant, and a long press on the app's icon, log care. */
const withAssistantShortcuts: ConfigPlugin = (config) =>
  withPlugins(config, [
    [withKotlinClass, ACTIVITY],
    withShortcutsFile,
    withLabels,
    withManifestEntries,
  ]);

export default withAssistantShortcuts;
