import { FIRST_CHILD_ID } from '../records/ids';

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
