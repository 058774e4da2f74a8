import { dayOf } from '../calendar/days';
import { FIRST_CHILD_ID } from '../records/ids';
import { photoFields, photosOf, type Memory, type Photo } from '../records/memory';

const sameAs = (photo: Photo) => (other: Photo) =>
  Boolean(photo.fingerprint) && photo.fingerprint === other.fingerprint;

const photosOnlyIn = (memory: Memory, other: Memory) =>
  photosOf(memory).filter((photo) => !photosOf(other).some(sameAs(photo)));

/**
 * Whether `later` brought a deleted memory's photos in again, rather than putting one to a new use.
 * Once a parent has written in it, that takes the same photos on the same day.
 */
export function isCopyOf(deleted: Memory, later: Memory): boolean {
  const newCount = photosOnlyIn(later, deleted).length;
  if (later.type !== 'photo' || later.recording || newCount === photosOf(later).length)
    return false;

  const hasSamePhotos = newCount === 0 && photosOnlyIn(deleted, later).length === 0;
  const isSameDay = dayOf(later.occurredAt) === dayOf(deleted.occurredAt);
  const hasWords = Boolean(later.title || later.text);
  return hasWords ? hasSamePhotos && isSameDay : hasSamePhotos || isSameDay;
}

/** Leaves one of each photo. A copy that has no others is folded in, words and all, and becomes null. */
export function takeBackPhotos(memory: Memory, copy: Memory) {
  const restored = withCaptionsOf(copy, {
    ...memory,
    childIds: childrenOfBoth(memory, copy),
    private: memory.private || copy.private,
  });
  const photos = photosOnlyIn(copy, memory);
  if (photos.length === 0) return { restored: foldedInto(restored, copy), copy: null };

  const mediaIds = photos.map(({ id }) => id);
  return { restored, copy: { ...copy, ...photoFields(photos), mediaIds } };
}

function childrenOfBoth(...memories: Memory[]): string[] {
  const ids = memories.flatMap(({ childIds }) => (childIds?.length ? childIds : FIRST_CHILD_ID));
  return [...new Set(ids)];
}

/** A second caption for one photo joins the text. */
function withCaptionsOf(copy: Memory, memory: Memory): Memory {
  let { text } = memory;
  const photos = photosOf(memory).map((photo) => {
    const repeat = photosOf(copy).find(sameAs(photo));
    const caption = photo.caption || repeat?.caption;
    if (repeat?.caption !== caption) text = withParagraph(text, repeat?.caption);
    return { ...repeat, ...photo, caption };
  });
  return { ...memory, ...photoFields(photos), text };
}

/** A second title joins the text. */
function foldedInto(memory: Memory, copy: Memory): Memory {
  const title = memory.title || copy.title;
  const text = [copy.title === title ? '' : copy.title, copy.text].reduce(
    withParagraph,
    memory.text,
  );
  return {
    ...memory,
    title,
    text,
    special: memory.special || copy.special,
    first: copy.first || memory.first,
  };
}

const withParagraph = (text: string, more = '') =>
  text.includes(more) ? text : [text, more].filter(Boolean).join('\n\n');
