import { randomUUID } from 'node:crypto';

import { withListed } from '@plumlet/core/book/draftEdits';
import { textOn, volumeOf } from '@plumlet/core/book/test/reading';
import { aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { TestPhone } from '../test/TestPhone';
import { CropRequests } from './CropRequests';
import { editBookDraft, readBookInput } from './journal';
import { OpenBook } from './OpenBook';

const server = sharedServer();

let phone, memoryId, book, close;

beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
  memoryId = await phone.save('memory', aMemory());
  book = new OpenBook(phone.account, 'child');
  close = book.watch();
});

afterEach(() => close());

const stateWith = (field) =>
  new Promise((resolve) => {
    const check = () => book.state.get()[field] && resolve(book.state.get());
    book.state.subscribe(check);
    check();
  });

const current = async () => (await stateWith('isCurrent')).laidOut;
const choosing = (choice) => (draft) => ({ ...draft, ...choice });

it('has the cover and the first spread before it reads the journal', async () => {
  const { beginning, contents } = await stateWith('beginning');

  expect([textOn(beginning.pages), contents]).toEqual([
    expect.stringContaining('First bath'),
    undefined,
  ]);
});

it('stops being current as soon as an edit is asked for', async () => {
  await current();

  const saving = book.edit(choosing({ theme: 'plum' }));

  expect(book.state.get().isCurrent).toBe(false);
  await saving;
});

it('is current again only with the last of several quick edits', async () => {
  await current();

  void book.edit(choosing({ format: 'softcover' }));
  void book.edit((draft) => withListed(draft, 'leftOutIds', memoryId, true));

  const [volume] = (await current()).book.volumes;
  const fresh = volumeOf(await readBookInput(phone.account));
  expect(JSON.stringify(volume)).toBe(JSON.stringify(fresh));
});

it('reads no memory again for an edit', async () => {
  await current();
  const query = jest.spyOn(phone.account.database, 'query');

  await book.edit(choosing({ theme: 'plum' }));
  await current();

  expect(query.mock.calls.join()).not.toContain('journal_stories');
});

it('keeps its pages when a sync brings back what it already has', async () => {
  await book.edit(choosing({ theme: 'plum' }));
  const before = await current();

  phone.account.database.announce('memory', 'bookDraft');

  expect(await current()).toBe(before);
});

it('takes in a memory that is saved while it is open', async () => {
  await current();

  await phone.save('memory', aMemory({ title: 'Puddles' }));

  expect(textOn((await current()).book.volumes[0].pages)).toContain('Puddles');
});

it('says why when the journal can’t be read, and then tries again', async () => {
  await current();
  jest.spyOn(phone.account.database, 'query').mockRejectedValueOnce(new Error('Disk'));
  phone.account.database.announce('memory');
  await stateWith('error');

  book.refresh();

  expect((await stateWith('isCurrent')).error).toBeUndefined();
});

it('takes a choice away again when it can’t be saved', async () => {
  await current();
  jest.spyOn(phone.account.database, 'write').mockRejectedValueOnce(new Error('Disk full'));

  await book.edit(choosing({ length: 40 })).catch(() => {});

  expect((await stateWith('isCurrent')).contents.input.draft).toEqual({});
});

it('undoes its own change and not one that synced in', async () => {
  const change = await book.edit(choosing({ length: 40 }));
  await editBookDraft(phone.account, 'child', choosing({ format: 'softcover' }));

  await book.undo(change);

  expect(await phone.all('bookDraft')).toEqual([{ format: 'softcover' }]);
});

it('has nothing to undo after a choice that changed nothing', async () => {
  await book.edit((draft) => withListed(draft, 'leftOutIds', memoryId, false));

  expect(book.state.get().changes).toEqual([]);
});

it('keeps a clip out of the book when it gets another still', async () => {
  const clip = { id: randomUUID(), durationMs: 9000 };
  const withStill = (still) => aMemory({ photos: [{ ...still, clip }], mediaIds: [still.id] });
  const [first, second] = [await phone.addPhoto(), await phone.addPhoto()];
  await phone.save('memory', withStill(first), memoryId);
  await book.edit((draft) => withListed(draft, 'leftOutIds', first.id, true));

  await phone.save('memory', withStill(second), memoryId);

  expect((await current()).input.draft.leftOutIds).toEqual([second.id]);
});

describe('its crops', () => {
  let show;
  beforeEach(() => void (show = jest.spyOn(CropRequests.prototype, 'show')));
  afterEach(() => show.mockRestore());

  it('are those of the volume on the screen', async () => {
    const laidOut = await current();

    expect(show.mock.lastCall[0]).toBe(laidOut.book.volumes[0]);
  });

  it('are no longer asked for once it is closed', async () => {
    await current();

    close();

    expect(show).toHaveBeenLastCalledWith(undefined);
  });
});
