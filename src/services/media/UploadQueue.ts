import { failedAs, failedWith, retryAfterMsOf } from '../api/ApiFailure';
import { checkServerAnswers } from '../api/client';
import { LeftTheApp } from '../api/LeftTheApp';
import { ignoreStorageError } from '../device/storageErrors';
import { Observable } from '../Observable';
import { problemText } from '../problemText';
import { PhoneValue } from '../store/PhoneValue';
import { Wait } from '../Wait';
import { isOnServer, type MediaParts } from './MediaLibrary';
import { noteJustSent } from './space';
import { uploadFile, type MediaFile } from './uploadFile';

export const ATTEMPTS_BEFORE_BADGE = 3;

/** Unless this is on, clips and bulk uploads wait for Wi-Fi. */
export const usesMobileData = new PhoneValue<boolean>('usesMobileData');

const RETRY_SOON_MS = 5_000;
// Retries go on after the badge shows, so that a photo's backup never depends on a tap.
const RETRY_LATER_MS = 60 * 60_000;
const RETRY_FOR_ROOM_MS = 5 * 60_000;

interface Upload extends MediaFile {
  attempts: number;
}

interface FailedAttempt {
  attempts: number;
  problem: string;
  waitMs: number;
  /** It isn't sent again until the parent asks. */
  isRefused?: boolean;
}

/** The uploads that a saved record lists, but for the given ids. A draft's files stay on the phone. */
const SAVED_UPLOADS_EXCEPT = `uploads WHERE id NOT IN (SELECT value FROM json_each(?)) AND EXISTS (
  SELECT 1 FROM file_holders JOIN records ON records.id = holder WHERE file_id = uploads.id
)`;

/** Sends the files that exist only on this phone. It gets through them even if it can't write. */
export class UploadQueue {
  /** Whether files were held back when the queue last looked. */
  readonly awaitsWifi = new Observable(false);
  /** Files that the parent has asked for, on any network, until they keep failing. */
  private readonly urgent = new Set<string>();
  /** Files that the server has taken, until the phone has room to cross them off. */
  private sent: string[] = [];
  private readonly waits = new Map<string, Wait>();

  constructor(
    private readonly parts: MediaParts,
    private readonly isOnMobileData: () => Promise<boolean>,
  ) {}

  /** Tries each file that is due, once. Rejects when no file could be sent, which is no attempt. */
  async sendAll() {
    await this.crossOffSent();
    for (const [id, wait] of this.waits) if (wait.isOver) this.waits.delete(id);
    for (let upload = await this.next(); upload; upload = await this.next()) {
      await this.attempt(upload);
      this.parts.database.announce('uploads');
    }
  }

  async waiting(): Promise<{ count: number; bytes: number }> {
    const [totals] = await this.parts.database.query<{ count: number; bytes: number }>(
      `SELECT count(*) AS count, total(bytes) AS bytes FROM ${SAVED_UPLOADS_EXCEPT}`,
      [JSON.stringify(this.sent)],
    );
    return totals ?? { count: 0, bytes: 0 };
  }

  /** The files that have failed so many times, each with the reason. */
  failed(times = ATTEMPTS_BEFORE_BADGE): Promise<{ id: string; problem: string }[]> {
    return this.parts.database.query(
      `SELECT id, problem FROM ${SAVED_UPLOADS_EXCEPT} AND attempts >= ?`,
      [JSON.stringify(this.sent), times],
    );
  }

  /** Lets these files, or all that are waiting, go over mobile data from the next sync. */
  async stopWaitingForWifi(ids?: string[]) {
    for (const id of ids ?? (await this.waitingIds())) this.urgent.add(id);
  }

  /** Gives every file a fresh set of attempts, starting with the next sync. */
  async retryAll() {
    const { database } = this.parts;
    this.waits.clear();
    await database
      .query('UPDATE uploads SET attempts = 0, is_refused = false')
      .catch(ignoreStorageError);
    database.announce('uploads');
  }

  /** Clips come last, since one can take longer than a hundred photos. */
  private async next(): Promise<Upload | undefined> {
    const [upload] = await this.parts.database.query<Upload>(
      `SELECT id, kind, attempts FROM ${SAVED_UPLOADS_EXCEPT} AND NOT is_refused
       ORDER BY kind = 'video', attempts, rowid LIMIT 1`,
      [JSON.stringify([...this.sent, ...this.waits.keys(), ...(await this.heldForWifi())])],
    );
    return upload;
  }

