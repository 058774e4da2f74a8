import { CONTENT_TYPES, type MediaKind } from '@plumlet/core/api/media';

import { failedAs } from '../api/ApiFailure';
import { problemText } from '../problemText';
import { fileNameOf, type MediaParts } from './MediaLibrary';

export const ATTEMPTS_BEFORE_BADGE = 3;

const UPLOAD_TIMEOUT_MS = 10 * 60_000;
const RETRY_SOON_MS = 5_000;
// The badge asks for help, but an irreplaceable photo isn't left waiting for a tap.
const RETRY_LATER_MS = 60 * 60_000;

interface Upload {
  id: string;
  kind: MediaKind;
  attempts: number;
}

/** The uploads that a saved record lists. A draft's files stay on the phone. */
const SAVED_UPLOADS = `uploads WHERE EXISTS (
  SELECT 1 FROM file_holders JOIN records ON records.id = holder WHERE file_id = uploads.id
)`;

/** Sends the files that exist only on this phone. */
export class UploadQueue {
  constructor(private readonly parts: MediaParts) {}

  /** Rejects when the server is out of reach, which counts as no file's attempt. */
  async sendAll() {
    for (let upload = await this.next(); upload; upload = await this.next()) {
      await this.attempt(upload);
    }
  }

  async waiting(): Promise<{ count: number; bytes: number }> {
    const [totals] = await this.parts.database.query<{ count: number; bytes: number }>(
      `SELECT count(*) AS count, total(bytes) AS bytes FROM ${SAVED_UPLOADS}`,
    );
    return totals ?? { count: 0, bytes: 0 };
  }

  /** The files that show the retry badge, each with the reason. */
  failed(): Promise<{ id: string; problem: string }[]> {
    return this.parts.database.query(`SELECT id, problem FROM ${SAVED_UPLOADS} AND attempts >= ?`, [
      ATTEMPTS_BEFORE_BADGE,
    ]);
  }

  /** Gives every file a fresh set of attempts, starting with the next sync. */
  retryAll(): Promise<void> {
    return this.change('UPDATE uploads SET attempts = 0, retry_at = 0', []);
  }

  private async next(): Promise<Upload | undefined> {
    const [upload] = await this.parts.database.query<Upload>(
      `SELECT id, kind, attempts FROM ${SAVED_UPLOADS} AND retry_at <= ? LIMIT 1`,
      [Date.now()],
    );
    return upload;
  }

  private async attempt(upload: Upload) {
    try {
      await this.send(upload);
    } catch (error) {
      if (failedAs(error, 'signedOut', 'outdated')) throw error;
      // If the server answers this, it was the upload that broke and not the connection.
      if (failedAs(error, 'unreachable')) await this.parts.api.get('/health');
      return this.countFailure(upload, error);
    }
    await this.change('DELETE FROM uploads WHERE id = ?', [upload.id]);
  }

  private async send({ id, kind }: Upload) {
    const form = new FormData();
    form.append('id', id);
    form.append('kind', kind);
    form.append(
      'file',
      await this.parts.folder.formPart(fileNameOf(id, kind), CONTENT_TYPES[kind]),
    );
    const { data } = await this.parts.api.post<{ storageKey?: string }>('/media', form, {
      timeout: UPLOAD_TIMEOUT_MS,
    });
    // A hotel's sign-in page also answers 200.
    if (!data.storageKey) throw new Error('The upload was not confirmed');
  }

  private countFailure(upload: Upload, error: unknown): Promise<void> {
    const attempts = upload.attempts + 1;
    const waitMs = attempts < ATTEMPTS_BEFORE_BADGE ? RETRY_SOON_MS * attempts : RETRY_LATER_MS;
    return this.change('UPDATE uploads SET attempts = ?, retry_at = ?, problem = ? WHERE id = ?', [
      attempts,
      Date.now() + waitMs,
      problemText(error),
      upload.id,
    ]);
  }

  private change(sql: string, values: (string | number)[]): Promise<void> {
    return this.parts.database.write(async (transaction) => {
      await transaction.query(sql, values);
      transaction.announce('uploads');
    });
  }
}
