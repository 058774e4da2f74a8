import { createWriteStream } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { PassThrough, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { BARE_FILE, MAX_UPLOAD_MEGABYTES } from '@plumlet/core/api/media';
import { MAX_CLIP_MEGABYTES } from '@plumlet/core/clips/limits';
import type { FastifyRequest } from 'fastify';

import { allowTimeForClip } from '../http/connections';
import { Refusal } from '../http/refusals';

/** Until the form has named its kind, the file may be a clip. */
function refusalOfSize(bytes: number, kind: unknown = 'video') {
  const [what, megabytes] =
    kind === 'video' ? ['A clip', MAX_CLIP_MEGABYTES] : ['A file', MAX_UPLOAD_MEGABYTES];
  if (bytes <= megabytes * 1024 * 1024) return null;
  return new Refusal(413, 'too_large', `${what} can be up to ${megabytes} MB.`);
}

const brokenForm = () =>
  new Refusal(
    400,
    'invalid',
    'An upload must be one whole file, by itself or in a multipart form.',
  );

/** Streams an upload's one file to `destination`, and returns its other fields. */
export function saveForm(request: FastifyRequest, destination: string) {
  const save = request.isMultipart() ? saveParts : saveBareFile;
  return save(request, destination).catch((error: NodeJS.ErrnoException) => {
    const isFaultOfDisk = error.syscall !== undefined;
    throw isFaultOfDisk || error instanceof Refusal ? error : brokenForm();
  });
}

/** The fields are in the query. An iPhone sends this with no room to spare, but must copy a form. */
async function saveBareFile({ raw, query, headers }: FastifyRequest, destination: string) {
  if (raw.destroyed || headers['content-type'] !== BARE_FILE) throw brokenForm();
  const fields = query as Record<string, unknown>;
  // A refusal ends this stream, and leaves the connection for the reply.
  const file = raw.pipe(new PassThrough());
  raw.on('error', (error) => file.destroy(error));
  await saveFile(raw, file, destination, fields.kind);
  return fields;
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
      bytes = await saveFile(request.raw, part.file, destination, fields.get('kind'));
    }
  }
  if (bytes === undefined) throw brokenForm();
  const refusal = refusalOfSize(bytes, fields.get('kind'));
  if (refusal) throw refusal;
  return Object.fromEntries(fields);
}

/** Returns the file's size. It refuses one that is too large without waiting for the rest. */
async function saveFile(
  request: IncomingMessage,
  file: Readable,
  destination: string,
  kind: unknown,
) {
  // A pipeline would wait for ever on a file that was cut off already.
  if (file.destroyed) throw brokenForm();
  let bytes = 0;
  const saved = pipeline(file, createWriteStream(destination));
  file.on('data', (chunk: Buffer) => {
    bytes += chunk.length;
    const refusal = refusalOfSize(bytes, kind);
    if (refusal) file.destroy(refusal);
  });
  await (kind === 'video' ? allowTimeForClip(request, saved) : saved);
  return bytes;
}
