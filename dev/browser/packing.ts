import type { Packing } from '../../src/services/device/packing';

/** Builds the file in memory. */
export const packing: Packing = {
  read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  async write(_name, fill) {
    const pieces: BlobPart[] = [];
    await fill((bytes) => pieces.push(bytes.slice()));
    return URL.createObjectURL(new Blob(pieces));
  },
};
