import { randomUUID } from 'node:crypto';

import { chapterOfMemory, chaptersOf } from '@plumlet/core/family/chapters';
import { journalOf } from '@plumlet/core/family/journals';
import {
  aBirthStory,
  aMemory,
  anyDay,
  bornOn,
  FIRST_JOURNAL,
  SEEDED,
} from '@plumlet/core/test/builders';
import fc from 'fast-check';

import { sharedServer } from '../../../server/test/testServer';
import { readJournals } from '../store/journals';
import { TestPhone } from '../test/TestPhone';
import { readChapter, readCoverChoices, readShelf, readShelfOn } from './chapterContents';

const server = sharedServer();
const chapters = chaptersOf(bornOn('2026-03-14'));
const monthOne = chapters.find(({ id }) => id === 'month-1');

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
});

async function shelved(chapterId, { account } = phone) {
  const shelf = await readShelf(account.database, journalOf(await readJournals(account.database)));
  return shelf.find(({ chapter }) => chapter.id === chapterId);
}

async function savePhotos(fields = {}) {
  const mediaIds = [randomUUID(), randomUUID()];
  const id = await phone.save('memory', aMemory({ type: 'photo', mediaIds, ...fields }));
  return { id, mediaIds };
}

const chooseCover = (coverPhotoId) =>
  phone.save('chapterDetails', { coverPhotoId }, 'chapter:month-1');

describe('with memories of any date, some placed by hand', () => {
  const anyMemory = fc.record({
    occurredAt: fc
      .tuple(anyDay, fc.constantFrom('T00:00:00+14:00', 'T23:59:59-11:00'))
      .map((parts) => parts.join('')),
    chapterId: fc.constantFrom(null, null, 'month-1', 'trying', 'later', 'pregnancy:2'),
  });
  const writes = fc
    .sample(anyMemory, SEEDED)
    .map((fields) => ({ kind: 'memory', id: randomUUID(), data: aMemory(fields) }));
  const datesIn = (chapter) =>
    writes
      .filter(({ data }) => chapterOfMemory(chapters, data) === chapter)
      .map(({ data }) => data.occurredAt)
      .sort();

  async function readInPages(chapter, after?) {
    const page = await readChapter(
      phone.account.database,
      { ...FIRST_JOURNAL, chapters },
      chapter,
      { limit: 3, after },
    );
    return page.length === 0 ? [] : [...page, ...(await readInPages(chapter, page.at(-1)))];
  }

  beforeEach(() => phone.account.records.save(...writes));

  it('a chapter’s pages hold exactly its memories, in order', async () => {
    const read = await Promise.all(chapters.map((chapter) => readInPages(chapter)));

    expect(read.map((stories) => stories.map(({ happenedAt }) => happenedAt))).toEqual(
      chapters.map(datesIn),
    );
  });

  it('the shelf counts each in its chapter', async () => {
    const shelf = await readShelf(phone.account.database, { ...FIRST_JOURNAL, chapters });

    expect(shelf.map(({ count }) => count)).toEqual(chapters.map((each) => datesIn(each).length));
  });
});

it('puts the birth story, with its photo, in the Birth chapter', async () => {
  const photoId = randomUUID();
  await phone.save('birthStory', aBirthStory({ mediaIds: [photoId] }), 'birthStory');

  expect(await shelved('birth')).toMatchObject({ count: 1, photoId });
});

it('leaves a deleted memory off the shelf', async () => {
  const { id, mediaIds } = await savePhotos();
  await chooseCover(mediaIds[1]);

  await phone.account.records.update('memory', id, { deletedAt: '2026-04-01T10:00:00Z' });

  expect(await shelved('month-1')).toMatchObject({ count: 0, photoId: null });
});

describe('a cover', () => {
  it('is the chapter’s first photo', async () => {
    await savePhotos({ occurredAt: '2026-03-21T10:00:00Z' });
    const first = await savePhotos({ occurredAt: '2026-03-20T10:00:00Z' });
    await phone.save('memory', aMemory({ occurredAt: '2026-03-25T10:00:00Z' }));

    expect((await shelved('month-1')).photoId).toBe(first.mediaIds[0]);
  });

  it('comes from a special memory when there is one', async () => {
    await savePhotos({ occurredAt: '2026-03-20T10:00:00Z' });
    const special = await savePhotos({ special: true });

    expect((await shelved('month-1')).photoId).toBe(special.mediaIds[0]);
  });

  it('is never a recording', async () => {
    await phone.save('memory', aMemory({ type: 'voice', mediaIds: [randomUUID()] }));

    expect((await shelved('month-1')).photoId).toBeNull();
  });

  it('is the photo that a parent chose', async () => {
    const { mediaIds } = await savePhotos();

    await chooseCover(mediaIds[1]);

    expect((await shelved('month-1')).photoId).toBe(mediaIds[1]);
  });

  it('stays a chosen clip that gets another still', async () => {
    await savePhotos({ special: true });
    const clip = { id: randomUUID(), durationMs: 1_000 };
    const withStill = (id) => ({ mediaIds: [id], photos: [{ id, width: 4, height: 3, clip }] });
    const { id } = await savePhotos(withStill(randomUUID()));
    await chooseCover(clip.id);

    const stillId = randomUUID();
    await phone.account.records.update('memory', id, withStill(stillId));

    expect((await shelved('month-1')).photoId).toBe(stillId);
  });

  it('gives way when its memory turns private', async () => {
    const [hidden, shared] = [await savePhotos({ special: true }), await savePhotos()];
    await chooseCover(hidden.mediaIds[1]);

    await phone.account.records.update('memory', hidden.id, { private: true });

    expect((await shelved('month-1')).photoId).toBe(shared.mediaIds[0]);
  });

  it('is chosen among shared photos only', async () => {
    const shared = await savePhotos();
    await savePhotos({ private: true });

    const choices = await readCoverChoices(
      phone.account.database,
      { ...FIRST_JOURNAL, chapters },
      monthOne,
    );

    expect(choices.map(({ photoId }) => photoId)).toEqual(shared.mediaIds);
  });
});

it('shows the partner neither the count nor the cover of a memory that turned private', async () => {
  const { id, mediaIds } = await savePhotos();
  await chooseCover(mediaIds[0]);
  await phone.sync();
  const partner = await phone.addPartner();

  await phone.account.records.update('memory', id, { private: true });
  await phone.sync();
  await partner.sync();

  expect(await shelved('month-1', partner)).toMatchObject({ count: 0, photoId: null });
});

describe('after the birth date is moved a month later', () => {
  const moveBirth = () =>
    phone.account.records.update('child', 'child', { birthDate: '2026-04-14' });

  it.each([{ title: 'The blur' }, { opening: 'Cold tea.' }])(
    'a chapter with %o stays on the shelf, though it has yet to begin',
    async (words) => {
      await phone.save('chapterDetails', words, 'chapter:month-2');
      await moveBirth();

      const [newest] = await readShelfOn(
        phone.account.database,
        await phone.journal(),
        '2026-04-20',
      );

      expect(newest.chapter).toMatchObject({ id: 'month-2', ...words });
    },
  );

  it('a cover follows its memory', async () => {
    const moved = await savePhotos({ occurredAt: '2026-03-20T10:00:00Z' });
    const arrived = await savePhotos({ occurredAt: '2026-04-20T10:00:00Z' });
    await chooseCover(moved.mediaIds[1]);

    await moveBirth();

    expect((await shelved('weeks-28')).photoId).toBe(moved.mediaIds[1]);
    expect((await shelved('month-1')).photoId).toBe(arrived.mediaIds[0]);
  });
});
