import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { MAX_UPLOAD_MEGABYTES } from '@plumlet/core/api/media';
import type { FastifyRequest } from 'fastify';

import { Refusal } from '../http/refusals';

const tooLarge = () =>
  new Refusal(413, 'too_large', `A file can be up to ${MAX_UPLOAD_MEGABYTES} MB.`);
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
  let hasFile = false;
  for await (const part of request.parts()) {
    if (part.type === 'field') {
      fields.set(part.fieldname, part.value);
    } else {
      await saveFile(part.file, destination);
      hasFile = true;
    }
  }
  if (!hasFile) throw brokenForm();
  return Object.fromEntries(fields);
}

function saveFile(file: Readable, destination: string) {
  // A pipeline would wait for ever on a file that was cut off already.
  if (file.destroyed) throw brokenForm();
  // Left alone, the parser reports the limit only once the sender has finished.
  file.once('limit', () => file.destroy(tooLarge()));
  return pipeline(file, createWriteStream(destination));
}
