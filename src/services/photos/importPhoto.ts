import type { PickedPhoto } from '@plumlet/core/photos/pickedPhoto';
import type { Photo } from '@plumlet/core/records/memory';

import type { PhotoSource } from '../device/photoSource';
import type { MediaLibrary } from '../media/MediaLibrary';

const NAMES_SHOWN = 10;

/** Brings a picked photo into the journal's own folder. Null for a file that can't be decoded. */
export async function importPhoto(
  source: PhotoSource,
  media: MediaLibrary,
  picked: PickedPhoto,
): Promise<Photo | null> {
  const prepared = await source.prepare(picked);
  return prepared && { ...(await media.addPhoto(prepared)), fingerprint: picked.fingerprint };
}

export function unreadableText(names: string[]): string {
  const more = names.length > NAMES_SHOWN ? ` and ${names.length - NAMES_SHOWN} more` : '';
  const list = names.slice(0, NAMES_SHOWN).join(', ') + more;
  return `We couldn’t open ${list}, so ${names.length === 1 ? 'it was' : 'they were'} left out.`;
}
