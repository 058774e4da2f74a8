import { dayOf, type Day, type Instant } from '@plumlet/core/calendar/days';
import { FIRST_CHILD_ID } from '@plumlet/core/records/ids';

import type { Transaction } from '../store/Database';
import { readRecord, type RecordStore } from '../store/RecordStore';

const onDay = (instant: Instant, day: Day) => instant.replace(dayOf(instant), day);

/** The child's record has the day of birth, and the story the time. This moves the story to that day. */
export async function followBirthDate(transaction: Transaction, records: RecordStore) {
  const birthDate = (await readRecord(transaction, 'child', FIRST_CHILD_ID))?.data.birthDate;
  const story = await readRecord(transaction, 'birthStory', 'birthStory');
  if (!birthDate || !story || dayOf(story.data.bornAt) === birthDate) return;
  const data = { bornAt: onDay(story.data.bornAt, birthDate) };
  await records.saveIn(transaction, { kind: 'birthStory', id: story.id, data, isAutomatic: true });
}
