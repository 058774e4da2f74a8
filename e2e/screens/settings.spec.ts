import { test } from '@playwright/test';
import { plusDays, today } from '@plumlet/core/calendar/days';

import { DEMO_PEOPLE } from '../../dev/seed/demoPeople';
import { openPreview, shoot, signIn, startGarden, tap, type } from '../support/preview';

const scrollTo = (page, text) =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());

test('a forgotten password', async ({ page }) => {
  await openPreview(page);
  await tap(page, 'I have an account');
  await type(page, 'Email', `noor${Date.now() % 1000}@example.com`);
  await shoot(page, 'reset-1-sign-in');
  await tap(page, 'I can’t remember my password');
  await shoot(page, 'reset-2-ask');
  await tap(page, 'Email me a code');
  await type(page, 'Code', '1234 5678');
  await type(page, 'New password', 'a ripe plum');
  await tap(page, 'Save and sign in');
  await page.getByText(/That code didn’t work/).waitFor();
  await shoot(page, 'reset-3-wrong-code');
});

test('a partner’s settings and export', async ({ page }) => {
  await signIn(page, DEMO_PEOPLE.robin);
  await tap(page, 'Settings', 'tab');
  await page.getByText('Everything is backed up').waitFor();
  await shoot(page, 'settings-1-partner');
  await tap(page, /^Who can read what/);
  await shoot(page, 'settings-4-privacy');
  await scrollTo(page, 'Privacy policy');
  await shoot(page, 'settings-5-privacy-end');
  const opened = page.context().waitForEvent('page');
  await tap(page, 'Privacy policy');
  const policy = await opened;
  await policy.getByText('Who keeps your journal').waitFor();
  await shoot(policy, 'settings-5-policy');
  await policy.getByText('How to delete your account').click();
  await shoot(policy, 'settings-5-policy-deletion');
  await policy.close();
  await tap(page, 'Back');

  await tap(page, /^Export all/);
  await shoot(page, 'export-1-start');
  const held = new Promise((resolve) => page.route('**/export?*', resolve, { times: 1 }));
  await tap(page, 'Export all');
  const download = await held;
  await shoot(page, 'export-2-under-way');
  await download.abort();
  await shoot(page, 'export-3-failed');
  await tap(page, 'Try again');
  await page.getByText('Your export is ready').waitFor();
  await shoot(page, 'export-4-ready');
});

test('a new owner’s account and lock', async ({ page }) => {
  await startGarden(page, 'Pregnant', plusDays(today(), 100));
  await tap(page, 'Settings', 'tab');
  await scrollTo(page, 'Private, and yours');
  await shoot(page, 'settings-2-owner');
  await scrollTo(page, 'Sign out');
  await shoot(page, 'settings-3-end');
  await tap(page, /^Noor/);
  await shoot(page, 'settings-6-name');
  await tap(page, 'Cancel');
  await tap(page, 'Change password');
  await tap(page, 'Save');
  await shoot(page, 'settings-7-password');
  await tap(page, 'Cancel');

  await page.route('**/sync/push', (route) => route.abort());
  await page.getByLabel('Units').selectOption('metric');
  await tap(page, /^Export all/);
  await tap(page, 'Export all');
  await page.getByText('Your export is ready').waitFor();
  await shoot(page, 'export-5-two-zips');
  await tap(page, 'Back');

  page.once('dialog', (prompt) => prompt.accept());
  await tap(page, 'App lock', 'switch');
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
  await page.reload();
  await page.getByText('Your journal is locked').waitFor();
  await shoot(page, 'settings-8-locked');
});
