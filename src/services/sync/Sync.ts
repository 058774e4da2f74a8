import { failedAs } from '../api/ApiFailure';
import type { MediaLibrary, MediaParts } from '../media/MediaLibrary';
import { fetchWantedThumbnails } from '../media/thumbnails';
import type { UploadQueue } from '../media/UploadQueue';
import { Observable } from '../Observable';
import type { RecordStore } from '../store/RecordStore';
import { queueMissingFiles } from './offerFiles';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { RetryingLoop } from './RetryingLoop';

const RECORDS_INTERVAL_MS = 5_000;
const FILES_INTERVAL_MS = 30_000;

/** How the last exchange with the server went. */
export type Connection = 'connecting' | 'online' | 'offline' | 'failing' | 'outdated';

interface SyncParts extends MediaParts {
  records: RecordStore;
  media: MediaLibrary;
  uploads: UploadQueue;
}

/** Keeps the phone and the server in step. Files have their own loops, so words never wait on them. */
export class Sync {
  readonly connection = new Observable<Connection>('connecting');

  private readonly recordsLoop = new RetryingLoop(
    () => this.exchangeRecords(),
    RECORDS_INTERVAL_MS,
  );
  private readonly uploadsLoop = new RetryingLoop(
    () => this.parts.uploads.sendAll(),
    FILES_INTERVAL_MS,
  );
  private readonly thumbnailsLoop = new RetryingLoop(
    () => fetchWantedThumbnails(this.parts),
    FILES_INTERVAL_MS,
  );
  private readonly loops = [this.recordsLoop, this.uploadsLoop, this.thumbnailsLoop];

  constructor(private readonly parts: SyncParts) {
    parts.database.onChange((topics) => {
      if (topics.has('queue')) this.recordsLoop.runSoon();
    });
  }

  /** Syncs now, after each write and every few seconds, until stopped. Also ends any backoff. */
  start() {
    this.loops.forEach((loop) => loop.start());
  }

  stop() {
    this.loops.forEach((loop) => loop.stop());
  }

  /** Sends and fetches records now. Rejects if the server can't be reached. */
  records(): Promise<void> {
    return this.recordsLoop.run();
  }

  /** Records, then the files that only this phone has. */
  async backUp(): Promise<void> {
    await this.recordsLoop.run();
    await this.uploadsLoop.run();
  }

  /** Backs up, then fetches the thumbnails that this phone lacks. */
  async everything(): Promise<void> {
    await this.backUp();
    await this.thumbnailsLoop.run();
  }

  private async exchangeRecords() {
    try {
      await this.pushAndPull();
      await queueMissingFiles(this.parts);
    } catch (error) {
      this.connection.set(connectionAfter(error));
      throw error;
    }
    this.connection.set('online');
    // Only after a whole pull: a later page may hold the record that still lists a file.
    await this.parts.media.dropReleasedFiles();
    this.uploadsLoop.runSoon();
    this.thumbnailsLoop.runSoon();
  }

  private async pushAndPull(): Promise<void> {
    await pushChanges(this.parts.database, this.parts.api);
    const { startedAfresh } = await pullChanges(this.parts);
    if (startedAfresh) await this.pushAndPull();
  }
}

function connectionAfter(error: unknown): Connection {
  if (failedAs(error, 'unreachable')) return 'offline';
  return failedAs(error, 'outdated') ? 'outdated' : 'failing';
}
