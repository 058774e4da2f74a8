import stringify from 'fast-json-stable-stringify';

import type { AnyData, MergeRule } from '../records/KindRules';
import { rulesOf, type Kind } from '../records/kinds';

/**
 * A version of a record, as the fields that merge one by one. A key is a field's name, such as
 * `title`, or a list's name and one of its items, such as `photos/<id>`. Equal values have equal
 * text, and empty ones are left out.
 */
export type Fields = Map<string, string>;

export const isList = (rule: MergeRule | undefined) => rule === 'list' || rule === 'orderedList';

/** A clip stays the same item of `photos` whichever still it has. */
export function idOfItem(item: unknown): string {
  const fields = item as { id?: unknown; clip?: { id?: unknown } | null } | null;
  const id = fields?.clip?.id ?? fields?.id ?? item;
  return typeof id === 'string' ? id : stringify(id);
}

export const keyOfItem = (listName: string, id: string) => `${listName}/${id}`;

/** Null for an empty value, which a record may equally leave out. */
export const textOf = (value: unknown): string | null =>
  value == null || value === '' ? null : stringify(value);

export function fieldsOf(kind: Kind, data: AnyData | null): Fields {
  const fields: Fields = new Map();
  for (const [name, value] of Object.entries(data ?? {})) {
    const rule = rulesOf(kind).merge[name];
    if (isList(rule) && Array.isArray(value)) {
      for (const item of value) fields.set(keyOfItem(name, idOfItem(item)), stringify(item));
      if (rule === 'orderedList' && value.length > 0) fields.set(name, value.map(idOfItem).join());
    } else {
      const text = textOf(value);
      if (text) fields.set(name, text);
    }
  }
  return fields;
}

/** The ids in an ordered list. */
export const orderIn = (fields: Fields, listName: string) => fields.get(listName)?.split(',') ?? [];

/** The keys of the fields that were added, changed or emptied. */
export function changedKeys(before: Fields, after: Fields): string[] {
  const keys = new Set([...before.keys(), ...after.keys()]);
  return [...keys].filter((key) => before.get(key) !== after.get(key));
}

export function isSameData(kind: Kind, a: AnyData | null, b: AnyData | null): boolean {
  if (a === b || !a || !b) return a === b;
  return changedKeys(fieldsOf(kind, a), fieldsOf(kind, b)).length === 0;
}

/** The properties of `after` that differ from those of `before`. */
export function changesBetween<Data extends object>(before: Data, after: Data): Partial<Data> {
  const names = Object.keys({ ...before, ...after }) as (keyof Data)[];
  const changed = names.filter((name) => textOf(before[name]) !== textOf(after[name]));
  return Object.fromEntries(changed.map((name) => [name, after[name]])) as Partial<Data>;
}
