import { expect, test } from '@playwright/test';
import { plusDays, today } from '@plumlet/core/calendar/days';

import { DEMO_PEOPLE } from '../../dev/seed/demoPeople';
import { shoot, shootWith, signIn, startGarden, tap } from '../support/preview';

test('the photos and firsts of a full year', async ({ page }) => {
  await signIn(page, DEMO_PEOPLE.sam);
  await tap(page, 'Memories', 'tab');
  await shoot(page, 'looking-01-chapters');
  await tap(page, 'Firsts', 'radio');
  await shoot(page, 'looking-02-firsts');
  await tap(page, 'Photos', 'radio');
  await shoot(page, 'looking-03-photos');
  await tap(page, 'Jump to');
  await shoot(page, 'looking-04-jump');
  await tap(page, 'Month 1');
  await expect(
    page.getByRole('button', { name: 'Photo: Round the block' }).first(),
  ).toBeInViewport();
  await shoot(page, 'looking-05-jumped');
  await page.getByRole('button', { name: 'Photo: Round the block' }).first().click();
  await shootWith(page, 'See memory', 'looking-06-photo');
});

test('no photos or firsts yet, and then a first', async ({ page }) => {
  await startGarden(page, 'Baby born', plusDays(today(), -40));
  await tap(page, 'Memories', 'tab');
  await tap(page, 'Photos', 'radio');
  await shoot(page, 'looking-10-no-photos');
  await tap(page, 'Firsts', 'radio');
  await shoot(page, 'looking-11-no-firsts');
  await tap(page, 'Keep a first');
  await tap(page, 'First bath', 'checkbox');
  await shoot(page, 'looking-12-keep-a-first');
  await tap(page, 'Save');
  await shootWith(page, /^Kept in/, 'looking-13-one-first');
});
