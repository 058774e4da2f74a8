// Shared by the plugins. Expo compiles a plugin's own TypeScript, but not what it imports.
const { cp } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/**
 * Copies the source of a class, given by its full name, from native/ into the app.
 * @type {import('expo/config-plugins').ConfigPlugin<string>}
 */
const withKotlinClass = (config, fullName) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const file = `${fullName.replaceAll('.', '/')}.kt`;
      await cp(
        path.join(__dirname, 'native', path.basename(file)),
        path.join(mod.modRequest.platformProjectRoot, 'app/src/main/java', file),
      );
      return mod;
    },
  ]);

/**
 * Replaces any element of the same name, since prebuild may run again over its own output.
 * @param {object} parent
 * @param {string} tag
 * @param {{ $: Record<string, string>, 'intent-filter'?: object[] }} element
 */
function addToManifest(parent, tag, element) {
  const others = parent[tag]?.filter(({ $ }) => $['android:name'] !== element.$['android:name']);
  parent[tag] = [...(others ?? []), element];
}

module.exports = { addToManifest, withKotlinClass };
