import { layoutBeginning, layoutCover } from '@plumlet/core/book/layoutBeginning';
import { aCrowdedJournal, aUsualJournal } from '@plumlet/core/book/test/families';
import { itemsOf, linesOn, volumeOf } from '@plumlet/core/book/test/reading';
import { aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { storeServerRows } from '../sync/serverRows';
import { TestPhone } from '../test/TestPhone';
import { editBookDraft, readBookInput } from './journal';
import { countMemoriesInBook, readBeginningSample, readCoverSample } from './samples';

const server = sharedServer();

/** The first of each test journal's writers is this phone's parent, and the second their partner. */
async function aPhoneHolding({ memories, birthStories, makerId }) {
  const phone = await new TestPhone(server.url).startGarden({ babyName: 'Zoë' });
  const partner = await phone.addPartner();
  const row = (kind, { id, authorId, data }) => ({
    ...{ kind, id, data, space: 'shared', updatedAt: '2027-01-01T00:00:00.000Z' },
    authorId: (authorId === makerId ? phone : partner).account.userId,
  });
  const rows = [
    ...memories.map((memory) => row('memory', memory)),
    ...birthStories.map((story) => row('birthStory', story)),
  ];
  await phone.account.database.write((transaction) => storeServerRows(transaction, rows));
  return phone;
}

// A thicker book slides its pages away from the spine, so places aren't compared.
const shownOn = (canvas) => ({
  lines: linesOn(canvas),
  photos: itemsOf('photo', canvas).map(({ photoId }) => photoId),
  drawings: itemsOf('art', canvas).map(({ name }) => name),
});

const frontOf = (cover) =>
  shownOn({ items: cover.items.filter(({ box }) => box.x + box.width > cover.front.x + 50) });

const cleared = (draft) => Object.fromEntries(Object.keys(draft).map((name) => [name, undefined]));

const firstIds = ({ memories }, count) => memories.slice(0, count).map(({ id }) => id);

describe.each([
  ['a usual journal', aUsualJournal()],
  [
    'a crowded half year',
    { ...aCrowdedJournal(), memories: aCrowdedJournal().memories.slice(0, 180) },
  ],
])('the sample of %s', (_name, journal) => {
  const drafts = [
    {},
    { span: 'firstYear', format: 'softcover' },
    { theme: 'plum', coverPhotoId: null, chapters: [{ id: 'birth', included: false }] },
    { coverPhotoId: journal.memories[14].data.mediaIds.at(-1), leftOutIds: firstIds(journal, 3) },
  ];

  async function eachDraft(read) {
    const phone = await aPhoneHolding(journal);
    const pairs = [];
    for (const draft of drafts) {
      await editBookDraft(phone.account, 'child', (earlier) => ({ ...cleared(earlier), ...draft }));
      const whole = volumeOf(await readBookInput(phone.account));
      pairs.push({ whole, sample: await read(phone.account, await phone.journal()) });
    }
    return pairs;
  }

  it('gives the front of the whole book’s cover', async () => {
    for (const { whole, sample } of await eachDraft(readCoverSample)) {
      expect(frontOf(layoutCover(sample))).toEqual(frontOf(whole.cover));
    }
  });

  it('gives the whole book’s first pages', async () => {
    for (const { whole, sample } of await eachDraft(readBeginningSample)) {
      expect(layoutBeginning(sample).pages.map(shownOn)).toEqual(
        whole.pages.slice(0, 3).map(shownOn),
      );
    }
  });
});

it('finds the cover’s photo behind those taken since a tree began to rest', async () => {
  const phone = await aPhoneHolding(aUsualJournal());
  await phone.account.records.update('child', 'child', { restingSince: '2026-04-01' });

  const sample = await readCoverSample(phone.account, await phone.journal());

  const whole = volumeOf(await readBookInput(phone.account));
  expect(frontOf(layoutCover(sample))).toEqual(frontOf(whole.cover));
});

it('reads a small part of a long journal', async () => {
  const phone = await aPhoneHolding(aCrowdedJournal());

  const { memories } = await readBeginningSample(phone.account, await phone.journal());

  expect(memories.length).toBeLessThan(80);
});

it('counts the memories of the chosen span', async () => {
  const phone = await new TestPhone(server.url).startGarden();
  await phone.save('memory', aMemory());
  await phone.save('memory', aMemory({ occurredAt: '2026-01-10T10:00:00+01:00' }));

  await editBookDraft(phone.account, 'child', () => ({ span: 'pregnancy' }));

  expect(await countMemoriesInBook(phone.account, await phone.journal())).toBe(1);
});
