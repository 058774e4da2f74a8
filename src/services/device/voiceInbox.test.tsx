import { Directory, File, Paths } from 'expo-file-system';

import { voiceInbox } from './voiceInbox';

const folder = () => new Directory(Paths.document, 'voice-inbox');
const fileNamed = (name) => new File(folder(), name);

async function leaveNote(name, text) {
  await voiceInbox.listenFor('sam');
  fileNamed(name).write(text);
}

afterEach(() => {
  jest.restoreAllMocks();
  if (folder().exists) folder().delete();
});

it('has no notes before anyone has listened', async () => {
  expect(await voiceInbox.notes()).toEqual([]);
});

it('names the listener where the native code looks', async () => {
  await voiceInbox.listenFor('sam');

  expect(await fileNamed('listener').text()).toBe('sam');
});

it('keeps the waiting notes when it stops listening', async () => {
  await leaveNote('a.json', '{"action":"wet"}');

  await voiceInbox.listenFor(null);

  expect(fileNamed('listener').exists).toBe(false);
  expect(await voiceInbox.notes()).toEqual([{ name: 'a.json', content: { action: 'wet' } }]);
});

it('passes over a note that is still being written', async () => {
  await leaveNote('a.partial', '{"act');

  expect(await voiceInbox.notes()).toEqual([]);
});

it('lists a damaged note without content', async () => {
  await leaveNote('a.json', '{"act');

  expect(await voiceInbox.notes()).toEqual([{ name: 'a.json', content: null }]);
});

it('doesn’t take a note that it failed to read for a damaged one', async () => {
  await leaveNote('a.json', '{"action":"wet"}');
  jest.spyOn(File.prototype, 'text').mockRejectedValueOnce(new Error('Locked'));

  await expect(voiceInbox.notes()).rejects.toThrow('Locked');
});

it('can remove a note twice', async () => {
  await leaveNote('a.json', '{}');

  await voiceInbox.remove('a.json');
  await voiceInbox.remove('a.json');

  expect(await voiceInbox.notes()).toEqual([]);
});
