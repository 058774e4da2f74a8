import { readFileSync } from 'node:fs';

import emojiNames from '@iconify-json/twemoji/chars.json';
import type { Drawing } from '@plumlet/core/book/draw/art';
import { bareEmoji } from '@plumlet/core/book/text/characters';

interface IconSet {
  width: number;
  height: number;
  icons: Record<string, { body: string; width?: number; height?: number }>;
}

const NAMES: Record<string, string> = emojiNames;

let iconSet: IconSet | undefined;

const SKIN_TONES = /-1f3f[b-f]/g;

const codeOf = (emoji: string) =>
  [...emoji].map((part) => part.codePointAt(0)?.toString(16).padStart(4, '0')).join('-');

function nameOf(emoji: string): string | undefined {
  const bare = codeOf(bareEmoji(emoji));
  // A few pairs of people are drawn only with skin tones.
  const inAnyTones = () =>
    Object.entries(NAMES).find(([code]) => code.replace(SKIN_TONES, '') === bare)?.[1];
  return NAMES[codeOf(emoji.replaceAll('\uFE0F', ''))] ?? NAMES[bare] ?? inAnyTones();
}

/**
 * A press file may hold no transparency. Faint shading is dropped, and the rest is made solid.
 * Clips go too: they hide nothing that matters, and svg-to-pdfkit draws them as soft masks.
 */
const opaque = (markup: string) =>
  markup
    .replace(/<[^<>]* (fill-)?opacity="0?\.[0-2]\d*"[^<>]*\/>/g, '')
    .replace(/ ((fill-|stroke-)?opacity|clip-path)="[^"]*"/g, '');

/** As vectors, because a PDF can't embed a colour emoji font. */
export function emojiDrawing(emoji: string): Drawing {
  // Read on first use, since the file is 10 MB.
  iconSet ??= JSON.parse(
    readFileSync(require.resolve('@iconify-json/twemoji/icons.json'), 'utf8'),
  ) as IconSet;
  const icon = iconSet.icons[nameOf(emoji) ?? ''];
  if (!icon) throw new Error('The emoji set lacks one of the book’s emoji');
  return {
    view: { x: 0, y: 0, width: icon.width ?? iconSet.width, height: icon.height ?? iconSet.height },
    markup: opaque(icon.body),
  };
}
