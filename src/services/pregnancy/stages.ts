import { dayOf, type Day } from '@plumlet/core/calendar/days';
import {
  currentPregnancy,
  stageOf,
  type DatedPregnancy,
  type FamilyDates,
} from '@plumlet/core/family/stage';
import type { BirthStory, Pregnancy } from '@plumlet/core/records/family';

import { Problem } from '../problemText';
import type { Account } from '../session/account';
import type { Write } from '../store/RecordStore';

/** Both parents may have entered the same pregnancy before their phones synced. */
const withoutOpenPregnancies = ({ pregnancies }: FamilyDates): Write[] =>
  pregnancies
    .filter(({ endedOn }) => !endedOn)
    .map(({ id }) => ({ kind: 'pregnancy', id, data: null }));

const nameWrite = (name: string): Write => ({
  kind: 'babyName',
  id: 'babyName',
  data: { name: name.trim() },
});

export const startPregnancy = ({ records, newId }: Account, dueDate: Day, babyName = '') =>
  records.save(
    { kind: 'pregnancy', id: newId(), data: { dueDate, endedOn: null } },
    nameWrite(babyName),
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
  { records }: Account,
  { id, ...ended }: DatedPregnancy,
  babyName: string,
) {
  const save = (data: Pregnancy, name: string) =>
    records.save({ kind: 'pregnancy', id, data }, nameWrite(name));
  await save({ ...ended, tryingAgain: true, name: babyName }, '');
  return () => save(ended, babyName);
}

/** The story and the birth date are always written together, so that they never disagree. */
export const birthWrites = (story: BirthStory, madeFrom: string | null): Write[] => [
  { kind: 'birthStory', id: 'birthStory', data: story, madeFrom },
  { kind: 'birthDate', id: 'birthDate', data: { date: dayOf(story.bornAt) } },
];

export const holdsWordsOrPhotos = ({ text, mediaIds }: BirthStory) =>
  text.trim() !== '' || mediaIds.length > 0;

/** For a story that was begun by mistake. Words and photos are both parents', and never go this way. */
export async function deleteEmptyBirthStory({ records }: Account) {
  const story = await records.get('birthStory', 'birthStory');
  if (!story) return;
  if (holdsWordsOrPhotos(story.data)) {
    throw new Problem('The story has words or photos in it now, so we kept it.');
  }
  await records.save({ ...story, data: null, madeFrom: story.updatedAt });
}

export interface NameAndDates {
  babyName: string;
  dueDate: Day | null;
  birthDate: Day | null;
}

/** Writes only what differs from `before`, so that the other parent's corrections stand. */
export async function correctNameAndDates(
  account: Account,
  dates: FamilyDates,
  before: NameAndDates,
  after: NameAndDates,
) {
  const { babyName, dueDate, birthDate } = after;
  const writes: Write[] = [];
  if (babyName !== before.babyName) writes.push(nameWrite(babyName));
  // The other parent may have ended the pregnancy while the form was open.
  if (dueDate && dueDate !== before.dueDate && stageOf(dates) !== 'trying') {
    const id = currentPregnancy(dates)?.id ?? account.newId();
    writes.push({ kind: 'pregnancy', id, data: { dueDate, endedOn: null } });
  }
  if (birthDate && birthDate !== before.birthDate)
    writes.push(...(await birthMovedTo(account, birthDate)));
  await account.records.save(...writes);
}

async function birthMovedTo({ records }: Account, date: Day): Promise<Write[]> {
  const story = await records.get('birthStory', 'birthStory');
  if (!story) return [{ kind: 'birthDate', id: 'birthDate', data: { date } }];
  const bornAt = story.data.bornAt.replace(dayOf(story.data.bornAt), date);
  return birthWrites({ ...story.data, bornAt }, story.updatedAt);
}
