import { memoize } from '../memoize';
import { fold, isApostropheOrHyphen, spellingsOf } from './fold';

export interface ExcerptPart {
  text: string;
  isMatch: boolean;
}

// In characters.
const LEAD_IN = 24;
const EXCERPT_LENGTH = 200;
const CHUNK_LENGTH = 400;
const CHUNK_OVERLAP = 100;

// On Android each `normalize` is a call into Java, too slow to make for every character of a long text.
const foldCharacter = memoize(fold);

/** The positions of the characters that are part of a match. */
function matchedPositions(characters: string[], terms: string[]): Set<number> {
  const folded = characters.map(foldCharacter);
  const haystack = folded.join('');
  const inMatch = new Uint8Array(haystack.length);
  for (const term of terms) {
    for (let at = haystack.indexOf(term); at >= 0; at = haystack.indexOf(term, at + term.length)) {
      inMatch.fill(1, at, at + term.length);
    }
  }

  // Folding changes lengths: ß becomes two letters, and a lone accent none.
  const positions = new Set<number>();
  let start = 0;
  characters.forEach((character, position) => {
    const { length } = foldCharacter(character);
    const end = start + length;
    if (inMatch[end - 1] || (length > 1 && inMatch.subarray(start, end).includes(1))) {
      const onlyFollowsMatch = !inMatch[end] && isApostropheOrHyphen(character);
      if (!onlyFollowsMatch) positions.add(position);
    }
    start = end;
  });
  return positions;
}

/** A little before the match, and at the beginning of a word where the script has spaces. */
function startOfExcerpt(characters: string[], firstMatch: number): number {
  if (firstMatch <= LEAD_IN) return 0;
  const earliest = firstMatch - LEAD_IN;
  const space = characters.slice(earliest, firstMatch).indexOf(' ');
  return space >= 0 ? earliest + space + 1 : firstMatch - LEAD_IN / 2;
}

/** Folding a chunk at once is far quicker than by character, which a long letter can't afford. */
function firstChunkWithMatch(text: string, terms: string[]): string {
  for (let start = 0; start < text.length; start += CHUNK_LENGTH - CHUNK_OVERLAP) {
    const folded = fold(text.slice(start, start + CHUNK_LENGTH));
    if (terms.some((term) => folded.includes(term))) {
      return text.slice(start, start + CHUNK_LENGTH + EXCERPT_LENGTH);
    }
  }
  return '';
}

/** The text around its first match, as it was typed and on one line. Null if nothing matches. */
export function excerptOf(text: string, terms: string[]): ExcerptPart[] | null {
  const spellings = terms.flatMap(spellingsOf);
  const characters = [...firstChunkWithMatch(text, spellings).trim().replace(/\s+/g, ' ')];
  const matched = matchedPositions(characters, spellings);
  const [firstMatch] = matched;
  if (firstMatch === undefined) return null;

  const start = startOfExcerpt(characters, firstMatch);
  const parts: ExcerptPart[] = start > 0 ? [{ text: '…', isMatch: false }] : [];
  characters.slice(start, start + EXCERPT_LENGTH).forEach((character, offset) => {
    const isMatch = matched.has(start + offset);
    const last = parts.at(-1);
    if (last?.isMatch === isMatch) last.text += character;
    else parts.push({ text: character, isMatch });
  });
  return parts;
}
