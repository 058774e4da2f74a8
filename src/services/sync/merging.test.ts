import { randomUUID } from 'node:crypto';

import { withChapter } from '@plumlet/core/book/draftEdits';
import { aBirthStory, aCareEntry } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { saveBirthStory } from '../pregnancy/birthStory';
import { TestPhone } from '../test/TestPhone';

const server = sharedServer();

const at = (time) => `2026-03-23T${time}:00+01:00`;
const aNap = () => aCareEntry({ kind: 'nap', feedType: null, ml: null, start: at('12:00') });

let phone, other;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
  other = await phone.addPartner();
});

async function syncBoth() {
  for (const device of [phone, other, phone, other]) await device.sync();
}

const saveOn = (device, record, data) => device.account.records.save({ ...record, data });

const saveStoryOn = ({ account }, { base }, fields) =>
  account.database.write((transaction) =>
    saveBirthStory(account, transaction, { id: 'birthStory', base, data: { ...base, ...fields } }),
  );

describe.each(['is offline', 'has its form open'])('when the other phone %s', (situation) => {
  /** Edits a record on each phone, neither seeing the other's edit. Returns what it ends as. */
  async function cross(record, fields, otherFields, save = saveOn) {
    await save(phone, record, fields);
    if (situation === 'has its form open') await syncBoth();
    await save(other, record, otherFields);
    await syncBoth();
    return (await phone.account.records.get(record.kind, record.id)).data;
  }

  async function onBoth(kind, base, id) {
    const record = { kind, base, id: await phone.save(kind, base, id) };
    await syncBoth();
    return record;
  }

  const aChapter = () => ({ kind: 'chapterDetails', id: 'chapter:month-1', base: {} });

  it('keeps a chapter’s words beside the cover that it picks', async () => {
    const words = { title: 'The blur', opening: 'Nobody slept.' };
    const cover = { coverPhotoId: randomUUID() };

    expect(await cross(aChapter(), words, cover)).toEqual({ ...words, ...cover });
  });

  it('keeps corrections of the birth beside the story that it saves', async () => {
    const story = await onBoth('birthStory', aBirthStory(), 'birthStory');
    const corrections = { bornAt: '2026-03-13T23:50:00+01:00', weightG: 3540 };

    const merged = await cross(story, corrections, { text: 'At last' }, saveStoryOn);

    expect(merged).toMatchObject({ ...corrections, text: 'At last' });
  });

  it('keeps a nap’s end beside the note that it adds', async () => {
    const nap = await onBoth('careEntry', aNap());

    const merged = await cross(nap, { end: at('13:00') }, { note: 'In the pram' });

    expect(merged).toMatchObject({ end: at('13:00'), note: 'In the pram' });
  });

  it('keeps the earlier end of a nap that it stops again', async () => {
    const nap = await onBoth('careEntry', aNap());

    const merged = await cross(nap, { end: at('13:00') }, { end: at('16:00') });

    expect(merged.end).toBe(at('13:00'));
  });

  it('keeps the book’s dedication and chapters beside the colour that it picks', async () => {
    other = await phone.anotherPhone();
    const book = await onBoth('bookDraft', { title: 'Juno' }, 'bookDraft');
    const choices = withChapter({ dedication: 'For Nan' }, 'trying', false);

    expect(await cross(book, choices, { theme: 'plum' })).toMatchObject({
      ...choices,
      theme: 'plum',
    });
  });
});

describe('when both parents write a chapter’s opening', () => {
  const write = (device, opening) =>
    device.account.records.update('chapterDetails', 'chapter:month-1', { opening });

  beforeEach(async () => {
    for (const opening of ['Nobody', 'Nobody slept.']) await write(phone, opening);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
    await write(other, 'We were so happy.');
    jest.restoreAllMocks();
    await other.sync();
    await syncBoth();
  });

  it('shows the later one', async () => {
    expect(await phone.all('chapterDetails')).toEqual([{ opening: 'We were so happy.' }]);
  });

  it('keeps the last wording of the earlier one for its writer', async () => {
    expect(await phone.all('memory')).toMatchObject([
      { text: 'Nobody slept.', private: true, chapterId: 'month-1' },
    ]);
  });
});

describe('a birth story begun while the other parent corrects the birth date', () => {
  beforeEach(async () => {
    await other.account.records.update('child', 'child', { birthDate: '2026-03-13' });
    await saveStoryOn(phone, { base: aBirthStory({ text: '' }) }, { text: 'At last' });
    await syncBoth();
  });

  it('leaves the correction standing', async () => {
    expect((await phone.journal()).dates.birthDate).toBe('2026-03-13');
  });

  it('moves to the corrected day', async () => {
    expect(await phone.all('birthStory')).toMatchObject([{ bornAt: '2026-03-13T04:12:00+01:00' }]);
  });
});
