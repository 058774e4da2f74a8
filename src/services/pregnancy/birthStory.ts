import { dayOf } from '@plumlet/core/calendar/days';
import type { BirthStory } from '@plumlet/core/records/family';
import { FIRST_CHILD_ID } from '@plumlet/core/records/ids';

import { childWrite } from '../journal/child';
import { Problem } from '../problemText';
import type { Account } from '../session/account';
import type { Transaction } from '../store/Database';
import { followBirthDate } from '../upkeep/followBirthDate';
import { readRecord } from '../store/RecordStore';

/** The story's day becomes the birth date if the parent changed it, or if there is none yet. */
export async function saveBirthStory(
  { records }: Account,
  transaction: Transaction,
  { base, data }: { base: Partial<BirthStory>; data: BirthStory },
) {
  await records.saveIn(transaction, { kind: 'birthStory', id: 'birthStory', base, data });

  const child = await readRecord(transaction, 'child', FIRST_CHILD_ID);
  const birthDate = dayOf(data.bornAt);
  if (!child?.data.birthDate || birthDate !== dayOf(base.bornAt ?? '')) {
    await records.saveIn(transaction, childWrite({ birthDate }));
  }
  await followBirthDate(transaction, records);
}

export const holdsWordsOrPhotos = ({ text, mediaIds }: BirthStory) =>
  text.trim() !== '' || mediaIds.length > 0;

/** For a story that was begun by mistake. Words and photos are both parents', and never go this way. */
export async function deleteEmptyBirthStory({ records }: Account) {
  const story = await records.get('birthStory', 'birthStory');
  if (!story) return;
  if (holdsWordsOrPhotos(story.data)) {
    throw new Problem('The story has words or photos in it now, so we kept it.');
  }
  await records.save({ ...story, base: story.data, data: null });
}
