import { createApi, type Api } from '../api/client';
import { MediaLibrary } from '../media/MediaLibrary';
import { UploadQueue } from '../media/UploadQueue';
import type { MediaFolder } from '../device/mediaFolder';
import { ignoreStorageError } from '../device/storageErrors';
import type { StorageServices } from '../device/StorageServices';
import { Shots } from '../photos/Shots';
import type { Database } from '../store/Database';
import { openDatabase } from '../store/openDatabase';
import { RecordStore } from '../store/RecordStore';
import { Pusher } from '../sync/Pusher';
import { Sync } from '../sync/Sync';
import { dropDraftsOfPurgedMemories } from '../store/memoryDrafts';
import { Takes } from '../voice/Takes';

export interface SavedSession {
  token: string;
  userId: string;
}

/** One user's journal on this phone, with their API client and sync. */
export interface Account {
  userId: string;
  newId: () => string;
  api: Api;
  database: Database;
  records: RecordStore;
  folder: MediaFolder;
  media: MediaLibrary;
  shots: Shots;
  takes: Takes;
  pusher: Pusher;
  uploads: UploadQueue;
  sync: Sync;
  close: () => Promise<void>;
}

/** Needs no network, and no room on the phone. */
export async function openAccount(
  services: StorageServices,
  { token, userId }: SavedSession,
  onSignedOut: () => void,
): Promise<Account> {
  const { newId } = services;
  const api = createApi(services, { token, onSignedOut });
  const database = await openDatabase(services, userId);
  const records = new RecordStore(database, { userId, newId });

  const mediaParts = { database, api, newId, folder: services.mediaFolderOf(userId) };
  const media = new MediaLibrary(mediaParts);
  const shots = new Shots(mediaParts);
  const takes = new Takes({ database, media, newId });
  const pusher = new Pusher(mediaParts);
  const uploads = new UploadQueue(mediaParts, services.isOnMobileData);
  await shots.load();
  await dropDraftsOfPurgedMemories(database).catch(ignoreStorageError);
  await media.releaseStrayFiles().catch(ignoreStorageError);

  const sync = new Sync({ ...mediaParts, records, media, pusher, uploads });

  function close() {
    sync.stop();
    return database.close();
  }

  return { ...mediaParts, userId, records, media, shots, takes, pusher, uploads, sync, close };
}
