import pLimit from 'p-limit';

import { mediaFolder } from '../files/keys';
import type { Storage } from '../jobs/followUps';

const eightAtATime = pLimit(8);

/** A file's thumbnail and crops are in its folder, and go with it. */
export async function eraseFilesWithoutRows({ pool, files }: Storage, fileIds: string[]) {
  const { rows } = await pool.query<{ id: string }>(
    `SELECT id FROM unnest($1::uuid[]) AS given (id)
     WHERE NOT EXISTS (SELECT FROM files WHERE id = given.id)`,
    [fileIds],
  );
  await Promise.all(rows.map(({ id }) => eightAtATime(() => files.removeFolder(mediaFolder(id)))));
}
