import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';

import { SetupError } from '../settings';
import type { FileStore } from './FileStore';
import { BOOKS_ROOT, LEDGER_ROOT, MEDIA_ROOT } from './keys';
import { nullIfMissing } from './nullIfMissing';
import { openFiles } from './openFiles';
import { readStoreId, writeStoreId } from './storeId';

/** At each level of folders. */
const AT_A_TIME = { concurrency: 3 };

interface Move {
  mediaDir: string;
  from: FileStore;
  to: FileStore;
}

/**
 * Copies a database's folder to an empty store and hands the id over, so that at most one of them
 * is ever accepted. The folder keeps its files. Safe to repeat, and while servers use the folder.
 */
export async function moveFolder(mediaDir: string, to: FileStore, storeId: string) {
  const { files: from } = await openFiles({ mediaDir });
  const [fromId, toId] = [await readStoreId(from), await readStoreId(to)];
  const [movedOut, movingIn] = [`moved out: ${storeId}`, `moving in: ${storeId}`];
  // Copying again would bring back what has been deleted since.
  if (toId === storeId) return;
  if (fromId !== storeId && fromId !== movedOut) {
    throw new SetupError('MEDIA_DIR isn’t this database’s store.');
  }
  if (toId !== movingIn && (await to.list('')).length > 0) {
    throw new SetupError('S3_BUCKET isn’t empty.');
  }

  async function mirrorAll() {
    for (const root of [MEDIA_ROOT, BOOKS_ROOT, LEDGER_ROOT]) {
      await mirror({ mediaDir, from, to }, root);
    }
    // A folder that was unmounted meanwhile would have looked empty.
    if (!(await readStoreId(from))) throw new SetupError('MEDIA_DIR went away.');
  }

  await writeStoreId(to, movingIn);
  await mirrorAll();
  // Servers can't change the folder from here on, so the second copy misses nothing.
  await writeStoreId(from, movedOut);
  await mirrorAll();
  await writeStoreId(to, storeId);
}

async function mirror(move: Move, folder: string) {
  const onDisk = path.join(move.mediaDir, folder);
  const entries = (await readdir(onDisk, { withFileTypes: true }).catch(nullIfMissing)) ?? [];
  const names = new Set(entries.map(({ name }) => name));
  for (const name of await move.to.list(folder)) {
    if (!names.has(name)) await move.to.removeFolder(`${folder}/${name}`);
  }
  await Readable.from(entries).forEach(
    (entry: (typeof entries)[number]) =>
      (entry.isDirectory() ? mirror : copy)(move, `${folder}/${entry.name}`),
    AT_A_TIME,
  );
}

async function copy({ from, to }: Move, key: string) {
  const [original, copied] = await Promise.all([from.stat(key), to.stat(key)]);
  if (original?.size === copied?.size) return;
  const content = await from.read(key);
  if (content) await to.put(key, content);
}
