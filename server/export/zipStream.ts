import { createReadStream, type ReadStream } from 'node:fs';
import type { PassThrough } from 'node:stream';

import { ZipFile } from 'yazl';

const CHUNK_BYTES = 512 * 1024;

export interface ZipEntry {
  /** Its path inside the zip. */
  name: string;
  /** Its path on disk. */
  source: string;
  size: number;
}

/**
 * A zip64 that reads one file at a time, no faster than it is read itself. Nothing is compressed:
 * photos wouldn't shrink, and this way its length is known before its first byte.
 */
export async function zipStream(entries: ZipEntry[]) {
  const zip = new ZipFile();
  const stream = zip.outputStream as PassThrough;
  let reading: ReadStream | undefined;
  zip.on('error', (error: Error) => stream.destroy(error));
  stream.on('close', () => reading?.destroy());

  for (const { name, source, size } of entries) {
    zip.addReadStreamLazy(name, { size, compress: false }, (provide) => {
      if (stream.destroyed) return;
      reading = createReadStream(source, { highWaterMark: CHUNK_BYTES }).on('error', (error) =>
        stream.destroy(error),
      );
      provide(null, reading);
    });
  }

  const length = await new Promise<number>((resolve) => {
    // The library's types leave out the length that it passes.
    zip.end({ forceZip64Format: true, comment: '' }, resolve as () => void);
  });
  return { stream, length };
}
