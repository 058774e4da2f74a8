import { randomUUID } from 'node:crypto';

import { aBirthStory, aCareEntry, aMemory } from '@plumlet/core/test/builders';

import { aChange, anEdit, at } from '../test/Caller';
import { sharedServer } from '../test/testServer';

const server = sharedServer();

let owner, partner, memory;
beforeEach(async () => {
  ({ owner, partner } = await server.aFamily());
  memory = await owner.write('memory', aMemory());
});

const copiesOf = async (user) =>
  (await user.sees('memory')).filter(({ data }) => data.keptFromId).map(({ data }) => data);

describe.each(['first', 'second'])('when the later of two crossed edits arrives %s', (order) => {
  const inOrder = (earlier, later) => (order === 'first' ? [later, earlier] : [earlier, later]);
  const crossed = (earlier, later) =>
    inOrder(anEdit(memory, earlier, at(1)), anEdit(memory, later, at(2)));

  it('shows the later one', async () => {
    await owner.push(...crossed({ text: 'Earlier' }, { text: 'Later' }));

    expect(await partner.sees('memory')).toMatchObject([{ data: { text: 'Later' } }]);
  });

  it('keeps the other’s text once, as a private memory, however often it is sent', async () => {
    const edits = crossed({ text: 'Earlier' }, { text: 'Later' });

    await owner.push(...edits);
    await owner.push(...edits);

    expect(await copiesOf(owner)).toMatchObject([{ text: 'Earlier', private: true }]);
  });

  it('keeps a photo that only the other added', async () => {
    const mediaIds = [randomUUID()];

    await owner.push(...crossed({ mediaIds }, { special: true }));

    expect(await owner.sees('memory')).toMatchObject([{ data: { mediaIds, special: true } }]);
  });

  it('doesn’t let a corrected due date undo the end of a pregnancy', async () => {
    const pregnancy = await owner.write('pregnancy', { dueDate: '2026-10-08', endedOn: null });
    const ended = anEdit(pregnancy, { endedOn: '2026-03-01' }, at(1));

    await owner.push(...inOrder(ended, anEdit(pregnancy, { dueDate: '2026-10-10' }, at(2))));

    expect(await partner.sees('pregnancy')).toMatchObject([{ data: { endedOn: '2026-03-01' } }]);
  });

  it('merges edits of different fields', async () => {
    await owner.push(...crossed({ title: 'Splash' }, { text: 'Reworded' }));

    expect(await owner.sees('memory')).toMatchObject([
      { data: { title: 'Splash', text: 'Reworded' } },
    ]);
  });

  it('keeps the photos that don’t fit beside the other’s in a private memory', async () => {
    const sixPhotos = () => ({ mediaIds: Array.from({ length: 6 }, () => randomUUID()) });

    await owner.push(...crossed(sixPhotos(), sixPhotos()));

    expect(await copiesOf(owner)).toMatchObject([{ mediaIds: { length: 2 } }]);
  });

  it('keeps no copy when the words are the same', async () => {
    await owner.push(...crossed({ special: true }, { chapterId: 'birth' }));

    expect(await copiesOf(owner)).toEqual([]);
  });

  it('gives a birth story’s other text to the parent who wrote it', async () => {
    const story = await owner.write('birthStory', aBirthStory());
    const pushes = inOrder(
      () => partner.push(anEdit(story, { text: 'Robin’s telling' }, at(1))),
      () => owner.push(anEdit(story, { text: 'Sam’s telling' }, at(2))),
    );

    for (const send of pushes) await send();

    expect(await copiesOf(partner)).toMatchObject([{ text: 'Robin’s telling' }]);
    expect(await copiesOf(owner)).toEqual([]);
  });
});

it('keeps no copy for an edit of the latest version', async () => {
  await owner.push(anEdit(memory, { text: 'Reworded' }));

  expect(await copiesOf(owner)).toEqual([]);
});

