import { chromium } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';

import { CHROMIUM_PATH } from '../../../e2e/support/chromiumPath';
import { aBookMemory, aJournal } from '../test/journals';
import { pagesOf } from '../test/reading';
import { pagesHtml } from './html';

let browser;

beforeAll(async () => {
  browser = await chromium.launch({ executablePath: CHROMIUM_PATH });
});

afterAll(() => browser.close());

async function open(pages) {
  const tab = await browser.newPage();
  await tab.setContent(pagesHtml(pages, { photoUri: () => null, fontUri: () => 'data:,' }));
  return tab;
}

describe('pages as HTML', () => {
  it.each(['<b>&"', ']]><b>&amp;'])('shows the title %s as typed', async (title) => {
    const tab = await open(pagesOf(aJournal([aBookMemory({ title })])));

    expect(await tab.locator('text').allTextContents()).toContain(title);
  });

  it('prints one square PDF page for each', async () => {
    const tab = await open(pagesOf(aJournal()).slice(0, 3));

    const pdf = await PDFDocument.load(new Uint8Array(await tab.pdf({ preferCSSPageSize: true })));

    expect(pdf.getPages().map((page) => page.getSize())).toEqual(
      Array(3).fill({ width: 612, height: 612 }),
    );
  });
});
