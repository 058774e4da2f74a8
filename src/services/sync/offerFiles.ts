import { MEDIA_KINDS, type MediaKind } from '@plumlet/core/api/media';
import { MAX_FILES_PER_OFFER, type FileIds } from '@plumlet/core/api/sync';

import { fileNameOf, hasFile, type MediaParts } from '../media/MediaLibrary';
import type { Transaction } from '../store/Database';
import { PhoneValue } from '../store/PhoneValue';

/** Files that the server once had, and may since have purged or lost in a restore. */
const filesToOffer = new PhoneValue<string[]>('filesToOffer');

export async function noteFilesToOffer(transaction: Transaction, files: { id: string }[]) {
  if (files.length === 0) return;
  const noted = (await filesToOffer.read(transaction)) ?? [];
  await filesToOffer.write(transaction, [...new Set([...noted, ...files.map(({ id }) => id)])]);
}

/** Queues the noted files that the server lacks and this phone has. Their records must be sent first. */
export async function queueMissingFiles(parts: MediaParts) {
  const { database } = parts;
  const ids = await filesToOffer.read(database);
  if (!ids) return;

  const files = await wholeFilesOnPhone(ids, parts);
  for (let start = 0; start < files.length; start += MAX_FILES_PER_OFFER) {
    await offer(files.slice(start, start + MAX_FILES_PER_OFFER), parts);
  }
  await database.write((transaction) => filesToOffer.clear(transaction));
}

interface WholeFile {
  id: string;
  kind: MediaKind;
  bytes: number;
}

async function wholeFilesOnPhone(ids: string[], { folder }: MediaParts): Promise<WholeFile[]> {
  const files = [];
  for (const id of ids) {
    for (const kind of MEDIA_KINDS) {
      const bytes = await folder.sizeOf(fileNameOf(id, kind));
      if (bytes && (await hasFile(folder, id, kind))) files.push({ id, kind, bytes });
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
