import { dayOf, instantAt, now, today } from '@plumlet/core/calendar/days';
import { storiesOf } from '@plumlet/core/family/children';
import { childOf, journalOf, type Journal } from '@plumlet/core/family/journals';
import {
  birthStoryAsMemory,
  UNKNOWN_BIRTH_TIME,
  type BirthStory,
} from '@plumlet/core/records/family';
import { partsOfId } from '@plumlet/core/records/ids';

import { Problem } from '../problemText';
import type { Account } from '../session/account';
import type { Transaction } from '../store/Database';
import { readJournals } from '../store/journals';
import { readRecord, type Write } from '../store/RecordStore';
import { followBirthDate } from '../upkeep/followBirthDate';

/** What the birth form edits. `bornAt` is empty while there is no birth date and none is chosen. */
export type NamedBirthStory = BirthStory & { name: string };

/** The story's day becomes the birth date if the parent changed it, or if there is none yet. */
export async function saveBirthStory(
  { records }: Account,
  transaction: Transaction,
  edit: { id: string; base: Partial<NamedBirthStory>; data: NamedBirthStory },
) {
  const { name: shownName, ...base } = edit.base;
  const { name, ...data } = edit.data;
  const journals = await readJournals(transaction);
  const child = childOf(journals, data.childId);
  const journal = journalOf(journals, data.childId);

  // A new story would rename the child who has a removed one's entries, and move their birth.
  const wasRemoved = child.id !== partsOfId(edit.id).childId;
  if (wasRemoved && child.birthDate && !(await readRecord(transaction, 'birthStory', edit.id))) {
    throw new Problem(
      'This child has been removed from the garden. Cancel and keep your draft, and it becomes a private memory.',
    );
  }

  // What nobody chose is in the base too, so that it can't replace what the other parent did choose.
  const unchosen = instantAt(
    child.birthDate ?? journal.dates.birthDate ?? today(),
    UNKNOWN_BIRTH_TIME,
  );
  base.bornAt ||= unchosen;
  data.bornAt ||= unchosen;
  await records.saveIn(transaction, { kind: 'birthStory', id: edit.id, base, data });

  if (name !== shownName) {
    await records.saveIn(transaction, {
      kind: 'child',
      id: child.id,
      base: { name: shownName },
      data: { name },
    });
  }
  const birthDate = dayOf(data.bornAt);
  for (const twin of journal.children) {
    const isNewlyBorn = !twin.birthDate && (twin === child || !twin.restingSince);
    const isCorrected = twin === child && birthDate !== dayOf(base.bornAt);
    if (isNewlyBorn || isCorrected) {
      await records.saveIn(transaction, { kind: 'child', id: twin.id, data: { birthDate } });
    }
  }
  await followBirthDate(transaction, records);
}

export const holdsWordsOrPhotos = ({ text, mediaIds }: BirthStory) =>
  text.trim() !== '' || mediaIds.length > 0;

/** For a story that was begun by mistake. Words and photos are both parents', and never go this way. */
export async function deleteEmptyBirthStory({ records }: Account, id: string) {
  const story = await records.get('birthStory', id);
  if (!story) return;
  if (holdsWordsOrPhotos(story.data)) {
    throw new Problem('The story has words or photos in it now, so we kept it.');
  }
  await records.save({ ...story, base: story.data, data: null });
}

/** For a birth that was saved by mistake. A story's words and photos stay, as a memory. */
export async function takeBackBirth({ records, newId }: Account, { children }: Journal) {
  const allStories = await records.latest('birthStory');
  const stories = children.flatMap((child) => storiesOf(child, allStories));
  const memories = stories
    .filter(({ data }) => holdsWordsOrPhotos(data))
    .map(({ data }) => ({
      ...birthStoryAsMemory(data),
      title: 'Waiting to meet you',
      chapterId: null,
      occurredAt: now(),
    }));
  await records.save(
    ...memories.map((data): Write => ({ kind: 'memory', id: newId(), data })),
    ...stories.map((story) => ({ ...story, base: story.data, data: null })),
    ...children.map(({ id }): Write => ({ kind: 'child', id, data: { birthDate: null } })),
  );
}
