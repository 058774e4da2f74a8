import type { MediaKind } from '../api/media';
import type { Day } from '../calendar/days';

const EXTENSIONS: Record<MediaKind, string> = { photo: 'jpg', audio: 'm4a', video: 'mp4' };

// At four bytes each, these still leave a name within the 255 bytes that disks allow.
const MAX_TITLE_CHARACTERS = 40;

export const exportName = (day: Day) => `plumlet-${day}.zip`;

/** A title's letters and digits, in any script, joined by dashes. Any disk and address takes it. */
export function slugOf(title: string): string {
  const words = title.toLowerCase().match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return [...words.join('-')].slice(0, MAX_TITLE_CHARACTERS).join('').replace(/-$/, '');
}

/** "Juno - Month 3": a file's name for people to read, in characters that every disk takes. */
export const readableName = (...parts: string[]) =>
  parts
    .map((part) => part.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' '))
    .map((words) => [...words].slice(0, MAX_TITLE_CHARACTERS).join('').trim())
    .filter(Boolean)
    .join(' - ');

interface NamedFile {
  id: string;
  kind: MediaKind;
  day?: Day | null;
  title?: string | null;
}

/** Sorts by day, says what it shows, and ends in the id that the records give. */
export function mediaPath({ id, kind, day, title }: NamedFile): string {
  const name = [day, slugOf(title ?? ''), id].filter(Boolean).join('-');
  return `media/${name}.${EXTENSIONS[kind]}`;
}
