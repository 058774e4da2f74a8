import { SetupError } from '../settings';
import type { FileStore } from './FileStore';
import { STORE_ID_KEY } from './keys';

export class WrongStoreError extends SetupError {
  readonly code = 'WRONG_STORE';

  constructor() {
    super(
      'The file store isn’t this database’s. Check that MEDIA_DIR is mounted, or that S3_BUCKET ' +
        'is right. If the store or the database is lost for good, see docs/backup.md.',
    );
  }
}

export const readStoreId = async (files: FileStore) =>
  (await files.readBytes(STORE_ID_KEY))?.toString().trim() || null;

export const writeStoreId = (files: FileStore, id: string) =>
  files.put(STORE_ID_KEY, Buffer.from(`${id}\n`));
