import { MEDIA_KINDS, type MediaKind } from '@plumlet/core/api/media';
import { MAX_FILES_PER_OFFER, type FileIds } from '@plumlet/core/api/sync';

import { fileNameOf, type MediaParts } from '../media/MediaLibrary';
import type { Transaction } from '../store/Database';
import { membership } from '../store/membership';
import { PhoneValue } from '../store/PhoneValue';

export const mustOfferFiles = new PhoneValue<true>('mustOfferFiles');

interface Resending {
  userId: string;
  editId: string;
  /** Part-way through a pull, a tombstone may stand for a record that has only moved. */
  trustsTombstones: boolean;
}

/** Queues what this phone can give back to a server that was restored from a backup. */
export async function queueOwnRows(transaction: Transaction, resending: Resending) {
  const { userId, editId, trustsTombstones } = resending;
  // Only its author can send a memory. The pull brings back those that the server has.
  await transaction.query(
    `DELETE FROM records WHERE edit_id IS NULL AND kind = 'memory' AND author_id IS NOT ?`,
    [userId],
  );
  if (!trustsTombstones) {
    await transaction.query('DELETE FROM records WHERE edit_id IS NULL AND data IS NULL');
  }
  // A row that is its own base is being sent again. Editing it makes it an ordinary change.
  await transaction.query(
    `UPDATE records SET edit_id = ?, base_updated_at = updated_at, family_id = ?
     WHERE edit_id IS NULL`,
    [editId, (await membership.read(transaction))?.family?.id ?? null],
  );
  await mustOfferFiles.write(transaction, true);
  transaction.announce('queue');
}

/** Once those rows are back, queues the files that the server lacks and this phone has. */
export async function queueMissingFiles(parts: MediaParts) {
  const { database } = parts;
  if (!(await mustOfferFiles.read(database))) return;

  const files = await wholeFilesOnPhone(parts);
  for (let start = 0; start < files.length; start += MAX_FILES_PER_OFFER) {
    await offer(files.slice(start, start + MAX_FILES_PER_OFFER), parts);
  }
  await database.write((transaction) => mustOfferFiles.clear(transaction));
}

interface WholeFile {
  id: string;
  kind: MediaKind;
  bytes: number;
}

async function wholeFilesOnPhone({ database, folder }: MediaParts): Promise<WholeFile[]> {
  const held = await database.query<{ id: string }>(
    'SELECT DISTINCT file_id AS id FROM file_holders',
  );
  const files = [];
  for (const { id } of held) {
    for (const kind of MEDIA_KINDS) {
      const bytes = await folder.sizeOf(fileNameOf(id, kind));
      if (bytes) files.push({ id, kind, bytes });
    }
  }
  return files;
}

async function offer(files: WholeFile[], { api, database }: MediaParts) {
  const { data: wanted } = await api.post<FileIds>('/sync/files', {
    ids: files.map(({ id }) => id),
  });
  await database.write(async (transaction) => {
    for (const { id, kind, bytes } of files.filter((file) => wanted.ids.includes(file.id))) {
      await transaction.query('INSERT OR IGNORE INTO uploads (id, kind, bytes) VALUES (?, ?, ?)', [
        id,
        kind,
        bytes,
      ]);
    }
    transaction.announce('uploads');
  });
}
