import { dayOf, timeOf, type Day, type Instant } from '@plumlet/core/calendar/days';
import type { DateWords } from '@plumlet/core/calendar/wording';
import type { Journal } from '@plumlet/core/family/journals';
import { twinLabel } from '@plumlet/core/family/labels';
import { hasOwnTime } from '@plumlet/core/photos/photoDate';
import { hasBirthTime } from '@plumlet/core/records/family';
import { dateTitle } from '@plumlet/core/writing/memoryTitle';

import type { FamilyProfile } from '../../services/journal/familyProfile';
import { KINDS_OF_ONE_TWIN } from '../../services/journal/timeline';
import type { StoredRecord } from '../../services/store/storedRecord';

/** Joins the facts that apply into one line: "9 days old · by Robin". */
export const factLine = (...facts: (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');

/** "by you", "by Robin" or "Only you". Null once the author has left the family. */
export function bylineOf(
  { space, authorId }: Pick<StoredRecord, 'space' | 'authorId'>,
  { user, family }: Pick<FamilyProfile, 'user' | 'family'>,
): string | null {
  if (space === 'personal') return 'Only you';
  if (authorId === user.id) return 'by you';
  const author = family?.members.find(({ id }) => id === authorId);
  return author ? `by ${author.displayName}` : null;
}

export const rejectionText = (reason: string) => `Only on this phone: ${reason}`;

/** Among twins, the name of the one whose entry it is. */
export const twinOf = ({ kind, childId }: StoredRecord, journal: Journal) =>
  KINDS_OF_ONE_TWIN.includes(kind) && twinLabel(journal, childId);

/** Null for a memory that was given only a day. */
export const timeOfMemory = (occurredAt: Instant, dateWords: DateWords) =>
  hasOwnTime(occurredAt) ? dateWords.time(occurredAt) : null;

/** When it happened: the day, or the time beneath a title that is the date already. */
export function whenBeneath(
  title: string,
  happenedAt: Instant,
  { dateWords, today }: { dateWords: DateWords; today: Day },
): string | null {
  return title === dateTitle(happenedAt, dateWords)
    ? timeOfMemory(happenedAt, dateWords)
    : dateWords.friendlyDate(dayOf(happenedAt), today);
}

/** Null for an entry that has only a day. */
export function timeOfEntry(entry: StoredRecord, dateWords: DateWords): string | null {
  if (entry.kind === 'memory') return timeOfMemory(entry.data.occurredAt, dateWords);
  if (entry.kind === 'birthStory' && !hasBirthTime(entry.data)) return null;
  return entry.happenedAt && timeOf(entry.happenedAt) ? dateWords.time(entry.happenedAt) : null;
}
