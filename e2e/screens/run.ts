import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [folder, ...tours] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: npm run screenshots -- <folder> [tour…]');
  process.exit(1);
}

const command = [require.resolve('@playwright/test/cli'), 'test', ...tours, '--project=*x*'];
const { status } = spawnSync(process.execPath, command, {
  stdio: 'inherit',
  env: { ...process.env, SCREENSHOT_DIR: path.resolve(folder) },
});
process.exit(status ?? 1);
