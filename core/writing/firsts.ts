import type { Chapter } from '../family/chapters';
import type { Memory } from '../records/memory';

// In alphabetical order, since any other would hint at when each is expected.
// The phone's `firsts` table knows them too, so a new one needs a migration.
const WHILE_EXPECTING = [
  'craving',
  'flutter',
  'heartbeat',
  'hiccups',
  'kick',
  'scan',
  'tiny clothes',
];
const AFTER_BIRTH = [
  'bath',
  'book',
  'dance',
  'drawing',
  'friend',
  'haircut',
  'laugh',
  'outing',
  'shoes',
  'smile',
  'snow',
  'steps',
  'swim',
  'taste',
  'tooth',
  'trip',
  'wave',
  'word',
];

export const SUGGESTED_FIRSTS = [...WHILE_EXPECTING, ...AFTER_BIRTH].map(
  (thing) => `First ${thing}`,
);

/** "First steps!" and " first  Steps" are the same words. */
const wordsOf = (title: string) => title.toLowerCase().match(/[a-z0-9]+/g) ?? [];
const lettersOf = (title: string) => wordsOf(title).join('');

const SUGGESTED_LETTERS = new Set(SUGGESTED_FIRSTS.map(lettersOf));

type Marked = Partial<Pick<Memory, 'title' | 'first'>>;

/** Until a parent says either way, a memory with a suggestion's title is one. */
export const isFirst = ({ first, title = '' }: Marked) =>
  first ?? SUGGESTED_LETTERS.has(lettersOf(title));

/** A memory that was a first by its title stays one under a new title. */
export const stillFirst = (before: Marked, after: Memory): Memory =>
  isFirst(before) && !isFirst(after) ? { ...after, first: after.first ?? true } : after;

/** True of "Juno’s first step" for "First steps". */
function tellsOf(title: string, suggestion: string) {
  const phrase = (text: string) => ` ${wordsOf(text).join(' ')} `.replaceAll('s ', ' ');
  return lettersOf(title) === lettersOf(suggestion) || phrase(title).includes(phrase(suggestion));
}

/** Titles that a memory in this chapter might take, without the firsts that are kept already. */
export function firstsFor({ part, topic }: Chapter, keptTitles: string[] = []): string[] {
  if (part === 'earlier') return [];
  const beforeBirth = topic.startsWith('weeks-') ? WHILE_EXPECTING : [];
  return (part === 'waiting' ? beforeBirth : AFTER_BIRTH)
    .map((thing) => `First ${thing}`)
    .filter((suggestion) => !keptTitles.some((title) => tellsOf(title, suggestion)));
}
