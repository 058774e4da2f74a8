import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';

import { aNewParent, openBook, payInShop, turnPages, writePhotos } from '../support/bookJournal';
import { tap, type } from '../support/preview';

const TITLE = 'Zoë <b>&" us';

let parent;

test.beforeEach(async () => {
  parent = await aNewParent();
  await writePhotos(parent, ['bathOutrage', 'bathBliss']);
});

test('a parent names the book', async ({ page }) => {
  await openBook(page, parent);

  await tap(page, 'Cover', 'radio');
  await tap(page, /^Title/);
  await type(page, 'Title', TITLE);
  await tap(page, 'Save');

  await expect(page.getByRole('img', { name: `The cover, ${TITLE}` })).toBeVisible();
});

test('a parent leafs to a memory', async ({ page }) => {
  await openBook(page, parent);

  await turnPages(page, 2);

  await expect(page.getByRole('button', { name: /^Page 2, .*First bath/ })).toBeInViewport();
});

test('a parent changes a page and undoes it', async ({ page }) => {
  await openBook(page, parent);
  await turnPages(page, 2);
  await tap(page, /^Page 2/);
  await tap(page, 'Large', 'radio');
  await page.getByRole('radio', { name: 'Large', checked: true }).waitFor();

  await tap(page, 'Undo the last change');

  await expect(page.getByRole('radio', { name: 'Automatic' })).toBeChecked();
});

test('a parent saves the whole book as a free PDF', async ({ page }) => {
  await parent.write('bookDraft', { title: TITLE }, { id: 'bookDraft' });
  await openBook(page, parent);
  const download = page.waitForEvent('download');

  await tap(page, 'Save the PDF, free');
  await tap(page, 'Save the pages');

  const pdf = await PDFDocument.load(await readFile(await (await download).path()));
  expect(pdf.getTitle()).toBe(TITLE);
  expect(pdf.getPageCount()).toBe(24);
});

test('a parent orders a print and pays for it', async ({ page }) => {
  await openBook(page, parent);

  await tap(page, 'Order print');
  await page.getByText(/The printer will see these pages/).waitFor();
  await tap(page, 'Continue to checkout');
  await payInShop(page);
  await tap(page, 'See your orders');

  await expect(page.getByText('Paid', { exact: true })).toBeVisible();
});
