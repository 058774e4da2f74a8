import { ignoreStorageError } from '../device/storageErrors';
import type { MediaLibrary, MediaParts } from '../media/MediaLibrary';
import { trimDownloads } from '../media/space';
import { ThumbnailQueue } from '../media/ThumbnailQueue';
import type { UploadQueue } from '../media/UploadQueue';
import type { RecordStore } from '../store/RecordStore';
import { AwaitedFiles } from './AwaitedFiles';
import { CHECK_ANYWAY_MS, News } from './News';
import { queueMissingFiles } from './offerFiles';
import { pullChanges } from './pullChanges';
import type { Pusher } from './Pusher';
import { RetryingLoop } from './RetryingLoop';

// These two only look in the phone's own queues, unless a file is due another try.
const UPLOADS_INTERVAL_MS = 5_000;
const THUMBNAILS_INTERVAL_MS = 30_000;

interface SyncParts extends MediaParts {
  records: RecordStore;
  media: MediaLibrary;
  pusher: Pusher;
  uploads: UploadQueue;
}

/** Keeps the phone and the server in step. Files have their own loops, so words never wait on them. */
export class Sync {
  readonly news: News;
  private readonly awaitedFiles: AwaitedFiles;
  private readonly thumbnails: ThumbnailQueue;

  private readonly recordsLoop = new RetryingLoop(
    () => this.exchangeRecords(),
    () => Math.min(CHECK_ANYWAY_MS, this.awaitedFiles.dueInMs, this.parts.pusher.dueInMs),
  );
  private readonly uploadsLoop = new RetryingLoop(
    () => this.parts.uploads.sendAll(),
    () => UPLOADS_INTERVAL_MS,
  );
  private readonly thumbnailsLoop = new RetryingLoop(
    () => this.thumbnails.fetchAll().then(() => trimDownloads(this.parts)),
    () => THUMBNAILS_INTERVAL_MS,
  );
  private readonly loops = [this.recordsLoop, this.uploadsLoop, this.thumbnailsLoop];

  /** Why the last exchange of records failed, or null. */
  readonly recordsFailure = this.recordsLoop.failure;
  /** Why no file could be uploaded last time, or null. */
  readonly uploadsFailure = this.uploadsLoop.failure;

  constructor(private readonly parts: SyncParts) {
    this.awaitedFiles = new AwaitedFiles(parts);
    this.thumbnails = new ThumbnailQueue(parts);
    this.news = new News(parts.api);
    this.news.on('journal', () => this.recordsLoop.runSoon());
    this.news.on('files', () => {
      if (this.awaitedFiles.hasNews) return;
      this.awaitedFiles.hasNews = true;
      this.recordsLoop.runSoon();
    });
    parts.database.onChange((topics) => {
      if (topics.has('queue')) this.recordsLoop.runSoon();
    });
  }

  /** Syncs now, after each write and on any news, until stopped. Also ends any backoff. */
  start() {
    this.loops.forEach((loop) => loop.start());
    this.news.start();
  }

  stop() {
    this.loops.forEach((loop) => loop.stop());
    this.news.stop();
  }

  /** Sends and fetches records now. Rejects if the server can't be reached or the phone is full. */
  records(): Promise<void> {
    return this.recordsLoop.run();
  }

  /** Records, then the files that only this phone has. A full phone sends them all the same. */
  async backUp(): Promise<void> {
    await this.recordsLoop.run().catch(ignoreStorageError);
    await this.uploadsLoop.run();
  }

  /** Backs up, then fetches the thumbnails that this phone lacks. */
  async everything(): Promise<void> {
    await this.backUp();
    await this.thumbnailsLoop.run();
  }

  private async exchangeRecords() {
    await this.pushAndPull();
    await this.awaitedFiles.refresh();
    await queueMissingFiles(this.parts);
    // Only after a whole pull: a later page may hold the record that still lists a file.
    await this.parts.media.dropReleasedFiles();
    this.uploadsLoop.runSoon();
    this.thumbnailsLoop.runSoon();
    this.parts.pusher.throwIfHeldBack();
  }

  private async pushAndPull(): Promise<void> {
    const syncId = this.parts.newId();
    await this.parts.pusher.pushAll(syncId);
    const { startedAfresh } = await pullChanges(this.parts, syncId);
    if (startedAfresh) await this.pushAndPull();
  }
}
