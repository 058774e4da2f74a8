import { CheckedStore } from './CheckedStore';
import { FolderStore } from './FolderStore';
import { moveFolder } from './moveFolder';
import { openFiles } from './openFiles';
import { readStoreId, writeStoreId } from './storeId';
import { aTemporaryFolder } from './test/temporaryFolder';

const ID = 'the-store-id';
const KEYS = ['files/ab/abc/full', 'books/user/build/finished/cover.pdf', 'ledger/1/event.json'];

let mediaDir, served, target;
beforeEach(async () => {
  mediaDir = aTemporaryFolder();
  const { files, scratch } = await openFiles({ mediaDir });
  await writeStoreId(files, ID);
  served = new CheckedStore(files, ID);
  for (const key of KEYS) await served.put(key, Buffer.from(key));
  target = new FolderStore(aTemporaryFolder(), scratch);
});

const move = () => moveFolder(mediaDir, target, ID);
const movedTexts = (keys) =>
  Promise.all(keys.map(async (key) => (await target.readBytes(key))?.toString()));

/** Runs `event` as the first copy reaches its last file. */
function duringTheMove(event) {
  const put = target.put.bind(target);
  target.put = async (key, content) => {
    await put(key, content);
    if (key === KEYS.at(-1)) await event();
  };
}

it('copies photos, books and the ledger', async () => {
  await move();

  expect(await movedTexts(KEYS)).toEqual(KEYS);
});

it('stops a server that is still on the folder from writing to it', async () => {
  await move();

  await expect(served.put('files/late', Buffer.from('late'))).rejects.toThrow('isn’t this');
});

it('takes along a file that was uploaded during the move', async () => {
  duringTheMove(() => served.put('files/cd/cde/full', Buffer.from('new')));

  await move();

  expect(await movedTexts(['files/cd/cde/full'])).toEqual(['new']);
});

it('leaves out a file that was deleted during the move', async () => {
  duringTheMove(() => served.removeFolder('files/ab/abc'));

  await move();

  expect(await target.stat(KEYS[0])).toBeNull();
});

it('finishes when it is run again after being cut short', async () => {
  duringTheMove(() => Promise.reject(new Error('cut short')));
  await expect(move()).rejects.toThrow('cut short');

  await move();

  expect(await readStoreId(target)).toBe(ID);
});

it('brings nothing back when it is run again after finishing', async () => {
  await move();
  await target.removeFolder('files/ab/abc');

  await move();

  expect(await target.stat(KEYS[0])).toBeNull();
});

it('refuses a target that holds anything else', async () => {
  await target.put('files/other', Buffer.from('other'));

  await expect(move()).rejects.toThrow('isn’t empty');
});

it('refuses a folder that isn’t the database’s', async () => {
  await expect(moveFolder(aTemporaryFolder(), target, ID)).rejects.toThrow('isn’t this database’s');
});
