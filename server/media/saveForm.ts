import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { MAX_UPLOAD_MEGABYTES } from '@plumlet/core/api/media';
import { MAX_CLIP_MEGABYTES } from '@plumlet/core/clips/limits';
import type { FastifyRequest } from 'fastify';

import { Refusal } from '../http/refusals';

/** Until the form has named its kind, the file may be a clip. */
function refusalOfSize(bytes: number, kind: unknown = 'video') {
  const [what, megabytes] =
    kind === 'video' ? ['A clip', MAX_CLIP_MEGABYTES] : ['A file', MAX_UPLOAD_MEGABYTES];
  if (bytes <= megabytes * 1024 * 1024) return null;
  return new Refusal(413, 'too_large', `${what} can be up to ${megabytes} MB.`);
}

const brokenForm = () =>
  new Refusal(400, 'invalid', 'An upload must be a whole multipart form with one file.');

/** Streams a multipart form's one file to `destination`, and returns its other fields. */
export function saveForm(request: FastifyRequest, destination: string) {
  return saveParts(request, destination).catch((error: NodeJS.ErrnoException) => {
    const isFaultOfDisk = error.syscall !== undefined;
    throw isFaultOfDisk || error instanceof Refusal ? error : brokenForm();
  });
}

async function saveParts(request: FastifyRequest, destination: string) {
  // The parser would wait for ever on a sender that has left already.
  if (request.raw.destroyed) throw brokenForm();

  const fields = new Map<string, unknown>();
  let bytes: number | undefined;
  for await (const part of request.parts()) {
    if (part.type === 'field') {
      fields.set(part.fieldname, part.value);
    } else {
      bytes = await saveFile(part.file, destination, fields.get('kind'));
    }
  }
  if (bytes === undefined) throw brokenForm();
  const refusal = refusalOfSize(bytes, fields.get('kind'));
  if (refusal) throw refusal;
  return Object.fromEntries(fields);
}

/** Returns the file's size. It refuses one that is too large without waiting for the rest. */
async function saveFile(file: Readable, destination: string, kind: unknown) {
  // A pipeline would wait for ever on a file that was cut off already.
  if (file.destroyed) throw brokenForm();
  let bytes = 0;
  const saved = pipeline(file, createWriteStream(destination));
  file.on('data', (chunk: Buffer) => {
    bytes += chunk.length;
    const refusal = refusalOfSize(bytes, kind);
    if (refusal) file.destroy(refusal);
  });
  await saved;
  return bytes;
}
