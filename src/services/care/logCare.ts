import { entryAddedBy, topicStoppedBy, type CareRequest } from '@plumlet/core/care/actions';
import { isForgotten, stoppedAt, topicOf } from '@plumlet/core/care/timers';
import type { CareEntry } from '@plumlet/core/records/logs';

import type { Account } from '../session/account';
import type { Transaction } from '../store/Database';
import { readRecord } from '../store/RecordStore';
import type { StoredRecord } from '../store/storedRecord';
import { readRunningTimers } from './careStatus';
import { askForEnd } from './forgottenTimers';
import { byStart, writesToStop } from './stopTimers';

export interface LoggedCare {
  /** What was added, or else the timer that was stopped. */
  entry: CareEntry;
  addedId: string | null;
  stopped: { id: string; end: CareEntry['end'] }[];
}

/** Does what a tap asks. Null when that was to stop a timer which has stopped already. */
export function logCare(account: Account, request: CareRequest): Promise<LoggedCare | null> {
  return account.database.write(async (transaction) => {
    const timers = await readRunningTimers(transaction, request.childId);
    return logCareIn(transaction, account, { ...request, id: account.newId() }, timers);
  });
}

export async function logCareIn(
  transaction: Transaction,
  { records }: Account,
  request: CareRequest & { id: string },
  timers: StoredRecord<'careEntry'>[],
): Promise<LoggedCare | null> {
  // There are two when both parents started one while offline.
  const topic = topicStoppedBy(request.action);
  const stopping = timers.filter(({ data }) => topicOf(data) === topic).sort(byStart);
  const [first] = stopping;
  // A forgotten timer gets no length until the parent has said when it ended.
  const stop = (timer: CareEntry) =>
    stoppedAt(timer, isForgotten(timer, request.at) ? timer.start : request.at);
  for (const write of writesToStop(stopping, stop)) {
    await records.saveIn(transaction, write);
    if (write.data && isForgotten(write.data, request.at)) await askForEnd(transaction, write.id);
  }
  const stopped = stopping.map(({ id, data }) => ({ id, end: stop(data).end }));

  const added = entryAddedBy(request);
  if (added) {
    await records.saveIn(transaction, { kind: 'careEntry', id: request.id, data: added });
    return { entry: added, addedId: request.id, stopped };
  }
  return first ? { entry: stop(first.data), addedId: null, stopped } : null;
}

/** Removes what was added and restarts what was stopped, last first. */
export function undoCare({ database, records }: Account, logged: LoggedCare[]): Promise<void> {
  return database.write(async (transaction) => {
    const save = (id: string, data: CareEntry | null) =>
      records.saveIn(transaction, { kind: 'careEntry', id, data });

    for (const { addedId, stopped } of [...logged].reverse()) {
      if (addedId) await save(addedId, null);
      for (const { id, end } of stopped) {
        const entry = await readRecord(transaction, 'careEntry', id);
        // The other parent may have stopped it earlier, and their stop stands.
        if (entry && entry.data.end === end) await save(id, { ...entry.data, end: null });
      }
    }
  });
}
