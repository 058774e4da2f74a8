import type { Day } from '@plumlet/core/calendar/days';
import type { Stage } from '@plumlet/core/family/stage';
import { cycleDayId } from '@plumlet/core/records/ids';

import type { Account } from '../session/account';
import type { Write } from '../store/RecordStore';
import { childWrite } from './child';

export interface GardenStart {
  stage: Stage;
  /** The last period's first day, the due date or the birth date. Only the first may be left out. */
  date: Day | null;
  babyName: string;
}

/** Makes the family on the server and writes its first records. Safe to try again. */
export async function startGarden(account: Account, { stage, date, babyName }: GardenStart) {
  const { api, records, sync } = account;
  const { data: family } = await api.post<{ id: string }>('/family', {});

  const writes: Write[] = [];
  const name = babyName.trim();
  if (name) writes.push(childWrite({ name }));
  if (date && stage === 'trying') writes.push(await periodStart(account, date));
  if (date && stage === 'baby') writes.push(childWrite({ birthDate: date }));
  if (date && stage === 'pregnant') {
    // Taking the family's id means that a second try replaces the first.
    writes.push({ kind: 'pregnancy', id: family.id, data: { dueDate: date, endedOn: null } });
  }
  await records.save(...writes);
  await sync.records();
}

/** The last period is cycle data, so it is the owner's own day and never a date of the family's. */
async function periodStart({ records }: Account, date: Day): Promise<Write> {
  const id = cycleDayId(date);
  const logged = (await records.get('cycleDay', id))?.data;
  return {
    kind: 'cycleDay',
    id,
    data: { symptoms: [], ...logged, date, flow: 'medium', source: 'manual' },
  };
}
