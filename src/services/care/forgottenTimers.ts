import type { Instant } from '@plumlet/core/calendar/days';
import { hasNoLength } from '@plumlet/core/care/timers';

import type { Account } from '../session/account';
import type { Queryable, Transaction } from '../store/Database';
import { PhoneValue } from '../store/PhoneValue';
import { readRecord } from '../store/RecordStore';

/** The forgotten timers that were stopped on this phone, until the parent has been asked about each. */
export const forgottenTimerIds = new PhoneValue<string[]>('forgottenTimerIds');

const readIds = async (database: Queryable) => (await forgottenTimerIds.read(database)) ?? [];

export async function askForEnd(transaction: Transaction, id: string) {
  await forgottenTimerIds.write(transaction, [...(await readIds(transaction)), id]);
}

/** The next one to ask about. Undo, an edit or a deletion may have settled some since. */
export async function readForgottenTimer(database: Queryable) {
  for (const id of await readIds(database)) {
    const entry = await readRecord(database, 'careEntry', id);
    if (entry && hasNoLength(entry.data)) return entry;
  }
  return null;
}

/** With null, the parent doesn't know, and the entry stays without a length. */
export function answerWithEnd({ database, records }: Account, id: string, end: Instant | null) {
  return database.write(async (transaction) => {
    if (end) await records.saveIn(transaction, { kind: 'careEntry', id, data: { end } });
    const others = (await readIds(transaction)).filter((other) => other !== id);
    await forgottenTimerIds.write(transaction, others);
  });
}
