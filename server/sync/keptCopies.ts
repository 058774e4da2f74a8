import { hash } from 'node:crypto';

import { birthStoryAsMemory, type BirthStory } from '@plumlet/core/records/family';
import { photosOf, type Memory } from '@plumlet/core/records/memory';

import { actAs, type Transaction } from '../database/transactions';
import type { FileOwners } from '../media/fileRows';
import { readRows, writeRows, type RecordRow } from './recordRows';

/** The same UUID for the same parts, so that a repeated push makes nothing twice. */
export function idDerivedFrom(...parts: unknown[]): string {
  const digits = hash('sha256', JSON.stringify(parts), 'hex');
  return digits.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** A memory as it is, or the birth story as a private memory. */
export function asMemory({ kind, data }: Pick<RecordRow, 'kind' | 'data'>): Memory | null {
  if (data && kind === 'memory') return data as Memory;
  if (!data || kind !== 'birthStory') return null;
  return { ...birthStoryAsMemory(data as BirthStory), private: true };
}

/** Some of the birth story's photos, without its text and captions, which may be another's words. */
export function birthPhotosAlone(story: Memory, photoIds: string[]): Memory | null {
  const photos = photosOf(story)
    .filter(({ id }) => photoIds.includes(id))
    .map(({ id, width, height }) => ({ id, width, height }));
  if (photos.length === 0) return null;
  const mediaIds = photos.map(({ id }) => id);
  return { ...story, title: 'Photos from the birth', text: '', mediaIds, photos };
}

function wordsOf({ title, text, greeting, signOff, photos = [] }: Memory) {
  return [title, text, greeting, signOff, ...photos.map(({ caption }) => caption)].filter(Boolean);
}

/** Private memories holding the words and files that would go when `winner` replaces `loser`. */
export function copiesToKeep(
  { winner, loser }: { winner: RecordRow; loser: RecordRow },
  { fileOwners, memberIds }: { fileOwners: FileOwners; memberIds: string[] },
): RecordRow[] {
  const [lost, kept] = [asMemory(loser), asMemory(winner)];
  if (!lost || lost.deletedAt) return [];
  const lostFilesOf = (userId: string | null) =>
    lost.mediaIds.filter((id) => !kept?.mediaIds.includes(id) && fileOwners.get(id) === userId);

  const writerId = loser.editorId ?? winner.editorId;
  const memories = new Map([[writerId, writersPart(lost, kept, lostFilesOf(writerId))]]);
  // One parent's version of the birth story can hold photos that the other had added.
  if (loser.kind === 'birthStory') {
    for (const id of memberIds.filter((each) => each !== writerId)) {
      memories.set(id, birthPhotosAlone(lost, lostFilesOf(id)));
    }
  }
  return [...memories].flatMap(([userId, memory]) =>
    memory ? copyRow(loser, userId, memory) : [],
  );
}

function writersPart(lost: Memory, kept: Memory | null, lostFileIds: string[]): Memory | null {
  const keptWords = kept ? wordsOf(kept) : [];
  const losesWords = wordsOf(lost).some((words) => !keptWords.includes(words));
  if (!losesWords && lostFileIds.length === 0) return null;

  const captioned = (lost.photos ?? []).filter(
    ({ id, caption }) => caption && !keptWords.includes(caption) && !lostFileIds.includes(id),
  );
  const mediaIds = [...lostFileIds, ...captioned.map(({ id }) => id)];
  return {
    ...lost,
    mediaIds,
    photos: lost.photos?.filter(({ id }) => mediaIds.includes(id)),
    recording: lost.recording && mediaIds.includes(lost.recording.id) ? lost.recording : undefined,
  };
}

const copyRow = (loser: RecordRow, userId: string | null, memory: Memory): RecordRow => ({
  kind: 'memory',
  id: idDerivedFrom(loser.id, loser.updatedAt, userId, wordsOf(memory), loser.data?.mediaIds),
  space: 'personal',
  authorId: userId,
  editorId: userId,
  updatedAt: loser.updatedAt,
  data: { ...memory, private: true, special: false, keptFromId: loser.id },
  editId: null,
  withdrawn: false,
  recentVersions: [],
  inheritedAt: null,
});

/** Files a copy in its writer's personal space. For a birth story that may be the other parent's. */
export async function keepCopy(transaction: Transaction, copy: RecordRow, pusherId: string) {
  const writerId = copy.authorId ?? pusherId;
  const spaces = { personal: writerId, shared: null };
  await actAs(transaction, writerId);
  const [alreadyKept] = await readRows(transaction, spaces, [copy.id]);
  if (!alreadyKept) await writeRows(transaction, spaces, [copy]);
  await actAs(transaction, pusherId);
}
