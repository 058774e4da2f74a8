import type { Day } from '@plumlet/core/calendar/days';
import {
  currentPregnancy,
  stageOf,
  type DatedPregnancy,
  type FamilyDates,
} from '@plumlet/core/family/stage';
import { changesBetween } from '@plumlet/core/merge/fields';
import type { Pregnancy } from '@plumlet/core/records/family';

import { childWrite } from '../journal/child';
import type { Account } from '../session/account';
import { followBirthDate } from '../upkeep/followBirthDate';
import type { Write } from '../store/RecordStore';

/** Both parents may have entered the same pregnancy before their phones synced. */
const withoutOpenPregnancies = ({ pregnancies }: FamilyDates): Write[] =>
  pregnancies
    .filter(({ endedOn }) => !endedOn)
    .map(({ id }) => ({ kind: 'pregnancy', id, data: null }));

/** A name as a form showed it, and as the parent left it. */
export interface NameEdit {
  shown: string;
  typed: string;
}

const nameWrites = ({ shown, typed }: NameEdit): Write<'child'>[] =>
  typed.trim() === shown ? [] : [{ ...childWrite({ name: typed.trim() }), base: { name: shown } }];

export const startPregnancy = ({ records, newId }: Account, dueDate: Day, name?: NameEdit) =>
  records.save(
    { kind: 'pregnancy', id: newId(), data: { dueDate, endedOn: null } },
    ...(name ? nameWrites(name) : []),
  );

/** For one that was entered by mistake. It leaves no chapter behind. */
export const removePregnancy = ({ records }: Account, dates: FamilyDates) =>
  records.save(...withoutOpenPregnancies(dates));

export async function endPregnancy({ records }: Account, dates: FamilyDates, endedOn: Day) {
  const pregnancy = currentPregnancy(dates);
  if (!pregnancy) return;
  const { id, dueDate } = pregnancy;
  const repeats = withoutOpenPregnancies(dates).filter((write) => write.id !== id);
  await records.save(...repeats, { kind: 'pregnancy', id, data: { dueDate, endedOn } });
}

export const undoPregnancyEnd = ({ records }: Account, id: string) =>
  records.update('pregnancy', id, { endedOn: null, tryingAgain: false });

/** The name stays with the pregnancy that ended, and isn't passed on. Returns the way to undo it. */
export async function tryAgain(
  { database, records }: Account,
  { id }: DatedPregnancy,
  babyName: string,
) {
  const save = (data: Partial<Pregnancy>, name: string) =>
    database.write(async (transaction) => {
      await records.saveIn(transaction, { kind: 'pregnancy', id, data });
      await records.saveIn(transaction, childWrite({ name }));
    });
  await save({ tryingAgain: true, name: babyName }, '');
  return () => save({ tryingAgain: false, name: undefined }, babyName);
}

export interface NameAndDates {
  babyName: string;
  dueDate: Day | null;
  birthDate: Day | null;
}

/** Writes only what differs from `before`, so that the other parent's corrections stand. */
export function correctNameAndDates(
  { database, records, newId }: Account,
  dates: FamilyDates,
  before: NameAndDates,
  after: NameAndDates,
) {
  const { dueDate, birthDate } = changesBetween(before, after);
  return database.write(async (transaction) => {
    for (const write of nameWrites({ shown: before.babyName, typed: after.babyName })) {
      await records.saveIn(transaction, write);
    }
    // The other parent may have ended the pregnancy while the form was open.
    if (dueDate && stageOf(dates) !== 'trying') {
      const id = currentPregnancy(dates)?.id ?? newId();
      await records.saveIn(transaction, { kind: 'pregnancy', id, data: { dueDate } });
    }
    if (birthDate) {
      await records.saveIn(transaction, childWrite({ birthDate }));
      await followBirthDate(transaction, records);
    }
  });
}
