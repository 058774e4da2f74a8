import type { MediaKind } from '@plumlet/core/api/media';
import { mediaPath } from '@plumlet/core/export/names';
import pLimit from 'p-limit';

import { OWN_SPACES, type Transaction } from '../database/transactions';
import type { FileStore } from '../files/FileStore';
import { mediaKey } from '../files/keys';
import type { ZipEntry } from './zipStream';

const LOOKUPS_AT_ONCE = 32;

export interface ExportedFile {
  id: string;
  /** The day and title of the memory that lists it. */
  day: string | null;
  title: string | null;
  /** Null when the server doesn't have the file. */
  entry: ZipEntry | null;
}

/** SQL for `filesOf`. A clip counts only beside a still that is listed. */
const FILE_IDS = `jsonb_array_elements_text((data -> 'mediaIds') || jsonb_path_query_array(
  data, '$.photos[*] ? (@.id == $.mediaIds[*]).clip.id'
))`;

// Only what the acting user's records list: the store keeps a removed photo a while longer.
const FILES = `
  WITH wanted AS (
    SELECT file_id::uuid AS id, data ->> 'title' AS title,
      left(data ->> 'occurredAt', 10) AS day
    FROM records, ${FILE_IDS} AS file_id
    WHERE space_id = ANY(${OWN_SPACES}) AND kind = 'memory'
    UNION ALL
    SELECT file_id::uuid, 'The birth story', left(data ->> 'bornAt', 10)
    FROM records, ${FILE_IDS} AS file_id
    WHERE space_id = ANY(${OWN_SPACES}) AND kind = 'birthStory'
  )
  SELECT DISTINCT ON (id) id, title, day,
    (SELECT kind FROM files WHERE files.id = wanted.id AND stored_at IS NOT NULL)
  FROM wanted ORDER BY id, day`;

type FileRow = Omit<ExportedFile, 'entry'> & { kind: MediaKind | null };

export async function listMedia(transaction: Transaction, files: FileStore) {
  const { rows } = await transaction.query<FileRow>(FILES);
  const limit = pLimit(LOOKUPS_AT_ONCE);
  return Promise.all(rows.map((row) => limit(findInStore, files, row)));
}

async function findInStore(files: FileStore, { kind, ...file }: FileRow): Promise<ExportedFile> {
  if (!kind) return { ...file, entry: null };
  const key = mediaKey(file.id, 'full');
  const stored = await files.stat(key);
  const name = mediaPath({ ...file, kind });
  return { ...file, entry: stored && { name, size: stored.size, open: () => files.read(key) } };
}
