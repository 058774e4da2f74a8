import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { chromium } from '@playwright/test';

import { databaseUrlFor, dropDatabase } from '../../dev/server/databases';
import { removeFolder } from '../../server/files/removeFolder';
import { CHROMIUM_PATH } from './chromiumPath';

const COLD_BUNDLING_MS = 10 * 60_000;

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return String(port);
}

const isListening = (port) => fetch(`http://localhost:${port}/status`).then(Boolean, () => false);

/** Metro bundles at the first visit, which would otherwise count against a test's time. */
async function visitOnce(port) {
  const browser = await chromium.launch({ executablePath: CHROMIUM_PATH });
  try {
    const page = await browser.newPage();
    page.setDefaultTimeout(COLD_BUNDLING_MS);
    const [bundle] = await Promise.all([
      page.waitForResponse(/\.bundle/),
      page.goto(`http://localhost:${port}`),
    ]);
    if (!bundle.ok()) throw new Error(`The preview can’t be bundled: ${await bundle.text()}`);
  } finally {
    await browser.close();
  }
}

/** Runs what `npm run dev` runs, on a throwaway database, unless PORT and EXPO_PORT name one. */
export default async function startPreview() {
  if (process.env.EXPO_PORT) return undefined;

  const settings = {
    PORT: await freePort(),
    EXPO_PORT: await freePort(),
    DATABASE_URL: databaseUrlFor(`plumlet_preview_${process.pid}`),
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'plumlet-media-')),
  };
  Object.assign(process.env, settings);
  const preview = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  while (!(await isListening(settings.EXPO_PORT))) {
    if (preview.exitCode !== null) throw new Error('The preview did not start');
    await setTimeout(250);
  }

  async function stop() {
    preview.kill();
    await once(preview, 'exit');
    await Promise.all([dropDatabase(settings.DATABASE_URL), removeFolder(settings.MEDIA_DIR)]);
  }

  await visitOnce(settings.EXPO_PORT).catch(async (error) => {
    await stop();
    throw error;
  });
  return stop;
}
