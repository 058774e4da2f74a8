import { buildRequestOf } from '@plumlet/core/book/buildRequest';
import { layoutBook } from '@plumlet/core/book/layoutBook';
import { birthStoryId, chapterDetailsId, FIRST_CHILD_ID, idFor } from '@plumlet/core/records/ids';
import { aBirthStory, aCareEntry, aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { editBookDraft, readBookInput } from '../book/journal';
import { readShelf } from '../journal/chapterContents';
import { NO_FILTERS, searchStories } from '../journal/search';
import { readTimeline } from '../journal/timeline';
import { TestPhone } from '../test/TestPhone';
import { addChildren, removeChild } from './children';

const server = sharedServer();
let phone;

const addBen = (device) =>
  addChildren(device.account, { stage: 'baby', date: '2026-12-20', names: ['Ben'] });

async function idsInTimeline(device, childId) {
  const entries = await readTimeline(device.account.database, await device.journal(childId), {
    limit: 50,
  });
  return entries.map(({ id }) => id);
}

async function filledChapters(device, childId) {
  const shelf = await readShelf(device.account.database, await device.journal(childId));
  return shelf.filter(({ count }) => count > 0).map(({ chapter }) => chapter.label);
}

async function syncBoth(one, other) {
  for (const device of [one, other, one, other]) await device.sync();
}

beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden({ date: '2025-03-14', babyName: 'Ada' });
});

describe('with a sibling', () => {
  const occurredAt = '2026-12-24T18:00:00+01:00';
  let ben;
  beforeEach(async () => {
    ben = await addBen(phone);
  });

  it('leaves what names no child with the first', async () => {
    const ids = [
      await phone.save('memory', aMemory({ occurredAt })),
      await phone.save('careEntry', aCareEntry()),
    ];

    expect(await idsInTimeline(phone)).toEqual(ids);
  });

  it('shows only the sibling’s entries in their timeline', async () => {
    await phone.save('careEntry', aCareEntry());
    const bens = await phone.save('careEntry', aCareEntry({ childId: ben }));

    expect(await idsInTimeline(phone, ben)).toEqual([bens]);
  });

  it('follows an entry that is given to the other child', async () => {
    const id = await phone.save('careEntry', aCareEntry({ childId: ben }));

    await phone.account.records.update('careEntry', id, { childId: FIRST_CHILD_ID });

    expect(await idsInTimeline(phone)).toEqual([id]);
  });

  it('sorts them on a partner’s new phone too', async () => {
    const id = await phone.save('memory', aMemory({ childIds: [ben] }));
    await phone.sync();
    await phone.account.records.update('child', ben, { name: 'Benjamin' });

    const partner = await phone.addPartner();

    expect(await idsInTimeline(partner, ben)).toEqual([id]);
  });

  it('files a memory of both by each one’s age', async () => {
    await phone.save('memory', aMemory({ childIds: [FIRST_CHILD_ID, ben], occurredAt }));

    expect(await filledChapters(phone)).toEqual(['Months 22–24']);
    expect(await filledChapters(phone, ben)).toEqual(['Month 1']);
  });

  it('applies a chosen chapter only in the journal where it was chosen', async () => {
    const otherChapterIds = [idFor('birth', ben)];
    await phone.save(
      'memory',
      aMemory({ childIds: [FIRST_CHILD_ID, ben], occurredAt, otherChapterIds }),
    );

    expect(await filledChapters(phone)).toEqual(['Months 22–24']);
    expect(await filledChapters(phone, ben)).toEqual(['Birth']);
  });

  it('puts only the sibling’s memories in their book', async () => {
    await phone.save('memory', aMemory());
    const id = await phone.save('memory', aMemory({ childIds: [ben] }));

    expect((await readBookInput(phone.account, ben)).memories).toMatchObject([{ id }]);
  });

  it('keeps each book’s choices apart', async () => {
    await editBookDraft(phone.account, ben, () => ({ theme: 'plum' }));

    expect((await readBookInput(phone.account)).draft).toEqual({});
  });

  it('has the server take the sibling’s pages', async () => {
    await phone.save('memory', aMemory());
    await phone.save('birthStory', aBirthStory({ childId: ben }), birthStoryId(ben));
    await syncBoth(phone, phone);
    const input = await readBookInput(phone.account, ben);

    const request = buildRequestOf(layoutBook(input).volumes[0], input);
    const { data: build } = await phone.account.api.post('/book/builds', request);

    expect(build.status).toBe('building');
  });

  it('searches one journal when asked to', async () => {
    await phone.save('memory', aMemory());
    const id = await phone.save('memory', aMemory({ childIds: [ben] }));

    const filters = { ...NO_FILTERS, journalId: ben, terms: [] };

    expect(await searchStories(phone.account.database, filters, { limit: 9 })).toMatchObject([
      { id },
    ]);
  });

  it('gives the sibling what names no child, once the first is removed', async () => {
    await removeChild(phone.account, FIRST_CHILD_ID, ben);

    const id = await phone.save('careEntry', aCareEntry());

    expect(await idsInTimeline(phone, ben)).toEqual([id]);
  });

  it('keeps the chapter that was chosen for the child who stays', async () => {
    const chosen = { chapterId: 'month-2', otherChapterIds: [idFor('birth', ben)] };
    await phone.save('memory', aMemory({ childIds: [FIRST_CHILD_ID, ben], ...chosen }));

    await removeChild(phone.account, FIRST_CHILD_ID, ben);

    expect(await filledChapters(phone, ben)).toEqual(['Birth']);
  });

  it('shows a memory of a former family’s sibling in the garden that its writer joins', async () => {
    const id = await phone.save('memory', aMemory({ childIds: [ben] }));

    await phone.join(await new TestPhone(server.url).startGarden());

    expect(await idsInTimeline(phone)).toEqual([id]);
  });
});

