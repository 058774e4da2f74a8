import type { Day } from '@plumlet/core/calendar/days';
import { namesOf, type FamilyChild } from '@plumlet/core/family/children';
import { childIdsOf, type Journal } from '@plumlet/core/family/journals';
import {
  currentPregnancy,
  type DatedPregnancy,
  type JournalDates,
} from '@plumlet/core/family/stage';
import { TEXT_LIMITS } from '@plumlet/core/records/fields';
import type { Kind } from '@plumlet/core/records/kinds';

import { Problem } from '../problemText';
import type { Account } from '../session/account';
import type { Write } from '../store/RecordStore';
import { followBirthDate } from '../upkeep/followBirthDate';

/** Both parents may have entered the same pregnancy before their phones synced. */
const withoutOpenPregnancies = ({ pregnancies }: JournalDates): Write[] =>
  pregnancies
    .filter(({ endedOn }) => !endedOn)
    .map(({ id }) => ({ kind: 'pregnancy', id, data: null }));

/** A name as a form showed it, and as the parent left it. */
export interface NameEdit {
  shown: string;
  typed: string;
}

const nameWrites = (id: string, { shown, typed }: NameEdit): Write<'child'>[] =>
  typed.trim() === shown
    ? []
    : [{ kind: 'child', id, base: { name: shown }, data: { name: typed.trim() } }];

export const startPregnancy = (
  { records, newId }: Account,
  journal: Journal,
  dueDate: Day,
  name?: NameEdit,
) =>
  records.save(
    { kind: 'pregnancy', id: newId(), data: { journalId: journal.id, dueDate, endedOn: null } },
    ...(name ? nameWrites(journal.children[0].id, name) : []),
  );

/** For one that was entered by mistake. It leaves no chapter behind. */
export const removePregnancy = ({ records }: Account, dates: JournalDates) =>
  records.save(...withoutOpenPregnancies(dates));

export async function endPregnancy({ records }: Account, dates: JournalDates, endedOn: Day) {
  const pregnancy = currentPregnancy(dates);
  if (!pregnancy) return;
  const { id, dueDate } = pregnancy;
  const repeats = withoutOpenPregnancies(dates).filter((write) => write.id !== id);
  await records.save(...repeats, { kind: 'pregnancy', id, data: { dueDate, endedOn } });
}

export const reopened = ({ id, dueDate }: DatedPregnancy): Write => ({
  kind: 'pregnancy',
  id,
  data: { dueDate, endedOn: null, tryingAgain: false },
});

export function undoPregnancyEnd(
  { records }: Account,
  { children }: Journal,
  pregnancy: DatedPregnancy,
) {
  // A pregnancy counts as ended for as long as all of its babies rest.
  const resting = children.every(({ restingSince }) => restingSince) ? children : [];
  return records.save(
    reopened(pregnancy),
    ...resting.map(({ id }): Write => ({ kind: 'child', id, data: { restingSince: null } })),
  );
}

/** Names, and any twin, stay with the pregnancy that ended. Returns the way to undo it. */
export async function tryAgain(
  { records }: Account,
  { children }: Journal,
  { id, dueDate, endedOn }: DatedPregnancy,
) {
  const [first, ...twins] = children;
  const moveTwinsTo = (movedTo: string | null) =>
    twins.map((twin): Write => ({ kind: 'child', id: twin.id, data: { movedTo } }));

  await records.save(
    {
      kind: 'pregnancy',
      id,
      data: {
        dueDate,
        endedOn,
        tryingAgain: true,
        name: namesOf(children).slice(0, TEXT_LIMITS.name),
      },
    },
    { kind: 'child', id: first.id, data: { name: '', restingSince: null } },
    ...moveTwinsTo(first.id),
  );
  return () =>
    records.save(
      { kind: 'pregnancy', id, data: { dueDate, tryingAgain: false, name: undefined } },
      { kind: 'child', id: first.id, data: { name: first.name, restingSince: first.restingSince } },
      ...moveTwinsTo(null),
    );
}

export interface NameAndDates {
  children: Pick<FamilyChild, 'id' | 'name' | 'birthDate'>[];
  dueDate: Day | null;
}

export const nameAndDatesOf = ({ children, dates }: Journal): NameAndDates => ({
  children: children.map(({ id, name, birthDate }) => ({ id, name, birthDate })),
  dueDate: currentPregnancy(dates)?.dueDate ?? null,
});

/** Writes only what differs from `before`, so that the other parent's corrections stand. */
export async function correctNameAndDates(
  { database, records, newId }: Account,
  journal: Journal,
  before: NameAndDates,
  after: NameAndDates,
) {
  // The journal is then a sibling's, whose chapters mustn't follow this form's due date.
  if (!after.children.some(({ id }) => childIdsOf(journal).includes(id))) {
    throw new Problem('This child has been removed from the garden, so nothing was changed.');
  }
  const writes: Write[] = [];
  for (const { id, name, birthDate } of after.children) {
    const shown = before.children.find((child) => child.id === id);
    writes.push(...nameWrites(id, { shown: shown?.name ?? '', typed: name }));
    if (birthDate !== shown?.birthDate) writes.push({ kind: 'child', id, data: { birthDate } });
  }
  // The other parent may have ended the pregnancy while the form was open.
  if (after.dueDate && after.dueDate !== before.dueDate && journal.stage !== 'trying') {
    const id = currentPregnancy(journal.dates)?.id ?? newId();
    writes.push({ kind: 'pregnancy', id, data: { journalId: journal.id, dueDate: after.dueDate } });
  }
  await database.write(async (transaction) => {
    for (const write of writes) await records.saveIn<Kind>(transaction, write);
    await followBirthDate(transaction, records);
  });
}
