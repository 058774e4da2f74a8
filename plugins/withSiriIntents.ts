import { readFileSync } from 'node:fs';
import path from 'node:path';

import { IOSConfig, type ConfigPlugin } from 'expo/config-plugins';

const SOURCE = 'SpokenEntryIntents.swift';

/** Compiles the App Intents into the app's own target, where Xcode looks for their phrases. */
const withSiriIntents: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: SOURCE,
    contents: readFileSync(path.join(__dirname, 'native', SOURCE), 'utf8'),
    overwrite: true,
  });

export default withSiriIntents;
