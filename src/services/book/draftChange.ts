import { idOfItem, textOf } from '@plumlet/core/merge/fields';
import type { BookDraft } from '@plumlet/core/records/bookDraft';

export interface DraftChange {
  before: BookDraft;
  after: BookDraft;
}

const listIn = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);
const isList = (...versions: unknown[]) => versions.some(Array.isArray);

export function changedFields({ before, after }: DraftChange): (keyof BookDraft)[] {
  const names = Object.keys({ ...before, ...after }) as (keyof BookDraft)[];
  return names.filter((name) => {
    const [was, is] = [before[name], after[name]];
    return was !== is && (!isList(was, is) || textOf(listIn(was)) !== textOf(listIn(is)));
  });
}

const itemsById = (list: unknown) => new Map(listIn(list).map((item) => [idOfItem(item), item]));

function undoneList(now: unknown, before: unknown, after: unknown): unknown[] {
  const [items, was, became] = [itemsById(now), itemsById(before), itemsById(after)];
  for (const id of new Set([...was.keys(), ...became.keys()])) {
    if (textOf(items.get(id)) !== textOf(became.get(id))) continue;
    if (was.has(id)) items.set(id, was.get(id));
    else items.delete(id);
  }
  return [...items.values()];
}

/** Takes one change back. Whatever another phone has chosen since then stays. */
export function withoutChange(draft: BookDraft, change: DraftChange): BookDraft {
  const undone = changedFields(change).map((name) => {
    const [now, before, after] = [draft[name], change.before[name], change.after[name]];
    if (isList(before, after)) return [name, undoneList(now, before, after)];
    return [name, now === after ? before : now];
  });
  return { ...draft, ...(Object.fromEntries(undone) as BookDraft) };
}
