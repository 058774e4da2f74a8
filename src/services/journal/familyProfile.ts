import { familyChapters, type FamilyChapter } from '@plumlet/core/family/familyChapters';
import { stageOf, type FamilyDates, type Stage } from '@plumlet/core/family/stage';
import type { Settings } from '@plumlet/core/records/personal';

import type { Account } from '../session/account';
import type { Topic } from '../store/Database';
import { membership, type Membership } from '../store/membership';

export type { FamilyChapter };

/** The few facts that nearly every screen needs. */
export interface FamilyProfile extends Omit<Membership, 'hasJournal'> {
  isOwner: boolean;
  /** Empty until the parents give one. */
  babyName: string;
  dates: FamilyDates;
  stage: Stage;
  chapters: FamilyChapter[];
  settings: Settings;
}

export const FAMILY_PROFILE_TOPICS: Topic[] = [
  membership.topic,
  'babyName',
  'birthDate',
  'pregnancy',
  'chapterDetails',
  'settings',
];

/** Null until this phone has pulled the journal once. */
export async function readFamilyProfile(account: Account): Promise<FamilyProfile | null> {
  const { database, records } = account;
  const member = await membership.read(database);
  if (!member?.hasJournal) return null;

  const { user, family, parting } = member;
  const dates = await readFamilyDates(account);
  return {
    user,
    family,
    parting,
    isOwner: family?.ownerId === user.id,
    babyName: (await records.get('babyName', 'babyName'))?.data.name ?? '',
    dates,
    stage: stageOf(dates),
    chapters: familyChapters(dates, await records.latest('chapterDetails')),
    settings: (await records.get('settings', 'settings'))?.data ?? {},
  };
}

async function readFamilyDates({ records }: Account): Promise<FamilyDates> {
  const birth = await records.get('birthDate', 'birthDate');
  // A pregnancy in the personal space was kept from a former family.
  const pregnancies = (await records.latest('pregnancy')).filter(({ space }) => space === 'shared');
  return {
    birthDate: birth?.data.date ?? null,
    pregnancies: pregnancies.map(({ id, data }) => ({ ...data, id })),
  };
}
