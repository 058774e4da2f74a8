import { CONTENT_TYPES, type MediaKind, type MediaSize } from '@plumlet/core/api/media';
import type { FastifyReply } from 'fastify';

import type { Dependencies } from '../dependencies';
import { mediaKey } from '../files/keys';
import { Refusal } from '../http/refusals';
import { sendFile } from '../http/sendFile';
import { checkFiles } from './lostFiles';

/** Sends a photo, a clip or a recording. One that turns out to be missing is made anew or asked for again. */
export async function sendMedia(
  reply: FastifyReply,
  dependencies: Dependencies,
  { id, kind, size }: { id: string; kind: MediaKind; size: MediaSize },
) {
  const send = () => sendFile(reply, dependencies.files, mediaKey(id, size), CONTENT_TYPES[kind]);
  try {
    return await send();
  } catch (error) {
    if (!(error instanceof Refusal && error.status === 404)) throw error;
    await checkFiles(dependencies, [id]);
    return send();
  }
}
