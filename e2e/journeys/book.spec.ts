import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';

import { aNewParent, openBook, payInShop, turnPages, writePhotos } from '../support/bookJournal';
import { tap, type } from '../support/preview';

test('a parent goes from the Memories tab to a free PDF and a paid order', async ({ page }) => {
  const parent = await aNewParent();
  await writePhotos(parent, ['bathOutrage', 'bathBliss']);
  await openBook(page, parent);

  await test.step('names the book', async () => {
    await tap(page, 'Cover', 'radio');
    await tap(page, /^Title/);
    await type(page, 'Title', 'Zoë <b>&" us');
    await tap(page, 'Save');
    await expect(page.getByRole('img', { name: 'The cover, Zoë <b>&" us' })).toBeVisible();
  });

  await test.step('leafs to the memory', async () => {
    await tap(page, 'Preview', 'radio');
    await turnPages(page, 3);
    await expect(page.getByRole('button', { name: 'Page 5, First bath' })).toBeInViewport();
  });

  await test.step('saves the PDF', async () => {
    const download = page.waitForEvent('download');
    await tap(page, 'Save the PDF, free');
    await tap(page, 'Save the pages');
    const pdf = await PDFDocument.load(await readFile(await (await download).path()));
    expect([pdf.getTitle(), pdf.getPageCount()]).toEqual(['Zoë <b>&" us', 24]);
    await tap(page, 'Close');
  });

  await test.step('orders and pays', async () => {
    await tap(page, 'Order print');
    await expect(page.getByText(/The printer will see these pages/)).toBeVisible();
    await tap(page, 'Continue to checkout');
    await payInShop(page);
    await tap(page, 'See your orders');
    await expect(page.getByText('Paid', { exact: true })).toBeVisible();
  });
});
