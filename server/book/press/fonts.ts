import { readFileSync } from 'node:fs';

import { FONT_NAMES } from '@plumlet/core/book/text/styles';
import type { Face } from '@plumlet/core/book/types';
import { create, type Font } from 'fontkit';

// A font is known by its name in @expo-google-fonts, such as `NotoSerifKR_400Regular`.

const PACKAGES: Record<string, string> = {
  Literata: 'literata',
  Montserrat: 'montserrat',
  NotoNaskhArabic: 'noto-naskh-arabic',
  NotoSerifHebrew: 'noto-serif-hebrew',
  NotoSerifDevanagari: 'noto-serif-devanagari',
  NotoSerifSC: 'noto-serif-sc',
  NotoSerifJP: 'noto-serif-jp',
  NotoSerifKR: 'noto-serif-kr',
};

const fontNamesFor = (face: Face, families: string[]) =>
  families.map((family) => `${family}_${face === 'heading' ? '600SemiBold' : '400Regular'}`);

export const otherScriptFonts = (face: Face) =>
  fontNamesFor(face, ['NotoNaskhArabic', 'NotoSerifHebrew', 'NotoSerifDevanagari']);

/** Chinese and Japanese share characters but draw many of them differently. */
export const ideographFonts = (face: Face, japanese: boolean) =>
  fontNamesFor(
    face,
    japanese
      ? ['NotoSerifJP', 'NotoSerifSC', 'NotoSerifKR']
      : ['NotoSerifSC', 'NotoSerifKR', 'NotoSerifJP'],
  );

export function fontPath(name: string): string {
  const [family = '', ...style] = name.split('_');
  return require.resolve(`@expo-google-fonts/${PACKAGES[family]}/${style.join('_')}/${name}.ttf`);
}

const openedFonts = new Map<string, Font>();

/** Read on first use, since the East Asian fonts are large and most books need none. */
export function openFont(name: string): Font {
  const font = openedFonts.get(name) ?? (create(readFileSync(fontPath(name))) as Font);
  openedFonts.set(name, font);
  return font;
}

/** The name of the first font that has `character`, if any has. */
export function fontFor(character: string, face: Face, japanese: boolean): string | undefined {
  const codePoint = character.codePointAt(0) ?? 0;
  return [FONT_NAMES[face], ...otherScriptFonts(face), ...ideographFonts(face, japanese)].find(
    (name) => openFont(name).hasGlyphForCodePoint(codePoint),
  );
}
