import { isDeepStrictEqual } from 'node:util';

import { problemWithData, problemWithRecord, spaceFor } from '@plumlet/core/records/anyRecord';
import { instant, isUuid, uuid } from '@plumlet/core/records/fields';
import type { AnyData } from '@plumlet/core/records/KindRules';
import { isKind, type Space } from '@plumlet/core/records/kinds';
import { mixed, object, string, ValidationError } from 'yup';

import { idDerivedFrom } from '../database/derivedId';
import { storableText } from '../database/storableText';
import type { Change } from './Change';
import { rejected, type Rejection } from './verdicts';

const MAX_RECORD_BYTES = 1024 * 1024;
const MAX_NESTING = 16;

const isObject = (value: unknown): value is AnyData => typeof value === 'object';

export const TOO_LARGE = 'This is over the 1 MB that one entry can hold';

export const fitsInRecord = (data: AnyData | null = null) =>
  Buffer.byteLength(JSON.stringify(data)) <= MAX_RECORD_BYTES;

const recordData = () =>
  mixed(isObject)
    .nullable()
    .test('size', TOO_LARGE, (data) => fitsInRecord(data));

const envelopeSchema = object({
  kind: string().required(),
  id: string().required(),
  updatedAt: instant().required(),
  base: recordData(),
  baseUpdatedAt: instant().nullable(),
  editId: uuid().nullable(),
  familyId: uuid().nullable(),
  resentFrom: string<Space>().oneOf(['personal', 'shared']).nullable(),
  firstAuthorId: uuid().nullable(),
  data: recordData().defined(),
}).required();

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
  const cleaned = storable(sent, 0);
  const envelope = envelopeSchema.validateSync(cleaned, { strict: true });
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
    isAmended: !isDeepStrictEqual(cleaned, sent),
  };
}

const inUtc = (stamp: string) => new Date(stamp).toISOString();

function storable(value: unknown, depth: number): unknown {
  if (typeof value === 'string') return storableText(value);
  if (typeof value !== 'object' || value === null) return value;
  if (depth > MAX_NESTING) throw new ValidationError(`This is nested over ${MAX_NESTING} deep`);
  if (Array.isArray(value)) return value.map((item) => storable(item, depth + 1));
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [storableText(key), storable(item, depth + 1)]),
  );
}
