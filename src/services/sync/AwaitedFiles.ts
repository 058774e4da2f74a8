import type { PulledChange } from '@plumlet/core/api/sync';
import { fileIdsOf } from '@plumlet/core/records/anyRecord';
import { isKind } from '@plumlet/core/records/kinds';

import type { Api } from '../api/client';
import type { MediaParts } from '../media/MediaLibrary';
import type { Queryable, Transaction } from '../store/Database';
import { PhoneValue } from '../store/PhoneValue';
import { Wait } from '../Wait';
import { CHECK_ANYWAY_MS } from './News';

// Each answer lists all that are still awaited, so a long list is asked for less often.
const PAUSE_PER_FILE_MS = 250;
const LONGEST_PAUSE_MS = 15_000;

/** The journal's files that the server lacks, as far as this phone knows, other than its own uploads. */
export const awaitedFileIds = new PhoneValue<string[]>('awaitedFiles');

/** The files that any of the family's phones has yet to upload. */
export const fetchAwaitedFiles = async ({ api }: { api: Api }) =>
  (await api.get<{ ids: string[] }>('/book/awaited-files')).data.ids;

/** Records sync before their files, so these count as awaited until the server says otherwise. */
export async function awaitFilesOf(transaction: Transaction, rows: PulledChange[]) {
  const listed = rows.flatMap(({ kind, data }) => (isKind(kind) ? fileIdsOf({ kind, data }) : []));
  if (listed.length === 0) return;
  const own = await ownUploads(transaction);
  const known = (await awaitedFileIds.read(transaction)) ?? [];
  const others = listed.filter((id) => !own.has(id));
  await awaitedFileIds.write(transaction, [...new Set([...known, ...others])]);
}

/** How many files only another phone can back up. */
export async function countAwaitedFiles(database: Queryable): Promise<number> {
  const own = await ownUploads(database);
  return ((await awaitedFileIds.read(database)) ?? []).filter((id) => !own.has(id)).length;
}

/** Keeps `awaitedFileIds` in step with the server. */
export class AwaitedFiles {
  /** The server's list has changed since it was last asked for. */
  hasNews = false;
  private confirmed = new Set<string>();
  private wait = new Wait();

  constructor(private readonly parts: MediaParts) {}

  /** When `refresh` will next have news to ask about. */
  get dueInMs() {
    return this.hasNews ? this.wait.remainingMs : Infinity;
  }

  async refresh() {
    const { database } = this.parts;
    const isNew = (id: string) => !this.confirmed.has(id);
    if (!this.wait.isOver && !(await awaitedFileIds.read(database))?.some(isNew)) return;

    // Read first, since an upload may finish while the answer is on its way.
    const own = await ownUploads(database);
    this.hasNews = false;
    const ids = (await fetchAwaitedFiles(this.parts)).filter((id) => !own.has(id));
    await database.write((transaction) => awaitedFileIds.write(transaction, ids));
    this.confirmed = new Set(ids);
    const pauseMs = Math.min(ids.length * PAUSE_PER_FILE_MS, LONGEST_PAUSE_MS);
    this.wait = new Wait(ids.length > 0 ? pauseMs : CHECK_ANYWAY_MS);
  }
}

async function ownUploads(database: Queryable): Promise<Set<string>> {
  const uploads = await database.query<{ id: string }>('SELECT id FROM uploads');
  return new Set(uploads.map(({ id }) => id));
}
