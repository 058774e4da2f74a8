import { FIRST_CHILD_ID, idFor, partsOfId } from '../records/ids';
import type { Memory } from '../records/memory';

/** A memory, or an entry of a log. */
interface Entry {
  kind: string;
  data: { childId?: string; childIds?: string[] } | null;
}

export const childIdsIn = ({ data }: Entry): string[] =>
  data?.childIds?.length ? data.childIds : [data?.childId ?? FIRST_CHILD_ID];

/** The field that has an entry name other children. */
export function childFieldFor(entry: Entry, newIdOf: (id: string) => string) {
  const childIds = [...new Set(childIdsIn(entry).map(newIdOf))];
  return entry.kind === 'memory' ? { childIds } : { childId: childIds[0] };
}

/** Takes a memory's chosen chapters to other journals, unless they have one. Null if none moves. */
export function chapterFieldsFor(memory: Memory, newJournalIdOf: (id: string) => string) {
  const ids = [memory.chapterId, ...(memory.otherChapterIds ?? [])].flatMap((id) => id ?? []);
  const chosen = new Map<string, string>();
  for (const { name, childId: from } of ids.map(partsOfId)) {
    const to = newJournalIdOf(from);
    if (to === from || !chosen.has(to)) chosen.set(to, idFor(name, to));
  }
  const newIds = [...chosen.values()];
  if (ids.every((id) => newIds.includes(id))) return null;
  const chapterId = chosen.get(FIRST_CHILD_ID) ?? null;
  return { chapterId, otherChapterIds: newIds.filter((id) => id !== chapterId) };
}
