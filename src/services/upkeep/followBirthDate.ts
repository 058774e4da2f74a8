import { dayOf, onDay } from '@plumlet/core/calendar/days';

import type { Transaction } from '../store/Database';
import { readRecord, type RecordStore } from '../store/RecordStore';
import { selectRecords } from '../store/storedRecord';

/** A child's record has the day of birth, and its story the time. This moves each story to that day. */
export async function followBirthDate(transaction: Transaction, records: RecordStore) {
  const stories = await selectRecords<'birthStory'>(
    transaction,
    `WHERE kind = 'birthStory' AND data IS NOT NULL`,
  );
  for (const { id, childId, data: story } of stories) {
    const child = await readRecord(transaction, 'child', childId);
    const birthDate = child?.data.birthDate;
    if (!birthDate || dayOf(story.bornAt) === birthDate) continue;
    const data = { bornAt: onDay(story.bornAt, birthDate) };
    await records.saveIn(transaction, { kind: 'birthStory', id, data, isAutomatic: true });
  }
}
