import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { ChangeData, PushResult } from '@plumlet/core/api/sync';
import { instant, isUuid, uuid } from '@plumlet/core/records/fields';
import {
  isKind,
  problemWithData,
  problemWithRecord,
  spaceFor,
  type Kind,
  type Space,
} from '@plumlet/core/records/kinds';
import { mixed, object, string, ValidationError } from 'yup';

import { storableText } from '../database/storableText';

const MAX_RECORD_BYTES = 1024 * 1024;
const MAX_NESTING = 16;

/** A pushed change that is valid, and safe to hand to PostgreSQL. */
export interface Change {
  kind: Kind;
  id: string;
  space: Space;
  updatedAt: string;
  baseUpdatedAt: string | null;
  editId: string | null;
  familyId: string | null;
  resentFrom: Space | null;
  firstAuthorId: string | null | undefined;
  data: ChangeData;
  /** The same whenever the phone repeats this change. */
  digest: string;
  /** The data is no longer what the phone sent. */
  amended: boolean;
}

export type Rejection = Extract<PushResult, { status: 'rejected' }>;

export const rejection = (id: string, code: string, message: string): Rejection => ({
  id,
  status: 'rejected',
  code,
  message,
});

const isObject = (value: unknown): value is Record<string, unknown> => typeof value === 'object';

const envelopeSchema = object({
  kind: string().required(),
  id: string().required(),
  updatedAt: instant().required(),
  baseUpdatedAt: instant().nullable(),
  editId: uuid().nullable(),
  familyId: uuid().nullable(),
  resentFrom: string<Space>().oneOf(['personal', 'shared']).nullable(),
  firstAuthorId: uuid().nullable(),
  data: mixed(isObject).nullable().defined(),
}).required();

/** Never throws for what a phone sent: a bad item gets a verdict, and the batch goes on. */
export function readChange(sent: unknown): Change | Rejection {
  try {
    return validChange(sent);
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const { id } = (sent ?? {}) as { id?: unknown };
    return rejection(typeof id === 'string' ? id : '', 'invalid', error.message.slice(0, 200));
  }
}

function validChange(sent: unknown): Change {
  const cleaned = storable(sent, 0);
  if (Buffer.byteLength(JSON.stringify(cleaned)) > MAX_RECORD_BYTES) {
    throw new ValidationError('This is over the 1 MB that one entry can hold');
  }
  const envelope = envelopeSchema.validateSync(cleaned, { strict: true });
  const { kind, id, data, resentFrom = null } = envelope;
  if (!isKind(kind)) throw new ValidationError('The server doesn’t know this kind of entry');
  // Something deleted before it was ever sent may have been private, so its tombstone is.
  const usualSpace = spaceFor(kind, data ?? { private: resentFrom !== 'shared' });
  // A name or a date kept from a former family has an id that the server gave it.
  const isKept = resentFrom === 'personal' && usualSpace === 'shared' && isUuid(id);
  const problem = isKept ? problemWithData(kind, data) : problemWithRecord(kind, id, data);
  if (problem) throw new ValidationError(problem);

  const updatedAt = inUtc(envelope.updatedAt);
  return {
    kind,
    id,
    data,
    space: isKept ? 'personal' : usualSpace,
    updatedAt,
    baseUpdatedAt: envelope.baseUpdatedAt ? inUtc(envelope.baseUpdatedAt) : null,
    editId: envelope.editId ?? null,
    familyId: envelope.familyId ?? null,
    resentFrom,
    firstAuthorId: envelope.firstAuthorId,
    digest: hash('sha256', updatedAt + JSON.stringify(data), 'base64url').slice(0, 12),
    amended: !isDeepStrictEqual(cleaned, sent),
  };
}

// Stamps in this one form compare as plain strings.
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