it('keeps no copy when an old push arrives again', async () => {
  await owner.push(anEdit(memory, { text: 'Reworded' }));

  await owner.push(memory);

  expect(await copiesOf(owner)).toEqual([]);
});

it('keeps no copy when a phone goes on editing after a lost reply', async () => {
  const editId = randomUUID();
  await owner.push({ ...anEdit(memory, { text: 'Half a thought' }, at(1)), editId });

  await owner.push({ ...anEdit(memory, { text: 'A whole thought' }, at(2)), editId });

  expect(await copiesOf(owner)).toEqual([]);
});

it('takes a birth story’s words without a photo that the other parent has taken out', async () => {
  const mediaIds = [await partner.uploadPhoto()];
  const story = await partner.write('birthStory', aBirthStory({ mediaIds }));
  await partner.push(anEdit(story, { mediaIds: [] }));

  await owner.push(anEdit(story, { text: 'At dawn' }, at(2)));

  expect(await owner.sees('birthStory')).toMatchObject([
    { data: { text: 'At dawn', mediaIds: [] } },
  ]);
});

it('keeps one parent’s birth photo when two of the other’s edits cross', async () => {
  const story = await owner.write('birthStory', aBirthStory());
  const mediaIds = [await partner.uploadPhoto()];
  const withPhoto = anEdit(story, { mediaIds }, at(1));
  await partner.push(withPhoto);
  await owner.push(anEdit(withPhoto, { text: 'From the phone' }, at(2)));

  await owner.push(anEdit(story, { text: 'From the tablet' }, at(3)));

  expect(await partner.sees('birthStory')).toMatchObject([{ data: { mediaIds } }]);
});

it('keeps words for their writer though the other parent has since edited another field', async () => {
  const story = await owner.write('birthStory', aBirthStory());
  const retold = anEdit(story, { text: 'Robin’s telling' }, at(1));
  await partner.push(retold);
  await owner.push(anEdit(retold, { weightG: 3500 }, at(2)));

  await owner.push(anEdit(story, { text: 'Sam’s telling' }, at(3)));

  expect(await copiesOf(partner)).toMatchObject([{ text: 'Robin’s telling' }]);
});

it('keeps a note for its writer when the entry has turned private', async () => {
  const entry = await owner.write('careEntry', aCareEntry());
  await owner.push(anEdit(entry, { private: true }, at(1)));

  await partner.push(anEdit(entry, { note: 'Took it all' }, at(2)));

  expect(await copiesOf(partner)).toMatchObject([{ text: 'Took it all' }]);
});

describe('when two phones each begin a record with the same value, and one then changes it', () => {
  const [shown, hidden] = [{ showsCycleAndWeight: true }, { showsCycleAndWeight: false }];
  const aSave = (base, data, minutes) =>
    aChange('settings', data, { id: 'settings', base, updatedAt: at(minutes) });

  it.each([
    ['keeps the other’s later choice', {}, shown],
    ['takes the change over the other’s later default', shown, hidden],
  ])('%s', async (_, othersBase, expected) => {
    await owner.push(aSave(othersBase, shown, 3));

    await owner.push(aSave({}, shown, 1), aSave(shown, hidden, 2));

    expect(await owner.sees('settings')).toMatchObject([{ data: expected }]);
  });
});

it('holds nothing of words that were edited away', async () => {
  await owner.push(anEdit(memory, { text: 'Reworded' }));

  const { rows } = await server.dependencies.pool.query('SELECT * FROM records WHERE id = $1', [
    memory.id,
  ]);

  expect(JSON.stringify(rows)).not.toContain(memory.data.text);
});

it('undoes nothing when an edit’s base has the stamp of two versions', async () => {
  const titled = anEdit(memory, { title: 'Splash' }, at(1));
  await owner.push(titled, anEdit(memory, { special: true }, at(1)));

  await owner.push(anEdit(titled, { text: 'Reworded' }, at(2)));

  expect(await partner.sees('memory')).toMatchObject([
    { data: { text: 'Reworded', special: true } },
  ]);
});
