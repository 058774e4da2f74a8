import { mkdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { MEDIA_KINDS } from '@plumlet/core/api/media';
import { uuid } from '@plumlet/core/records/fields';
import type { FastifyRequest } from 'fastify';
import { object, string } from 'yup';

import { asUser } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { readInput } from '../http/readInput';
import { notFound } from '../http/refusals';
import { kindOfStoredFile, reserveFiles } from '../records/fileRows';
import { prepareAudio } from './prepareAudio';
import { preparePhoto } from './preparePhoto';
import { saveForm } from './saveForm';
import { folderOfFile, publishFolder, withScratchFolder } from './storage';

const PREPARERS = { photo: preparePhoto, audio: prepareAudio };

const fieldsSchema = object({
  id: uuid().required(),
  kind: string().oneOf(MEDIA_KINDS).required(),
});

/** Stores an upload and returns its id. A repeat leaves the first copy as it is. */
export function receiveUpload(request: FastifyRequest, { pool, settings }: Dependencies) {
  return withScratchFolder(settings.mediaDir, async (scratch) => {
    const [upload, prepared] = [path.join(scratch, 'upload'), path.join(scratch, 'prepared')];
    const { id, kind } = readInput(fieldsSchema, await saveForm(request, upload));
    await mkdir(prepared);
    await PREPARERS[kind](upload, prepared);
    const { size } = await stat(path.join(prepared, 'full'));

    await asUser(pool, request.user.id, async (transaction) => {
      await reserveFiles(transaction, [id]);
      const claim = await transaction.query(
        `UPDATE files SET kind = $2, bytes = $3, stored_at = now()
         WHERE id = $1 AND stored_at IS NULL`,
        [id, kind, size],
      );
      if (claim.rowCount) await publishFolder(prepared, folderOfFile(settings.mediaDir, id));
      else if (!(await kindOfStoredFile(transaction, id))) throw notFound();
    });
    return id;
  });
}
