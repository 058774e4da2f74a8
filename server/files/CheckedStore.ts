import { Readable } from 'node:stream';

import type { ByteRange, FileStore } from './FileStore';
import { readStoreId, WrongStoreError } from './storeId';

/**
 * Fails while the store doesn't hold its id, as when a volume is unmounted. No write is then taken
 * for done, and no file for missing.
 */
export class CheckedStore implements FileStore {
  constructor(
    private readonly store: FileStore,
    private readonly id: string,
  ) {}

  async put(key: string, content: Uint8Array | Readable) {
    // The store reports an error that comes during the check. With no listener it would crash.
    if (content instanceof Readable) content.on('error', () => {});
    await this.change(() => this.store.put(key, content));
  }

  async stat(key: string) {
    return (await this.store.stat(key)) ?? this.missing();
  }

  async read(key: string, range?: ByteRange) {
    return (await this.store.read(key, range)) ?? this.missing();
  }

  async readBytes(key: string) {
    return (await this.store.readBytes(key)) ?? this.missing();
  }

  async list(folder: string) {
    const names = await this.store.list(folder);
    await this.check();
    return names;
  }

  async removeFolder(folder: string) {
    await this.change(() => this.store.removeFolder(folder));
  }

  private async change(work: () => Promise<void>) {
    await this.check();
    await work();
    // A move to a bucket may have begun its last copy meanwhile.
    await this.check();
  }

  private async missing() {
    await this.check();
    return null;
  }

  private async check() {
    if ((await readStoreId(this.store)) !== this.id) throw new WrongStoreError();
  }
}
