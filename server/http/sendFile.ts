import type { IncomingHttpHeaders } from 'node:http';
import { Readable } from 'node:stream';

import type { FastifyReply } from 'fastify';
import fresh from 'fresh';
import parseRange from 'range-parser';

import type { ByteRange, FileInfo, FileStore } from '../files/FileStore';
import { notFound, Refusal } from './refusals';

/** Streams a stored file, honouring conditional requests, and Range as players need. */
export async function sendFile(
  reply: FastifyReply,
  files: FileStore,
  key: string,
  contentType: string,
) {
  const { headers, method } = reply.request;
  const file = await files.stat(key);
  if (!file) throw notFound();

  const validators = validatorsOf(file);
  if (!meetsPreconditions(headers, validators)) {
    throw new Refusal(412, 'invalid', 'Precondition Failed');
  }
  if (fresh(headers, validators)) return reply.status(304).headers(validators).send();

  const range = meetsIfRange(headers, validators) ? requestedRange(headers, file) : undefined;
  const body = method === 'HEAD' ? Readable.from([]) : await files.read(key, range);
  if (!body) throw notFound();

  if (range) {
    reply.status(206).header('Content-Range', `bytes ${range.start}-${range.end}/${file.size}`);
  }
  return reply
    .headers({
      ...validators,
      'Accept-Ranges': 'bytes',
      'Content-Length': range ? range.end - range.start + 1 : file.size,
      'X-Content-Type-Options': 'nosniff',
    })
    .type(contentType)
    .send(body);
}

const validatorsOf = ({ size, modifiedAt }: FileInfo) => ({
  etag: `W/"${size.toString(16)}-${modifiedAt.getTime().toString(16)}"`,
  'last-modified': modifiedAt.toUTCString(),
});

type Validators = ReturnType<typeof validatorsOf>;

const hasTag = (header: string, { etag }: Validators) => header.includes(etag.replace('W/', ''));

function meetsPreconditions(headers: IncomingHttpHeaders, validators: Validators) {
  const { 'if-match': tags, 'if-unmodified-since': since = '' } = headers;
  if (tags) return tags === '*' || hasTag(tags, validators);
  const isModified = Date.parse(validators['last-modified']) > Date.parse(since);
  return !isModified;
}

/** False when a download is resumed from another version of the file. */
function meetsIfRange(headers: IncomingHttpHeaders, validators: Validators) {
  const tagOrDate = headers['if-range']?.toString();
  return !tagOrDate || hasTag(tagOrDate, validators) || tagOrDate === validators['last-modified'];
}

/** A header that is malformed, or asks for several ranges, gets the whole file. */
function requestedRange({ range }: IncomingHttpHeaders, { size }: FileInfo): ByteRange | undefined {
  if (!range?.startsWith('bytes=')) return undefined;
  const ranges = parseRange(size, range, { combine: true });
  const isUnsatisfiable = ranges === -1;
  if (isUnsatisfiable) {
    throw new Refusal(416, 'invalid', 'Range Not Satisfiable', {
      'Content-Range': `bytes */${size}`,
    });
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}
