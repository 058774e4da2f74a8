import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, stat } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { ByteRange, FileStore } from './FileStore';
import { nullIfMissing } from './nullIfMissing';
import { removeFolder } from './removeFolder';
import type { ScratchSpace } from './ScratchSpace';

const READ_CHUNK_BYTES = 512 * 1024;
/** How far a stream may run ahead of the disk. */
const WRITE_BUFFER_BYTES = 8 * 1024 * 1024;

/** Keeps each file at its key's path inside one folder. */
export class FolderStore implements FileStore {
  /** `scratch` must be on the same file system as `root`, since files are renamed into place. */
  constructor(
    private readonly root: string,
    private readonly scratch: ScratchSpace,
  ) {}

  async put(key: string, content: Uint8Array | Readable) {
    const destination = this.pathOf(key);
    const source = content instanceof Readable ? content : Readable.from([content]);
    // The pipeline reports an error that comes before it starts. With no listener it would crash.
    source.on('error', () => {});
    await this.scratch.withFolder(async (folder) => {
      const partial = path.join(folder, 'partial');
      await pipeline(source, createWriteStream(partial, { highWaterMark: WRITE_BUFFER_BYTES }));
      await flush(partial);
      await mkdir(path.dirname(destination), { recursive: true, mode: 0o700 });
      await rename(partial, destination);
    });
    // Any of the folders may be new, and a folder's name is kept in the one above it.
    await Promise.all(foldersAbove(key).map((folder) => flush(this.pathOf(folder))));
  }

  async stat(key: string) {
    const stats = await stat(this.pathOf(key)).catch(nullIfMissing);
    return stats && { size: stats.size, modifiedAt: stats.mtime };
  }

  async read(key: string, range?: ByteRange) {
    const file = await open(this.pathOf(key)).catch(nullIfMissing);
    return file && file.createReadStream({ ...range, highWaterMark: READ_CHUNK_BYTES });
  }

  async readBytes(key: string) {
    return readFile(this.pathOf(key)).catch(nullIfMissing);
  }

  async list(folder: string) {
    const names = (await readdir(this.pathOf(folder)).catch(nullIfMissing)) ?? [];
    // Hidden files belong to other programs, such as rsync.
    return names.filter((name) => !name.startsWith('.'));
  }

  async removeFolder(folder: string) {
    await removeFolder(this.pathOf(folder));
  }

  private pathOf(key: string) {
    if (key.split('/').includes('..')) throw new Error('A key can’t lead out of the store');
    return path.join(this.root, key);
  }
}

/** For `a/b/c`: the root, `a` and `a/b`. */
function foldersAbove(key: string) {
  const names = key.split('/');
  return names.map((_name, depth) => names.slice(0, depth).join('/'));
}

async function flush(target: string) {
  const handle = await open(target);
  await handle.sync().finally(() => handle.close());
}
