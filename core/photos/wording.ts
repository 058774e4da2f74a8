import { countOf, listText, stopwatchText } from '../calendar/wording';
import { MAX_CLIP_BYTES, MAX_CLIP_MEGABYTES, MAX_CLIP_SECONDS } from '../clips/limits';
import type { PickedPhoto } from './pickedPhoto';

interface PhotoOrClip {
  clip?: object;
}

const NAMES_SHOWN = 10;

export const nounOf = ({ clip }: PhotoOrClip) => (clip ? 'Clip' : 'Photo');

/** "3 photos", "1 clip" or, given "new", "3 new photos and 1 new clip". */
export function countOfPhotos(photos: PhotoOrClip[], adjective = ''): string {
  const clipCount = photos.filter(({ clip }) => clip).length;
  const stillCount = photos.length - clipCount;
  const counted = (count: number, noun: string) => countOf(count, `${adjective} ${noun}`.trim());
  if (clipCount === 0) return counted(stillCount, 'photo');
  if (stillCount === 0) return counted(clipCount, 'clip');
  return listText([counted(stillCount, 'photo'), counted(clipCount, 'clip')]);
}

function namesText(names: string[]): string {
  const more = names.length > NAMES_SHOWN ? ` and ${names.length - NAMES_SHOWN} more` : '';
  return names.slice(0, NAMES_SHOWN).join(', ') + more;
}

export const unreadableText = (names: string[]) =>
  `We couldn’t open ${namesText(names)}, so ${names.length === 1 ? 'it was' : 'they were'} left out.`;

const CLIP_LIMIT_TEXT = `A clip can be up to ${MAX_CLIP_SECONDS} seconds and ${MAX_CLIP_MEGABYTES}\u00a0MB`;

/** Gives each clip's length too, since the gallery shows that and not its name. */
export function overLimitText(clips: PickedPhoto[]): string {
  const names = clips.map(({ name, clip = { durationMs: 0, bytes: 0 } }) => {
    const size = clip.bytes > MAX_CLIP_BYTES ? `, ${Math.ceil(clip.bytes / 1_000_000)} MB` : '';
    return `${name} (${stopwatchText(clip.durationMs)}${size})`;
  });
  return (
    `${CLIP_LIMIT_TEXT}, so we left out ${namesText(names)}. ` +
    'To trim one, open it in your phone’s gallery, tap Edit and drag its ends. Then choose it again.'
  );
}
