import { execSync } from 'node:child_process';

export const CHROMIUM_PATH =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim();