  /** Asked before each file, since the parent may walk out of the house half-way. */
  private async heldForWifi(): Promise<string[]> {
    const { database } = this.parts;
    const bulk = await database.query<{ id: string }>(
      `SELECT id FROM ${SAVED_UPLOADS_EXCEPT} AND is_bulk AND NOT is_refused`,
      [JSON.stringify([...this.sent, ...this.urgent])],
    );
    const mustWait =
      bulk.length > 0 && !(await usesMobileData.read(database)) && (await this.isOnMobileData());
    this.awaitsWifi.set(mustWait);
    return mustWait ? bulk.map(({ id }) => id) : [];
  }

  private async waitingIds(): Promise<string[]> {
    const waiting = await this.parts.database.query<{ id: string }>(
      `SELECT id FROM ${SAVED_UPLOADS_EXCEPT}`,
      [JSON.stringify(this.sent)],
    );
    return waiting.map(({ id }) => id);
  }

  private async attempt(upload: Upload) {
    try {
      // A phone that can't cross files off may have sent this one before it was last closed.
      // A clip is always worth the question, since only its reply may have been lost.
      const mayBeSent = this.sent.length > 0 || upload.kind === 'video';
      const wasSent = mayBeSent && (await isOnServer(this.parts.api, upload.id));
      if (!wasSent) await uploadFile(this.parts, upload, upload.attempts);
    } catch (error) {
      return this.handleFailure(upload, error);
    }
    this.sent.push(upload.id);
    await this.crossOffSent();
  }

  private async crossOffSent() {
    if (this.sent.length === 0) return;
    await this.parts.database
      .write(async (transaction) => {
        await transaction.query(
          'DELETE FROM uploads WHERE id IN (SELECT value FROM json_each(?))',
          [JSON.stringify(this.sent)],
        );
        await noteJustSent(transaction, this.sent);
      })
      .then(() => (this.sent = []), ignoreStorageError);
  }

  private async handleFailure(upload: Upload, error: unknown) {
    if (failedWith(error, 'storage_full')) return this.waitForRoom(upload, problemText(error));
    if (error instanceof LeftTheApp) throw error;
    if (failedAs(error, 'signedOut', 'outdated') || retryAfterMsOf(error) > 0) throw error;
    // If the server answers this, it was the upload that broke and not the connection.
    if (failedAs(error, 'unreachable', 'intercepted')) await checkServerAnswers(this.parts.api);

    const isRefused = upload.kind === 'video' && failedAs(error, 'refused', 'tooLarge');
    const attempts = isRefused ? ATTEMPTS_BEFORE_BADGE : upload.attempts + 1;
    const waitMs = attempts < ATTEMPTS_BEFORE_BADGE ? RETRY_SOON_MS * attempts : RETRY_LATER_MS;
    const problem = failedAs(error, 'unreachable')
      ? 'The upload stopped part-way. We’ll try it again.'
      : problemText(error);
    await this.recordFailure([upload.id], { attempts, problem, waitMs, isRefused });
  }

  /** The account is full, so the other files would only be sent to be refused. */
  private async waitForRoom({ kind }: Upload, problem: string) {
    const waitMs = kind === 'video' ? RETRY_LATER_MS : RETRY_FOR_ROOM_MS;
    await this.recordFailure(await this.waitingIds(), {
      attempts: ATTEMPTS_BEFORE_BADGE,
      problem,
      waitMs,
    });
  }

  private async recordFailure(ids: string[], failure: FailedAttempt) {
    const { attempts, problem, waitMs, isRefused = false } = failure;
    for (const id of ids) {
      this.waits.set(id, new Wait(waitMs));
      if (attempts >= ATTEMPTS_BEFORE_BADGE) this.urgent.delete(id);
    }
    await this.parts.database
      .query(
        `UPDATE uploads SET attempts = ?, problem = ?, is_refused = is_refused OR ?
         WHERE id IN (SELECT value FROM json_each(?))`,
        [attempts, problem, Number(isRefused), JSON.stringify(ids)],
      )
      .catch(ignoreStorageError);
  }
}
