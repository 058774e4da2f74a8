import { boolean, object, type InferType } from 'yup';

import { millisecondsBetween } from '../calendar/days';
import { cameAlong, childId, instant, text, TEXT_LIMITS, uuid } from './fields';

const NOTHING_WRITTEN = 'Write a line or two first';

/** What one parent adds to the other's memory. Of the memory, it holds only the id. */
export const addedLinesSchema = object({
  memoryId: uuid().required(),
  text: text(TEXT_LIMITS.note).matches(/\S/, NOTHING_WRITTEN).required(NOTHING_WRITTEN),
  writtenAt: instant().required(),
  /** Whose journal keeps the words, should they have to become a private memory. */
  childId: childId(),
  /** They begin as shared, and turn private when the parents part. */
  private: boolean(),
  cameAlong: cameAlong(),
});

export type AddedLines = InferType<typeof addedLinesSchema>;

interface Identified {
  id: string;
  data: AddedLines;
}

export const byTimeWritten = (a: Identified, b: Identified) =>
  millisecondsBetween(b.data.writtenAt, a.data.writtenAt) || (a.id < b.id ? -1 : 1);

/** "Robin adds". */
export function headingOfLines(
  authorId: string | null,
  parents: { id: string; displayName: string }[],
): string {
  const writer = parents.find(({ id }) => id === authorId);
  return writer ? `${writer.displayName} adds` : 'Added';
}
