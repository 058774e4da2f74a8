import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';

import { openFiles } from './openFiles';
import { fileStoreContract } from './test/fileStoreContract';
import { aTemporaryFolder } from './test/temporaryFolder';

const storeIn = async (mediaDir) => (await openFiles({ mediaDir })).files;

fileStoreContract(() => storeIn(aTemporaryFolder()));

describe('on disk', () => {
  let folder, files;
  beforeEach(async () => {
    folder = aTemporaryFolder();
    files = await storeIn(folder);
  });

  it('keeps a file at its key’s path', async () => {
    await files.put('a/b/c', Buffer.from('plum'));

    expect(existsSync(path.join(folder, 'a/b/c'))).toBe(true);
  });

  it('leaves nothing of a stream that failed', async () => {
    async function* cutOff() {
      yield Buffer.from('the first half');
      throw new Error('cut off');
    }

    await files.put('a/b', Readable.from(cutOff())).catch(() => {});

    expect(readdirSync(folder, { recursive: true })).toEqual(['incoming']);
  });

  it('doesn’t list hidden files', async () => {
    await files.put('a/b', Buffer.from('plum'));
    writeFileSync(path.join(folder, 'a/.DS_Store'), '');

    expect(await files.list('a')).toEqual(['b']);
  });

  it('refuses a key that leads out of the folder', async () => {
    await expect(files.read('a/../../b')).rejects.toThrow('out of the store');
  });
});
