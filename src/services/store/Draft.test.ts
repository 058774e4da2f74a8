import { sharedServer } from '../../../server/test/testServer';
import { prepareClip } from '../test/clips';
import { TestPhone } from '../test/TestPhone';
import { Draft } from './Draft';

const server = sharedServer();

let phone, draft;
beforeEach(async () => {
  phone = await new TestPhone(server.url).register();
  draft = await open();
});

const open = () => Draft.open(phone.account.database, 'story');
const words = (values, mediaIds = []) => ({ values, mediaIds });

it('keeps the last of a burst of keystrokes', async () => {
  await Promise.all(['D', 'De', 'Dear'].map((typed) => draft.keep(words(typed))));

  expect((await open()).restored.values).toBe('Dear');
});

it('holds on to its photos through a restart', async () => {
  const photo = await phone.addPhoto();
  await draft.keep(words('', [photo.id]));

  await phone.restart();
  await phone.sync();

  expect(phone.mediaFiles()).toContain(`${photo.id}.jpg`);
});

it('keeps the clip of a photo that it holds', async () => {
  const photo = await phone.account.media.addPhoto(await prepareClip(phone));
  await draft.keep(words({ photos: [photo] }, [photo.id]));

  await phone.restart();
  await phone.sync();

  expect(phone.mediaFiles()).toContain(`${photo.clip.id}.mp4`);
});

it('lets go of its photos when it is discarded', async () => {
  await draft.keep(words('', [(await phone.addPhoto()).id]));

  await draft.close();
  await phone.sync();

  expect(phone.mediaFiles()).toEqual([]);
});

it('stays when the save fails', async () => {
  await draft.keep(words('Dear Juno'));

  await draft.close(() => Promise.reject(new Error('Disk full'))).catch(() => {});

  expect((await open()).restored.values).toBe('Dear Juno');
});

it('doesn’t come back when a change lands behind the save', async () => {
  await Promise.all([draft.close(), draft.keep(words('Dear Juno'))]);

  expect((await open()).restored).toBeNull();
});

it('says so when the disk is full', async () => {
  await phone.account.database.query('PRAGMA max_page_count = 1');

  await draft.keep(words('word '.repeat(20_000)));

  expect(draft.state.get()).toBe('failed');
});
