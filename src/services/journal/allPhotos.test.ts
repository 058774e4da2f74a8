import { randomUUID } from 'node:crypto';

import { chapterOfMemory } from '@plumlet/core/family/chapters';
import { journalOf } from '@plumlet/core/family/journals';
import { aBirthStory, aMemory, anyDay, SEEDED } from '@plumlet/core/test/builders';
import fc from 'fast-check';

import { endPregnancyOn, expectBean } from '../../../e2e/support/loss';
import { sharedServer } from '../../../server/test/testServer';
import { addChildren } from '../family/children';
import { readJournals } from '../store/journals';
import { TestPhone } from '../test/TestPhone';
import { readChapterIdsWithPhotos, readPhotos, readPhotosOnwards } from './allPhotos';

const server = sharedServer();
const someIds = (length) => Array.from({ length }, () => randomUUID());
const idsOf = (photos) => photos.map(({ photo }) => photo.id);

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden({ date: '2026-03-14' });
});

async function readPages(read, childId?, after?) {
  const { database } = phone.account;
  const journals = await readJournals(database);
  const journal = journalOf(journals, childId);
  const ids = await readChapterIdsWithPhotos(database, journal);
  const chapters = journal.chapters.filter(({ id }) => ids.includes(id));
  if (read === readPhotos) chapters.reverse();
  const page = await read(database, { journals, journal, chapters }, { limit: 5, after });
  return page.length < 5 ? [page] : [page, ...(await readPages(read, childId, page.at(-1)))];
}

const gridOf = async (childId?) => idsOf((await readPages(readPhotos, childId)).flat());

const addSibling = () =>
  addChildren(phone.account, { stage: 'baby', date: '2024-01-05', names: ['Otto'] });

describe('with memories of any date, some placed by hand', () => {
  const anyMemory = fc.record({
    occurredAt: anyDay.map((day) => `${day}T23:59:59-11:00`),
    chapterId: fc.constantFrom(null, null, 'month-1', 'trying', 'pregnancy:2'),
    mediaIds: fc.nat(4).map(someIds),
  });
  const writes = fc
    .sample(anyMemory, { ...SEEDED, numRuns: 60 })
    .map((fields) => ({ kind: 'memory', id: randomUUID(), data: aMemory(fields) }));
  const sortKey = ({ id, data }) => data.occurredAt + id;

  async function expectedIds() {
    const { chapters } = await phone.journal();
    const newestFirst = writes.toSorted((a, b) => (sortKey(a) < sortKey(b) ? 1 : -1));
    return chapters
      .toReversed()
      .flatMap((chapter) =>
        newestFirst.filter(({ data }) => chapterOfMemory(chapters, data) === chapter),
      )
      .flatMap(({ data }) => data.mediaIds);
  }

  beforeEach(() => phone.account.records.save(...writes));

  it('the pages hold every photo once, by chapter', async () => {
    expect(await gridOf()).toEqual(await expectedIds());
  });

  it('reading upwards gives the same grid', async () => {
    const pages = await readPages(readPhotosOnwards);

    expect(idsOf(pages.flat()).reverse()).toEqual(await expectedIds());
  });

  it('a page read upwards says how many of its last chapter’s photos are left', async () => {
    const [first, ...rest] = await readPages(readPhotosOnwards);
    const last = first.at(-1);

    expect(rest.flat().filter(({ chapterId }) => chapterId === last.chapterId)).toHaveLength(
      last.above,
    );
  });
});

it('puts the birth story’s photos in Birth', async () => {
  await phone.save('birthStory', aBirthStory({ mediaIds: someIds(1) }), 'birthStory');

  expect(await readPages(readPhotos)).toMatchObject([[{ id: 'birthStory', chapterId: 'birth' }]]);
});

it('takes no recording for a photo', async () => {
  await phone.save('memory', aMemory({ type: 'voice', mediaIds: someIds(1) }));

  expect(await readChapterIdsWithPhotos(phone.account.database, await phone.journal())).toEqual([]);
});

it('drops a deleted memory’s photos', async () => {
  const id = await phone.save('memory', aMemory({ mediaIds: someIds(2) }));

  await phone.account.records.update('memory', id, { deletedAt: '2026-04-01T10:00:00Z' });

  expect(await gridOf()).toEqual([]);
});

it('loses a partner’s photo once a pull says that it is private', async () => {
  const partner = await phone.addPartner();
  const mediaIds = someIds(1);
  const id = await partner.save('memory', aMemory({ mediaIds }));
  await partner.sync();
  await phone.sync();
  expect(await gridOf()).toEqual(mediaIds);

  await partner.account.records.update('memory', id, { private: true });
  await partner.sync();
  await phone.sync();

  expect(await gridOf()).toEqual([]);
});

it('shows a sibling only the photos that are about them', async () => {
  const otto = await addSibling();
  const mediaIds = someIds(1);
  await phone.save('memory', aMemory({ mediaIds: someIds(1) }));
  await phone.save('memory', aMemory({ mediaIds, childIds: ['child', otto] }));

  expect(await gridOf(otto)).toEqual(mediaIds);
});

it('keeps an ended pregnancy’s photo out of a sibling’s grid', async () => {
  phone = await expectBean(new TestPhone(server.url));
  await endPregnancyOn(phone);
  const otto = await addSibling();
  const [scan] = await phone.account.records.latest('memory');

  await phone.account.records.update('memory', scan.id, { childIds: ['child', otto] });

  expect(await gridOf(otto)).toEqual([]);
});
