import type { Chapter } from '../family/chapters';

// In alphabetical order, since any other would hint at when each is expected.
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

/** Titles that a moment in this chapter might take. */
export function firstsFor({ part, topic }: Chapter): string[] {
  if (part === 'earlier') return [];
  const beforeBirth = topic.startsWith('weeks-') ? WHILE_EXPECTING : [];
  return (part === 'waiting' ? beforeBirth : AFTER_BIRTH).map((thing) => `First ${thing}`);
}
