import { dayOf } from '@plumlet/core/calendar/days';
import { chapterOfMemory } from '@plumlet/core/family/chapters';
import { isMemoryOfEndedPregnancy } from '@plumlet/core/family/endedPregnancy';
import { journalsOfMemory, journalWithId } from '@plumlet/core/family/journals';
import type { Memory, MemoryType } from '@plumlet/core/records/memory';
import { isFirst } from '@plumlet/core/writing/firsts';
import type { MemoryValues } from '@plumlet/core/writing/memoryValues';

import type { Account } from '../session/account';
import type { Draft } from '../store/Draft';
import { readJournals } from '../store/journals';
import { openMemoryDraft, readMemoryDrafts, type MemoryDraft } from '../store/memoryDrafts';
import { retireEndedDrafts } from '../upkeep/endedDrafts';

/** What the editor starts from. */
export interface OpenedMemory {
  id: string;
  /** Null for a new memory. */
  saved: Memory | null;
  draft: Draft<Memory, MemoryValues>;
  otherDrafts: MemoryDraft[];
  /** The one of those that a blank editor offers by name. */
  offeredDraft?: MemoryDraft;
}

/** What the button that was tapped stands for. */
export interface NewMemoryDefaults {
  type: MemoryType;
  chapterId?: string;
  first?: boolean;
}

/** Opens whatever has this id: a saved memory, a draft, both, or neither yet. */
export async function openMemory(account: Account, id: string): Promise<OpenedMemory> {
  const { database, records } = account;
  await database.write((transaction) => retireEndedDrafts(transaction, account));
  const record = await records.get('memory', id);
  return {
    id,
    saved: record?.data ?? null,
    draft: await openMemoryDraft(database, id),
    otherDrafts: (await readMemoryDrafts(database)).filter((other) => other.id !== id),
  };
}

/** Carries on with the journal's newest unsaved memory of this type and chapter, or starts one. */
export async function openNewMemory(
  account: Account,
  { type, chapterId, first }: NewMemoryDefaults,
  journalId?: string,
): Promise<OpenedMemory> {
  const journals = await readJournals(account.database);
  const journal = journalWithId(journals, journalId);
  const { restingSince } = journal.dates;
  // Such a draft waits among the others, until the parent chooses it.
  const isFromBeforeLoss = (values: MemoryValues) =>
    isMemoryOfEndedPregnancy(journals, values) ||
    (restingSince && dayOf(values.occurredAt) <= restingSince);
  const unsaved = (await readMemoryDrafts(account.database)).filter(
    ({ isOfSavedMemory, values }) =>
      !isOfSavedMemory &&
      !isFromBeforeLoss(values) &&
      journalsOfMemory(journals, values).includes(journal),
  );
  const fitting = unsaved.find(
    ({ values }) =>
      (first ? isFirst(values) : values.type === type) &&
      (!chapterId || chapterOfMemory(journal.chapters, values).id === chapterId),
  );
  if (fitting) return openMemory(account, fitting.id);
  return { ...(await openMemory(account, account.newId())), offeredDraft: unsaved[0] };
}

/** Null unless the memory is here and is the user's own. */
export async function openSavedMemory(account: Account, id: string): Promise<OpenedMemory | null> {
  const record = await account.records.get('memory', id);
  if (record?.authorId !== account.userId) return null;
  return { ...(await openMemory(account, id)), otherDrafts: [] };
}
