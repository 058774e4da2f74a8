import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { test } from '@playwright/test';
import { aMemory } from '@plumlet/core/test/builders';

import { DEMO_PEOPLE } from '../../dev/seed/demoPeople';
import { aNewParent, openBook, payInShop, turnPages, writePhotos } from '../support/bookJournal';
import { SERVER_URL, shoot, shootWith, tap } from '../support/preview';

test('a first year’s book', async ({ page }) => {
  await openBook(page, DEMO_PEOPLE.sam);
  await shoot(page, 'book-preview-cover');
  await turnPages(page, 12);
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
  await tap(page, /Month 1 ·/);
  await shoot(page, 'book-chapter');
  await tap(page, 'Back');
  await tap(page, 'Cover', 'radio');
  await shoot(page, 'book-cover');
  await tap(page, /^Picture/);
  await shoot(page, 'book-cover-picture');
  await tap(page, 'Back');
  await tap(page, /^Title/);
  await shoot(page, 'book-words');
  await tap(page, 'Cancel');
  await tap(page, 'Back');
  await shoot(page, 'book-banner');
});

test('changing a page, saving and ordering', async ({ page }) => {
  const parent = await aNewParent();
  await writePhotos(parent, ['bathOutrage', 'bathBliss', 'smile']);
  const { id } = await parent.upload(await readFile('dev/seed/musicBox.m4a'), { kind: 'audio' });
  const recording = { id, durationMs: 4000, waveform: [0.2, 0.9, 0.4, 0.7] };
  const voice = { type: 'voice', title: 'The hiccups', occurredAt: '2026-04-12T10:00:00+02:00' };
  await parent.write('memory', aMemory({ ...voice, text: '', mediaIds: [id], recording }));

  await openBook(page, parent);
  await tap(page, 'Chapters', 'radio');
  await tap(page, 'Voices and clips in print', 'switch');
  await tap(page, 'Cover', 'radio');
  await tap(page, 'Plum', 'radio');
  await tap(page, /^Picture/);
  await tap(page, 'Photo 3 of First bath', 'radio');
  await shoot(page, 'book-cover-with-photo');
  await tap(page, 'Preview', 'radio');
  await turnPages(page, 3);
  await tap(page, /^Page 5/);
  await shoot(page, 'book-page');
  await tap(page, 'Try another layout');
  await shoot(page, 'book-page-another-layout');
  await tap(page, 'Give it the whole page');
  await shoot(page, 'book-page-whole');
  await tap(page, 'Move the crop');
  await shoot(page, 'book-crop');
  await tap(page, 'Save');

  await tap(page, 'Save the PDF, free');
  await shoot(page, 'book-pdf-making');
  await shootWith(page, 'Save the pages', 'book-pdf-ready');
  await tap(page, 'Close');
  await tap(page, 'Order print');
  await shootWith(page, 'Continue to checkout', 'book-order');
  await page.route('**/pretend-press*', (route) => route.abort());
  await tap(page, 'Continue to checkout');
  await shootWith(page, 'Try again', 'book-checkout-failed');
  await page.unrouteAll();
  await page.route('**/pretend-press*', () => {});
  await tap(page, 'Try again');
  await page.getByText('The shop is slow').waitFor({ timeout: 20_000 });
  await shoot(page, 'book-checkout-slow');
  await page.unrouteAll();
  await tap(page, 'Reload');
  await shoot(page, 'book-checkout');
  await page.evaluate(() => globalThis.askForApp('bank://pay'));
  await shootWith(page, 'Open it', 'book-checkout-bank-app');
  await tap(page, 'Not now');
  await payInShop(page);
  await shootWith(page, 'See your orders', 'book-checkout-paid');
  await tap(page, 'See your orders');
  await shoot(page, 'book-orders');
  await tap(page, 'Back');
  await tap(page, 'More');
  await tap(page, 'Printed codes');
  await shoot(page, 'book-codes');
});

test('a long book with things to check, offline and with no shop', async ({ page }) => {
  const parent = await aNewParent();
  const small = await parent.uploadPhoto();
  const photos = [{ id: small, width: 120, height: 80 }];
  await parent.write('memory', aMemory({ type: 'photo', mediaIds: [small], photos }));
  const text = 'One day you will ask what you were like. '.repeat(2400);
  for (const month of ['04', '05', '06', '07', '08', '09', '10']) {
    const letter = { type: 'letter', text, occurredAt: `2026-${month}-20T10:00:00+02:00` };
    await parent.write('memory', aMemory({ ...letter, title: 'Dear you ᚠ' }));
  }
  await parent.write('memory', aMemory({ type: 'photo', mediaIds: [randomUUID()] }));

  await openBook(page, parent);
  await shootWith(page, /uploaded yet/, 'book-volumes');
  await tap(page, /can’t be printed/);
  await shoot(page, 'book-check');
  await tap(page, 'Close');
  await page.route('**/book/orders', async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { hasShop: false, formats: [], orders: [] },
    }),
  );
  await tap(page, 'Order print');
  await shootWith(page, 'Make the press files', 'book-order-no-shop');
  await tap(page, 'Close');
  await page.route(`${SERVER_URL}/**`, (route) => route.abort());
  await tap(page, 'Order print');
  await shootWith(page, 'Try again', 'book-order-offline');
});

test('the book of an empty journal', async ({ page }) => {
  await openBook(page, await aNewParent());
  await shoot(page, 'book-empty');
  await tap(page, /^Hardcover/);
  await shoot(page, 'book-about');
  await tap(page, 'Close');
  await tap(page, 'Chapters', 'radio');
  await shoot(page, 'book-chapters-empty');
  await tap(page, 'More');
  await tap(page, 'Your orders');
  await shoot(page, 'book-orders-empty');
  await tap(page, 'Back');
  await tap(page, 'More');
  await tap(page, 'Printed codes');
  await shoot(page, 'book-codes-empty');
});
