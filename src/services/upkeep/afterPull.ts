import { endMissedTimers, endRestingTimers } from '../care/stopTimers';
import type { Transaction } from '../store/Database';
import { retireEndedDrafts, type Writer } from './endedDrafts';
import { followBirthDate } from './followBirthDate';
import { moveRemovedJournals } from './removedJournals';

/** What must follow from news of the family, before any screen shows it. */
export async function afterPull(transaction: Transaction, writer: Writer) {
  await retireEndedDrafts(transaction, writer);
  await moveRemovedJournals(transaction, writer);
  // One parent may have begun the story while the other corrected the date.
  await followBirthDate(transaction, writer.records);
  await endMissedTimers(transaction, writer.records);
  await endRestingTimers(transaction, writer.records);
}
