import type { BookInput } from './types';

const FORMAT_1_POSITION = { x: 0.5, y: 0.4 };

/** A format 1 app knows no focal points, and its book must be pressed as it was previewed. */
export function withFormat1Crops(input: BookInput): BookInput {
  const { memories, birthStories, draft } = input;
  const unmoved = [...memories, ...birthStories]
    .flatMap(({ data }) => data.mediaIds)
    .map((id) => ({ id, ...FORMAT_1_POSITION }));
  // Of two crops for one photo, the later counts.
  return { ...input, draft: { ...draft, crops: [...unmoved, ...(draft.crops ?? [])] } };
}
