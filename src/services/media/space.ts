import { MEDIA_KINDS } from '@plumlet/core/api/media';
import { millisecondsInDay } from 'date-fns/constants';

import { ignoreStorageError } from '../device/storageErrors';
import type { Queryable, Transaction } from '../store/Database';
import { fileNameOf, isOnServer, type MediaParts } from './MediaLibrary';

export const DOWNLOADS_LIMIT_BYTES = 500_000_000;
/** Until the server has backed a file up, the phone's copy is what a restore would need. */
export const DAYS_KEPT_AFTER_SENDING = 3;
const CHECKS_AT_A_TIME = 6;

type Parts = Omit<MediaParts, 'newId'>;

const justSentSince = () => Date.now() - DAYS_KEPT_AFTER_SENDING * millisecondsInDay;

export async function noteJustSent(transaction: Transaction, ids: string[]) {
  await transaction.query('DELETE FROM just_sent WHERE sent_at <= ?', [justSentSince()]);
  await transaction.query('REPLACE INTO just_sent SELECT value, ? FROM json_each(?)', [
    Date.now(),
    JSON.stringify(ids),
  ]);
}

/**
 * The files that the server should have and will keep. It keeps none for long for a draft, an
 * unsent change or a deleted memory.
 */
async function backedUpIds(database: Queryable): Promise<Set<string>> {
  const rows = await database.query<{ id: string }>(
    `SELECT file_id AS id FROM file_holders LEFT JOIN records ON records.id = holder
     WHERE file_id NOT IN (SELECT id FROM uploads)
       AND file_id NOT IN (SELECT id FROM just_sent WHERE sent_at > ?)
     GROUP BY file_id
     HAVING min(
       records.id IS NOT NULL AND data ->> 'deletedAt' IS NULL
       AND holder NOT IN (SELECT record_id FROM outbox)
     )`,
    [justSentSince()],
  );
  return new Set(rows.map(({ id }) => id));
}

/** Removes a file, but not its thumbnail, if the server says just now that it has it. */
async function dropIfOnServer({ api, database, folder }: Parts, id: string): Promise<boolean> {
  const isSafe = await isOnServer(api, id);
  if (isSafe) for (const kind of MEDIA_KINDS) await folder.remove(fileNameOf(id, kind));
  // One that the server lacks may be the only copy, and is no longer a mere download.
  await database.query('DELETE FROM downloads WHERE id = ?', [id]).catch(ignoreStorageError);
  return isSafe;
}

/** Drops the full-size downloads that were used longest ago, until the rest fit their limit. */
export async function trimDownloads(parts: Parts, limitBytes = DOWNLOADS_LIMIT_BYTES) {
  const overLimit = await parts.database.query<{ id: string }>(
    `SELECT id FROM (SELECT id, sum(bytes) OVER (ORDER BY position DESC) AS total FROM downloads)
     WHERE total > ?`,
    [limitBytes],
  );
  if (overLimit.length === 0) return;
  const backedUp = await backedUpIds(parts.database);
  for (const { id } of overLimit) if (backedUp.has(id)) await dropIfOnServer(parts, id);
}

export interface Space {
  totalBytes: number;
  thumbnailBytes: number;
  /** The full-size files that could go. */
  spare: { id: string; bytes: number }[];
  spareBytes: number;
}

const sum = (sizes: Iterable<number>) => [...sizes].reduce((total, bytes) => total + bytes, 0);

export async function readSpace({ database, folder }: Parts): Promise<Space> {
  const sizes = await folder.sizes();
  const bytesOf = (id: string) =>
    sum(MEDIA_KINDS.map((kind) => sizes.get(fileNameOf(id, kind)) ?? 0));
  const spare = [...(await backedUpIds(database))]
    .map((id) => ({ id, bytes: bytesOf(id) }))
    .filter(({ bytes }) => bytes > 0);
  const thumbnails = [...sizes].filter(([name]) => name.endsWith(fileNameOf('', 'thumb')));
  return {
    totalBytes: sum(sizes.values()),
    thumbnailBytes: sum(thumbnails.map(([, bytes]) => bytes)),
    spare,
    spareBytes: sum(spare.map(({ bytes }) => bytes)),
  };
}

interface Freeing {
  signal?: AbortSignal;
  onProgress?: (freedBytes: number) => void;
}

/** Drops every spare file that the server confirms, the largest first. */
export async function freeSpace(parts: Parts, { signal, onProgress }: Freeing = {}) {
  const waiting = (await readSpace(parts)).spare.sort((a, b) => b.bytes - a.bytes);
  const outcome = { freedBytes: 0, keptCount: 0 };
  while (waiting.length > 0 && !signal?.aborted) {
    const checks = waiting.splice(0, CHECKS_AT_A_TIME).map(async ({ id, bytes }) => {
      if (await dropIfOnServer(parts, id)) outcome.freedBytes += bytes;
      else outcome.keptCount++;
    });
    await Promise.all(checks);
    onProgress?.(outcome.freedBytes);
  }
  return outcome;
}
