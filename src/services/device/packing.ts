import { File } from 'expo-file-system';

import { sharingFolder } from './sharing';

export type Append = (bytes: Uint8Array) => void;

/** What it takes to build a file on the phone, for the share sheet. */
export interface Packing {
  /** One photo or recording. */
  read: (uri: string) => Promise<Uint8Array>;
  /** Writes a file piece by piece beside the other copies made for sharing, and returns its URI. */
  write: (name: string, fill: (append: Append) => Promise<void>) => Promise<string>;
}

export const packing: Packing = {
  read: (uri) => new File(uri).bytes(),

  async write(name, fill) {
    const file = new File(sharingFolder(), name);
    file.create({ overwrite: true });
    const handle = file.open();
    await fill((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
    return file.uri;
  },
};
