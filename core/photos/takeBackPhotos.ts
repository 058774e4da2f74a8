import { FIRST_CHILD_ID } from '../records/ids';
import { photoFields, photosOf, type Memory, type Photo } from '../records/memory';

const sameAs = (photo: Photo) => (other: Photo) =>
  Boolean(photo.fingerprint) && photo.fingerprint === other.fingerprint;

/** A letter or a voice note is a memory of its own, whichever photos it shows. */
export const repeatsPhotosOf = (memory: Memory, other: Memory) =>
  other.type === 'photo' &&
  !other.recording &&
  photosOf(other).some((photo) => photosOf(memory).some(sameAs(photo)));

/**
 * Leaves one of each photo, when a memory is restored after its photos were brought in again. A
 * copy that has no others is folded into it, words and all, and becomes null unless it `mustStay`.
 */
export function takeBackPhotos(memory: Memory, copy: Memory, mustStay = false) {
  const restored = withCaptionsOf(copy, {
    ...memory,
    childIds: childrenOfBoth(memory, copy),
    private: memory.private || copy.private,
  });
  const photos = photosOf(copy).filter((photo) => !photosOf(memory).some(sameAs(photo)));
  if (photos.length === 0 && !mustStay) return { restored: foldedInto(restored, copy), copy: null };

  const type = photos.length > 0 ? copy.type : 'moment';
  const mediaIds = photos.map(({ id }) => id);
  return { restored, copy: { ...copy, ...photoFields(photos), type, mediaIds } };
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
