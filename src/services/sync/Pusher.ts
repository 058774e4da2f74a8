import {
  MAX_CHANGES_PER_PUSH,
  type PulledChange,
  type PushedChange,
  type PushReply,
  type PushRequest,
  type PushResult,
} from '@plumlet/core/api/sync';
import { isKind, rulesOf } from '@plumlet/core/records/kinds';

import { ApiFailure, failedWith } from '../api/ApiFailure';
import { checkServerAnswers, type Api } from '../api/client';
import { ignoreStorageError } from '../device/storageErrors';
import type { Database } from '../store/Database';
import { fromJson } from '../store/rawRecord';
import { Wait } from '../Wait';
import { pullProgress } from './pullProgress';
import { storeServerRows } from './serverRows';
import { storeVerdicts, type Verdict } from './storeVerdicts';

const RETRY_FOR_ROOM_MS = 60_000;
const TOO_LONG = { code: 'too_large', message: 'This is too long to send in one piece' };

/** The outbox without the given saves, each named by its record, edit and stamp. */
const OUTBOX_EXCEPT = `outbox WHERE record_id || edit_id || updated_at NOT IN (SELECT value FROM json_each(?))`;

// CROSS JOIN has SQLite start from the outbox, and not from every record.
const FIRST_OF_EACH_RECORD = `
  SELECT kind, id, author_id AS firstAuthorId, edit_id AS editId, resent_from AS resentFrom,
    family_id AS familyId, outbox.updated_at AS updatedAt, synced_at AS baseUpdatedAt, base, outbox.data
  FROM outbox CROSS JOIN records ON id = record_id
  WHERE position = (SELECT min(position) FROM ${OUTBOX_EXCEPT} AND record_id = records.id)
    AND record_id NOT IN (SELECT value FROM json_each(?))
    AND (rejection IS NULL OR id IN (SELECT value FROM json_each(?)))
  ORDER BY position LIMIT ${MAX_CHANGES_PER_PUSH}`;

type QueuedChange = Omit<PushedChange, 'base' | 'data'> & Record<'base' | 'data', string | null>;

/**
 * Dated entries stand alone. Others must keep their place: entries name a child, and a birth story's
 * deletion hides the photos that a memory is to take over.
 */
const canArriveInAnyOrder = ({ kind }: PushedChange) =>
  isKind(kind) && rulesOf(kind).date !== undefined && kind !== 'birthStory';

const isBulk = (batch: PushedChange[]) =>
  batch.length === MAX_CHANGES_PER_PUSH && batch.every(canArriveInAnyOrder);

/** Sends the outbox. It gets to the end of it even on a phone that can't write. */
export class Pusher {
  /** Each push's verdicts, oldest first, until they are stored. A full phone keeps them here. */
  private readonly unstored: { verdicts: Verdict[]; kept: PulledChange[] }[] = [];
  /** Records that the account had no room for, and that are due another try. */
  private dueIds = new Set<string>();
  private roomWait = new Wait();
  private isAwaitingRoom = false;
  /** By record, the changes of the last push that were too large for a proxy. */
  private readonly heldBack = new Map<string, ApiFailure>();

  constructor(private readonly parts: { database: Database; api: Api }) {}

  /**
   * A failure leaves what wasn't answered for next time. It also rejects while a verdict is
   * unstored, since a pull mustn't overtake that.
   */
  async pushAll(syncId: string) {
    this.heldBack.clear();
    await this.storeVerdicts().catch(ignoreStorageError);
    if (this.roomWait.isOver) await this.findRecordsAwaitingRoom();
    try {
      for (let batch = await this.nextBatch(); batch.length > 0; batch = await this.nextBatch()) {
        // One goes alone first, so that a line too slow for two still gets somewhere.
        await this.push(batch, syncId);
        if (isBulk(batch)) await this.pushBacklog(syncId);
      }
    } catch (error) {
      await this.storeVerdictsIfRoom();
      // The pull that follows learns of the restore, and pushing then starts again.
      if (!failedWith(error, 'pull_first')) throw error;
    }
    await this.storeVerdicts();
  }

  /** Apart from `pushAll`, so that one such change doesn't stop the rest of a sync. */
  throwIfHeldBack() {
    const [failure] = this.heldBack.values();
    if (failure) throw failure;
  }

  /** When a push will next have something to try again. */
  get dueInMs() {
    return this.isAwaitingRoom ? this.roomWait.remainingMs : Infinity;
  }

  /** Has the next push include what the account had no room for. */
  retryAll() {
    this.roomWait = new Wait();
  }

  /** How many records hold a change that the server doesn't have. */
  async countUnsent(): Promise<number> {
    const [row] = await this.parts.database.query<{ count: number }>(
      `SELECT count(DISTINCT record_id) AS count FROM ${OUTBOX_EXCEPT}`,
      [JSON.stringify(this.answered().acceptedSaves)],
    );
    return row?.count ?? 0;
  }

