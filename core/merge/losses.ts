import { fileIdsOf } from '../records/anyRecord';
import type { AnyData } from '../records/KindRules';
import { rulesOf, type Kind } from '../records/kinds';
import { originalIdOf, type Memory, type Photo } from '../records/memory';
import { changedKeys, fieldsOf, keyOfItem, type Fields } from './fields';

/** What a parent typed into a record, by the key of the field that holds it. */
export function wordsIn(kind: Kind, data: AnyData | null): Map<string, string> {
  const { merge, hasFiles } = rulesOf(kind);
  const words = new Map<string, string>();
  for (const [name, rule] of Object.entries(merge)) {
    if (rule === 'words' && data?.[name]) words.set(name, data[name] as string);
  }
  const photos = (hasFiles && (data?.photos as Photo[] | undefined)) || [];
  for (const photo of photos) {
    if (photo.caption) words.set(keyOfItem('photos', originalIdOf(photo)), photo.caption);
  }
  return words;
}

interface Merge {
  base: Fields;
  merged: AnyData | null;
}

/** The words and files that one of two crossed versions added, and that their merge lacks. */
export function lossesOf(kind: Kind, version: AnyData | null, { base, merged }: Merge) {
  // Recently deleted is emptied in time, so nothing counts as kept there, or as wanted from there.
  const [wanted = null, kept = null] = [version, merged].map((data) =>
    data?.deletedAt ? null : data,
  );
  const changed = new Set(changedKeys(base, fieldsOf(kind, wanted)));
  const keptWords = wordsIn(kind, kept);
  const keptFileIds = fileIdsOf({ kind, data: kept });
  return {
    words: [...wordsIn(kind, wanted)]
      .filter(([key, text]) => changed.has(key) && !keptWords.get(key)?.includes(text))
      .map(([key, text]) => ({ key, text })),
    fileIds: originalsIn(kind, wanted)
      .filter(({ id, key }) => changed.has(key) && !keptFileIds.includes(id))
      .map(({ id }) => id),
  };
}

/**
 * The files that a parent added, each with its id in `mediaIds` and that item's key. A still isn't
 * one: it goes wherever its clip does.
 */
export function originalsIn(kind: Kind, data: AnyData | null) {
  if (!data || !rulesOf(kind).hasFiles) return [];
  const { mediaIds, photos = [] } = data as Memory;
  return mediaIds.map((id) => ({
    id: originalIdOf(photos.find((photo) => photo.id === id) ?? { id }),
    key: keyOfItem('mediaIds', id),
    listedId: id,
  }));
}
