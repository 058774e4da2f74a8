import { FAMILY_KINDS, familyFactsOf, type FamilyFacts } from '@plumlet/core/family/familyFacts';
import { stageOf, type Stage } from '@plumlet/core/family/stage';
import type { Settings } from '@plumlet/core/records/personal';

import type { Account } from '../session/account';
import type { Topic } from '../store/Database';
import { isPlanting, membership, type Membership } from '../store/membership';

/** The few facts that nearly every screen needs. */
export interface FamilyProfile extends FamilyFacts, Omit<Membership, 'hasJournal'> {
  isOwner: boolean;
  stage: Stage;
  settings: Settings;
}

export const FAMILY_PROFILE_TOPICS: Topic[] = [
  membership.topic,
  isPlanting.topic,
  ...FAMILY_KINDS,
  'settings',
];

/** Null until this phone has pulled the journal once. */
export async function readFamilyProfile(account: Account): Promise<FamilyProfile | null> {
  const { database, records } = account;
  const member = await membership.read(database);
  if (!member?.hasJournal) return null;

  const { user, parting } = member;
  const isBare = member.family?.ownerId === user.id && (await isPlanting.read(database));
  const family = isBare ? null : member.family;
  const familyRecords = await Promise.all(FAMILY_KINDS.map((kind) => records.latest(kind)));
  const facts = familyFactsOf(familyRecords.flat());
  return {
    ...facts,
    user,
    family,
    parting,
    isOwner: family?.ownerId === user.id,
    stage: stageOf(facts.dates),
    settings: (await records.get('settings', 'settings'))?.data ?? {},
  };
}
