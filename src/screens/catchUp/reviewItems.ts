import { chapterOn, type Chapter } from '@plumlet/core/family/chapters';
import { groupBy } from '@plumlet/core/groupBy';
import type { Choices } from '@plumlet/core/photos/catchUpChoices';
import type { PickedPhoto } from '@plumlet/core/photos/pickedPhoto';
import type { PlannedDay, PlannedPhoto } from '@plumlet/core/photos/planCatchUp';

export const COLUMNS = 4;

export type Cell =
  | { kind: 'photo'; photo: PlannedPhoto; number: number }
  /** Opens the rest of a burst, or closes it when none is hidden. */
  | { kind: 'burst'; sceneId: string; hiddenCount: number };

export type ReviewItem = { key: string } & (
  | { kind: 'question'; photo: PickedPhoto }
  | { kind: 'chapter'; chapter: Chapter }
  | { kind: 'day'; day: PlannedDay }
  | { kind: 'row'; cells: Cell[] }
);

interface View {
  chapters: Chapter[];
  choices: Choices;
  openBursts: string[];
}

export const questionItems = (photos: PickedPhoto[]): ReviewItem[] =>
  photos.map((photo) => ({ kind: 'question', key: photo.fingerprint, photo }));

/** Each row of photos is an item, so that a day of hundreds draws only those in sight. */
export function dayItems(days: PlannedDay[], view: View): ReviewItem[] {
  const byChapter = groupBy(days, ({ day }) => chapterOn(view.chapters, day));
  return [...byChapter].flatMap(([chapter, itsDays]): ReviewItem[] => [
    { kind: 'chapter', key: chapter.id, chapter },
    ...itsDays.flatMap((day) => itemsOfDay(day, view)),
  ]);
}

function itemsOfDay(day: PlannedDay, view: View): ReviewItem[] {
  const items: ReviewItem[] = [{ kind: 'day', key: day.day, day }];
  const cells = cellsOf(day, view);
  for (let start = 0; start < cells.length; start += COLUMNS) {
    const row = cells.slice(start, start + COLUMNS);
    items.push({ kind: 'row', key: `${day.day}/${start}`, cells: row });
  }
  return items;
}

/** A closed burst shows its ticked shots, or else its first. */
function cellsOf({ photos }: PlannedDay, { choices, openBursts }: View): Cell[] {
  const cells = photos.map((photo, index) => ({
    kind: 'photo' as const,
    photo,
    number: index + 1,
  }));
  return [...groupBy(cells, ({ photo }) => photo.sceneId)].flatMap(([sceneId, shots]): Cell[] => {
    if (shots.length === 1) return shots;
    if (openBursts.includes(sceneId)) return [...shots, { kind: 'burst', sceneId, hiddenCount: 0 }];

    const ticked = shots.filter(({ photo }) => choices.ticks[photo.fingerprint] ?? photo.isOffered);
    const shown = ticked.length > 0 ? ticked : [shots[0]];
    const hiddenCount = shots.length - shown.length;
    return hiddenCount > 0 ? [...shown, { kind: 'burst', sceneId, hiddenCount }] : shown;
  });
}
