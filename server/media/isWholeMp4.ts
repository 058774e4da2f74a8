import { open } from 'node:fs/promises';

const HEADER_BYTES = 8;
const WIDE_HEADER_BYTES = 16;
const SIZE_RUNS_TO_END = 0;
const SIZE_FOLLOWS_HEADER = 1;

// These bound the work for a broken file. The parser holds an index in memory, and a minute's is 0.3 MB.
const MAX_BOXES = 50_000;
const INDEX_BOXES = ['moov', 'moof', 'mfra'];
const MAX_INDEX_BYTES = 8 * 1024 * 1024;

/** An MP4 is a series of boxes that state their sizes. The parser would accept a truncated one. */
export async function isWholeMp4(path: string): Promise<boolean> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    let [end, indexBytes] = [0, 0];
    for (let count = 0; end + HEADER_BYTES <= size; count++) {
      const { buffer } = await file.read(Buffer.alloc(WIDE_HEADER_BYTES), { position: end });
      const boxBytes = sizeOfBox(buffer, size - end);
      end += boxBytes;
      if (INDEX_BOXES.includes(buffer.toString('latin1', 4, 8))) indexBytes += boxBytes;
      if (count > MAX_BOXES || indexBytes > MAX_INDEX_BYTES) return false;
    }
    return end <= size;
  } finally {
    await file.close();
  }
}

function sizeOfBox(header: Buffer, bytesLeft: number): number {
  const size = header.readUInt32BE(0);
  if (size === SIZE_RUNS_TO_END) return bytesLeft;
  const stated = size === SIZE_FOLLOWS_HEADER ? Number(header.readBigUInt64BE(HEADER_BYTES)) : size;
  return Math.max(HEADER_BYTES, stated);
}
