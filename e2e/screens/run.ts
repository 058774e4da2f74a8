import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [folder, ...rest] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: npm run screenshots -- <folder> [--dark] [tour…]');
  process.exit(1);
}

const tours = rest.filter((argument) => argument !== '--dark');
const project = rest.includes('--dark') ? 'dark' : '*x*';
const command = [require.resolve('@playwright/test/cli'), 'test', ...tours, `--project=${project}`];
const { status } = spawnSync(process.execPath, command, {
  stdio: 'inherit',
  env: { ...process.env, SCREENSHOT_DIR: path.resolve(folder) },
});
process.exit(status ?? 1);
