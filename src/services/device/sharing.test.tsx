import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing, sharingFolder } from './sharing';
import { isBehindSystemScreen } from './systemScreens';
import { A_DOWNLOAD, breakNextDownload, nextDownload } from './test/downloads';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function aPhoto() {
  const file = new File(Paths.document, 'a1.jpg');
  file.write('photo');
  return { uri: file.uri, name: 'Bath.jpg', contentType: 'image/jpeg' };
}

// The library resolves alike whether the parent shares or closes the sheet.
beforeEach(() => void shareAsync.mockResolvedValue(undefined));

afterEach(async () => {
  jest.restoreAllMocks();
  await sharing.clear();
});

it('offers a copy under the name that the receiver sees', async () => {
  await sharing.share(aPhoto());

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/outbox\/Bath\.jpg$/), {
    mimeType: 'image/jpeg',
  });
});

it('clears its copies and leaves the original', async () => {
  const photo = aPhoto();
  await sharing.share(photo);

  await sharing.clear();

  expect(sharingFolder().list()).toEqual([]);
  expect(new File(photo.uri).exists).toBe(true);
});

it('lets the app lock again after a share sheet that failed to open', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share is under way'));

  await expect(sharing.share(aPhoto())).rejects.toThrow('under way');

  expect(isBehindSystemScreen()).toBe(false);
});

it('leaves no part of a download that failed', async () => {
  breakNextDownload();

  await expect(sharing.download(A_DOWNLOAD, 'export.zip')).rejects.toThrow('Connection reset');

  expect(sharingFolder().list()).toEqual([]);
});

it('gives up a cancelled download, though Android’s task never ends', async () => {
  const stopper = new AbortController();
  nextDownload(() => new Promise(() => setTimeout(() => stopper.abort())));

  const download = sharing.download(A_DOWNLOAD, 'export.zip', { signal: stopper.signal });

  await expect(download).rejects.toThrow('cancelled');
});

it('starts no download offline, which iOS would hold until it is back', async () => {
  const create = jest.spyOn(File, 'createDownloadTask');
  const checkServerAnswers = () => Promise.reject(new Error('Offline'));

  const download = sharing.download({ ...A_DOWNLOAD, checkServerAnswers }, 'export.zip');

  await expect(download).rejects.toThrow('Offline');
  expect(create).not.toHaveBeenCalled();
});
