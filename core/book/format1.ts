import type { Day } from '../calendar/days';
import { EARLIEST_DAY, LATEST_DAY, type Chapter } from '../family/chapters';
import type { BookInput } from './types';

const FORMAT_1_POSITION = { x: 0.5, y: 0.4 };

/** The input as a format 1 app reads it, since its book must be pressed as it was previewed. */
export function asFormat1(input: BookInput): BookInput {
  const { memories, birthStories, chapters } = input;
  const { dateOrder: _dateOrder, clock: _clock, ...draft } = input.draft;
  const unmoved = [...memories, ...birthStories]
    .flatMap(({ data }) => data.mediaIds)
    .map((id) => ({ id, ...FORMAT_1_POSITION }));
  return {
    ...input,
    isFormat1: true,
    memories: memories.map((memory) => ({ ...memory, addedLines: [] })),
    chapters: chapters.map((chapter) =>
      chapter.isOpeningInherited ? { ...chapter, opening: '' } : chapter,
    ),
    // Of two crops for one photo, the later counts.
    draft: { ...draft, crops: [...unmoved, ...(draft.crops ?? [])] },
  };
}

export const isYearKnownInFormat1 = ({ from, to }: Chapter, day: Day) =>
  from !== EARLIEST_DAY && to !== LATEST_DAY && from <= day && day <= to;
