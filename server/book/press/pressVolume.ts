import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { photosOn } from '@plumlet/core/book/checkVolume';
import type { Sheet } from '@plumlet/core/book/types';
import PDFDocument from 'pdfkit';

import { startCropping } from './crops';
import { drawSheet } from './drawSheet';
import type { PressRun } from './types';
import { writeWhole } from './writeWhole';

/** Writes a volume's interior and cover PDFs. A server uses `pressInChildProcess` instead. */
export async function pressVolume(run: PressRun): Promise<void> {
  const { volume, onProgress, signal } = run;
  signal?.throwIfAborted();
  const allSheets = [...volume.pages, volume.cover];
  const cropping = startCropping(allSheets.flatMap(photosOn), run);
  let done = 0;

  // A sheet is drawn only when the disk has taken the one before, so memory stays level.
  async function* bytesOf(sheets: Sheet[]) {
    const info = { Title: volume.title, Creator: 'Plumlet' };
    const pdf = new PDFDocument({ autoFirstPage: false, font: '', info });
    for (const sheet of sheets) {
      await drawSheet(pdf, sheet, cropping.cropOf);
      while (pdf.readableLength > 0) yield pdf.read();
      onProgress?.({ done: ++done, total: allSheets.length });
    }
    pdf.end();
    yield* pdf;
  }
  const write = (sheets: Sheet[], file: string) =>
    pipeline(bytesOf(sheets), createWriteStream(file), { signal });

  try {
    // Nested, so that neither file takes its name until both are written.
    await writeWhole(run.interiorPath, async (interior) => {
      await write(volume.pages, interior);
      await writeWhole(run.coverPath, (cover) => write([volume.cover], cover));
    });
  } finally {
    await cropping.stop();
  }
}
