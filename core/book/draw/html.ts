import { FORMATS } from '../printProfile';
import { FONT_NAMES } from '../text/styles';
import type { Page } from '../types';
import { canvasSvg, quotableUri, type SvgOptions } from './svg';

/** A page of any format is scaled to this. */
export const PAPER_SIZE = FORMATS.hardcover.pageSize;

export interface HtmlOptions extends Pick<SvgOptions, 'photoUri'> {
  /** Where the font of this name is. On iOS, expo-print loads only `data:` addresses. */
  fontUri: (fontName: string) => string;
}

/** Trimmed pages for expo-print, which is given `PAPER_SIZE` as its width and height. */
export function pagesHtml(pages: Page[], { photoUri, fontUri }: HtmlOptions): string {
  const size = `${PAPER_SIZE}pt`;
  const styles = [
    ...Object.values(FONT_NAMES).map(
      (name) => `@font-face { font-family: ${name}; src: url("${quotableUri(fontUri(name))}"); }`,
    ),
    `@page { size: ${size} ${size}; margin: 0; }`,
    'body { margin: 0; }',
    'svg { display: block; width: 100%; break-inside: avoid; text-rendering: geometricPrecision; }',
    'svg + svg { break-before: page; }',
  ];
  return [
    '<!DOCTYPE html><html><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<style>${styles.join('\n')}</style></head><body>`,
    ...pages.map((page) => canvasSvg(page, { photoUri }, 'browser')),
    '</body></html>',
  ].join('');
}
