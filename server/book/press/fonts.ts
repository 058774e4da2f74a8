import { readFileSync } from 'node:fs';

import { FONT_NAMES } from '@plumlet/core/book/text/styles';
import type { Face } from '@plumlet/core/book/types';
import { create, registerShaper, type Font } from 'fontkit';

import { TibetanShaper } from './shaping';

// A font is known by its file's place in its package. The lists below are in the order in which a
// character is looked for. Add a font only at the end, or pages that print today would change.

registerShaper(TibetanShaper);

const PACKAGES: Record<string, string> = {
  Literata: 'literata',
  Montserrat: 'montserrat',
  NotoNaskhArabic: 'noto-naskh-arabic',
  NotoSerif: 'noto-serif',
  NotoSerifHebrew: 'noto-serif-hebrew',
  NotoSerifDevanagari: 'noto-serif-devanagari',
  NotoSerifSC: 'noto-serif-sc',
  NotoSerifJP: 'noto-serif-jp',
  NotoSerifKR: 'noto-serif-kr',
};

const SERIF_SCRIPTS = ['thai', 'tibetan'];
const SANS_SCRIPTS = [
  'armenian',
  'bengali',
  'canadian-aboriginal',
  'cherokee',
  'ethiopic',
  'georgian',
  'gujarati',
  'gurmukhi',
  'kannada',
  'khmer',
  'lao',
  'malayalam',
  'meetei-mayek',
  'myanmar',
  'ol-chiki',
  'oriya',
  'sinhala',
  'syriac',
  'tamil',
  'telugu',
  'thaana',
];

/** By its name in @expo-google-fonts, such as `NotoSerifKR_400Regular`. */
function googleFont(name: string): string {
  const [family = '', ...style] = name.split('_');
  return `@expo-google-fonts/${PACKAGES[family]}/${style.join('_')}/${name}.ttf`;
}

const fontsourceFont = (family: string, subset: string, weight = 400) =>
  `@fontsource/${family}/files/${family}-${subset}-${weight}-normal.woff`;

const uprightFonts = (face: Face, families: string[]) =>
  families.map((name) =>
    googleFont(`${name}_${face === 'heading' ? '600SemiBold' : '400Regular'}`),
  );

export const fontPath = (name: string) => require.resolve(googleFont(name));

export const faceFont = (face: Face) => googleFont(FONT_NAMES[face]);

export const otherScriptFonts = (face: Face) =>
  uprightFonts(face, ['NotoNaskhArabic', 'NotoSerifHebrew', 'NotoSerifDevanagari']);

/** Chinese and Japanese share characters but draw many of them differently. */
export const ideographFonts = (face: Face, japanese: boolean) =>
  uprightFonts(
    face,
    japanese
      ? ['NotoSerifJP', 'NotoSerifSC', 'NotoSerifKR']
      : ['NotoSerifSC', 'NotoSerifKR', 'NotoSerifJP'],
  );

/** Rarer Latin, Greek and Cyrillic letters, the remaining scripts, and signs. */
export function fallbackFonts(face: Face): string[] {
  const weight = face === 'heading' ? 600 : 400;
  return [
    ...(face === 'italic' ? [googleFont('NotoSerif_400Regular_Italic')] : []),
    ...uprightFonts(face, ['NotoSerif']),
    ...SERIF_SCRIPTS.map((script) => fontsourceFont(`noto-serif-${script}`, script, weight)),
    ...SANS_SCRIPTS.map((script) => fontsourceFont(`noto-sans-${script}`, script, weight)),
    fontsourceFont('noto-sans-nko', 'nko'),
    fontsourceFont('noto-sans-tifinagh', 'tifinagh'),
    fontsourceFont('noto-sans-math', 'latin'),
    fontsourceFont('noto-sans-symbols', 'symbols'),
    fontsourceFont('noto-sans-symbols-2', 'symbols'),
  ];
}

const openedFonts = new Map<string, Font>();

/** Read on first use, since the East Asian fonts are large and most books need none. */
export function openFont(file: string): Font {
  const font = openedFonts.get(file) ?? (create(readFileSync(require.resolve(file))) as Font);
  openedFonts.set(file, font);
  return font;
}

/** Literata gives this Hawaiian letter no width, so it would print on top of the next. */
const OKINA = 'ʻ';

function* fontsToTry(characters: string[], face: Face, japanese: boolean) {
  if (!characters.includes(OKINA)) {
    yield faceFont(face);
    yield* otherScriptFonts(face);
    yield* ideographFonts(face, japanese);
  }
  yield* fallbackFonts(face);
}

/** The first font that has all of the characters, if any has. */
export function fontFor(characters: string[], face: Face, japanese: boolean): string | undefined {
  const codePoints = characters.map((character) => character.codePointAt(0) ?? 0);
  for (const file of fontsToTry(characters, face, japanese)) {
    if (codePoints.every((point) => openFont(file).hasGlyphForCodePoint(point))) return file;
  }
  return undefined;
}
