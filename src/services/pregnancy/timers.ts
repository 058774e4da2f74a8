import { notBefore, now, today } from '@plumlet/core/calendar/days';
import { belongsToEndedPregnancy } from '@plumlet/core/family/endedPregnancy';
import { childIdsOf, type Journal } from '@plumlet/core/family/journals';
import { currentPregnancy } from '@plumlet/core/family/stage';
import { openContraction, timeContractions } from '@plumlet/core/pregnancy/contractions';
import { firstDayOfRunningTimers } from '@plumlet/core/pregnancy/timers';
import { RANGES } from '@plumlet/core/records/fields';
import type { KickSession } from '@plumlet/core/records/logs';

import type { Account } from '../session/account';
import type { Queryable } from '../store/Database';
import { readRecord } from '../store/RecordStore';
import { selectRecords, type StoredRecord } from '../store/storedRecord';
import { readLogPage } from './logPages';

// A running timer is a record without an end. Each step reads and writes in one transaction, so
// quick taps are all counted and never start a second timer.

const belongingTo = ({ children, dates }: Journal) => ({
  childId: children[0].id,
  pregnancyId: currentPregnancy(dates)?.id,
});

/** A count belongs to the parent who started it, so that two phones never overwrite its taps. */
export async function readRunningKickSession(database: Queryable, userId: string) {
  const [session] = await selectRecords<'kickSession'>(
    database,
    `WHERE kind = 'kickSession' AND data IS NOT NULL AND happened_at >= ?
       AND data ->> 'end' IS NULL AND author_id = ?
     ORDER BY happened_at DESC LIMIT 1`,
    [firstDayOfRunningTimers(today()), userId],
  );
  return session ?? null;
}

/** An unfinished count may be from a pregnancy that ended, or from another that is under way. */
export const goesOnIn = (journal: Journal, session: StoredRecord<'kickSession'>) =>
  childIdsOf(journal).includes(session.childId) && !belongsToEndedPregnancy([journal], session);

export function startKickSession({ database, records, userId, newId }: Account, journal: Journal) {
  return database.write(async (transaction) => {
    const unfinished = await readRunningKickSession(transaction, userId);
    if (unfinished && goesOnIn(journal, unfinished)) return;
    const data = { ...belongingTo(journal), start: now(), end: null, kicks: 0 };
    await records.saveIn(transaction, { kind: 'kickSession', id: newId(), data });
  });
}

export const countKick = (account: Account, step: 1 | -1) =>
  changeRunningKickSession(account, ({ kicks }) => ({
    kicks: Math.min(Math.max(kicks + step, RANGES.kicks.min), RANGES.kicks.max),
  }));

export const stopKickSession = (account: Account) =>
  changeRunningKickSession(account, ({ start }) => ({ end: notBefore(start, now()) }));

function changeRunningKickSession(
  { database, records, userId }: Account,
  change: (session: KickSession) => Partial<KickSession>,
) {
  return database.write(async (transaction) => {
    const session = await readRunningKickSession(transaction, userId);
    if (!session) return;
    const data = { ...session.data, ...change(session.data) };
    await records.saveIn(transaction, { kind: 'kickSession', id: session.id, data });
  });
}

export async function readRecentContractions(database: Queryable, journal: Journal) {
  const recent = await readLogPage(database, journal, 'contraction');
  return timeContractions(recent.filter((record) => !belongsToEndedPregnancy([journal], record)));
}

export function startContraction({ database, records, newId }: Account, journal: Journal) {
  return database.write(async (transaction) => {
    const recent = await readRecentContractions(transaction, journal);
    if (openContraction(recent, today())) return;
    const data = {
      ...belongingTo(journal),
      start: notBefore(recent[0]?.end ?? now(), now()),
      end: null,
    };
    await records.saveIn(transaction, { kind: 'contraction', id: newId(), data });
  });
}

/** Stops it for both parents, whoever started it. */
export function stopContraction({ database, records }: Account, journal: Journal) {
  return database.write(async (transaction) => {
    const open = openContraction(await readRecentContractions(transaction, journal), today());
    for (const id of open?.ids ?? []) {
      const record = await readRecord(transaction, 'contraction', id);
      if (!record) continue;
      const data = { end: notBefore(record.data.start, now()) };
      await records.saveIn(transaction, { kind: 'contraction', id, data });
    }
  });
}
