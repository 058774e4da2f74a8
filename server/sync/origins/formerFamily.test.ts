import { randomUUID } from 'node:crypto';

import { aBirthStory, aCareEntry } from '@plumlet/core/test/builders';

import { aChange, anEdit, at } from '../../test/Caller';
import { sharedServer } from '../../test/testServer';

const server = sharedServer();

let owner, partner;
beforeEach(async () => {
  ({ owner, partner } = await server.aFamily());
});

const part = () => owner.delete('/family/partner');
const rejoin = async () => partner.post('/invites/redeem', (await owner.post('/invites')).body);

it('keeps a former partner’s chapter title when their phone then sends only a cover', async () => {
  const chapter = { id: 'chapter:birth', base: {}, familyId: owner.familyId };
  await part();
  await partner.write('chapterDetails', { title: 'Hello' }, chapter);

  const later = { ...chapter, baseUpdatedAt: at(0), updatedAt: at(1) };
  await partner.push(aChange('chapterDetails', { coverPhotoId: randomUUID() }, later));

  expect(await partner.sees('memory')).toMatchObject([{ data: { text: 'Hello' } }]);
});

it('keeps the versions from two times away, though they have one stamp', async () => {
  const entry = { ...(await owner.write('careEntry', aCareEntry())), familyId: owner.familyId };

  for (const note of ['First', 'Second']) {
    await part();
    await partner.push(anEdit(entry, { note }));
    await rejoin();
  }

  const own = (await partner.sees('careEntry')).filter(({ space }) => space === 'personal');
  expect(own.map(({ data }) => data.note).sort()).toEqual(['First', 'Second']);
});

it('keeps a former partner’s own photo that an earlier edit put in the birth story', async () => {
  const inFamily = { familyId: owner.familyId };
  await part();
  await partner.write('birthStory', aBirthStory(), inFamily);
  const base = aBirthStory({ mediaIds: [randomUUID()] });

  const edit = aChange('birthStory', { ...base, text: 'More' }, { base, updatedAt: at(1) });
  await partner.push({ ...edit, ...inFamily });

  expect(await partner.sees('memory')).toMatchObject([{ data: { mediaIds: base.mediaIds } }]);
});
