import { dayOf } from '@plumlet/core/calendar/days';
import { chapterOn, type Chapter } from '@plumlet/core/family/chapters';
import type { PickedPhoto } from '@plumlet/core/photos/pickedPhoto';
import type { CatchUpPlan, PlannedMemory } from '@plumlet/core/photos/planCatchUp';

export type ReviewItem = { key: string } & (
  | { kind: 'undated'; photo: PickedPhoto }
  | { kind: 'chapter'; chapter: Chapter }
  | { kind: 'memory'; memory: PlannedMemory }
);

/** The photos that need a date, then each chapter with its memories. */
export function reviewItems({ undated, memories }: CatchUpPlan, chapters: Chapter[]): ReviewItem[] {
  const items: ReviewItem[] = undated.map((photo) => ({
    kind: 'undated',
    key: photo.fingerprint,
    photo,
  }));
  let previous: Chapter | null = null;
  for (const memory of memories) {
    const chapter = chapterOn(chapters, dayOf(memory.occurredAt));
    if (chapter !== previous) items.push({ kind: 'chapter', key: chapter.id, chapter });
    items.push({ kind: 'memory', key: `memory:${memory.photos[0]?.fingerprint}`, memory });
    previous = chapter;
  }
  return items;
}
