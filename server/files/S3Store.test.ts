import { openFiles } from './openFiles';
import { aBucket, createBucket, deleteBucket, describeWithS3 } from './test/buckets';
import { fileStoreContract } from './test/fileStoreContract';
import { aTemporaryFolder } from './test/temporaryFolder';

describeWithS3('a bucket', () => {
  let bucket;
  beforeEach(() => createBucket((bucket = aBucket())));
  afterEach(() => deleteBucket(bucket));

  const open = (overrides) =>
    openFiles({ mediaDir: aTemporaryFolder(), bucket: { ...bucket, ...overrides } });

  fileStoreContract(async () => (await open()).files);

  describe('on a machine that has AWS settings of its own', () => {
    afterEach(() => jest.restoreAllMocks());

    it('is still reached at the address and with the key that the settings name', async () => {
      jest.replaceProperty(process, 'env', {
        ...process.env,
        AWS_ENDPOINT_URL: `${bucket.endpoint}/no-such-bucket`,
        AWS_ACCESS_KEY_ID: 'another-key',
        AWS_SECRET_ACCESS_KEY: 'another-secret',
      });

      const { files } = await open();

      expect(await files.list('')).toEqual([]);
    });
  });

  it('is refused at once with a wrong secret', async () => {
    await expect(open({ secretAccessKey: 'mistyped' })).rejects.toThrow('SignatureDoesNotMatch');
  });

  it('is refused at once if it doesn’t exist', async () => {
    await expect(open({ name: `${bucket.name}-2` })).rejects.toThrow('NoSuchBucket');
  });
});
