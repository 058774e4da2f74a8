import { once } from 'node:events';
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { photosIn, type PressCanvas } from '@plumlet/core/api/bookPages';
import PDFDocument from 'pdfkit';

import type { FileStore } from '../../files/FileStore';
import { startCropping } from './crops';
import { drawCanvas } from './drawCanvas';
import type { PressRun } from './types';

/** Stores a volume's interior and cover PDFs. A server calls it through a `Press`. */
export async function pressVolume(files: FileStore, run: PressRun): Promise<void> {
  const { volume, onProgress, signal } = run;
  signal?.throwIfAborted();
  const total = volume.pages.length + 1;
  const cropping = startCropping(files, photosIn(volume));
  let done = 0;

  /** Draws only as fast as the store takes the bytes, so memory stays level. */
  async function* pdfBytes(canvases: PressCanvas[]) {
    const info = { Title: volume.title, Creator: 'Plumlet' };
    const pdf = new PDFDocument({ autoFirstPage: false, font: '', info });
    // Taken as they come, since `pdf.read()` would copy each photo to join them.
    const chunks: Uint8Array[] = [];
    pdf.on('data', (chunk: Uint8Array) => chunks.push(chunk));
    for (const canvas of canvases) {
      signal?.throwIfAborted();
      await drawCanvas(pdf, canvas, cropping.cropOf);
      onProgress?.({ done: ++done, total });
      yield* chunks.splice(0);
      // Pages of text wait for nothing, so a cancellation would go unheard.
      await nextTurn();
    }
    pdf.end();
    await once(pdf, 'end');
    yield* chunks;
  }

  try {
    await files.put(run.interiorKey, Readable.from(pdfBytes(volume.pages)));
    await files.put(run.coverKey, Readable.from(pdfBytes([volume.cover])));
  } finally {
    await cropping.stop();
  }
}
