import { replaceEqualDeep, type InfiniteData } from '@tanstack/react-query';

type Pages = InfiniteData<{ id: string }[]>;

/**
 * Keeps the objects of the records that haven't changed, so that their rows aren't rendered again.
 * The library matches by position, which a new first record shifts for all.
 */
export function shareRecords(oldData: unknown, newData: unknown) {
  const [before, after] = [oldData as Pages | undefined, newData as Pages];
  if (!before || replaceEqualDeep(before, after) === before) return before ?? after;
  const known = new Map(before.pages.flat().map((record) => [record.id, record]));
  const pages = after.pages.map((page) =>
    page.map((record) => replaceEqualDeep(known.get(record.id), record)),
  );
  return { ...after, pages };
}
