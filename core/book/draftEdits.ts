import type { BookDraft } from '../records/bookDraft';
import type { Point } from './geometry';
import type { PlacedMemory } from './types';

// What the preview's choices do to the draft. Each returns a new one.

type IdList = 'leftOutIds' | 'addedPrivateIds' | 'fullPagePhotoIds';

const without = <Value extends { id: string }>(id: string, values: Value[] = []) =>
  values.filter((value) => value.id !== id);

export function withListed(draft: BookDraft, list: IdList, id: string, listed: boolean): BookDraft {
  const others = (draft[list] ?? []).filter((other) => other !== id);
  return { ...draft, [list]: listed ? [...others, id] : others };
}

export const withChapter = (draft: BookDraft, id: string, included: boolean): BookDraft => ({
  ...draft,
  chapters: [...without(id, draft.chapters), { id, included }],
});

export const withCropFocus = (draft: BookDraft, photoId: string, { x, y }: Point): BookDraft => ({
  ...draft,
  crops: [...without(photoId, draft.crops), { id: photoId, x, y }],
});

export const withoutCrop = (draft: BookDraft, photoId: string): BookDraft => ({
  ...draft,
  crops: without(photoId, draft.crops),
});

export function withNextArrangement(draft: BookDraft, placed: PlacedMemory): BookDraft {
  const { memoryId: id, nextVariant: variant } = placed;
  if (variant === null) return draft;
  return { ...draft, arrangements: [...without(id, draft.arrangements), { id, variant }] };
}
