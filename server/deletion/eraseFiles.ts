import path from 'node:path';

import pLimit from 'p-limit';

import { booksFolder } from '../book/storage';
import type { FollowUp, Storage } from '../jobs/followUps';
import { folderOfFile, removeFolder } from '../media/storage';

const eightAtATime = pLimit(8);

/** A file's thumbnail and crops are in its folder, and go with it. */
export async function eraseFilesWithoutRows({ pool, settings }: Storage, fileIds: string[]) {
  const { rows } = await pool.query<{ id: string }>(
    `SELECT id FROM unnest($1::uuid[]) AS given (id)
     WHERE NOT EXISTS (SELECT FROM files WHERE id = given.id)`,
    [fileIds],
  );
  const folders = rows.map(({ id }) => folderOfFile(settings.mediaDir, id));
  await Promise.all(folders.map((folder) => eightAtATime(removeFolder, folder)));
}

export const eraseAccountFiles: FollowUp<{ userId: string; fileIds: string[] }> = {
  name: 'eraseAccountFiles',
  async run({ userId, fileIds }, storage) {
    await eraseFilesWithoutRows(storage, fileIds);
    await removeFolder(path.join(booksFolder(storage.settings.mediaDir), userId));
  },
};
