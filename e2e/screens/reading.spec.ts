import { expect, test } from '@playwright/test';
import { plusDays, today } from '@plumlet/core/calendar/days';

import { DEMO_PEOPLE } from '../../dev/seed/demoPeople';
import { aCameraFile, choosePhotos, exifDate } from '../support/photos';
import { openChapter, shoot, signIn, startGarden, tap, type } from '../support/preview';

async function scroll(page, distance) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

async function search(page, words) {
  await page.getByRole('searchbox').fill(words);
}

test('a full first year', async ({ page }) => {
  await signIn(page, DEMO_PEOPLE.sam);
  await page.waitForTimeout(3000);
  await shoot(page, 'reading-01-home');
  await tap(page, 'Memories', 'tab');
  await shoot(page, 'reading-02-shelf');
  await scroll(page, 5000);
  // The list grows as it measures what has come into view.
  await page.waitForTimeout(1000);
  await scroll(page, 5000);
  await shoot(page, 'reading-03-shelf-end');
  await scroll(page, -9000);
  await openChapter(page, /^Month 1 /);
  await shoot(page, 'reading-04-chapter');
  await scroll(page, 750);
  await shoot(page, 'reading-05-chapter-middle');
  await scroll(page, 9000);
  await shoot(page, 'reading-06-chapter-end');
  await tap(page, 'Edit this chapter');
  await tap(page, /^Photo 2,/, 'checkbox');
  await shoot(page, 'reading-07-chapter-editor');
  await tap(page, 'Cancel');
  await tap(page, 'Leave');
  await tap(page, 'Back');

  await tap(page, 'Search your memories');
  await search(page, 'bath');
  await page.getByText('bath', { exact: true }).first().waitFor();
  await shoot(page, 'reading-08-search');
  await tap(page, /^First bath/);
  await shoot(page, 'reading-09-photo-memory');
  await tap(page, /^Photo 1 of/);
  await shoot(page, 'reading-10-photos');
  await page.mouse.move(300, 300);
  await page.mouse.down();
  await page.mouse.move(20, 300, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText(/^2 of \d/)).toBeVisible();
  await tap(page, 'Close');
  await tap(page, 'Back');
  await search(page, 'xylophone');
  await page.getByText('No memory matches').waitFor();
  await shoot(page, 'reading-11-search-none');
  await tap(page, 'Clear');
  for (const type of ['Letters', 'Voice notes', 'Moments']) {
    await tap(page, type, 'checkbox');
    await page.waitForTimeout(500);
    await page.getByRole('button', { name: / old/ }).first().click();
    await shoot(page, `reading-12-${type.split(' ')[0].toLowerCase()}`);
    await tap(page, 'Back');
  }

  await tap(page, 'Timeline', 'tab');
  await shoot(page, 'reading-13-timeline');
  await scroll(page, 500);
  await shoot(page, 'reading-13-timeline-scrolled');
  await tap(page, 'Jump to a chapter');
  await shoot(page, 'reading-14-jump');
  await tap(page, /Month 10 ·/);
  await page.getByRole('heading', { name: 'Jump to a chapter' }).waitFor({ state: 'detached' });
  await scroll(page, 200);
  await shoot(page, 'reading-15-timeline-past');
});

test('an empty journal, then a memory that fails to upload and is deleted', async ({ page }) => {
  await startGarden(page, 'Baby born', plusDays(today(), -170));
  await tap(page, 'Timeline', 'tab');
  await shoot(page, 'reading-20-timeline-empty');
  await tap(page, 'Memories', 'tab');
  await shoot(page, 'reading-21-shelf-empty');
  await openChapter(page, /^Month 5 /);
  await shoot(page, 'reading-22-chapter-empty');
  await tap(page, 'Back');
  await tap(page, /Recently deleted/);
  await shoot(page, 'reading-23-deleted-empty');
  await tap(page, 'Back');

  await page.route('**/media', (route) => route.abort());
  await tap(page, 'Home', 'tab');
  await tap(page, 'Photo');
  const takenAt = (minute) => exifDate(plusDays(today(), -1), `18:${minute}`);
  await choosePhotos(
    page,
    [10, 20, 30, 40].map((minute) => aCameraFile({ taken: takenAt(minute) })),
  );
  await type(
    page,
    'Title',
    'The afternoon that everyone came round and you slept through all of it',
  );
  await tap(page, 'Special moment', 'switch');
  await tap(page, 'Private', 'switch');
  await page.getByRole('button', { name: 'Photo 4' }).waitFor();
  await tap(page, 'Save');
  await page.getByRole('button', { name: /Not backed up yet/ }).waitFor({ timeout: 60_000 });
  await shoot(page, 'reading-24-one-flower');
  await tap(page, 'Settings', 'tab');
  await shoot(page, 'reading-25-backup');
  await tap(page, 'Timeline', 'tab');
  await shoot(page, 'reading-26-retry-badge');
  await tap(page, /The afternoon/);
  await tap(page, /^Delete/);
  await page.getByText('What you keep will gather').waitFor();
  await shoot(page, 'reading-27-undo');
  await tap(page, 'Memories', 'tab');
  await tap(page, /^Recently deleted/);
  await shoot(page, 'reading-28-deleted');
  await tap(page, /Kept until/);
  await page.getByText('You deleted this').waitFor();
  await shoot(page, 'reading-29-deleted-memory');
});
