import type { PushedChange } from '@plumlet/core/api/sync';
import { isInstant } from '@plumlet/core/calendar/days';
import { problemWithData, problemWithRecord, spaceFor } from '@plumlet/core/records/anyRecord';
import { isUuid } from '@plumlet/core/records/fields';
import type { AnyData } from '@plumlet/core/records/KindRules';
import { isKind } from '@plumlet/core/records/kinds';
import { ValidationError } from 'yup';

import { idDerivedFrom } from '../database/derivedId';
import { isStorableText, storableText } from '../database/storableText';
import type { Change } from './Change';
import { rejected, type Rejection } from './verdicts';

const MAX_RECORD_BYTES = 1024 * 1024;
const MAX_NESTING = 16;

export const TOO_LARGE = 'This is over the 1 MB that one entry can hold';

export const fitsInRecord = (data: AnyData | null = null) =>
  Buffer.byteLength(JSON.stringify(data)) <= MAX_RECORD_BYTES;

type Check = (value: unknown) => boolean;

const isText = (value: unknown): value is string => typeof value === 'string' && value !== '';
const isId: Check = (value) => isText(value) && isUuid(value);
const isStamp: Check = (value) => isText(value) && isInstant(value);
const isData: Check = (value) => typeof value === 'object';
const optional =
  (check: Check): Check =>
  (value) =>
    value == null || check(value);

// A schema for these took as long as checking the records themselves.
const ENVELOPE_CHECKS: Record<keyof PushedChange, Check> = {
  kind: isText,
  id: isText,
  updatedAt: isStamp,
  base: optional(isData),
  baseUpdatedAt: optional(isStamp),
  editId: optional(isId),
  familyId: optional(isId),
  resentFrom: optional((value) => value === 'personal' || value === 'shared'),
  firstAuthorId: optional(isId),
  data: isData,
};

function readEnvelope(sent: unknown): PushedChange {
  for (const [name, check] of Object.entries(ENVELOPE_CHECKS)) {
    const value = (sent as Record<string, unknown> | null)?.[name];
    if (!check(value)) throw new ValidationError(`${name} is missing or malformed`);
  }
  const envelope = sent as PushedChange;
  if (![envelope.base, envelope.data].every(fitsInRecord)) throw new ValidationError(TOO_LARGE);
  return envelope;
}

/** Never throws for what a phone sent: a bad item gets a verdict, and the batch goes on. */
export function readChange(sent: unknown, userId: string): Change | Rejection {
  try {
    return validChange(sent, userId);
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const { id } = (sent ?? {}) as { id?: unknown };
    return rejected(typeof id === 'string' ? id : '', 'invalid', error.message.slice(0, 200));
  }
}

function validChange(sent: unknown, userId: string): Change {
  const isAmended = !isStorable(sent, 0);
  const envelope = readEnvelope(isAmended ? storable(sent, 0) : sent);
  const { kind, id, data, editId, base = null, resentFrom = null } = envelope;
  if (!isKind(kind)) throw new ValidationError('The server doesn’t know this kind of entry');

  // Something deleted before it was ever sent may have been private, so its tombstone is.
  const usualSpace = spaceFor(kind, data ?? { private: resentFrom !== 'shared' });
  // A child or a chapter kept from a former family has an id that the server gave it.
  const isKept = resentFrom === 'personal' && usualSpace === 'shared' && isUuid(id);
  const problem = isKept ? problemWithData(kind, data) : problemWithRecord(kind, id, data);
  if (problem) throw new ValidationError(problem);

  const updatedAt = inUtc(envelope.updatedAt);
  const baseUpdatedAt = envelope.baseUpdatedAt ? inUtc(envelope.baseUpdatedAt) : null;
  const isBlind = !base && !baseUpdatedAt && !editId;
  // One user's blind changes to a record follow on from each other.
  const derivedEditId = () =>
    isBlind ? idDerivedFrom('edits', userId, id) : idDerivedFrom(userId, updatedAt, data);
  return {
    kind,
    id,
    data,
    space: isKept ? 'personal' : usualSpace,
    updatedAt,
    base,
    baseUpdatedAt,
    isBlind,
    editId: editId ?? derivedEditId(),
    familyId: envelope.familyId ?? null,
    resentFrom,
    firstAuthorId: envelope.firstAuthorId === undefined ? userId : envelope.firstAuthorId,
    isAmended,
  };
}

const inUtc = (stamp: string) => new Date(stamp).toISOString();

/** Nearly everything is, and looking is far quicker than copying. */
function isStorable(value: unknown, depth: number): boolean {
  if (typeof value === 'string') return isStorableText(value);
  if (typeof value !== 'object' || value === null) return true;
  return (
    depth <= MAX_NESTING &&
    Object.keys(value).every(isStorableText) &&
    Object.values(value).every((part) => isStorable(part, depth + 1))
  );
}

function storable(value: unknown, depth: number): unknown {
  if (typeof value === 'string') return storableText(value);
  if (typeof value !== 'object' || value === null) return value;
  if (depth > MAX_NESTING) throw new ValidationError(`This is nested over ${MAX_NESTING} deep`);
  if (Array.isArray(value)) return value.map((item) => storable(item, depth + 1));
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [storableText(key), storable(item, depth + 1)]),
  );
}
