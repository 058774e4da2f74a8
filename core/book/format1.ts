import type { BookInput } from './types';

const FORMAT_1_POSITION = { x: 0.5, y: 0.4 };

/** A format 1 app knows no focal points or added lines, and its book must be pressed as it was previewed. */
export function asFormat1(input: BookInput): BookInput {
  const { memories, birthStories, draft } = input;
  const unmoved = [...memories, ...birthStories]
    .flatMap(({ data }) => data.mediaIds)
    .map((id) => ({ id, ...FORMAT_1_POSITION }));
  return {
    ...input,
    memories: memories.map((memory) => ({ ...memory, addedLines: [] })),
    // Of two crops for one photo, the later counts.
    draft: { ...draft, crops: [...unmoved, ...(draft.crops ?? [])] },
  };
}
