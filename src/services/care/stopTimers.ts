import { millisecondsBetween } from '@plumlet/core/calendar/days';
import { isDuplicateTimer, isEndedBy, SAME_TIMER_MS, stoppedAt } from '@plumlet/core/care/timers';
import { childOf } from '@plumlet/core/family/journals';
import type { CareEntry } from '@plumlet/core/records/logs';

import type { Queryable, Transaction } from '../store/Database';
import { readJournals } from '../store/journals';
import type { RecordStore } from '../store/RecordStore';
import { selectRecords, type StoredRecord } from '../store/storedRecord';
import { readRunningTimers } from './careStatus';

type Timer = StoredRecord<'careEntry'>;

// The id settles a tie, so that both parents' phones keep the same timer.
export const byStart = (a: Timer, b: Timer) =>
  millisecondsBetween(b.data.start, a.data.start) || (a.id < b.id ? -1 : 1);

/** The writes that end one topic's timers. A later one that only duplicates the first is deleted. */
export function writesToStop(timers: Timer[], stop: (timer: CareEntry) => CareEntry) {
  const [first] = [...timers].sort(byStart);
  return timers.map(({ kind, id, data }) => {
    const isDuplicate = first && id !== first.id && isDuplicateTimer(first.data, data);
    return { kind, id, data: isDuplicate ? null : stop(data) };
  });
}

/** A child who rests has no button left to stop a timer. Theirs end with no length, and no question. */
export async function endRestingTimers(transaction: Transaction, records: RecordStore) {
  const timers = await readRunningTimers(transaction);
  if (timers.length === 0) return;
  const journals = await readJournals(transaction);
  for (const { kind, id, childId, data } of timers) {
    if (!childOf(journals, childId).restingSince) continue;
    await records.saveIn(transaction, { kind, id, data: { end: data.start }, isAutomatic: true });
  }
}

/** A Stop ends only the timers that its phone knows of. This ends the rest, once they meet. */
export async function endMissedTimers(transaction: Transaction, records: RecordStore) {
  for (const running of await readRunningTimers(transaction)) {
    const nearby = await readEntriesAround(transaction, running);
    const stopped = nearby.find(({ data }) => isEndedBy(running.data, data));
    const end = stopped?.data.end;
    if (!end) continue;
    for (const write of writesToStop([running, stopped], (timer) => stoppedAt(timer, end))) {
      await records.saveIn(transaction, { ...write, isAutomatic: true });
    }
  }
}

const readEntriesAround = (database: Queryable, { childId, data: { start } }: Timer) =>
  selectRecords<'careEntry'>(
    database,
    `INDEXED BY care_by_instant
     WHERE kind = 'careEntry' AND child_id = ? AND data ->> 'kind' IN ('feed', 'sleep', 'nap')
       AND unixepoch(happened_at) BETWEEN ? AND ?`,
    [
      childId,
      ...[-SAME_TIMER_MS, SAME_TIMER_MS].map((offset) => (Date.parse(start) + offset) / 1000),
    ],
  );
