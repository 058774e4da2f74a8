import { changedKeys, fieldsOf, type Fields } from '@plumlet/core/merge/fields';
import { originalsIn } from '@plumlet/core/merge/losses';
import { isUuid } from '@plumlet/core/records/fields';

import { digestOf, versionsOf } from '../records/history';
import type { RecordRow } from '../records/RecordRow';
import type { Change } from './Change';

/** A base value that is unknown, but differs from both the change's and the row's. */
const ANOTHER_VALUE = '?';

/**
 * The record as the sender of a change last saw it. The app sends that along. It is worked out from
 * the row's history for a repeat, whose base is out of date, and for clients that send none.
 */
export function baseOf(change: Change, current: RecordRow): Fields {
  const { kind, editId, base } = change;
  const wasSentBefore = [...current.history, current].some((version) => version.editId === editId);
  if (base && !wasSentBefore) return fieldsOf(kind, base);

  const [sent, stored] = [fieldsOf(kind, change.data), fieldsOf(kind, current.data)];
  if (change.isBlind) {
    // Two clients can each create a record that has a fixed id, such as the birth story.
    const mayBeCreating = !isUuid(change.id) && change.data && !wasSentBefore;
    return mayBeCreating ? new Map<string, string>() : baseOfBlind(change, current, sent, stored);
  }
  const named = versionsNamedBy(change, current);
  if (named[0] && named.length === 1) return fromDigests(named[0].digests, [sent, stored]);

  // Two slow clocks can give two versions one stamp. A value that either had is no edit.
  const unedited = [...sent].filter(([key, text]) =>
    named.some(({ digests }) => digests.get(key) === digestOf(text)),
  );
  return new Map([...unknownBase(change, stored), ...unedited]);
}

function versionsNamedBy({ editId, baseUpdatedAt }: Change, current: RecordRow) {
  const versions = versionsOf(current);
  // After a lost reply, an edit goes on from its own earlier form.
  const earlierForm = versions.findLast((version) => version.editId === editId);
  if (earlierForm) return [earlierForm];
  return versions.filter(({ updatedAt }) => updatedAt === baseUpdatedAt);
}

/** Merging from nothing empties no field. A file that the row lacks may have been removed, though. */
function unknownBase(change: Change, stored: Fields): Fields {
  const isEdit = change.baseUpdatedAt && !change.resentFrom;
  const mayBeRemoved = isEdit ? originalsIn(change.kind, change.data) : [];
  const keys = mayBeRemoved.map(({ key }) => key).filter((key) => !stored.has(key));
  return new Map(keys.map((key) => [key, ANOTHER_VALUE]));
}

/** History holds only digests, so each value is looked for in the versions at hand. */
function fromDigests(digests: Fields, candidates: Fields[]): Fields {
  const valueOf = (key: string, digest: string) =>
    candidates.map((fields) => fields.get(key)).find((text) => text && digestOf(text) === digest);
  return new Map([...digests].map(([key, digest]) => [key, valueOf(key, digest) ?? ANOTHER_VALUE]));
}

/** A blind write replaces the whole record, so the later of the two wins every field in which they differ. */
function baseOfBlind(change: Change, current: RecordRow, sent: Fields, stored: Fields): Fields {
  const deletesWhateverIsThere = !change.data && change.updatedAt > current.updatedAt;
  if (current.editId === change.editId || deletesWhateverIsThere) return stored;
  const differing = changedKeys(stored, sent).map((key) => [key, ANOTHER_VALUE] as const);
  return new Map([...stored, ...differing]);
}
