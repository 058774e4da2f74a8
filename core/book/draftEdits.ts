import type { BookDraft } from '../records/bookDraft';
import type { Point } from './geometry';

// What the preview's choices do to the draft. Each returns a new one.

type IdList = 'leftOutIds' | 'addedPrivateIds' | 'fullPagePhotoIds' | 'keptPhotoIds';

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

/** A null `variant` leaves the layout to the book. */
export function withLayout(draft: BookDraft, memoryId: string, variant: number | null): BookDraft {
  const picked = variant === null ? [] : [{ id: memoryId, variant }];
  return { ...draft, arrangements: [...without(memoryId, draft.arrangements), ...picked] };
}
