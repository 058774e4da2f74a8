import type { BookDraft } from '../../records/bookDraft';
import { hasAnything, type Entry } from './entries';

/** The part of a draft that is about these memories and photos. */
export function choicesAbout(ids: Set<string>, draft: BookDraft) {
  const listed = (list: string[] = []) => list.filter((id) => ids.has(id));
  return {
    leftOutIds: listed(draft.leftOutIds),
    addedPrivateIds: listed(draft.addedPrivateIds),
    fullPagePhotoIds: listed(draft.fullPagePhotoIds),
    /** Photos that the parent has chosen by hand, which a shorter book keeps. */
    keptPhotoIds: listed([
      ...(draft.keptPhotoIds ?? []),
      ...(draft.fullPagePhotoIds ?? []),
      ...(draft.crops ?? []).map(({ id }) => id),
      draft.coverPhotoId ?? '',
    ]),
    crops: (draft.crops ?? []).filter(({ id }) => ids.has(id)),
    arrangements: (draft.arrangements ?? []).filter(({ id }) => ids.has(id)),
    hasCodes: draft.voicesInPrint ?? false,
  };
}

export type Choices = ReturnType<typeof choicesAbout>;

/** The entries that are to be printed, as the parent wants them. */
export function withChoices(entries: Entry[], choices: Choices): Entry[] {
  const leftOutIds = new Set(choices.leftOutIds);
  const addedIds = new Set(choices.addedPrivateIds);
  const wholePageIds = new Set(choices.fullPagePhotoIds);
  const crops = new Map(choices.crops.map(({ id, x, y }) => [id, { x, y }]));
  const variants = new Map(choices.arrangements.map(({ id, variant }) => [id, variant]));
  // Two memories can list one photo, and the first prints it.
  const seenPhotoIds = new Set<string>();

  function withOwnChoices(entry: Entry): Entry {
    // A private memory gets no code, since its link would never play.
    const hasCode = choices.hasCodes && !entry.isPrivate;
    const photos = entry.photos
      .filter(({ id }) => !leftOutIds.has(id) && !seenPhotoIds.has(id))
      .map((photo) => ({
        ...photo,
        hasCode: hasCode && photo.clipId !== undefined,
        chosenCrop: crops.get(photo.id),
        wholePage: wholePageIds.has(photo.id),
      }));
    for (const { id } of photos) seenPhotoIds.add(id);
    const variant = variants.get(entry.id);
    return { ...entry, photos, variant, hasCode: hasCode && entry.recording !== null };
  }

  return entries
    .filter(({ id, isPrivate }) => !leftOutIds.has(id) && (!isPrivate || addedIds.has(id)))
    .map(withOwnChoices)
    .filter(hasAnything);
}
