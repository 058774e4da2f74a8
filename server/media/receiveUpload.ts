import path from 'node:path';

import { uuid } from '@plumlet/core/records/fields';
import type { FastifyRequest } from 'fastify';
import { object, string } from 'yup';

import { asUser } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import type { FileStore } from '../files/FileStore';
import { mediaFolder, mediaKey } from '../files/keys';
import { readInput } from '../http/readInput';
import { notFound } from '../http/refusals';
import { kindOfStoredFile, reserveFiles } from '../records/fileRows';
import { admitUpload } from './admitUpload';
import { checkFiles } from './lostFiles';
import { prepareAudio } from './prepareAudio';
import type { PreparedFile } from './PreparedFile';
import { preparePhoto } from './preparePhoto';
import { saveForm } from './saveForm';

const PREPARERS = { photo: preparePhoto, audio: prepareAudio };

const fieldsSchema = object({
  id: uuid().required(),
  kind: string()
    .oneOf(['photo', 'audio'] as const)
    .required(),
});

/** Stores an upload and returns its id. A repeat leaves the first copy as it is, unless that is lost. */
export function receiveUpload(request: FastifyRequest, dependencies: Dependencies) {
  const { pool, files, scratch } = dependencies;
  return scratch.withFolder(async (folder) => {
    const upload = path.join(folder, 'upload');
    const { id, kind } = readInput(fieldsSchema, await saveForm(request, upload));
    const prepared = await admitUpload(pool, { userId: request.user.id, id }, () =>
      PREPARERS[kind](upload),
    );
    await checkFiles(dependencies, [id]);

    await asUser(pool, request.user.id, async (transaction) => {
      await reserveFiles(transaction, [id]);
      const claim = await transaction.query(
        `UPDATE files SET kind = $2, bytes = $3, stored_at = now(), is_lost = false
         WHERE id = $1 AND stored_at IS NULL`,
        [id, kind, prepared.full.byteLength],
      );
      if (claim.rowCount) await storeFile(files, id, prepared);
      else if (!(await kindOfStoredFile(transaction, id))) throw notFound();
    });
    return id;
  });
}

async function storeFile(files: FileStore, id: string, { full, thumb }: PreparedFile) {
  // A crash or a restore may have left another upload here, with its thumbnail and crops.
  await files.removeFolder(mediaFolder(id));
  if (thumb) await files.put(mediaKey(id, 'thumb'), thumb);
  // Last, since `checkFiles` takes it to mean that the upload is complete.
  await files.put(mediaKey(id, 'full'), full);
}
