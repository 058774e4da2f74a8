import type { PulledChange } from '@plumlet/core/api/sync';
import { isKind, rulesOf } from '@plumlet/core/records/kinds';
import { photosOf, type Memory } from '@plumlet/core/records/memory';

import type { Api } from '../api/client';
import type { Database, Transaction } from '../store/Database';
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

interface Parts {
  database: Database;
  api: Api;
  media: MediaLibrary;
}

export async function fetchWantedThumbnails(parts: Parts) {
  const startedAt = Date.now();
  const nextFew = () =>
    parts.database.query<{ id: string }>(
      `SELECT id FROM wanted_thumbnails WHERE retry_at <= ? ORDER BY rowid DESC LIMIT ${AT_A_TIME}`,
      [startedAt],
    );
  for (let wanted = await nextFew(); wanted.length > 0; wanted = await nextFew()) {
    await Promise.all(wanted.map(({ id }) => fetchThumbnail(id, parts)));
  }
}

async function fetchThumbnail(id: string, { database, api, media }: Parts) {
  try {
    await media.uriOf(id, 'thumb');
    await database.query('DELETE FROM wanted_thumbnails WHERE id = ?', [id]);
  } catch {
    // Offline, this ends the round. Otherwise the other phone hasn't uploaded the photo yet.
    await api.get('/health');
    await database.query('UPDATE wanted_thumbnails SET retry_at = ? WHERE id = ?', [
      Date.now() + RETRY_MS,
      id,
    ]);
  }
}
