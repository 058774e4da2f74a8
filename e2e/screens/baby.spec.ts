import { test } from '@playwright/test';
import { plusDays, today } from '@plumlet/core/calendar/days';

import { DEMO_PEOPLE } from '../../dev/seed/demoPeople';
import { pick, shoot, signIn, startGarden, tap, type } from '../support/preview';

test('a first day of baby logs', async ({ page }) => {
  await startGarden(page, 'Baby born', plusDays(today(), -9));
  await shoot(page, 'baby-home-empty');
  await tap(page, 'Log', 'tab');
  await tap(page, /Baby log/);
  await shoot(page, 'baby-log-empty');
  await tap(page, 'Back');
  await tap(page, /Weight, length/);
  await shoot(page, 'baby-growth-empty');
  await tap(page, 'Add a measurement');
  await type(page, /^Length in/, '510');
  await tap(page, 'Save');
  await shoot(page, 'baby-growth-form-error');
  await type(page, /^Length in/, '51 cm');
  await tap(page, 'Save');
  await tap(page, 'Length', 'radio');
  await shoot(page, 'baby-growth-first');
  await tap(page, 'Back');
  await tap(page, 'Home', 'tab');
  await tap(page, 'Bottle');
  await type(page, /^Amount in/, '500');
  await tap(page, 'Save');
  await shoot(page, 'baby-bottle-error');
  await type(page, /^Amount in/, '118 ml');
  await tap(page, 'Save');
  for (const button of ['Nap', 'Left']) await tap(page, button);
  await page.getByLabel('Stop the feed').first().waitFor();
  await shoot(page, 'baby-home-timers');
  await tap(page, 'Settings', 'tab');
  await page.getByLabel('Units').selectOption('imperial');
  await tap(page, 'Log', 'tab');
  await tap(page, /^Growth/);
  await tap(page, 'Add a measurement');
  await type(page, 'Weight in lb', '7');
  await type(page, 'Weight in oz', '8');
  await shoot(page, 'baby-growth-form-imperial');
});

test('a feed whose timer ran for days', async ({ page }) => {
  await startGarden(page, 'Baby born', plusDays(today(), -9));
  await tap(page, 'Log', 'tab');
  await tap(page, 'Left');
  await tap(page, /Baby log/);
  await tap(page, /Left breast/);
  await pick(page, 'Start date', plusDays(today(), -3));
  await pick(page, 'Start time', '23:50');
  await tap(page, 'Save');
  await page.getByRole('button', { name: /still going.*23:50/ }).waitFor();
  await shoot(page, 'baby-forgotten-running');
  await tap(page, 'Back');
  await tap(page, 'Stop the feed');
  await shoot(page, 'baby-forgotten-question');
  await pick(page, 'End time', '00:15');
  await shoot(page, 'baby-forgotten-answer');
  await tap(page, 'Save');
  await shoot(page, 'baby-forgotten-saved');
});

test('a year of baby logs', async ({ page }) => {
  await signIn(page, DEMO_PEOPLE.sam);
  await shoot(page, 'baby-home');
  await tap(page, 'Log', 'tab');
  await tap(page, /^Growth/);
  await shoot(page, 'baby-growth');
  await tap(page, 'Back');
  await shoot(page, 'baby-tab');
  await tap(page, /Baby log/);
  await tap(page, 'The day before');
  await shoot(page, 'baby-log');
  await tap(page, /Left breast/);
  await shoot(page, 'baby-entry');
  await tap(page, 'Cancel');
  await tap(page, /Bottle, /);
  await shoot(page, 'baby-entry-by-partner');
});

test('Home and the Log tab in the last weeks before a birth', async ({ page }) => {
  await startGarden(page, 'Pregnant', plusDays(today(), 20));
  await shoot(page, 'tiles-near-birth');
  await tap(page, 'Log', 'tab');
  await shoot(page, 'log-tab-pregnant');
});

test('a link from Android’s assistant', async ({ page }) => {
  await signIn(page, DEMO_PEOPLE.sam);
  await page.waitForFunction(() => globalThis.standIns.voiceInbox.listener);
  await page.evaluate(() => {
    globalThis.standIns.voiceInbox.say('wet', { needsConfirming: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.getByText('Log this?').waitFor();
  await shoot(page, 'baby-confirm-spoken');
});
