import { randomUUID } from 'node:crypto';

import { paginateListObjectsV2 } from '@aws-sdk/client-s3';

import { s3ClientFor } from '../S3Store';

/** `http://key:secret@host:port` of an S3 server on which the tests may make buckets. */
const TEST_S3_URL = process.env.TEST_S3_URL;

export const describeWithS3 = TEST_S3_URL ? describe : (name) => it.skip(name, () => {});

/** The settings of a bucket that doesn't exist yet. */
export function aBucket() {
  const { origin, username, password } = new URL(TEST_S3_URL);
  return {
    name: `plumlet-test-${randomUUID()}`,
    endpoint: origin,
    region: 'us-east-1',
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
  };
}

export const createBucket = (bucket) => s3ClientFor(bucket).createBucket({ Bucket: bucket.name });

export async function deleteBucket(bucket) {
  const [client, Bucket] = [s3ClientFor(bucket), bucket.name];
  for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket })) {
    const Objects = Contents.map(({ Key }) => ({ Key }));
    if (Objects.length > 0) await client.deleteObjects({ Bucket, Delete: { Objects } });
  }
  await client.deleteBucket({ Bucket });
}
