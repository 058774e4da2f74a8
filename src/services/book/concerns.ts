import {
  checkVolume,
  photosOn,
  type Place,
  type PlacedPhoto,
} from '@plumlet/core/book/checkVolume';
import { neededFiles } from '@plumlet/core/book/neededFiles';
import type { BookInput, Volume } from '@plumlet/core/book/types';
import { countOf } from '@plumlet/core/calendar/wording';
import type { BookDraft } from '@plumlet/core/records/bookDraft';

import type { Subject } from './spreads';

export interface Finding {
  page: Place;
  advice: string;
  subject?: Subject;
}

/** One kind of thing to know before ordering. */
export interface Concern {
  kind: 'soft' | 'awaited' | 'unprintable';
  title: string;
  /** One for each page that it touches. */
  findings: Finding[];
}

const onePerPage = (findings: Finding[]) =>
  findings.filter(({ page }, index) => page !== findings[index - 1]?.page);

const countText = (count: number, one: string, many: string) =>
  count === 1 ? `One ${one}` : `${count} ${many}`;

/** The layout keeps a photo sharp or at its smallest, unless the parent gave it the whole page. */
function adviceOnSoft({ page, photoId }: PlacedPhoto, { fullPagePhotoIds }: BookDraft): string {
  if (page === 'cover' || page === 1) return 'a sharper picture can take its place';
  return fullPagePhotoIds?.includes(photoId)
    ? 'make it smaller or leave it out'
    : 'it has few pixels, so keep it as it is or leave it out';
}

/** Draws every page, a step at a time. `awaitedIds` are the files that the server doesn't have yet. */
export function* concernSteps(
  volume: Volume,
  draft: BookDraft,
  awaitedIds: Set<string>,
): Generator<number, Concern[]> {
  for (const page of volume.pages) {
    void page.items;
    yield page.number / volume.pages.length;
  }
  const { softPhotos, unprintable } = checkVolume(volume);
  yield 1;
  const awaited = neededFiles(volume).filter(({ fileId }) => awaitedIds.has(fileId));
  const softCount = new Set(softPhotos.map(({ photoId }) => photoId)).size;
  const awaitedCount = new Set(awaited.map(({ fileId }) => fileId)).size;
  const characterCount = new Set(unprintable.flatMap(({ characters }) => characters)).size;

  const concerns: Concern[] = [
    {
      kind: 'soft',
      title: `${countText(softCount, 'photo', 'photos')} may print soft`,
      findings: softPhotos.map((photo) => ({
        page: photo.page,
        advice: adviceOnSoft(photo, draft),
        subject: { memoryId: photo.memoryId, photoId: photo.photoId },
      })),
    },
    {
      kind: 'awaited',
      title: `${countText(awaitedCount, 'file isn’t', 'files aren’t')} uploaded yet`,
      findings: awaited.map(({ page, memoryId }) => ({
        page,
        advice: 'still only on a phone',
        subject: { memoryId },
      })),
    },
    {
      kind: 'unprintable',
      title: `${countText(characterCount, 'character', 'characters')} can’t be printed`,
      findings: unprintable.map(({ page, characters }) => ({
        page,
        advice: `change ${characters.slice(0, 8).join(' ')} or leave it out`,
      })),
    },
  ];
  return concerns
    .filter(({ findings }) => findings.length > 0)
    .map((concern) => ({ ...concern, findings: onePerPage(concern.findings) }));
}

/** Says whether anything private is in a volume. It draws only the pages that repeat photos. */
export function privacyOf({ cover, pages }: Volume, { memories }: BookInput): string {
  // These can show a photo from another volume.
  const repeated = [cover, ...pages.filter(({ kind }) => kind === 'months')].flatMap(photosOn);
  const printed = new Set([
    ...pages.flatMap(({ memoryIds }) => memoryIds),
    ...repeated.map(({ memoryId }) => memoryId),
  ]);
  const count = memories.filter(({ id, data }) => data.private && printed.has(id)).length;
  return count > 0
    ? `with ${countOf(count, 'private memory', 'private memories')}`
    : 'private memories left out';
}
