import { ValidationError } from 'yup';

import type { AnyData } from './KindRules';
import { rulesOf, type Kind, type Space } from './kinds';
import { filesOf, type WithMedia } from './memory';

/** A record of any kind. `data` is null for a tombstone. */
export interface AnyRecord {
  kind: Kind;
  data: AnyData | null;
}

/** A recently deleted memory is its author's alone, like a private one. */
export function spaceFor(kind: Kind, data: AnyData): Space {
  const { space } = rulesOf(kind);
  if (space !== 'sharedUnlessPrivate') return space;
  return data.private || data.deletedAt ? 'personal' : 'shared';
}

export const fileIdsOf = ({ kind, data }: AnyRecord): string[] =>
  data && rulesOf(kind).hasFiles ? filesOf(data as WithMedia).map(({ id }) => id) : [];

/** Its instant or day, for kinds that have one. */
export function dateOf({ kind, data }: AnyRecord): string | null {
  const { date } = rulesOf(kind);
  return data && date ? (data[date] as string) : null;
}

export const entryTypeOf = ({ kind, data }: AnyRecord): string | null =>
  (data && rulesOf(kind).entryType?.(data)) ?? null;

export const isImported = ({ kind, data }: AnyRecord): boolean =>
  (data && rulesOf(kind).isImported?.(data)) ?? false;

/** Why a record can't be stored, or null if it can. */
export function problemWithRecord(kind: Kind, id: string, data: AnyData | null): string | null {
  const problem = problemWithData(kind, data);
  if (problem) return problem;
  return rulesOf(kind).isId(id, data) ? null : `This id can’t belong to this ${kind}`;
}

export function problemWithData(kind: Kind, data: AnyData | null): string | null {
  if (data === null) return null;
  try {
    // Strict, so that what is checked is exactly what is stored, unknown fields included.
    rulesOf(kind).schema.validateSync(data, { strict: true });
    return null;
  } catch (error) {
    if (error instanceof ValidationError) return error.message;
    throw error;
  }
}
