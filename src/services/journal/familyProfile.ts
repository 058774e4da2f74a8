import { JOURNAL_KINDS, type Journal } from '@plumlet/core/family/journals';
import type { Settings } from '@plumlet/core/records/personal';

import type { Account } from '../session/account';
import type { Topic } from '../store/Database';
import { openJournalId, readJournals } from '../store/journals';
import { isSettingUp, membership, type Membership } from '../store/membership';

/** The few facts that nearly every screen needs. */
export interface FamilyProfile extends Omit<Membership, 'hasJournal'> {
  /** The owner manages the family's members. It says nothing of who is expecting. */
  isOwner: boolean;
  hasCycleOrWeight: boolean;
  /** The user's answer. With none, true for an owner and for anyone who has such logs. */
  showsCycleAndWeight: boolean;
  journals: Journal[];
  /** The one that was open last. */
  lastJournalId: string | null;
  settings: Settings;
}

export const FAMILY_PROFILE_TOPICS: Topic[] = [
  membership.topic,
  isSettingUp.topic,
  ...JOURNAL_KINDS,
  'settings',
  'cycleDay',
  'weightEntry',
];

const ANY_CYCLE_OR_WEIGHT = `
  SELECT 1 FROM records WHERE kind IN ('cycleDay', 'weightEntry') AND data IS NOT NULL LIMIT 1`;

/** Null until this phone has pulled the journal once. */
export async function readFamilyProfile(account: Account): Promise<FamilyProfile | null> {
  const { database, records } = account;
  const member = await membership.read(database);
  if (!member?.hasJournal) return null;

  const { user, parting } = member;
  const isAwaitingSetup = member.family?.ownerId === user.id && (await isSettingUp.read(database));
  const family = isAwaitingSetup ? null : member.family;
  const isOwner = family?.ownerId === user.id;
  const settings = (await records.get('settings', 'settings'))?.data ?? {};
  const hasCycleOrWeight = (await database.query(ANY_CYCLE_OR_WEIGHT)).length > 0;
  return {
    user,
    family,
    parting,
    isOwner,
    hasCycleOrWeight,
    showsCycleAndWeight: settings.showsCycleAndWeight ?? (isOwner || hasCycleOrWeight),
    journals: await readJournals(database),
    lastJournalId: await openJournalId.read(database),
    settings,
  };
}
