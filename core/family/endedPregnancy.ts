import { dayOf } from '../calendar/days';
import type { Kind, RecordData } from '../records/kinds';
import type { Memory } from '../records/memory';
import { ENDED_PREGNANCY } from './chapterOutlines';
import { chapterOfMemory, chapterOn, isEndedOrBetween } from './chapters';
import { journalOf, journalsOfMemory, type Journal } from './journals';

type TypedRecord = { [K in Kind]: { kind: K; data: RecordData<K> } }[Kind];

type DatedMemory = Pick<Memory, 'occurredAt' | 'childIds' | 'chapterId' | 'otherChapterIds'>;

/** Such a record is shown only to a parent who asks for it. */
export function belongsToEndedPregnancy(journals: Journal[], { kind, data }: TypedRecord): boolean {
  switch (kind) {
    case 'memory':
      return isMemoryOfEndedPregnancy(journals, data);
    case 'kickSession':
    case 'contraction':
      // Labour can come days after the day that the parents give as the last.
      return (
        hasEnded(journals, data.pregnancyId) ??
        isEndedOrBetween(chapterOn(journalOf(journals, data.childId).chapters, dayOf(data.start)))
      );
    case 'weightEntry':
      return (
        hasEnded(journals, data.pregnancyId) ??
        journals.some(
          ({ chapters }) => chapterOn(chapters, data.date).topic === ENDED_PREGNANCY.topic,
        )
      );
    default:
      return false;
  }
}

/** A memory or a draft in such a chapter, even if it is about a sibling too. */
export const isMemoryOfEndedPregnancy = (journals: Journal[], memory: DatedMemory) =>
  journalsOfMemory(journals, memory).some(
    ({ chapters }) => chapterOfMemory(chapters, memory).topic === ENDED_PREGNANCY.topic,
  );

/** Undefined for an entry that names no pregnancy of this family's. Its date decides. */
function hasEnded(journals: Journal[], pregnancyId?: string) {
  const named = journals
    .flatMap(({ dates }) => dates.pregnancies)
    .find(({ id }) => id === pregnancyId);
  return named && Boolean(named.endedOn);
}
