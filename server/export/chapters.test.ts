import { aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../test/testServer';
import { namesIn, unzip } from './test/unzip';

const server = sharedServer();

async function firstChapterOf(owner) {
  const files = await unzip((await owner.get('/export')).body);
  return String(files[namesIn(files, 'chapters')[0]]);
}

it.each([
  [{ title: 'The sea', first: true }, true],
  [{ title: 'First bath' }, true],
  [{ title: 'First bath', first: false }, false],
])('says whether %o is a first: %s', async (fields, isSaid) => {
  const owner = await server.anOwner();
  await owner.write('memory', aMemory(fields));

  expect((await firstChapterOf(owner)).includes('A first')).toBe(isSaid);
});

it('has a page for a chapter with words and no memory', async () => {
  const owner = await server.anOwner();
  await owner.write('chapterDetails', { opening: 'We planted a stone.' }, { id: 'chapter:trying' });

  expect(await firstChapterOf(owner)).toContain('We planted a stone.');
});
