import { LAPSE_REASONS } from '@plumlet/core/api/book';
import {
  codesIn,
  photosIn,
  type BuildRequest,
  type PrintedFile,
} from '@plumlet/core/api/bookPages';
import type { MediaKind } from '@plumlet/core/api/media';

import { OWN_SPACES, type Transaction } from '../../database/transactions';
import { Refusal } from '../../http/refusals';
import { filesMissing } from './storedFiles';

/** A trigger lapses a build when a record of one of these is withdrawn. */
const PRINTED_KINDS = ['memory', 'birthStory', 'addedLines', 'growthEntry'];

/** What a build lapses without. */
export interface BuildContents {
  recordIds: string[];
  fileIds: string[];
}

interface WantedFile extends PrintedFile {
  kinds: MediaKind[];
}

/** Also the answer for what the parent could never see, so that it tells them nothing. */
const contentsGone = () => new Refusal(409, 'contents_gone', LAPSE_REASONS.memory_gone);

/** Refuses unless the acting user may print all that is on the pages. Lock their spaces first. */
export async function checkContents(
  transaction: Transaction,
  { volume, records }: BuildRequest,
): Promise<BuildContents> {
  const files = [
    ...photosIn(volume).map(({ photoId, memoryId }): WantedFile => ({
      fileId: photoId,
      memoryId,
      kinds: ['photo'],
    })),
    ...codesIn(volume).map(({ fileId, memoryId }): WantedFile => ({
      fileId,
      memoryId,
      kinds: ['audio', 'video'],
    })),
  ];
  const recordIds = new Set([
    ...records.map(({ id }) => id),
    ...files.map(({ memoryId }) => memoryId),
  ]);
  const contents = {
    recordIds: [...recordIds],
    fileIds: [...new Set(files.map(({ fileId }) => fileId))],
  };
  const privateIds = records.filter(({ isPrivate }) => isPrivate).map(({ id }) => id);
  await checkRecords(transaction, contents.recordIds, privateIds);
  await checkFiles(transaction, files, contents.fileIds);
  return contents;
}

/** One that was previewed as shared must still be. */
async function checkRecords(transaction: Transaction, ids: string[], privateIds: string[]) {
  const { rowCount } = await transaction.query(
    `SELECT DISTINCT id FROM records
     WHERE space_id = ANY(${OWN_SPACES}) AND id = ANY($1) AND kind = ANY($3)
       AND data IS NOT NULL AND deleted_at IS NULL AND (space_type = 'shared' OR id = ANY($2))`,
    [ids, privateIds, PRINTED_KINDS],
  );
  if (rowCount !== ids.length) throw contentsGone();
}

interface Listing extends PrintedFile {
  kind: MediaKind;
  isStored: boolean;
}

async function checkFiles(transaction: Transaction, wanted: WantedFile[], ids: string[]) {
  const { rows } = await transaction.query<Listing>(
    `SELECT file_id AS "fileId", record_id AS "memoryId", kind, stored_at IS NOT NULL AS "isStored"
     FROM record_files JOIN files ON files.id = file_id
     WHERE space_id = ANY(${OWN_SPACES}) AND file_id = ANY($1)`,
    [ids],
  );
  const keyOf = ({ memoryId, fileId }: PrintedFile) => `${memoryId} ${fileId}`;
  const listings = new Map(rows.map((row) => [keyOf(row), row]));
  for (const file of wanted) {
    const listing = listings.get(keyOf(file));
    if (!listing) throw contentsGone();
    if (!listing.isStored) throw filesMissing();
    if (!file.kinds.includes(listing.kind)) {
      throw new Refusal(400, 'invalid', 'One of these files isn’t the kind that its page needs.');
    }
  }
}
