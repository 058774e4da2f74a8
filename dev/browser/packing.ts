import type { Packing } from '../../src/services/device/packing';

/** Builds the file in memory. */
export const packing: Packing = {
  async read(uri, start, length) {
    const file = await (await fetch(uri)).blob();
    return new Uint8Array(await file.slice(start, start + length).arrayBuffer());
  },
  async write(_name, fill) {
    const pieces: BlobPart[] = [];
    await fill((bytes) => pieces.push(bytes.slice()));
    return URL.createObjectURL(new Blob(pieces));
  },
};
