const anyOf = (...patterns: RegExp[]) =>
  new RegExp(patterns.map(({ source }) => source).join('|'), 'g');

const APOSTROPHES = /['`´‘’‛′ʹʻʼʽ՚׳ꞌ]/;

/** With dashes, and what Hebrew, Japanese and Persian put between the parts of a word. */
const HYPHENS =
  /[-\u2010-\u2015\u2043\u2212\ufe58\ufe63\uff0d\u058a\u05be\u30a0\u30fb\uff65\u200c]/;

// Other marks, such as Devanagari's vowels and kana's voicing, spell different words and so stay.
const ACCENTS = /[\u0300-\u036f]/;
const HEBREW_POINTS = /[\u0591-\u05bd\u05bf\u05c1-\u05c2\u05c4-\u05c5\u05c7]/;
const ARABIC_VOWELS = /[\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]/;
const TATWEEL = /\u0640/;
const EMOJI_SELECTORS = /[\ufe0e-\ufe0f]/;
const INVISIBLE = /[\u00ad\u061c\u200b\u200e\u200f\u2060]/;

const IGNORED = anyOf(
  APOSTROPHES,
  HYPHENS,
  ACCENTS,
  HEBREW_POINTS,
  ARABIC_VOWELS,
  TATWEEL,
  EMOJI_SELECTORS,
  INVISIBLE,
);

/** Pairs each character from `first` to `last` with its place in the run that begins at `plain`. */
function run(first: string, last: string, plain: string) {
  const length = last.charCodeAt(0) - first.charCodeAt(0) + 1;
  const after = (start: string, step: number) => String.fromCharCode(start.charCodeAt(0) + step);
  return Object.fromEntries(
    Array.from({ length }, (_, step) => [after(first, step), after(plain, step)]),
  );
}

/** Characters that Unicode doesn't decompose, and what people type for them. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '“': '"',
  '”': '"',
  '„': '"',
  // Arabic, Persian and Urdu keyboards each have their own form of these letters.
  '\u0671': '\u0627', // Alef wasla
  '\u0649': '\u064a', // Alef maksura
  '\u06cc': '\u064a', // Persian yeh
  '\u06d2': '\u064a', // Yeh barree
  '\u06a9': '\u0643', // Persian kaf
  '\u06aa': '\u0643', // Swash kaf
  '\u0629': '\u0647', // Teh marbuta
  '\u06c3': '\u0647', // Teh marbuta goal
  '\u06be': '\u0647', // Heh doachashmee
  '\u06c1': '\u0647', // Heh goal
  '\u06d5': '\u0647', // Ae
  ...run('\u0660', '\u0669', '0'), // Arabic digits
  ...run('\u06f0', '\u06f9', '0'), // Persian digits
  ...run('ァ', 'ヶ', 'ぁ'),
  ヽ: 'ゝ',
};

const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/**
 * Text as search compares it: without case, accents, apostrophes, hyphens or a keyboard's variants.
 * Phones store folded text, so a change here needs a migration that empties `stories.search_text`.
 */
export const fold = (text: string) =>
  text
    // Decomposing would make a space of this one.
    .replaceAll('´', '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character] ?? character);

export const isApostropheOrHyphen = (character: string) =>
  APOSTROPHES.test(character) || HYPHENS.test(character);

/** A match holds every one of these, in any order. A space in one is where a hyphen was typed. */
export const termsOf = (query: string) =>
  query
    .split(/\s+/)
    .map((word) => word.split(HYPHENS).map(fold).filter(Boolean).join(' ').trim())
    .filter(Boolean);

/** `peek-a-boo` may have been written as one word, or as three. */
export const spellingsOf = (term: string) => [...new Set([term.replaceAll(' ', ''), term])];

export const holdsAll = (folded: string, terms: string[]) =>
  terms.every((term) => spellingsOf(term).some((spelling) => folded.includes(spelling)));
