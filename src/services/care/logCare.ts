import { entryAddedBy, topicStoppedBy, type CareRequest } from '@plumlet/core/care/actions';
import { stoppedAt, topicOf } from '@plumlet/core/care/timers';
import type { CareEntry } from '@plumlet/core/records/logs';

import type { Account } from '../session/account';
import type { Transaction } from '../store/Database';
import { readRecord } from '../store/RecordStore';
import type { StoredRecord } from '../store/storedRecord';
import { readRunningTimers } from './careStatus';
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
  for (const write of writesToStop(stopping, request.at)) await records.saveIn(transaction, write);
  const stopped = stopping.map(({ id, data }) => ({ id, end: stoppedAt(data, request.at).end }));

  const added = entryAddedBy(request);
  if (added) {
    await records.saveIn(transaction, { kind: 'careEntry', id: request.id, data: added });
    return { entry: added, addedId: request.id, stopped };
  }
  return first ? { entry: stoppedAt(first.data, request.at), addedId: null, stopped } : null;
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
