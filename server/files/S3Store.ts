import { createReadStream, createWriteStream } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { NoSuchKey, NotFound, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';

import type { BucketSettings } from '../settings';
import type { ByteRange, FileStore } from './FileStore';
import type { ScratchSpace } from './ScratchSpace';

// A download holds its socket for as long as the phone takes, so a cap would stall everyone else.
const AGENT = { maxSockets: Infinity };

export const s3ClientFor = ({ endpoint, region, accessKeyId, secretAccessKey }: BucketSettings) =>
  new S3({
    endpoint,
    forcePathStyle: true,
    // Left to find any of these three, the SDK may ask a cloud's metadata address.
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    // Not every S3-compatible store knows the SDK's newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5_000,
      socketTimeout: 120_000,
      httpAgent: AGENT,
      httpsAgent: AGENT,
    },
  });

/** Keeps each file under its key in one bucket. */
export class S3Store implements FileStore {
  private readonly client: S3;
  private readonly bucket: string;

  constructor(
    settings: BucketSettings,
    private readonly scratch: ScratchSpace,
  ) {
    this.client = s3ClientFor(settings);
    this.bucket = settings.name;
  }

  async put(key: string, content: Uint8Array | Readable) {
    if (content instanceof Readable) await this.putStream(key, content);
    else await this.client.putObject({ ...this.at(key), Body: content });
  }

  async stat(key: string) {
    const head = await this.client.headObject(this.at(key)).catch(nullIfMissing);
    return head && { size: head.ContentLength!, modifiedAt: head.LastModified! };
  }

  async read(key: string, range?: ByteRange) {
    const object = await this.client
      .getObject({ ...this.at(key), Range: range && `bytes=${range.start}-${range.end}` })
      .catch(nullIfMissing);
    return object && (object.Body as Readable);
  }

  async readBytes(key: string) {
    const content = await this.read(key);
    return content && buffer(content);
  }

  async list(folder: string) {
    const prefix = folder && `${folder}/`;
    const names: string[] = [];
    for await (const { Contents = [], CommonPrefixes = [] } of this.pagesUnder(prefix, '/')) {
      names.push(
        ...Contents.map(({ Key }) => Key!.slice(prefix.length)),
        ...CommonPrefixes.map(({ Prefix }) => Prefix!.slice(prefix.length, -1)),
      );
    }
    return names;
  }

  async removeFolder(folder: string) {
    for await (const { Contents = [] } of this.pagesUnder(`${folder}/`)) {
      await Promise.all(Contents.map(({ Key }) => this.client.deleteObject(this.at(Key!))));
    }
  }

  /** S3 needs a length first. A multipart upload doesn't, but a crash leaves its parts for ever. */
  private async putStream(key: string, content: Readable) {
    // The pipeline reports an error that comes before it starts. With no listener it would crash.
    content.on('error', () => {});
    await this.scratch.withFolder(async (folder) => {
      const copy = createWriteStream(path.join(folder, 'copy'));
      await pipeline(content, copy);
      const body = createReadStream(copy.path);
      await this.client
        .putObject({ ...this.at(key), Body: body, ContentLength: copy.bytesWritten })
        .finally(() => body.destroy());
    });
  }

  private pagesUnder(prefix: string, delimiter?: string) {
    const request = { Bucket: this.bucket, Prefix: prefix, Delimiter: delimiter };
    return paginateListObjectsV2({ client: this.client }, request);
  }

  private at(key: string) {
    return { Bucket: this.bucket, Key: key };
  }
}

function nullIfMissing(error: unknown): null {
  if (error instanceof NoSuchKey || error instanceof NotFound) return null;
  throw error;
}
