import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { photosOn } from '@plumlet/core/book/checkVolume';
import type { Sheet } from '@plumlet/core/book/types';
import PDFDocument from 'pdfkit';

import { startCropping } from './crops';
import { drawSheet } from './drawSheet';
import type { PressRun } from './types';
import { writeWhole } from './writeWhole';

const BYTES_AHEAD_OF_DISK = 8 * 1024 * 1024;

type DrawSheet = (pdf: PDFKit.PDFDocument, sheet: Sheet) => Promise<void>;

/** Sheets are drawn only as fast as the disk takes them, so memory stays level. */
async function writePdf(file: string, title: string, sheets: Sheet[], draw: DrawSheet) {
  const info = { Title: title, Creator: 'Plumlet' };
  const pdf = new PDFDocument({ autoFirstPage: false, font: '', info });
  const output = createWriteStream(file, { highWaterMark: BYTES_AHEAD_OF_DISK });

  async function drawAll() {
    for (const sheet of sheets) {
      await draw(pdf, sheet);
      await nextTurn();
      while (output.writableNeedDrain) await once(output, 'drain');
    }
    pdf.end();
  }
  await once(output, 'open');
  await Promise.all([pipeline(pdf, output), drawAll()]).finally(() => output.destroy());
}

/** Writes a volume's interior and cover PDFs. A server calls it through a `Press`. */
export async function pressVolume(run: PressRun): Promise<void> {
  const { volume, onProgress, signal } = run;
  signal?.throwIfAborted();
  const allSheets = [...volume.pages, volume.cover];
  const cropping = startCropping(allSheets.flatMap(photosOn), run);
  let done = 0;

  const write = (sheets: Sheet[], file: string) =>
    writePdf(file, volume.title, sheets, async (pdf, sheet) => {
      signal?.throwIfAborted();
      await drawSheet(pdf, sheet, cropping.cropOf);
      onProgress?.({ done: ++done, total: allSheets.length });
    });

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
