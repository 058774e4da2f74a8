import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT = path.join(__dirname, '../..');
const EXPO = path.join(ROOT, 'node_modules/expo');

/** The native project that Expo generates for an empty app with one plugin. Nothing is compiled. */
export function prebuildWith(plugin, platform, { alongside = [], files = {} } = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'plumlet-prebuild-'));
  const expo = {
    name: 'Sample',
    slug: 'sample',
    ios: { bundleIdentifier: 'org.example.sample' },
    android: { package: 'org.example.sample' },
    plugins: [...alongside, path.join(ROOT, 'plugins', plugin)],
  };

  function run() {
    const options = ['--no-install', '--no-clean', '--template', path.join(EXPO, 'template.tgz')];
    execFileSync(
      process.execPath,
      [path.join(EXPO, 'bin/cli'), 'prebuild', '--platform', platform, ...options],
      {
        cwd: folder,
        stdio: 'pipe',
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
    );
  }

  beforeAll(() => {
    writeFileSync(path.join(folder, 'package.json'), JSON.stringify({ name: 'sample' }));
    writeFileSync(path.join(folder, 'app.json'), JSON.stringify({ expo }));
    for (const [name, text] of Object.entries(files)) writeFileSync(path.join(folder, name), text);
    symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'));
    run();
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  return { run, read: (file) => readFileSync(path.join(folder, platform, file), 'utf8') };
}
