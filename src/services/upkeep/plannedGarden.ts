import type { Day } from '@plumlet/core/calendar/days';
import type { Stage } from '@plumlet/core/family/stage';
import { cycleDayId, FIRST_CHILD_ID } from '@plumlet/core/records/ids';

import type { Transaction } from '../store/Database';
import { membership } from '../store/membership';
import { PhoneValue } from '../store/PhoneValue';
import { readRecord, type RecordStore } from '../store/RecordStore';

export interface GardenStart {
  stage: Stage;
  /** The last period's first day, the due date or the birth date. Only the first may be left out. */
  date: Day | null;
  babyName: string;
}

/** The last answers given at Stage setup. They become records only once the family has arrived. */
export const plannedGarden = new PhoneValue<GardenStart>('plannedGarden');

const PLANTED = `
  SELECT 1 FROM records
  WHERE kind IN ('child', 'pregnancy') AND data IS NOT NULL AND space = 'shared' LIMIT 1`;

export async function plantPlannedGarden(transaction: Transaction, records: RecordStore) {
  const plan = await plannedGarden.read(transaction);
  const member = plan && (await membership.read(transaction));
  if (!member?.family || !plan) return;
  await plannedGarden.clear(transaction);

  // The family may be one that the user joined, or planted on another phone.
  const [isPlanted] = await transaction.query(PLANTED);
  if (isPlanted || member.family.ownerId !== member.user.id) return;

  const { stage, date } = plan;
  const child = { name: plan.babyName.trim(), birthDate: stage === 'baby' ? date : null };
  if (child.name || child.birthDate) {
    await records.saveIn(transaction, { kind: 'child', id: FIRST_CHILD_ID, data: child });
  }
  if (date && stage === 'pregnant') {
    const data = { dueDate: date, endedOn: null };
    await records.saveIn(transaction, { kind: 'pregnancy', id: member.family.id, data });
  }
  if (date && stage === 'trying') await savePeriodStart(transaction, records, date);
}

/** The last period is cycle data, so it is the owner's own day and never a date of the family's. */
async function savePeriodStart(transaction: Transaction, records: RecordStore, date: Day) {
  const id = cycleDayId(date);
  const symptoms = (await readRecord(transaction, 'cycleDay', id))?.data.symptoms ?? [];
  await records.saveIn(transaction, {
    kind: 'cycleDay',
    id,
    data: { symptoms, date, flow: 'medium', source: 'manual' },
  });
}