describe('a child whom both parents added while apart, and one copy of whom is removed', () => {
  let partner, kept, removed;
  const retitle = (device, journalId, title) =>
    device.save('chapterDetails', { title }, chapterDetailsId(idFor('birth', journalId)));

  beforeEach(async () => {
    partner = await phone.addPartner();
    [kept, removed] = [await addBen(phone), await addBen(partner)];
    await syncBoth(partner, phone);
    await removeChild(phone.account, removed, kept);
  });

  it('takes the private memories that the remover couldn’t see', async () => {
    const id = await partner.save('memory', aMemory({ childIds: [removed], private: true }));

    await syncBoth(phone, partner);

    expect(await idsInTimeline(partner, kept)).toEqual([id]);
  });

  it('takes what the other parent logged before hearing of it', async () => {
    const id = await partner.save('careEntry', aCareEntry({ childId: removed }));

    await syncBoth(partner, phone);

    expect(await idsInTimeline(phone, kept)).toEqual([id]);
  });

  it('keeps a memory in the chapter that was chosen for it', async () => {
    const otherChapterIds = [idFor('birth', removed)];
    await partner.save('memory', aMemory({ childIds: [removed], otherChapterIds }));

    await syncBoth(phone, partner);

    expect(await filledChapters(partner, kept)).toEqual(['Birth']);
  });

  it('takes the copy’s chapter titles', async () => {
    await retitle(partner, removed, 'Snow');

    await syncBoth(partner, phone);

    expect((await phone.journal(kept)).chapters.map(({ title }) => title)).toContain('Snow');
  });

  it('keeps a chapter’s second title in its opening, for both parents', async () => {
    await retitle(phone, kept, 'Frost');
    await retitle(partner, removed, 'Snow');

    await syncBoth(phone, partner);

    expect(await phone.all('chapterDetails')).toEqual([{ title: 'Frost', opening: 'Snow' }]);
  });

  it('keeps a book’s second title as a private memory', async () => {
    await partner.save('bookDraft', { title: 'Frost' }, idFor('bookDraft', kept));
    await partner.save('bookDraft', { title: 'Snow' }, idFor('bookDraft', removed));

    await syncBoth(phone, partner);

    expect(await partner.all('memory')).toMatchObject([{ text: 'Snow', private: true }]);
  });
});
