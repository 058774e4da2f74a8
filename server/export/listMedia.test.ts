import { aMemory } from '@plumlet/core/test/builders';

import { anEdit, at } from '../test/Caller';
import { sharedServer } from '../test/testServer';
import { namesIn, unzip } from './test/unzip';

const server = sharedServer();

async function exportedMediaAfter(edit) {
  const owner = await server.anOwner();
  const memory = await owner.write('memory', aMemory({ mediaIds: [await owner.uploadPhoto()] }));
  await owner.push(anEdit(memory, edit));
  return namesIn(await unzip((await owner.get('/export')).body), 'media');
}

it('leaves out a photo that was removed from its memory', async () => {
  expect(await exportedMediaAfter({ mediaIds: [] })).toEqual([]);
});

it('leaves out the photo of a memory that was deleted for good', async () => {
  expect(await exportedMediaAfter(null)).toEqual([]);
});

it('holds the photo of a deleted memory that can still be brought back', async () => {
  expect(await exportedMediaAfter({ deletedAt: at(1) })).toHaveLength(1);
});
