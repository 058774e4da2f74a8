import { randomUUID } from 'node:crypto';
import { mkdir, readFile } from 'node:fs/promises';

import { test } from '@playwright/test';
import { plusDays } from '@plumlet/core/calendar/days';
import { aMemory } from '@plumlet/core/test/builders';

import { DEMO_PEOPLE } from '../../dev/seed/demoPeople';
import { drawPicture } from '../../dev/seed/pictures/drawPicture';
import { aNewParent, openBook, turnPages, writePhotos } from '../support/bookJournal';
import { shoot, shootWith, tap } from '../support/preview';

const scrollTo = (page, text) => page.getByText(text).last().scrollIntoViewIfNeeded();

test('a first year’s book', async ({ page }) => {
  await openBook(page, DEMO_PEOPLE.sam);
  await shoot(page, 'book-preview-cover');
  await tap(page, 'All pages');
  await shoot(page, 'book-all-pages');
  await tap(page, /^Pages 8–9/);
  await shoot(page, 'book-preview-spread');
  await tap(page, 'Zoom in');
  await tap(page, 'Next page');
  await shoot(page, 'book-zoom');
  await tap(page, 'Close');
  await tap(page, 'More');
  await shoot(page, 'book-menu');
  await tap(page, 'Close');
  await tap(page, 'Chapters', 'radio');
  await shoot(page, 'book-chapters');
  await scrollTo(page, /clips in print/);
  await shoot(page, 'book-closing-pages');
  await tap(page, /Month 1 ·/);
  await shoot(page, 'book-chapter');
  await tap(page, 'Back');
  await tap(page, 'Cover', 'radio');
  await shoot(page, 'book-cover');
  await tap(page, /^Title/);
  await shoot(page, 'book-words');
  await tap(page, 'Cancel');
  await tap(page, 'Back');
  await shoot(page, 'book-banner');
});

test('changing the cover and a page', async ({ page }) => {
  const parent = await aNewParent({ name: 'Maximiliane', birthDate: '2026-03-14' });
  await writePhotos(parent, ['withCat'], { title: 'A slow Sunday' });
  const occurredAt = '2026-05-20T10:00:00+02:00';
  await writePhotos(parent, ['sitting', 'smile'], { title: 'Visitors', occurredAt });

  await openBook(page, parent);
  await tap(page, 'Cover', 'radio');
  await tap(page, 'Illustrated', 'radio');
  await tap(page, 'Plum', 'radio');
  await tap(page, 'Softcover', 'radio');
  await shoot(page, 'book-cover-illustrated');
  await tap(page, /^Picture/);
  await shoot(page, 'book-cover-picture');
  await tap(page, 'Your garden', 'radio');
  await page.getByRole('img', { name: /^The cover/ }).scrollIntoViewIfNeeded();
  await shoot(page, 'book-cover-garden');
  await tap(page, 'Preview', 'radio');
  await turnPages(page, 1);
  await tap(page, /^Page 1/);
  await shoot(page, 'book-page-title');
  await tap(page, 'Next page');
  await shoot(page, 'book-page');
  await tap(page, 'Large', 'radio');
  await shoot(page, 'book-page-another-layout');
  await tap(page, 'Give it the whole page');
  await shoot(page, 'book-page-whole');
  await tap(page, 'Move the crop');
  await shoot(page, 'book-crop');
  await tap(page, 'Save');
  await tap(page, 'Undo the last change');
  await shoot(page, 'book-page-undone');
  await tap(page, 'Back');
  await shoot(page, 'book-preview-changed');
});

/** Small files, whose records say that they are a camera's. */
async function catchUpOnAYear(parent) {
  const { outputDir } = test.info();
  await mkdir(outputDir, { recursive: true });
  const scenes = ['smile', 'laugh', 'picnic', 'carrot', 'shore', 'leaves', 'withCat'];
  const pictures = await Promise.all(scenes.map((scene) => drawPicture([scene], outputDir)));
  const files = await Promise.all(pictures.map(({ thumbUri }) => readFile(thumbUri)));
  for (let day = 1; day < 290; day += 6) {
    const photos = [];
    for (let index = 0; index < 2 + (day % 7); index++) {
      const { id } = await parent.upload(files[(day + index) % files.length]);
      photos.push({ id, width: 4032, height: 3024 });
    }
    const occurredAt = `${plusDays('2026-03-14', day)}T10:00:00+02:00`;
    const mediaIds = photos.map(({ id }) => id);
    const fields = { type: 'photo', title: '', text: '', occurredAt, photos, mediaIds };
    await parent.write('memory', aMemory(fields));
  }
}

test('shortening a crowded book', async ({ page }) => {
  const parent = await aNewParent({ name: 'Juno', birthDate: '2026-03-14' });
  await catchUpOnAYear(parent);

  await openBook(page, parent);
  await tap(page, 'Chapters', 'radio');
  await tap(page, '40', 'radio');
  await shootWith(page, /photos left out/, 'book-shortened');
  await tap(page, /photos left out/);
  await page.getByRole('checkbox').nth(1).click();
  await shoot(page, 'book-left-out');
  await tap(page, 'Back');
  await tap(page, /Month 1 ·/);
  await shoot(page, 'book-chapter-shortened');
  await tap(page, 'Back');
  await tap(page, 'Preview', 'radio');
  await turnPages(page, 2);
  await tap(page, /^Page 2/);
  await shoot(page, 'book-page-opening');
  await tap(page, 'Next page');
  await shoot(page, 'book-page-album');
  await tap(page, 'Back');
  await tap(page, 'All pages');
  await page.getByText('Pages 2–3').last().hover();
  await page.mouse.wheel(0, 5000);
  await shoot(page, 'book-all-pages-end');
  await tap(page, /^Page 4\d|^Page 38/);
  await tap(page, 'All pages');
  await shoot(page, 'book-all-pages-reopened');
  await tap(page, 'Back');
  await tap(page, /^Page (4\d|38)/);
  await shoot(page, 'book-page-closing');
});

test('a long book with things to check', async ({ page }) => {
  const parent = await aNewParent();
  const small = await parent.uploadPhoto();
  const photos = [{ id: small, width: 120, height: 80 }];
  await parent.write('memory', aMemory({ type: 'photo', mediaIds: [small], photos }));
  const text = 'One day you will ask what you were like. '.repeat(2400);
  for (const month of ['04', '05', '06', '07', '08', '09', '10']) {
    const letter = { type: 'letter', text, occurredAt: `2026-${month}-20T10:00:00+02:00` };
    await parent.write('memory', aMemory({ ...letter, title: 'Dear you ᚠ' }));
    await parent.write('memory', aMemory({ ...letter, text: text.slice(0, 40_000) }));
  }
  await parent.write('memory', aMemory({ type: 'photo', mediaIds: [randomUUID()] }));

  await openBook(page, parent);
  await shootWith(page, /uploaded yet/, 'book-volumes');
  await tap(page, /can’t be printed/);
  await shoot(page, 'book-check');
  await tap(page, 'Close');
  await tap(page, 'Chapters', 'radio');
  await tap(page, '80', 'radio');
  await shootWith(page, /^Your words/, 'book-over-length');
});

test('the book of an empty journal', async ({ page }) => {
  await openBook(page, await aNewParent());
  await shoot(page, 'book-empty');
  await tap(page, /^Hardcover/);
  await shoot(page, 'book-about');
  await tap(page, 'Close');
  await tap(page, 'Chapters', 'radio');
  await shoot(page, 'book-chapters-empty');
});
