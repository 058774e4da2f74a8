import { randomBytes } from 'node:crypto';
import { PassThrough, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

/** What every `FileStore` must do. `anEmptyStore` is called before each test. */
export function fileStoreContract(anEmptyStore) {
  let files;
  beforeEach(async () => {
    files = await anEmptyStore();
  });

  const put = (key, content = 'some bytes') => files.put(key, Buffer.from(content));
  const textAt = async (key, range) => text(await files.read(key, range));

  async function* cutOff() {
    yield Buffer.from('the first half');
    throw new Error('cut off');
  }

  describe('put', () => {
    it('stores bytes', async () => {
      await put('a/b/c', 'plum');

      expect(await textAt('a/b/c')).toBe('plum');
    });

    it('stores an empty file', async () => {
      await put('a/b', '');

      expect(await textAt('a/b')).toBe('');
    });

    it('stores a long stream whose length it isn’t told', async () => {
      const chunks = Array.from({ length: 12 }, () => randomBytes(1_000_000));

      await files.put('a/b', Readable.from(chunks));

      expect((await files.readBytes('a/b')).equals(Buffer.concat(chunks))).toBe(true);
    });

    it('replaces a file', async () => {
      await put('a/b', 'the old one');

      await put('a/b', 'new');

      expect(await textAt('a/b')).toBe('new');
    });

    it('shows nothing of a file that is still arriving', async () => {
      const stream = new PassThrough();
      const putting = files.put('a/b', stream);
      await new Promise((taken) => stream.write(randomBytes(1_000_000), taken));

      const meanwhile = await files.stat('a/b');

      stream.end();
      await putting;
      expect(meanwhile).toBeNull();
    });

    it('rejects with the error of a stream that fails part way', async () => {
      await expect(files.put('a/b', Readable.from(cutOff()))).rejects.toThrow('cut off');
    });

    it('rejects with the error of a stream that fails before it is read', async () => {
      const stream = new PassThrough();
      const putting = files.put('a/b', stream);

      stream.destroy(new Error('cut off'));

      await expect(putting).rejects.toThrow('cut off');
    });

    it('keeps the old file when the stream fails', async () => {
      await put('a/b', 'the old one');

      await files.put('a/b', Readable.from(cutOff())).catch(() => {});

      expect(await textAt('a/b')).toBe('the old one');
    });

    it('keeps one whole file when two are put at once', async () => {
      const contents = ['x'.repeat(200_000), 'y'.repeat(100_000)];

      await Promise.all(contents.map((content) => put('a/b', content)));

      expect(contents).toContain(await textAt('a/b'));
    });
  });

  describe('stat', () => {
    it('gives the size in bytes', async () => {
      await put('a/b', 'Zoë');

      expect((await files.stat('a/b')).size).toBe(4);
    });

    it('gives the time that the file was put', async () => {
      await put('a/b');

      const { modifiedAt } = await files.stat('a/b');

      expect(Math.abs(Date.now() - modifiedAt.getTime())).toBeLessThan(60_000);
    });

    it('is null for a missing file', async () => {
      expect(await files.stat('a/b')).toBeNull();
    });
  });

  describe('read', () => {
    it.each([
      [0, 0, '0'],
      [2, 5, '2345'],
      [7, 9, '789'],
    ])('gives bytes %i to %i', async (start, end, expected) => {
      await put('a/b', '0123456789');

      expect(await textAt('a/b', { start, end })).toBe(expected);
    });

    it('is null for a missing file', async () => {
      expect(await files.read('a/b')).toBeNull();
    });
  });

  describe('readBytes', () => {
    it('gives the whole file', async () => {
      await put('a/b', 'plum');

      expect(await files.readBytes('a/b')).toEqual(Buffer.from('plum'));
    });

    it('is null for a missing file', async () => {
      expect(await files.readBytes('a/b')).toBeNull();
    });
  });

  describe('list', () => {
    it('names each file and folder directly in a folder once', async () => {
      for (const key of ['a/file', 'a/folder/1', 'a/folder/2', 'ab/other']) await put(key);

      expect((await files.list('a')).sort()).toEqual(['file', 'folder']);
    });

    it('names the folders at the root', async () => {
      await put('a/b');

      expect(await files.list('')).toContain('a');
    });

    it('names more than the thousand that object stores give at a time', async () => {
      for (let batch = 0; batch < 21; batch++) {
        await Promise.all(Array.from({ length: 50 }, (_, index) => put(`a/${batch}-${index}`)));
      }

      expect(await files.list('a')).toHaveLength(1050);
    });

    it('is empty for a missing folder', async () => {
      expect(await files.list('a')).toEqual([]);
    });
  });

  describe('removeFolder', () => {
    it('removes files at any depth', async () => {
      const keys = ['a/b/file', 'a/b/folder/file'];
      for (const key of keys) await put(key);

      await files.removeFolder('a/b');

      expect(await Promise.all(keys.map((key) => files.stat(key)))).toEqual([null, null]);
    });

    it('leaves a folder whose name starts the same', async () => {
      await put('a/bc/file', 'kept');

      await files.removeFolder('a/b');

      expect(await textAt('a/bc/file')).toBe('kept');
    });

    it('accepts a missing folder', async () => {
      await expect(files.removeFolder('a/b')).resolves.toBeUndefined();
    });
  });
}
