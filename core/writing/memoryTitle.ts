import { dayOf, today, type Instant } from '../calendar/days';
import type { DateWords } from '../calendar/wording';
import type { Memory } from '../records/memory';

type Named = Pick<Memory, 'title' | 'text' | 'occurredAt'>;

const HEADLINE_LENGTH = 120;

/** What an untitled memory goes by: its date, with the year unless that is this one. */
export function dateTitle(occurredAt: Instant, { dayAndMonth, fullDate }: DateWords): string {
  const isThisYear = occurredAt.slice(0, 4) === today().slice(0, 4);
  return (isThisYear ? dayAndMonth : fullDate)(dayOf(occurredAt));
}

export const titleOf = ({ title, occurredAt }: Omit<Named, 'text'>, dateWords: DateWords) =>
  title.trim() || dateTitle(occurredAt, dateWords);

/** Enough to fill a card, so that a list never lays out a whole letter. */
export const firstWordsOf = ({ text }: Pick<Memory, 'text'>) =>
  text.trimStart().slice(0, 500).replace(/\s+/g, ' ');

/** For a row that shows none of a memory's text, whose first words then stand in for a title. */
export function headlineOf({ title, text, occurredAt }: Named, dateWords: DateWords): string {
  const firstWords = text.trim().split('\n', 1)[0]?.slice(0, HEADLINE_LENGTH);
  return title.trim() || firstWords || dateTitle(occurredAt, dateWords);
}
