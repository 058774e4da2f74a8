import { Readable } from 'node:stream';

import { photosOn } from '@plumlet/core/book/checkVolume';
import type { Sheet } from '@plumlet/core/book/types';
import PDFDocument from 'pdfkit';

import type { FileStore } from '../../files/FileStore';
import { startCropping } from './crops';
import { drawSheet } from './drawSheet';
import type { PressRun } from './types';

/** Stores a volume's interior and cover PDFs. A server calls it through a `Press`. */
export async function pressVolume(files: FileStore, run: PressRun): Promise<void> {
  const { volume, onProgress, signal } = run;
  signal?.throwIfAborted();
  const allSheets = [...volume.pages, volume.cover];
  const cropping = startCropping(files, allSheets.flatMap(photosOn));
  let done = 0;

  /** Draws only as fast as the store takes the bytes, so memory stays level. */
  async function* pdfBytes(sheets: Sheet[]) {
    const info = { Title: volume.title, Creator: 'Plumlet' };
    const pdf = new PDFDocument({ autoFirstPage: false, font: '', info });
    for (const sheet of sheets) {
      signal?.throwIfAborted();
      await drawSheet(pdf, sheet, cropping.cropOf);
      onProgress?.({ done: ++done, total: allSheets.length });
      const bytesSoFar = pdf.read();
      if (bytesSoFar) yield bytesSoFar;
    }
    pdf.end();
    yield* pdf;
  }

  try {
    await files.put(run.interiorKey, Readable.from(pdfBytes(volume.pages)));
    await files.put(run.coverKey, Readable.from(pdfBytes([volume.cover])));
  } finally {
    await cropping.stop();
  }
}
