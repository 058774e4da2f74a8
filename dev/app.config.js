const path = require('node:path');

const { getConfig } = require('expo/config');

// The preview takes the app's identity. Native settings reach a phone through its own build.
const { name, slug, scheme, version } = getConfig(path.join(__dirname, '..'), {
  skipPlugins: true,
}).exp;

module.exports = { name, slug, scheme, version, platforms: ['ios', 'android', 'web'] };
