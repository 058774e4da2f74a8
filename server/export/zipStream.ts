import type { PassThrough, Readable } from 'node:stream';

import { ZipFile } from 'yazl';

export interface ZipEntry {
  /** Its path inside the zip. */
  name: string;
  size: number;
  /** Called when its turn comes. Null if the file has been removed by then. */
  open: () => Promise<Readable | null>;
}

/**
 * A zip64 that reads one file at a time, no faster than it is read itself. Nothing is compressed:
 * photos wouldn't shrink, and this way its length is known before its first byte.
 */
export async function zipStream(entries: ZipEntry[]) {
  const zip = new ZipFile();
  const stream = zip.outputStream as PassThrough;
  let reading: Readable | null = null;
  const fail = (error: Error) => stream.destroy(error);
  zip.on('error', fail);
  stream.on('close', () => reading?.destroy());

  async function startReading({ open }: ZipEntry) {
    reading = await open();
    if (!reading) throw new Error('A file was removed during its export');
    // The client may have left while the file was being opened.
    if (stream.destroyed) reading.destroy();
    return reading.on('error', fail);
  }

  for (const entry of entries) {
    zip.addReadStreamLazy(entry.name, { size: entry.size, compress: false }, (provide) => {
      startReading(entry).then((content) => provide(null, content), fail);
    });
  }

  const length = await new Promise<number>((resolve) => {
    // The library's types leave out the length that it passes.
    zip.end({ forceZip64Format: true, comment: '' }, resolve as () => void);
  });
  return { stream, length };
}
