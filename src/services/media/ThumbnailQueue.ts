import type { PulledChange } from '@plumlet/core/api/sync';
import { isKind, rulesOf } from '@plumlet/core/records/kinds';
import { photosOf, type Memory } from '@plumlet/core/records/memory';

import { failedAs, retryAfterMsOf } from '../api/ApiFailure';
import { isStorageError } from '../device/storageErrors';
import type { Database, Transaction } from '../store/Database';
import { awaitedFileIds } from '../sync/AwaitedFiles';
import { Wait } from '../Wait';
import type { MediaLibrary } from './MediaLibrary';

const AT_A_TIME = 4;
const RETRY_MS = 60_000;

/** Notes the photos of pulled records, so that their thumbnails are here before the phone is offline. */
export async function wantThumbnailsOf(transaction: Transaction, rows: PulledChange[]) {
  const ids = rows
    .filter(({ kind, data }) => data && isKind(kind) && rulesOf(kind).hasFiles)
    .flatMap(({ data }) => photosOf(data as Memory).map(({ id }) => id));
  if (ids.length === 0) return;
  await transaction.query(
    'INSERT OR REPLACE INTO wanted_thumbnails (id) SELECT value FROM json_each(?)',
    [JSON.stringify(ids)],
  );
}

/** Fetches the wanted thumbnails that the server has, the latest first. */
export class ThumbnailQueue {
  private failedIds: string[] = [];
  private retryWait = new Wait();

  constructor(private readonly parts: { database: Database; media: MediaLibrary }) {}

  async fetchAll() {
    if (this.retryWait.isOver) this.failedIds = [];
    for (let wanted = await this.nextFew(); wanted.length > 0; wanted = await this.nextFew()) {
      await Promise.all(wanted.map(({ id }) => this.fetch(id)));
    }
  }

  private async nextFew() {
    const { database } = this.parts;
    const awaitedIds = (await awaitedFileIds.read(database)) ?? [];
    return database.query<{ id: string }>(
      `SELECT id FROM wanted_thumbnails WHERE id NOT IN (SELECT value FROM json_each(?))
       ORDER BY rowid DESC LIMIT ${AT_A_TIME}`,
      [JSON.stringify([...awaitedIds, ...this.failedIds])],
    );
  }

  private async fetch(id: string) {
    try {
      await this.parts.media.uriOf(id, 'thumb');
      await this.parts.database.query('DELETE FROM wanted_thumbnails WHERE id = ?', [id]);
    } catch (error) {
      if (wouldStopAnyFile(error)) throw error;
      this.failedIds.push(id);
      this.retryWait = new Wait(RETRY_MS);
    }
  }
}

const wouldStopAnyFile = (error: unknown) =>
  failedAs(error, 'unreachable', 'intercepted') ||
  retryAfterMsOf(error) > 0 ||
  isStorageError(error);
