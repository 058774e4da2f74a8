import { aBirthStory, aCareEntry } from '@plumlet/core/test/builders';

import { anEdit } from '../test/Caller';
import { PASSWORD, sharedServer } from '../test/testServer';

const server = sharedServer();

let owner, partner;
beforeEach(async () => {
  ({ owner, partner } = await server.aFamily());
});

async function partnersAfterDeletion(kind) {
  await owner.delete('/account', { password: PASSWORD });
  return (await partner.sees(kind)).map(({ data }) => data);
}

it('keeps a birth story that the partner wrote, as a private memory', async () => {
  await partner.write('birthStory', aBirthStory({ text: 'Robin’s telling' }));

  expect(await partnersAfterDeletion('memory')).toMatchObject([
    { text: 'Robin’s telling', private: true },
  ]);
});

it('keeps the partner’s story though the owner has mended a word of it', async () => {
  const story = await partner.write('birthStory', aBirthStory({ text: 'It rained. You cane.' }));
  await owner.push(anEdit(story, { text: 'It rained. You came.' }));

  expect(await partnersAfterDeletion('memory')).toMatchObject([{ text: 'It rained. You came.' }]);
});

it('keeps the partner’s opening of a chapter, without the owner’s title', async () => {
  const chapter = await partner.write(
    'chapterDetails',
    { opening: 'Robin’s opening' },
    { id: 'chapter:birth' },
  );
  await owner.push(anEdit(chapter, { title: 'Sam’s title' }));

  expect(await partnersAfterDeletion('memory')).toMatchObject([{ text: 'Robin’s opening' }]);
});

it('keeps the partner’s own entries, with their notes', async () => {
  await partner.write('careEntry', aCareEntry({ note: 'Took it all' }));

  expect(await partnersAfterDeletion('careEntry')).toMatchObject([
    { note: 'Took it all', private: true },
  ]);
});

it('keeps a note that the partner added to the owner’s entry', async () => {
  const entry = await owner.write('careEntry', aCareEntry());
  await partner.push(anEdit(entry, { note: 'Took it all' }));

  expect(await partnersAfterDeletion('memory')).toMatchObject([{ text: 'Took it all' }]);
});

it('leaves out a note that the owner added to the partner’s entry', async () => {
  const entry = await partner.write('careEntry', aCareEntry());
  await owner.push(anEdit(entry, { note: 'Sam’s note' }));

  expect(await partnersAfterDeletion('careEntry')).toMatchObject([{ note: '' }]);
});

it('leaves out a story of the owner’s in which the partner only corrected the weight', async () => {
  const story = await owner.write('birthStory', aBirthStory());
  await partner.push(anEdit(story, { weightG: 3500 }));

  expect(await partnersAfterDeletion('memory')).toEqual([]);
});

it('keeps the story of a partner who had already left', async () => {
  await partner.write('birthStory', aBirthStory({ text: 'Robin’s telling' }));
  await owner.delete('/family/partner');

  expect(await partnersAfterDeletion('memory')).toMatchObject([{ text: 'Robin’s telling' }]);
});
