import { hash } from 'node:crypto';

import { changedKeys, fieldsOf, type Fields } from '@plumlet/core/merge/fields';
import type { AnyRecord } from '@plumlet/core/records/anyRecord';

import type { PastVersion, RecordRow } from './RecordRow';

// A client may name its base by a stamp alone, so a row remembers its recent versions. It keeps
// only digests, so words that were removed are gone.

const VERSIONS_REMEMBERED = 20;

export interface Version {
  updatedAt: string;
  editId: string | null;
  digests: Fields;
}

export const digestOf = (text: string) => hash('sha256', text, 'base64url').slice(0, 12);

const digestsOf = ({ kind, data }: AnyRecord): Fields =>
  new Map([...fieldsOf(kind, data)].map(([key, text]) => [key, digestOf(text)]));

export const asVersion = (record: AnyRecord & Omit<Version, 'digests'>): Version => ({
  updatedAt: record.updatedAt,
  editId: record.editId,
  digests: digestsOf(record),
});

/** Oldest first, and ending with the row's own. */
export function versionsOf(row: RecordRow): Version[] {
  const present = asVersion(row);
  const past = row.history.map((version) => {
    const digests = new Map(present.digests);
    for (const [key, digest] of Object.entries(version.digests)) {
      if (digest) digests.set(key, digest);
      else digests.delete(key);
    }
    return { ...version, digests };
  });
  return [...past, present];
}

export const hasHadVersion = (row: RecordRow, { updatedAt, digests }: Version) =>
  versionsOf(row).some(
    (version) =>
      version.updatedAt === updatedAt && changedKeys(version.digests, digests).length === 0,
  );

export function withHistory(row: RecordRow, versions: Version[]): RecordRow {
  const present = digestsOf(row);
  // A short value can be guessed from its digest, so what a user deletes of their own leaves none.
  const isErased = !row.data && !row.withdrawn && row.space === 'personal';
  const history = versions.slice(-VERSIONS_REMEMBERED).map((version): PastVersion => {
    const keys = isErased ? [] : changedKeys(present, version.digests);
    const differences = keys.map((key) => [key, version.digests.get(key) ?? null] as const);
    return { ...version, digests: Object.fromEntries(differences) };
  });
  return { ...row, history };
}
