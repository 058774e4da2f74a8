import { today } from '@plumlet/core/calendar/days';
import { withChapter } from '@plumlet/core/book/draftEdits';
import { currentPregnancy } from '@plumlet/core/family/stage';
import { aMemory } from '@plumlet/core/test/builders';
import { blankValues } from '@plumlet/core/writing/memoryValues';

import { daysAgo, endPregnancyOn, expectAgain, expectBean } from '../../../e2e/support/loss';
import { sharedServer } from '../../../server/test/testServer';
import { editBookDraft } from '../book/journal';
import { countMemoriesInBook } from '../book/samples';
import { readShelf } from '../journal/chapterContents';
import { readLately } from '../journal/lately';
import { readLatestSpecial } from '../journal/stories';
import { Draft, readDraftsToOffer } from '../store/Draft';
import { TestPhone } from '../test/TestPhone';
import { openNewMemory } from '../writing/openMemory';
import { readRecentContractions, startContraction, startKickSession } from './timers';

const server = sharedServer();

let phone;
beforeEach(async () => {
  phone = await expectBean(new TestPhone(server.url));
});

const titlesOf = (records) => records.map(({ data }) => data.title);

async function lately() {
  const journal = await phone.journal();
  return titlesOf(await readLately(phone.account.database, [journal], journal));
}

async function itsChapter() {
  const shelf = await readShelf(phone.account.database, await phone.journal());
  return shelf.find(({ chapter }) => chapter.id === 'pregnancy');
}

describe('after a pregnancy has ended', () => {
  beforeEach(() => endPregnancyOn(phone));

  it('Lately has only what came afterwards', async () => {
    await phone.save('memory', aMemory({ title: 'We decided', occurredAt: daysAgo(300) }));
    await phone.save('memory', aMemory({ title: 'A walk', occurredAt: daysAgo(80) }));

    expect(await lately()).toEqual(['A walk']);
  });

  it('Lately leaves out a later memory that was put in its chapter', async () => {
    await phone.save('memory', aMemory({ chapterId: 'pregnancy', occurredAt: daysAgo(1) }));

    expect(await lately()).toEqual([]);
  });

  it('its flower gives way to an older one', async () => {
    await phone.save(
      'memory',
      aMemory({ title: 'We decided', special: true, occurredAt: daysAgo(300) }),
    );

    const flowers = await readLatestSpecial(phone.account.database, [await phone.journal()], 1);

    expect(titlesOf(flowers)).toEqual(['We decided']);
  });

  it('its chapter shows no photo on the shelf', async () => {
    expect(await itsChapter()).toMatchObject({ count: 1, photoId: null });
  });

  it('its chapter shows a cover that the parents chose', async () => {
    const [coverPhotoId] = (await phone.all('memory'))[0].mediaIds;
    await phone.save('chapterDetails', { coverPhotoId }, 'chapter:pregnancy');

    expect((await itsChapter()).photoId).toBe(coverPhotoId);
  });

  it('the book counts none of its memories', async () => {
    expect(await countMemoriesInBook(phone.account, await phone.journal())).toBe(0);
  });

  it('the book counts them once the chapter is ticked', async () => {
    const journal = await phone.journal();
    await editBookDraft(phone.account, journal.id, (draft) =>
      withChapter(draft, 'pregnancy', true),
    );

    expect(await countMemoriesInBook(phone.account, journal)).toBe(1);
  });
});

it('lists a memory’s draft from that pregnancy, and doesn’t open it', async () => {
  const { id, draft } = await openNewMemory(phone.account, { type: 'letter' });
  const values = { ...blankValues('letter'), occurredAt: daysAgo(100) };
  await draft.keep({ base: null, values, mediaIds: [] });

  await endPregnancyOn(phone);

  expect((await openNewMemory(phone.account, { type: 'letter' })).otherDrafts).toMatchObject([
    { id },
  ]);
});

it('keeps the birth story’s draft in that pregnancy’s chapter', async () => {
  const draft = await Draft.open(phone.account.database, 'birthStory');
  await draft.keep({ base: { text: '' }, values: { bornAt: '', text: 'Too soon' }, mediaIds: [] });
  await endPregnancyOn(phone);

  await expectAgain(phone);
  await phone.sync();

  expect((await itsChapter()).count).toBe(2);
});

describe('a timer left running by a pregnancy that ended today', () => {
  async function startInEachPregnancy(start) {
    await start(phone.account, await phone.journal());
    await endPregnancyOn(phone, today());
    await expectAgain(phone);
    await start(phone.account, await phone.journal());
  }

  it('doesn’t hold up the next one’s kick counter', async () => {
    await startInEachPregnancy(startKickSession);

    expect(await phone.all('kickSession')).toHaveLength(3);
  });

  it('is no part of the next one’s contractions', async () => {
    await startInEachPregnancy(startContraction);

    const journal = await phone.journal();
    const [{ ids }, ...others] = await readRecentContractions(phone.account.database, journal);

    const { data } = await phone.account.records.get('contraction', ids[0]);
    expect(data.pregnancyId).toBe(currentPregnancy(journal.dates).id);
    expect(others).toEqual([]);
  });
});

it('doesn’t offer the birth story’s draft in the next pregnancy', async () => {
  const draft = await Draft.open(phone.account.database, 'birthStory');
  await draft.keep({ base: { text: '' }, values: { bornAt: '', text: 'Too soon' }, mediaIds: [] });
  await endPregnancyOn(phone);

  await expectAgain(phone);

  expect(await readDraftsToOffer(phone.account.database)).toEqual([]);
});

it('still offers a chapter’s draft in the next pregnancy', async () => {
  const draft = await Draft.open(phone.account.database, 'chapter:trying');
  await draft.keep({ base: { title: '' }, values: { title: 'Hoping' }, mediaIds: [] });
  await endPregnancyOn(phone);

  await expectAgain(phone);

  expect(await readDraftsToOffer(phone.account.database)).toEqual(['chapter:trying']);
});
