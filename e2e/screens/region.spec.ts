import { test } from '@playwright/test';

import { DEMO_PEOPLE } from '../../dev/seed/demoPeople';
import { shoot, signIn, tap } from '../support/preview';

test.use({ locale: 'en-US' });

test('an American phone, on which Dark is chosen', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await signIn(page, DEMO_PEOPLE.jo);
  await shoot(page, 'region-1-home');
  await tap(page, 'Settings', 'tab');
  await tap(page, 'Dark', 'radio');
  await shoot(page, 'region-2-settings');

  await page.reload();
  await tap(page, 'Timeline', 'tab');
  await shoot(page, 'region-3-timeline');
  await tap(page, 'Memories', 'tab');
  await tap(page, /^Your keepsake book/);
  await tap(page, 'Cover', 'radio');
  await page.getByRole('radio', { name: '4:00 PM' }).scrollIntoViewIfNeeded();
  await shoot(page, 'region-4-book');
});
