import { File, Paths } from 'expo-file-system';

import { mediaFolderOf } from './mediaFolder';
import { A_DOWNLOAD, breakNextDownload, nextDownload } from './test/downloads';

function leftByTheSystem(text) {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write(text);
  return file.uri;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await mediaFolderOf('sam').removeAll();
});

it('moves a file out of the cache, which the system may empty', async () => {
  const folder = mediaFolderOf('sam');

  await folder.adopt(leftByTheSystem('photo'), 'a.jpg');

  expect(await folder.uriOf('a.jpg')).toContain(Paths.document.uri);
  expect(Paths.cache.list()).toEqual([]);
});

it('fails to adopt a file that the system has already removed', async () => {
  const gone = new File(Paths.cache, 'gone.jpg');

  await expect(mediaFolderOf('sam').adopt(gone.uri, 'a.jpg')).rejects.toThrow();
});

it('keeps one account’s files from another', async () => {
  await mediaFolderOf('sam').adopt(leftByTheSystem('photo'), 'a.jpg');

  expect(await mediaFolderOf('alex').uriOf('a.jpg')).toBeNull();
});

it('has a file once it is downloaded', async () => {
  const folder = mediaFolderOf('sam');
  nextDownload();

  await folder.download(A_DOWNLOAD, 'a.jpg');

  expect(await folder.uriOf('a.jpg')).toMatch(/\/sam\/a\.jpg$/);
});

it('leaves no part of a download that failed', async () => {
  const folder = mediaFolderOf('sam');
  breakNextDownload();

  await expect(folder.download(A_DOWNLOAD, 'a.jpg')).rejects.toThrow('Connection reset');

  expect(await folder.uriOf('a.jpg')).toBeNull();
  expect(Paths.cache.list()).toEqual([]);
});

it('leaves no file that fails its check', async () => {
  const folder = mediaFolderOf('sam');
  nextDownload();
  const check = () => {
    throw new Error('Not a photo');
  };

  await expect(folder.download({ ...A_DOWNLOAD, check }, 'a.jpg')).rejects.toThrow('Not a photo');

  expect(await folder.uriOf('a.jpg')).toBeNull();
});

it.each(['server returned HTTP 404', 'Unable to download a file: HTTP 404'])(
  'reads the status in “%s”',
  async (words) => {
    breakNextDownload(words);

    const download = mediaFolderOf('sam').download(A_DOWNLOAD, 'a.jpg');

    await expect(download).rejects.toMatchObject({ status: 404 });
  },
);

it('can remove a file that it never had', async () => {
  await expect(mediaFolderOf('sam').remove('a.jpg')).resolves.toBeUndefined();
});
