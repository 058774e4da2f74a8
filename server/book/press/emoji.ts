import { readFileSync } from 'node:fs';

import emojiNames from '@iconify-json/twemoji/chars.json';
import type { Drawing } from '@plumlet/core/book/draw/art';
import { bareEmoji } from '@plumlet/core/book/text/characters';

interface IconSet {
  width: number;
  height: number;
  icons: Record<string, { body: string }>;
}

const NAMES: Record<string, string> = emojiNames;

let iconSet: IconSet | undefined;

const nameOf = (emoji: string) =>
  NAMES[[...emoji].map((part) => part.codePointAt(0)?.toString(16).padStart(4, '0')).join('-')];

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
  const name = nameOf(emoji.replaceAll('\uFE0F', '')) ?? nameOf(bareEmoji(emoji)) ?? '';
  const icon = iconSet.icons[name];
  if (!icon) throw new Error('The emoji set lacks one of the book’s emoji');
  return {
    view: { x: 0, y: 0, width: iconSet.width, height: iconSet.height },
    markup: opaque(icon.body),
  };
}
