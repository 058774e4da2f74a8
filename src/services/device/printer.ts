import { PAPER_SIZE } from '@plumlet/core/book/draw/html';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { printAsync, printToFileAsync } from 'expo-print';

import { FONT_FILES } from '../../styles/typography';
import { MAX_PDF_MEGABYTES, PdfTooLarge } from './pdfSize';
import { shareNewFile } from './sharing';
import { openSystemScreen } from './systemScreens';

/** Prints pages of the book. A document can't load the phone's files, so they go inside it. */
export interface Printer {
  /** An address that a document can load, for a copy of the photo that is `width` pixels wide. */
  inlinePhoto: (uri: string, width: number) => Promise<string>;
  inlineFont: (name: string) => Promise<string>;
  /** Opens the system's print dialog. Closing it without printing is no failure. */
  print: (html: string) => Promise<void>;
  /** Shares the document as a PDF of this name, unless cancelled meanwhile. Can throw `PdfTooLarge`. */
  share: (html: string, name: string, signal?: AbortSignal) => Promise<void>;
}

const PAPER = { width: PAPER_SIZE, height: PAPER_SIZE };
const CLOSED_ON_IOS = 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  async inlinePhoto(uri, width) {
    const context = ImageManipulator.manipulate(uri).resize({ width });
    const image = await context.renderAsync();
    try {
      const copy = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.75, base64: true });
      new File(copy.uri).delete();
      return `data:image/jpeg;base64,${copy.base64}`;
    } finally {
      image.release();
      context.release();
    }
  },

  async inlineFont(name) {
    const font = Asset.fromModule(FONT_FILES[name as keyof typeof FONT_FILES]);
    const { localUri, uri } = await font.downloadAsync();
    return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
  },

  print: (html) =>
    openSystemScreen(printAsync({ html, ...PAPER })).catch((error: Error & { code?: string }) => {
      if (error.code !== CLOSED_ON_IOS) throw error;
    }),

  async share(html, name, signal) {
    const { uri } = await printToFileAsync({ html, ...PAPER });
    try {
      if (signal?.aborted) return;
      if (new File(uri).size >= MAX_PDF_MEGABYTES * 1_000_000) throw new PdfTooLarge();
      await shareNewFile(name, 'application/pdf', (file) => new File(uri).copy(file));
    } finally {
      new File(uri).delete();
    }
  },
};
