import { readdir } from 'node:fs/promises';

import { askForBuild, untilBuild, writePhotoMemory } from '../book/test/books';
import { namesIn, unzip } from '../export/test/unzip';
import { aBucket, createBucket, deleteBucket, describeWithS3 } from '../files/test/buckets';
import { aTemporaryFolder } from '../files/test/temporaryFolder';
import { restorableServer } from '../restore/test/restorableServer';
import { Caller } from '../test/Caller';
import { isStored } from '../test/isStored';
import { PASSWORD } from '../test/testServer';

describeWithS3('two instances that share only PostgreSQL and a bucket', () => {
  const bucket = aBucket();
  beforeAll(() => createBucket(bucket));
  const one = restorableServer({
    S3_BUCKET: bucket.name,
    S3_ENDPOINT: bucket.endpoint,
    S3_REGION: bucket.region,
    S3_ACCESS_KEY_ID: bucket.accessKeyId,
    S3_SECRET_ACCESS_KEY: bucket.secretAccessKey,
  });
  afterAll(() => deleteBucket(bucket));

  let other, owner, partner, photoId, photo;
  const onOther = (user) => new Caller(other.url, user);

  // The first instance receives the photo.
  beforeAll(async () => {
    ({ owner, partner } = await one.aFamily());
    [photoId] = (await writePhotoMemory(owner)).data.mediaIds;
    photo = (await owner.get(`/media/${photoId}`)).body;
    await one.backUp();
    other = await one.anotherInstance({ mediaDir: aTemporaryFolder() });
  });

  describe('each with a disk of its own', () => {
    afterAll(() => other.stop());

    it('serve a range of a photo that the other received', async () => {
      const { body } = await onOther(partner).get(`/media/${photoId}`, { range: 'bytes=10-19' });

      expect(body).toEqual(photo.subarray(10, 20));
    });

    it('export that photo', async () => {
      const files = await unzip((await onOther(partner).get('/export')).body);

      expect(namesIn(files, 'media').map((name) => files[name])).toEqual([photo]);
    });

    it('both serve a book that one of them built', async () => {
      const { id } = await untilBuild(owner, (await askForBuild(owner)).body.id);

      for (const caller of [owner, onOther(owner)]) {
        const { body } = await caller.get(`/book/builds/${id}/interior.pdf`);
        expect(String(body)).toMatch(/^%PDF/);
      }
    });

    it('erase a deleted account’s photo', async () => {
      const leaver = await one.anOwner();
      const id = await leaver.uploadPhoto();

      await onOther(leaver).delete('/account', { password: PASSWORD });

      expect(await isStored(one, id)).toBe(false);
    });

    it('keep nothing but scratch files on their disks', async () => {
      for (const { dependencies } of [one, other]) {
        expect(await readdir(dependencies.settings.mediaDir)).toEqual(['incoming']);
      }
    });

    it('keep a removed partner out after a restore', async () => {
      await owner.delete('/family/partner');

      await one.swapDatabase();

      const credentials = { email: partner.email, password: PASSWORD };
      const { body: session } = await onOther({}).post('/auth/login', credentials);
      expect((await onOther(session).get(`/media/${photoId}`)).status).toBe(404);
    });
  });
});
