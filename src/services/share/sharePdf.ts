import type { Page } from '@plumlet/core/book/types';

import { MAX_PHOTO_CHARACTERS, printableHtml, type Observer } from '../book/printableHtml';
import { MAX_PDF_MEGABYTES, PdfTooLarge } from '../device/pdfSize';
import type { Printer } from '../device/printer';
import { Problem } from '../problemText';
import type { Account } from '../session/account';

/** A system may store photos less tightly than it got them, so each try gives them less room. */
const FRACTIONS_OF_ROOM = [1, 0.5, 0.2, 0.08];

/** Hands pages to the share sheet as a PDF that a messenger takes. */
export async function sharePdf(
  account: Account,
  printer: Printer,
  { pages, name }: { pages: Page[]; name: string },
  observer: Observer = {},
) {
  for (const fraction of FRACTIONS_OF_ROOM) {
    const room = MAX_PHOTO_CHARACTERS * fraction;
    const html = await printableHtml(account, printer, pages, observer, room);
    try {
      return await printer.share(html, name, observer.signal);
    } catch (error) {
      if (!(error instanceof PdfTooLarge)) throw error;
    }
  }
  throw new Problem(
    `This phone couldn’t fit these pages into ${MAX_PDF_MEGABYTES} MB. Your keepsake book’s PDF holds them all.`,
  );
}
