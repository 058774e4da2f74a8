import { photoFields, photosOf } from '@plumlet/core/records/memory';
import { aBirthStory } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { TestPhone } from '../test/TestPhone';
import { readSavedPhoto } from './savedPhoto';

const server = sharedServer();

const focalPoint = { x: 0.8, y: 0.1 };

async function editPhoto(phone, changes) {
  const [photo] = photosOf((await phone.all('birthStory'))[0]);
  const fields = photoFields([{ ...photo, ...changes }]);
  await phone.account.records.update('birthStory', 'birthStory', fields);
}

it('merges a moved focal point with the other parent’s caption on the same photo', async () => {
  const sam = await new TestPhone(server.url).startGarden();
  const photo = await sam.addPhoto();
  const story = aBirthStory({ photos: [photo], mediaIds: [photo.id] });
  await sam.save('birthStory', story, 'birthStory');
  await sam.sync();
  const robin = await sam.addPartner();

  await editPhoto(robin, { caption: 'Ten minutes old' });
  await editPhoto(sam, { focalPoint });
  for (const phone of [robin, sam, robin]) await phone.sync();

  expect(await readSavedPhoto(robin.account.database, photo.id)).toEqual({
    ...photo,
    caption: 'Ten minutes old',
    focalPoint,
  });
});
