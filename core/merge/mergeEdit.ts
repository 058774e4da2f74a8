import { millisecondsBetween, type Instant } from '../calendar/days';
import { problemWithData } from '../records/anyRecord';
import type { AnyData } from '../records/KindRules';
import { rulesOf, type Kind } from '../records/kinds';
import { changedKeys, fieldsOf, isList, type Fields } from './fields';
import { mergeList } from './mergeList';

/** The key for a record's creation or deletion, which is no one field's. */
export const WHOLE_RECORD = '';

export interface Edit<Data = AnyData | null> {
  /** The record as its editor saw it. */
  base: Fields;
  /** The record as they saved it. Null deletes it. */
  data: Data;
  /** Whether this edit is later than the last one of that field. */
  isLater: (key: string) => boolean;
}

/** What a record becomes when an edit reaches it. The phone and the server both decide it here. */
export function mergeEdit(kind: Kind, current: AnyData | null, edit: Edit): AnyData | null {
  const { base, data, isLater } = edit;
  if (!current) return isLater(WHOLE_RECORD) ? data : null;

  const unseenKeys = changedKeys(base, fieldsOf(kind, current));
  const isLatest = unseenKeys.every(isLater);
  if (!data) return isLatest ? null : current;

  const editedKeys = changedKeys(base, fieldsOf(kind, data));
  if (unseenKeys.length === 0 && editedKeys.every(isLater)) return data;

  const [later, earlier] = isLatest ? [data, current] : [current, data];
  const merged = mergeFields(kind, current, { base, data, isLater }, editedKeys);
  const reconciled = rulesOf(kind).reconcile?.(merged, later, earlier) ?? merged;
  const valid = problemWithData(kind, reconciled) ? later : reconciled;
  return withStickyFields(kind, valid, [later, earlier]);
}

function mergeFields(kind: Kind, current: AnyData, edit: Edit<AnyData>, editedKeys: string[]) {
  const rules = rulesOf(kind).merge;
  const winningKeys = new Set(
    editedKeys.filter((key) =>
      rules[key] === 'stop' ? stopWins(edit, current, key) : edit.isLater(key),
    ),
  );

  const merged = { ...current };
  for (const name of Object.keys({ ...current, ...edit.data })) {
    if (isList(rules[name])) merged[name] = mergeList(name, { ...edit, current, winningKeys });
    else if (winningKeys.has(name)) merged[name] = edit.data[name];
  }
  return merged;
}

/** Of two stops the earlier stands, whenever each was made, unless it left the length unknown. */
function stopWins({ base, data, isLater }: Edit<AnyData>, current: AnyData, name: string) {
  const [editedEnd, currentEnd] = [data[name], current[name]] as (Instant | null | undefined)[];
  const isCorrection = base.has(name);
  if (isCorrection || !editedEnd) return isLater(name);
  if (!currentEnd || currentEnd === current.start) return true;
  return editedEnd !== data.start && millisecondsBetween(editedEnd, currentEnd) > 0;
}

function withStickyFields(kind: Kind, merged: AnyData, versions: AnyData[]): AnyData {
  const result = { ...merged };
  for (const [name, rule] of Object.entries(rulesOf(kind).merge)) {
    const holder = versions.find((version) => version[name]);
    if (rule === 'sticky' && holder && !merged[name]) result[name] = holder[name];
  }
  return result;
}
