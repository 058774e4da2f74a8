import type { Day } from '@plumlet/core/calendar/days';
import type { Journal } from '@plumlet/core/family/journals';
import { currentPregnancy } from '@plumlet/core/family/stage';

import { endRestingTimers } from '../care/stopTimers';
import { reopened } from '../pregnancy/stages';
import type { Account } from '../session/account';
import type { Write } from '../store/RecordStore';

export const letChildRest = ({ database, records }: Account, childId: string, restingSince: Day) =>
  database.write(async (transaction) => {
    await records.saveIn(transaction, { kind: 'child', id: childId, data: { restingSince } });
    await endRestingTimers(transaction, records);
  });

/**
 * The rest may come from a pregnancy whose end crossed the birth, and not from the child's record.
 * So this reopens that pregnancy, and stores the rest of any twin.
 */
export function undoRest({ records }: Account, { children, dates }: Journal, childId: string) {
  const pregnancy = dates.birthDate && currentPregnancy(dates);
  const writes = children.map(({ id, birthDate, restingSince }): Write => {
    const growing = { restingSince: null, birthDate: birthDate ?? dates.birthDate };
    return { kind: 'child', id, data: id === childId ? growing : { restingSince } };
  });
  return records.save(...writes, ...(pregnancy ? [reopened(pregnancy)] : []));
}
