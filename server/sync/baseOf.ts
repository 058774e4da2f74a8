import { changedKeys, fieldsOf, type Fields } from '@plumlet/core/merge/fields';
import { originalsIn } from '@plumlet/core/merge/losses';
import { isUuid } from '@plumlet/core/records/fields';

import { digestOf, versionsOf, type Version } from '../records/history';
import type { RecordRow } from '../records/RecordRow';
import type { Change } from './Change';

// A merge compares each field with the base to see who edited it: the sender, someone else, or both.
// So a base needn't have the true values, only equal or differ where the true ones do.

/** Differs from every real value, so the field counts as edited by both and the later edit wins. */
const EDITED_BY_BOTH = '?';

/** The record as the sender of a change last saw it. */
export function baseOf(change: Change, current: RecordRow): Fields {
  // The usual case: the app sends it along.
  if (change.base && !wasSentBefore(change, current)) return fieldsOf(change.kind, change.base);
  if (change.isBlind) return baseOfBlindWrite(change, current);

  // After a lost reply, an edit goes on from its own earlier form, and the base it sends is too old.
  const versions = versionsOf(current);
  const earlierForm = versions.findLast(({ editId }) => editId === change.editId);
  if (earlierForm) return fieldsOfVersion(earlierForm, change, current);

  // The change names its base by a stamp. History may lack it, or two slow clocks may have used it.
  const named = versions.filter(({ updatedAt }) => updatedAt === change.baseUpdatedAt);
  if (named[0] && named.length === 1) return fieldsOfVersion(named[0], change, current);
  return cautiousBase(named, change, current);
}

const wasSentBefore = ({ editId }: Change, current: RecordRow) =>
  [...current.history, current].some((version) => version.editId === editId);

/** A blind write names no base, and means to replace the whole record. */
function baseOfBlindWrite(change: Change, current: RecordRow): Fields {
  // Two clients can each create a record that has a fixed id, such as the birth story.
  const mayBeCreating = !isUuid(change.id) && change.data && !wasSentBefore(change, current);
  if (mayBeCreating) return new Map();

  const stored = fieldsOf(change.kind, current.data);
  const followsOwnWrite = current.editId === change.editId;
  const isLaterDeletion = !change.data && change.updatedAt > current.updatedAt;
  if (followsOwnWrite || isLaterDeletion) return stored;

  const base = new Map(stored);
  for (const key of changedKeys(stored, fieldsOf(change.kind, change.data))) {
    base.set(key, EDITED_BY_BOTH);
  }
  return base;
}

/** History holds only digests, so each value is recognised in the change or in the row. */
function fieldsOfVersion({ digests }: Version, change: Change, current: RecordRow): Fields {
  const candidates = [fieldsOf(change.kind, change.data), fieldsOf(change.kind, current.data)];
  const base: Fields = new Map();
  for (const [key, digest] of digests) {
    const values = candidates.map((fields) => fields.get(key));
    base.set(key, values.find((text) => text && digestOf(text) === digest) ?? EDITED_BY_BOTH);
  }
  return base;
}

/** For a base that can't be told. It starts empty, since merging from nothing empties no field. */
function cautiousBase(possibleBases: Version[], change: Change, current: RecordRow): Fields {
  const base: Fields = new Map();

  // A file that the row lacks may have been removed, so only a later edit lists it again.
  if (change.baseUpdatedAt && !change.resentFrom) {
    const stored = fieldsOf(change.kind, current.data);
    for (const { key } of originalsIn(change.kind, change.data)) {
      if (!stored.has(key)) base.set(key, EDITED_BY_BOTH);
    }
  }

  // A value that any possible base had is no edit of the sender's.
  for (const [key, text] of fieldsOf(change.kind, change.data)) {
    if (possibleBases.some(({ digests }) => digests.get(key) === digestOf(text)))
      base.set(key, text);
  }
  return base;
}
