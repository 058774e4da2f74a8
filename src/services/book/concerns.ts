import { checkVolume, type Place } from '@plumlet/core/book/checkVolume';
import { neededFiles } from '@plumlet/core/book/neededFiles';
import type { BookInput, Volume } from '@plumlet/core/book/types';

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

/** `awaitedIds` are the files that the server doesn't have yet. */
export function concernsOf(volume: Volume, _input: BookInput, awaitedIds: Set<string>): Concern[] {
  const { softPhotos, unprintable } = checkVolume(volume);
  const awaited = neededFiles(volume).filter(({ fileId }) => awaitedIds.has(fileId));
  const softCount = new Set(softPhotos.map(({ photoId }) => photoId)).size;
  const awaitedCount = new Set(awaited.map(({ fileId }) => fileId)).size;
  const characterCount = new Set(unprintable.flatMap(({ characters }) => characters)).size;

  const concerns: Concern[] = [
    {
      kind: 'soft',
      title: `${countText(softCount, 'photo', 'photos')} may print soft`,
      findings: softPhotos.map(({ page, memoryId, photoId }) => ({
        page,
        advice: 'make it smaller or swap it',
        subject: { memoryId, photoId },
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

export function countPrivateMemories({ pages }: Volume, { memories }: BookInput): number {
  const printed = new Set(pages.flatMap((page) => page.memoryIds));
  return memories.filter(({ id, data }) => data.private && printed.has(id)).length;
}
