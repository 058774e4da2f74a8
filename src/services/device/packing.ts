import { File, FileMode } from 'expo-file-system';

import { sharingFolder } from './sharing';

export type Append = (bytes: Uint8Array) => void;

/** What it takes to build a file on the phone, for the share sheet. */
export interface Packing {
  /** A piece of a file, which is short or empty at its end. */
  read: (uri: string, start: number, length: number) => Promise<Uint8Array>;
  /** Writes a file piece by piece beside the other copies made for sharing, and returns its URI. */
  write: (name: string, fill: (append: Append) => Promise<void>) => Promise<string>;
}

export const packing: Packing = {
  async read(uri, start, length) {
    // Reading blocks, so Cancel gets its turn between the pieces of a long clip.
    await new Promise((resolve) => setTimeout(resolve));
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = start;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async write(name, fill) {
    const file = new File(sharingFolder(), name);
    file.create({ overwrite: true });
    const handle = file.open();
    await fill((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
    return file.uri;
  },
};
