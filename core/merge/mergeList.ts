import stringify from 'fast-json-stable-stringify';

import type { AnyData } from '../records/KindRules';
import type { Photo } from '../records/memory';
import { idOfItem, keyOfItem, orderIn, type Fields } from './fields';

interface Versions {
  base: Fields;
  data: AnyData;
  current: AnyData;
  /** The fields in which `data` replaces `current`. */
  winningKeys: Set<string>;
}

function itemsById(list: unknown) {
  const items: unknown[] = Array.isArray(list) ? list : [];
  return new Map(items.map((item) => [idOfItem(item), item]));
}

/** Adds, changes and removes the items that the edit won. The order is that of whoever changed it. */
export function mergeList(name: string, { base, data, current, winningKeys }: Versions): unknown[] {
  const [edited, stored] = [itemsById(data[name]), itemsById(current[name])];
  const isReordered = (items: Map<string, unknown>) =>
    changesOrder(orderIn(base, name), [...items.keys()]);
  const hasNewOrder = isReordered(edited) && (!isReordered(stored) || winningKeys.has(name));
  const [first, second] = hasNewOrder ? [edited, stored] : [stored, edited];

  return [...new Set([...first.keys(), ...second.keys()])]
    .map((id) => {
      const key = keyOfItem(name, id);
      const [winners, losers] = winningKeys.has(key) ? [edited, stored] : [stored, edited];
      const item = winners.get(id);
      return name === 'photos' ? withNewCaption(item, losers.get(id), base.get(key)) : item;
    })
    .filter((item) => item !== undefined);
}

/** A clip's new still doesn't replace the caption that the other edit gave it. */
function withNewCaption(winner: unknown, loser: unknown, baseText: string | undefined) {
  const [won, lost] = [winner, loser] as (Photo | undefined)[];
  if (!won || !lost || won.id === lost.id) return winner;
  const onlyLoserCaptioned = stringify({ ...lost, caption: won.caption }) === baseText;
  return onlyLoserCaptioned ? { ...won, caption: lost.caption } : winner;
}

/** Removing items, or adding some at the end, leaves the order as it was. */
function changesOrder(before: string[], after: string[]): boolean {
  return before.filter((id) => after.includes(id)).some((id, index) => id !== after[index]);
}