  private async findRecordsAwaitingRoom() {
    const rows = await this.parts.database.query<{ id: string }>(
      'SELECT record_id AS id FROM outbox WHERE awaits_room',
    );
    this.dueIds = new Set(rows.map(({ id }) => id));
    this.isAwaitingRoom = rows.length > 0;
    this.roomWait = new Wait(RETRY_FOR_ROOM_MS);
  }

  /** Keeps two pushes on their way, so that the server checks one while it stores the other. */
  private async pushBacklog(syncId: string) {
    const pushes: Promise<void>[] = [];
    try {
      let batch = await this.nextBatch();
      while (isBulk(batch)) {
        const push = this.push(batch, syncId);
        // Its failure is thrown when its turn comes.
        push.catch(() => {});
        pushes.push(push);
        await this.storeVerdictsIfRoom();
        await pushes.at(-2);
        batch = await this.batchBeside(batch);
      }
      await pushes.at(-1);
    } finally {
      await Promise.allSettled(pushes);
    }
  }

  private async nextBatch(): Promise<PushedChange[]> {
    await this.storeVerdictsIfRoom();
    const { acceptedSaves, rejectedIds } = this.answered();
    return this.readBatch(acceptedSaves, rejectedIds);
  }

  /** Other records needn't wait for a verdict to come and be stored. */
  private batchBeside(travelling: PushedChange[]): Promise<PushedChange[]> {
    const answered = this.unstored.flatMap(({ verdicts }) => verdicts.map(({ change }) => change));
    const busyIds = [...answered, ...travelling].map(({ id }) => id);
    return this.readBatch([], busyIds);
  }

  private async readBatch(skippedSaves: string[], leftOutIds: string[]): Promise<PushedChange[]> {
    const skippedIds = [...leftOutIds, ...this.heldBack.keys()];
    const rows = await this.parts.database.query<QueuedChange>(
      FIRST_OF_EACH_RECORD,
      [skippedSaves, skippedIds, [...this.dueIds]].map((list) => JSON.stringify(list)),
    );
    return rows.map((row) => ({ ...row, base: fromJson(row.base), data: fromJson(row.data) }));
  }

  private async push(changes: PushedChange[], syncId: string): Promise<void> {
    const { database, api } = this.parts;
    const since = (await pullProgress.read(database))?.cursor;
    try {
      const { data } = await api.post<PushReply>('/sync/push', {
        changes,
        since,
        syncId,
      } satisfies PushRequest);
      this.receiveVerdicts(verdictsOf(changes, data.results), data.kept);
    } catch (error) {
      if (!(error instanceof ApiFailure) || error.status !== 413) throw error;
      await this.handleTooLarge(changes, syncId, error);
    }
  }

  /** A proxy may pass on less than the server takes, but only the server can reject a change. */
  private async handleTooLarge(changes: PushedChange[], syncId: string, failure: ApiFailure) {
    const [change] = changes;
    if (!change || changes.length > 1) {
      const half = Math.ceil(changes.length / 2);
      await this.push(changes.slice(0, half), syncId);
      await this.push(changes.slice(half), syncId);
    } else if (failure.kind === 'tooLarge') {
      this.receiveVerdicts([
        { change, result: { id: change.id, status: 'rejected', ...TOO_LONG } },
      ]);
    } else {
      await checkServerAnswers(this.parts.api);
      this.heldBack.set(change.id, failure);
    }
  }

  private receiveVerdicts(verdicts: Verdict[], kept: PulledChange[] = []) {
    this.unstored.push({ verdicts, kept });
    for (const { change, result } of verdicts) {
      this.dueIds.delete(change.id);
      if (result.status === 'rejected' && result.code === 'storage_full')
        this.isAwaitingRoom = true;
    }
  }

  private async storeVerdictsIfRoom() {
    await this.storeVerdicts().catch(ignoreStorageError);
    if (this.unstored.length > 0) this.parts.database.announce('queue');
  }

  private async storeVerdicts() {
    for (const { verdicts, kept } of [...this.unstored]) {
      await this.parts.database.write(async (transaction) => {
        await storeVerdicts(transaction, verdicts);
        await storeServerRows(transaction, kept);
      });
      this.unstored.shift();
    }
  }

  /** What the server has answered, though the outbox doesn't show it yet. */
  private answered() {
    const [acceptedSaves, rejectedIds]: [string[], string[]] = [[], []];
    for (const { change, result } of this.unstored.flatMap(({ verdicts }) => verdicts)) {
      if (result.status === 'rejected') rejectedIds.push(change.id);
      else acceptedSaves.push([change.id, change.editId, change.updatedAt].join(''));
    }
    return { acceptedSaves, rejectedIds };
  }
}

const verdictsOf = (changes: PushedChange[], results: PushResult[]): Verdict[] =>
  changes.map((change, index) => {
    const result = results[index];
    if (result?.id !== change.id) throw new Error('The server answered another push');
    return { change, result };
  });
