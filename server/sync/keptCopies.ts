import { hash } from 'node:crypto';

import { birthStoryAsMemory, type BirthStory } from '@plumlet/core/records/family';
import type { Memory } from '@plumlet/core/records/memory';

import { actAs, type Transaction } from '../database/transactions';
import type { FileOwners } from '../media/fileRows';
import { readRows, writeRows, type RecordRow } from './recordRows';

/** The same UUID for the same parts, so that a repeated push makes nothing twice. */
export function idDerivedFrom(...parts: unknown[]): string {
  const digits = hash('sha256', JSON.stringify(parts), 'hex');
  return digits.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** A memory as it is, or the birth story in a memory's shape. */
export function asMemory({ kind, data }: Pick<RecordRow, 'kind' | 'data'>): Memory | null {
  if (data && kind === 'memory') return data as Memory;
  if (!data || kind !== 'birthStory') return null;
  return { ...birthStoryAsMemory(data as BirthStory), private: true };
}

function wordsOf({ title, text, greeting, signOff, photos = [] }: Memory) {
  return [title, text, greeting, signOff, ...photos.map(({ caption }) => caption)].filter(Boolean);
}

/** A private memory holding the words and files that would go when `winner` replaces `loser`. */
export function copyToKeep(
  winner: RecordRow,
  loser: RecordRow,
  owners: FileOwners,
): RecordRow | null {
  const [lost, kept] = [asMemory(loser), asMemory(winner)];
  if (!lost || lost.deletedAt) return null;

  const writerId = loser.editorId ?? winner.editorId;
  const mediaIds = lost.mediaIds.filter(
    (id) => !kept?.mediaIds.includes(id) && owners.get(id) === writerId,
  );
  const keptWords = kept ? wordsOf(kept) : [];
  const losesWords = wordsOf(lost).some((words) => !keptWords.includes(words));
  if (!losesWords && mediaIds.length === 0) return null;

  const captioned = (lost.photos ?? []).filter(
    ({ id, caption }) => caption && !keptWords.includes(caption) && !mediaIds.includes(id),
  );
  mediaIds.push(...captioned.map(({ id }) => id));

  const data: Memory = {
    ...lost,
    mediaIds,
    photos: lost.photos?.filter(({ id }) => mediaIds.includes(id)),
    recording: lost.recording && mediaIds.includes(lost.recording.id) ? lost.recording : undefined,
    private: true,
    special: false,
    keptFromId: loser.id,
  };
  return {
    kind: 'memory',
    id: idDerivedFrom(loser.id, loser.updatedAt, wordsOf(lost), lost.mediaIds),
    space: 'personal',
    authorId: writerId,
    editorId: writerId,
    updatedAt: loser.updatedAt,
    data,
    editId: null,
    withdrawn: false,
    recentVersions: [],
    inheritedAt: null,
  };
}

/** Files a copy in its writer's personal space. For a birth story that may be the other parent's. */
export async function keepCopy(transaction: Transaction, copy: RecordRow, pusherId: string) {
  const writerId = copy.authorId ?? pusherId;
  const spaces = { personal: writerId, shared: null };
  await actAs(transaction, writerId);
  const [alreadyKept] = await readRows(transaction, spaces, [copy.id]);
  if (!alreadyKept) await writeRows(transaction, spaces, [copy]);
  await actAs(transaction, pusherId);
}
