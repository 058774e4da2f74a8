import { createReadStream } from 'node:fs';
import path from 'node:path';

import { MEDIA_KINDS, type MediaKind } from '@plumlet/core/api/media';
import { uuid } from '@plumlet/core/records/fields';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { object, string } from 'yup';

import { asUser } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import type { FileStore } from '../files/FileStore';
import { mediaFolder, mediaKey } from '../files/keys';
import { readInput } from '../http/readInput';
import { notFound } from '../http/refusals';
import { takeTurns } from '../jobs/takeTurns';
import { kindOfStoredFile, reserveFiles } from '../records/fileRows';
import { admitUpload } from './admitUpload';
import { checkFiles } from './lostFiles';
import { prepareAudio } from './prepareAudio';
import { prepareClip } from './prepareClip';
import type { PreparedFile } from './PreparedFile';
import { preparePhoto } from './preparePhoto';
import { writeReceipt } from './receipts';
import { saveForm } from './saveForm';

const PREPARERS = { photo: preparePhoto, audio: prepareAudio, video: prepareClip };

// Storing a clip holds a connection to the database for seconds, so few may do it at once.
const twoClipsAtATime = pLimit(2);
const oneClipForEachUser = takeTurns();

const fieldsSchema = object({
  id: uuid().required(),
  kind: string().oneOf(MEDIA_KINDS).required(),
});

interface Upload {
  userId: string;
  id: string;
  kind: MediaKind;
  file: string;
}

/** Stores an upload and returns its id. A repeat leaves the first copy as it is, unless that is lost. */
export function receiveUpload(request: FastifyRequest, dependencies: Dependencies) {
  return dependencies.scratch.withFolder(async (folder) => {
    const file = path.join(folder, 'upload');
    const { id, kind } = readInput(fieldsSchema, await saveForm(request, file));
    const userId = request.user.id;
    const store = () => storeUpload(dependencies, { userId, id, kind, file });
    await (kind === 'video' ? oneClipForEachUser(userId, () => twoClipsAtATime(store)) : store());
    return id;
  });
}

async function storeUpload(dependencies: Dependencies, { userId, id, kind, file }: Upload) {
  const { pool, files } = dependencies;
  const prepared = await admitUpload(pool, { userId, id }, () => PREPARERS[kind](file));
  await checkFiles(dependencies, [id]);

  await asUser(pool, userId, async (transaction) => {
    // A bucket may need more than the usual minute for a clip.
    await transaction.query(`SET LOCAL idle_in_transaction_session_timeout = '10min'`);
    await reserveFiles(transaction, [id]);
    const bytes = prepared.full.byteLength;
    const claim = await transaction.query<{ ownerId: string }>(
      `UPDATE files SET kind = $2, bytes = $3, stored_at = now(), is_lost = false
       WHERE id = $1 AND stored_at IS NULL RETURNING owner_id AS "ownerId"`,
      [id, kind, bytes],
    );
    const [claimed] = claim.rows;
    if (claimed) {
      await storeFile(files, id, prepared);
      await writeReceipt(files, id, { ownerId: claimed.ownerId, kind, bytes });
    } else if (!(await kindOfStoredFile(transaction, id))) throw notFound();
  });
}

async function storeFile(files: FileStore, id: string, { full, thumb }: PreparedFile) {
  // A crash or a restore may have left another upload here, with its thumbnail and crops.
  await files.removeFolder(mediaFolder(id));
  if (thumb) await files.put(mediaKey(id, 'thumb'), thumb);
  // Last, since `checkFiles` takes it to mean that the upload is complete.
  if (!('path' in full)) return files.put(mediaKey(id, 'full'), full);
  const content = createReadStream(full.path);
  await files.put(mediaKey(id, 'full'), content).finally(() => content.destroy());
}
