import { randomUUID } from 'node:crypto';

import { test } from '@playwright/test';
import { plusDays, today } from '@plumlet/core/calendar/days';

import { openPreview, shoot, startGarden, tap, type } from '../support/preview';

test('from Welcome to Stage setup', async ({ page }) => {
  await openPreview(page);
  await page.getByText('Private, and yours').waitFor();
  await shoot(page, 'start-welcome');
  await tap(page, 'I have an account');
  await shoot(page, 'start-sign-in');
  await tap(page, 'Back');
  await tap(page, 'Create an account');
  await tap(page, 'Create account');
  await shoot(page, 'start-new-account-errors');
  await type(page, 'Your name', 'Noor');
  await type(page, 'Email', `${randomUUID()}@example.com`);
  await type(page, 'Password', 'plum blossom');
  await tap(page, 'Create account');
  await tap(page, 'Later');
  await page.getByText('Before you begin').waitFor();
  await shoot(page, 'start-notice');
  await tap(page, 'I understand');
  await shoot(page, 'start-stage-setup');
  await tap(page, /^Due date/);
  await shoot(page, 'start-date-sheet');
});

for (const [garden, stage, days] of [
  ['soil', 'Trying', -8],
  ['shoots', 'Pregnant', 220],
  ['leaves', 'Pregnant', 100],
  ['bloom', 'Pregnant', 30],
  ['fruit', 'Baby born', -9],
]) {
  test(`a new garden in ${garden}`, async ({ page }) => {
    await startGarden(page, stage, plusDays(today(), days));
    await shoot(page, `home-empty-${garden}`);
  });
}
