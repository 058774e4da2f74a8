/** A file that is read and written in small pieces, by position. */
export interface OpenFile {
  size: number;
  read: (start: number, end: number) => Uint8Array;
  write: (start: number, bytes: Uint8Array) => void;
}

export interface Span {
  start: number;
  end: number;
}

/** An MP4 or a QuickTime file is a tree of these. The span is that of its contents. */
export interface Box extends Span {
  type: string;
  typeAt: number;
}

const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const uint64At = (view: DataView, at: number) =>
  view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);

const textAt = (file: OpenFile, at: number) => String.fromCharCode(...file.read(at, at + 4));

/** The boxes within a span, up to the first that doesn't fit in it. */
export function boxesIn(file: OpenFile, { start, end }: Span): Box[] {
  const boxes = [];
  for (let at = start; at + HEADER_BYTES <= end;) {
    const header = viewOf(file.read(at, Math.min(at + LONG_HEADER_BYTES, end)));
    // A size of 1 means that a longer one follows the type, and 0 that the box runs to the end.
    const isLong = header.getUint32(0) === 1 && header.byteLength === LONG_HEADER_BYTES;
    const size = isLong ? uint64At(header, 8) : header.getUint32(0) || end - at;
    const headerBytes = isLong ? LONG_HEADER_BYTES : HEADER_BYTES;
    if (size < headerBytes || at + size > end) break;
    const typeAt = at + 4;
    boxes.push({ type: textAt(file, typeAt), typeAt, start: at + headerBytes, end: at + size });
    at += size;
  }
  return boxes;
}

function boxAt(file: OpenFile, parent: Box, path: string[]): Box | undefined {
  let box: Box | undefined = parent;
  for (const type of path) box = box && boxesIn(file, box).find((each) => each.type === type);
  return box;
}

/** `vide`, `soun`, or another for timed data such as faces and positions. */
export function handlerOf(file: OpenFile, track: Box): string | undefined {
  const handler = boxAt(file, track, ['mdia', 'hdlr']);
  return handler && textAt(file, handler.start + 8);
}

/** Where a track's samples lie in the file. Null if its tables don't say, or are damaged. */
export function chunksOf(file: OpenFile, track: Box): Span[] | null {
  try {
    return readChunks(file, track);
  } catch (error) {
    // A table counts more entries than it has.
    if (error instanceof RangeError) return null;
    throw error;
  }
}

function readChunks(file: OpenFile, track: Box): Span[] | null {
  const [runs, sizes, offsets, longOffsets] = ['stsc', 'stsz', 'stco', 'co64'].map((type) => {
    const table = boxAt(file, track, ['mdia', 'minf', 'stbl', type]);
    return table && viewOf(file.read(table.start, table.end));
  });
  const starts = offsets ?? longOffsets;
  if (!runs || !sizes || !starts) return null;
  const sizeOfEvery = sizes.getUint32(4);
  // Early QuickTime wrote 1 for sound of any size.
  if (sizeOfEvery === 1) return null;

  const chunks = [];
  let [run, sample] = [0, 0];
  for (let chunk = 0; chunk < starts.getUint32(4); chunk++) {
    const hasNextRunBegun =
      run + 1 < runs.getUint32(4) && runs.getUint32(20 + run * 12) <= chunk + 1;
    if (hasNextRunBegun) run++;
    const start = offsets ? starts.getUint32(8 + chunk * 4) : uint64At(starts, 8 + chunk * 8);
    const count = runs.getUint32(12 + run * 12);
    let end = start + count * sizeOfEvery;
    for (let left = sizeOfEvery ? 0 : count; left > 0; left--) {
      end += sizes.getUint32(12 + sample++ * 4);
    }
    chunks.push({ start, end });
  }
  return chunks;
}
