import type { Day } from '@plumlet/core/calendar/days';
import type { Stage } from '@plumlet/core/family/stage';
import { cycleDayId, FIRST_CHILD_ID } from '@plumlet/core/records/ids';

import type { Account } from '../session/account';
import type { Transaction } from '../store/Database';
import { isSettingUp, membership } from '../store/membership';
import { readRecord, type Write } from '../store/RecordStore';

export interface GardenStart {
  stage: Stage;
  /** The last period's first day, the due date or the birth date. Only the first may be left out. */
  date: Day | null;
  babyName: string;
  showsCycleAndWeight?: boolean;
}

/** Makes the family on the server. The answers are saved only once it has reached the phone. */
export async function startGarden({ api, database, records, sync }: Account, start: GardenStart) {
  await database.write((transaction) => isSettingUp.write(transaction, true));
  await api.post('/family', {});
  await sync.records();
  await database.write(async (transaction) => {
    for (const write of await firstWrites(transaction, start))
      await records.saveIn(transaction, write);
    await isSettingUp.clear(transaction);
  });
  await sync.records();
}

const ANY_STAGE_RECORD = `
  SELECT 1 FROM records
  WHERE kind IN ('child', 'pregnancy') AND data IS NOT NULL AND space = 'shared' LIMIT 1`;

async function firstWrites(transaction: Transaction, start: GardenStart) {
  const { stage, date, babyName, showsCycleAndWeight } = start;
  const { family, user } = (await membership.read(transaction)) ?? {};
  // The family may be one that the user has joined, or set up on another phone.
  const [isSetUp] = await transaction.query(ANY_STAGE_RECORD);
  if (!family || family.ownerId !== user?.id || isSetUp) return [];

  const writes: Write[] = [{ kind: 'settings', id: 'settings', data: { showsCycleAndWeight } }];
  const child = { name: babyName.trim(), birthDate: stage === 'baby' ? date : null };
  if (child.name || child.birthDate)
    writes.push({ kind: 'child', id: FIRST_CHILD_ID, data: child });
  if (date && stage === 'pregnant')
    writes.push({ kind: 'pregnancy', id: family.id, data: { dueDate: date, endedOn: null } });
  if (date && stage === 'trying') writes.push(await periodStart(transaction, date));
  return writes;
}

/** The last period is cycle data, so it is the user's own day and never a date of the family's. */
async function periodStart(transaction: Transaction, date: Day): Promise<Write> {
  const id = cycleDayId(date);
  const symptoms = (await readRecord(transaction, 'cycleDay', id))?.data.symptoms ?? [];
  return { kind: 'cycleDay', id, data: { symptoms, date, flow: 'medium', source: 'manual' } };
}
