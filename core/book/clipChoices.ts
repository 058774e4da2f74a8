import type { BookDraft } from '../records/bookDraft';
import { photosOf, type WithMedia } from '../records/memory';

// A clip's still gets a new id whenever its parent chooses another. So a stored draft names the
// clip, and the layout and the screens are given a draft that names its present still. A crop is
// of one still, and goes with it.

const PHOTO_LISTS = ['leftOutIds', 'keptPhotoIds', 'fullPagePhotoIds'] as const;

/** The ids in a draft that may be those of a clip or its still. */
export const chosenFileIds = (draft: BookDraft): string[] => [
  ...PHOTO_LISTS.flatMap((list) => draft[list] ?? []),
  ...(draft.coverPhotoId ? [draft.coverPhotoId] : []),
];

const clipsIn = (records: { data: WithMedia }[]) =>
  records
    .filter(({ data }) => data.photos?.some(({ clip }) => clip))
    .flatMap(({ data }) => photosOf(data))
    .flatMap(({ id, clip }) => (clip ? { stillId: id, clipId: clip.id } : []));

function withIdsReplaced(draft: BookDraft, replacements: Map<string, string>): BookDraft {
  const replaced = (id: string) => replacements.get(id) ?? id;
  const result = { ...draft };
  for (const list of PHOTO_LISTS) {
    if (draft[list]) result[list] = [...new Set(draft[list].map(replaced))];
  }
  if (draft.coverPhotoId) result.coverPhotoId = replaced(draft.coverPhotoId);
  return result;
}

/** A stored draft, for use. `records` include the memories and birth stories of `chosenFileIds`. */
export const withStillIds = (draft: BookDraft, records: { data: WithMedia }[]) =>
  withIdsReplaced(draft, new Map(clipsIn(records).map(({ stillId, clipId }) => [clipId, stillId])));

/** A draft, for storing. */
export const withClipIds = (draft: BookDraft, records: { data: WithMedia }[]) =>
  withIdsReplaced(draft, new Map(clipsIn(records).map(({ stillId, clipId }) => [stillId, clipId])));
