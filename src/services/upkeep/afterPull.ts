import type { Transaction } from '../store/Database';
import { retireEndedDrafts, type Writer } from './endedDrafts';
import { followBirthDate } from './followBirthDate';
import { plantPlannedGarden } from './plannedGarden';

/** What must follow from news of the family, before any screen shows it. */
export async function afterPull(transaction: Transaction, writer: Writer) {
  await plantPlannedGarden(transaction, writer.records);
  await retireEndedDrafts(transaction, writer);
  // One parent may have begun the story while the other corrected the date.
  await followBirthDate(transaction, writer.records);
}
