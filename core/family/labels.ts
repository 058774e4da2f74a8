import { dayOf } from '../calendar/days';
import { FIRST_CHILD_ID } from '../records/ids';
import type { Memory } from '../records/memory';
import { ageLabel } from './ageLabel';
import { ENDED_PREGNANCY } from './chapterOutlines';
import { chapterOfMemory, isEndedOrBetween, type Chapter } from './chapters';
import { namesOf, type FamilyChild } from './children';
import { journalsOfMemory, type Journal } from './journals';
import { isResting } from './stage';

/** A journal's name on screen. While trying, and after a loss, there is no one to name yet. */
export function journalLabel(journal: Journal, journals: Journal[]): string {
  if (journal.stage === 'trying') {
    if (journals.length === 1) return 'Our garden';
    return isResting(journal.dates) ? ENDED_PREGNANCY.title : 'Our next chapter';
  }
  const growing = journal.children.filter(({ restingSince }) => !restingSince);
  return journal.babyName || (growing.length > 1 ? 'Little ones' : 'Little one');
}

/** A child's name on screen. Twins without one go by their order. */
export function childLabel(child: FamilyChild, { children }: Pick<Journal, 'children'>): string {
  if (child.name) return child.name;
  const number = children.findIndex(({ id }) => id === child.id) + 1;
  return children.length > 1 ? `Baby ${number}` : 'Little one';
}

/** "9 days old", or where there is more than one journal: "Ada, 2 years old · Ben, 9 days old". */
export function agesIn(
  journals: Journal[],
  memory: Pick<Memory, 'childIds' | 'occurredAt' | 'chapterId' | 'otherChapterIds'>,
): string {
  return journalsOfMemory(journals, memory)
    .map((journal) => {
      // The journal's name may be the next baby's by now.
      const isOfLoss = isEndedOrBetween(chapterOfMemory(journal.chapters, memory));
      const name = journals.length > 1 && !isOfLoss && journalLabel(journal, journals);
      const age = ageLabel(journal.dates, dayOf(memory.occurredAt));
      return name && age ? `${name}, ${age.toLowerCase()}` : name || age;
    })
    .filter(Boolean)
    .join(' · ');
}

/** Says which twin an entry is for. Null in a journal with one child. */
export function twinLabel(journal: Journal, childId = FIRST_CHILD_ID): string | null {
  const child = journal.children.find(({ ids }) => ids.includes(childId));
  return child && journal.children.length > 1 ? childLabel(child, journal) : null;
}

/** Whose journal it was on a day of a chapter, or "". A twin who died is named while they lived. */
export function nameIn(journal: Journal, chapter: Chapter, day = chapter.from): string {
  // The journal's name may be the next baby's by now.
  if (isEndedOrBetween(chapter)) return '';
  const living = journal.children.filter(
    ({ birthDate, restingSince }) => !restingSince || (birthDate && day <= restingSince),
  );
  return living.length > 0 ? namesOf(living) : journal.babyName;
}

/** "Juno, 9 days old", for a reader outside the family, who has no journal around the memory. */
export function namesAndAgesIn(journals: Journal[], memory: Memory): string {
  return journalsOfMemory(journals, memory)
    .map((journal) => {
      const day = dayOf(memory.occurredAt);
      const name = nameIn(journal, chapterOfMemory(journal.chapters, memory), day);
      return [name, ageLabel(journal.dates, day)].filter(Boolean).join(', ');
    })
    .filter(Boolean)
    .join(' · ');
}
