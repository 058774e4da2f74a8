import path from 'node:path';

import { expect, test } from '@playwright/test';

import { DEMO_PEOPLE } from '../../dev/seed/demoPeople';
import { openChapter, shoot, signIn, tap } from '../support/preview';

/** Saves what reaches the share sheet beside the screenshots. */
async function saveShared(page, button, name) {
  const download = page.waitForEvent('download');
  await tap(page, button);
  await (
    await download
  ).saveAs(path.join(process.env.SCREENSHOT_DIR, test.info().project.name, name));
}

test('sharing each type of memory', async ({ page }) => {
  await signIn(page, DEMO_PEOPLE.sam);
  await tap(page, 'Memories', 'tab');
  await tap(page, 'Search your memories');
  for (const type of ['Photos', 'Letters', 'Voice notes', 'Moments']) {
    await tap(page, type, 'checkbox');
    await page.waitForTimeout(500);
    await tap(page, / old/);
    await tap(page, 'Share as a picture');
    await expect(page.getByRole('button', { name: 'Share the picture' })).toBeEnabled();
    await shoot(page, `share-${type}`);
    await saveShared(page, 'Share the picture', `shared-${type}.jpg`);
    await tap(page, 'Back');
    await tap(page, 'Back');
    await tap(page, type, 'checkbox');
  }
});

test('sharing a chapter', async ({ page }) => {
  await signIn(page, DEMO_PEOPLE.sam);
  await tap(page, 'Memories', 'tab');
  await openChapter(page, /^Month 8 /);
  await shoot(page, 'share-chapter');
  await tap(page, 'Share this chapter');
  await page.getByRole('button', { name: 'Share the PDF' }).waitFor();
  await shoot(page, 'share-chapter-pages');
  await saveShared(page, 'Share the PDF', 'shared-chapter.html');
});
