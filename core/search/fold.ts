// Accents, Hebrew and Arabic vowel points, and the selectors that keyboards add after an emoji.
// Other marks, such as Devanagari's vowels, spell different words and so stay.
const IGNORED_MARKS =
  /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u05c1\u05c2]|[\u064b-\u065f]|\ufe0e|\ufe0f/g;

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
  '’': "'",
  '‘': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
};

const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Text as search compares it: without case, accents or typographer's punctuation. */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character] ?? character);

/** A memory matches when it holds every one of these, anywhere and in any order. */
export const termsOf = (query: string) => fold(query).split(/\s+/).filter(Boolean);
