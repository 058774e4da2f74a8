import { defineConfig } from '@playwright/test';

import { CHROMIUM_PATH } from './e2e/support/chromiumPath';

const atSize = (width: number, height: number) => ({ viewport: { width, height } });

export default defineConfig({
  globalSetup: './e2e/support/startPreview.ts',
  testMatch: '*.spec.ts',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  use: {
    launchOptions: { executablePath: CHROMIUM_PATH, args: ['--use-fake-device-for-media-stream'] },
    actionTimeout: 30_000,
    locale: 'en-GB',
    hasTouch: true,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys', use: atSize(390, 844) },
    { name: '390x844', testDir: 'e2e/screens', use: atSize(390, 844) },
    { name: '320x568', testDir: 'e2e/screens', use: atSize(320, 568) },
    { name: 'dark', testDir: 'e2e/screens', use: { ...atSize(390, 844), colorScheme: 'dark' } },
  ],
});
