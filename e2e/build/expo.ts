import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.join(__dirname, '../..');

async function run(program, args, settings) {
  const { stdout } = await promisify(execFile)(process.execPath, [program, ...args], {
    cwd: ROOT,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });
  return stdout;
}

/** Runs Expo's command line in the project, and returns what it printed. */
export const expo = (args, settings = {}) => run(require.resolve('expo/bin/cli'), args, settings);

/** The folder of each library that a native build links. */
export async function nativeLibraries() {
  const report = await run(require.resolve('expo/bin/autolinking'), ['verify', '--json']);
  return Object.values(JSON.parse(report))
    .flat()
    .map((library) => library.path);
}
