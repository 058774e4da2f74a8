import { dayOf, today, type Instant } from '../calendar/days';
import { dayAndMonth, fullDate } from '../calendar/wording';
import type { Memory } from '../records/memory';

const HEADLINE_LENGTH = 120;

/** What an untitled memory goes by: its date, with the year unless that is this one. */
export function dateTitle(occurredAt: Instant): string {
  const isThisYear = occurredAt.slice(0, 4) === today().slice(0, 4);
  return (isThisYear ? dayAndMonth : fullDate)(dayOf(occurredAt));
}

export const titleOf = ({ title, occurredAt }: Pick<Memory, 'title' | 'occurredAt'>) =>
  title.trim() || dateTitle(occurredAt);

/** For a row that shows none of a memory's text, whose first words then stand in for a title. */
export function headlineOf(memory: Pick<Memory, 'title' | 'text' | 'occurredAt'>): string {
  const firstWords = memory.text.trim().split('\n', 1)[0]?.slice(0, HEADLINE_LENGTH);
  return memory.title.trim() || firstWords || dateTitle(memory.occurredAt);
}
