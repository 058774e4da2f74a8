import { randomUUID } from 'node:crypto';

import { ledgerKey, mediaKey } from '../files/keys';
import { openFiles } from '../files/openFiles';
import { readStoreId, writeStoreId } from '../files/storeId';
import { aTemporaryFolder } from '../files/test/temporaryFolder';
import { testServer, withSignUps } from '../test/testServer';
import { adoptStore, claimStore } from './claimStore';

const server = withSignUps(testServer());

let photoIds, storage;
beforeAll(async () => {
  const owner = await server.anOwner();
  photoIds = [await owner.uploadPhoto(), await owner.uploadPhoto(), await owner.uploadPhoto()];
});
beforeEach(async () => {
  const { files } = await openFiles({ mediaDir: aTemporaryFolder() });
  storage = { pool: server.dependencies.pool, files };
});

const storePhotos = (ids) =>
  Promise.all(ids.map((id) => storage.files.put(mediaKey(id, 'full'), Buffer.from('a photo'))));

describe('a database that has a store', () => {
  it('refuses an empty one', async () => {
    await expect(claimStore(storage)).rejects.toThrow('isn’t this database’s');
  });

  it('refuses one with another id', async () => {
    await writeStoreId(storage.files, randomUUID());

    await expect(claimStore(storage)).rejects.toThrow('isn’t this database’s');
  });

  it('takes an empty one that the operator adopts', async () => {
    const id = await adoptStore(storage);

    expect(await claimStore(storage)).toBe(id);
  });

  it('gives an adopted empty store a new id, so that it can’t pass for the backup’s source', async () => {
    expect(await adoptStore(storage)).not.toBe(server.dependencies.settings.storeId);
  });

  it('can’t adopt one that holds another database’s files', async () => {
    await storePhotos([randomUUID()]);

    await expect(adoptStore(storage)).rejects.toThrow('another database’s files');
  });
});

describe('a database of format 1', () => {
  beforeEach(() => storage.pool.query('UPDATE installation SET store_id = NULL'));

  it('takes and marks the folder that holds its files', async () => {
    await storePhotos(photoIds);

    expect(await claimStore(storage)).toBe(await readStoreId(storage.files));
  });

  it('takes the folder that holds its ledger, though most of its files are lost', async () => {
    const { rows } = await storage.pool.query('SELECT name FROM ledger');
    for (const { name } of rows) await storage.files.put(ledgerKey(name), Buffer.from('{}'));
    await storePhotos(photoIds.slice(0, 1));

    expect(await claimStore(storage)).toBe(await readStoreId(storage.files));
  });

  it('refuses an empty folder', async () => {
    await expect(claimStore(storage)).rejects.toThrow('isn’t this database’s');
  });

  it('refuses a folder that holds only a few of its files', async () => {
    await storePhotos(photoIds.slice(0, 1));

    await expect(claimStore(storage)).rejects.toThrow('isn’t this database’s');
  });
});

describe('a new database', () => {
  beforeEach(async () => {
    await storage.pool.query(
      'UPDATE installation SET store_id = NULL; DELETE FROM files; DELETE FROM ledger',
    );
    await storePhotos(photoIds);
  });

  it('refuses a store that is in use', async () => {
    await expect(claimStore(storage)).rejects.toThrow('isn’t this database’s');
  });

  it('takes that store once the operator adopts it', async () => {
    const id = await adoptStore(storage);

    expect(await claimStore(storage)).toBe(id);
  });
});
