import { svgDocument } from '../../garden/shapes';
import type { Box } from '../geometry';
import { box, expanded, rounded } from '../layout/blocks';
import { SPARE_ON_LEFT } from '../layout/textBlocks';
import { FONT_NAMES } from '../text/styles';
import type { Canvas, CodeItem, Item, PhotoItem, TextItem } from '../types';
import { drawingOf, type Drawing } from './art';
import { CODE_COLOR, qrOutline } from './qrCode';

// Keeps to what both react-native-svg and a browser draw. The former's parser decodes no entities,
// so text goes in CDATA and addresses are percent-encoded.

export interface SvgOptions {
  /** Where the whole, upright photo is. Without an address, its frame shows as a tint. */
  photoUri: (photo: PhotoItem) => string | null | undefined;
  /** The part of the canvas to show, such as a cover's front. The trimmed canvas by default. */
  view?: Box;
}

const MISSING_PHOTO = '#E9EEF2';
const ANCHORS = { left: 'start', center: 'middle', right: 'end' };
/** The scripts from Hebrew to those of South-East Asia, whose letters join or change places. */
const NEEDS_SHAPING =
  /[\u0590-\u109F]|[\u1780-\u17FF]|[\uABC0-\uABFF]|[\uFB1D-\uFDFF]|[\uFE70-\uFEFC]/;

export const trimOf = ({ width, height }: Canvas): Box => ({ x: 0, y: 0, width, height });

export const withBleed = (canvas: Canvas): Box => expanded(trimOf(canvas), canvas.bleed);

/** Where the whole photo lies, when its crop fills its frame. */
export function wholePhotoBox({ box: frame, crop }: PhotoItem): Box {
  const width = frame.width / crop.width;
  const height = frame.height / crop.height;
  return box(frame.x - crop.x * width, frame.y - crop.y * height, width, height);
}

const position = ({ x, y, width, height }: Box) =>
  `x="${x}" y="${y}" width="${width}" height="${height}"`;

const characterData = (text: string) => `<![CDATA[${text.replaceAll(']]>', ']]]]><![CDATA[>')}]]>`;

export const quotableUri = (uri: string) => uri.replace(/["<>\\\s]/g, encodeURIComponent);

const clipped = (id: string, at: Box, radius: number, markup: string) =>
  `<defs><clipPath id="${id}"><rect ${position(at)} rx="${radius}"/></clipPath></defs>` +
  `<g clip-path="url(#${id})">${markup}</g>`;

function drawingMarkup({ view, markup }: Drawing, at: Box): string {
  const move = `translate(${at.x} ${at.y}) scale(${at.width / view.width})`;
  return `<g transform="${move} translate(${-view.x} ${-view.y})">${markup}</g>`;
}

function codeMarkup({ url, box: at }: CodeItem): string {
  const { size, path } = qrOutline(url);
  const markup = `<path d="${path}" fill="${CODE_COLOR}"/>`;
  return drawingMarkup({ view: box(0, 0, size, size), markup }, at);
}

function textMarkup(line: TextItem, target: Target): string {
  const { x, y, width, height } = line.box;
  // react-native-svg draws letter by letter, unless an inline size hands the line to the system.
  const placing =
    target === 'phone' && NEEDS_SHAPING.test(line.text)
      ? `x="${x}" inline-size="${rounded(width + line.size)}"`
      : `x="${rounded(x + width * SPARE_ON_LEFT[line.align])}" text-anchor="${ANCHORS[line.align]}"`;
  const attributes = [
    `${placing} y="${line.baseline}"`,
    `font-family="${FONT_NAMES[line.face]}, serif" font-size="${line.size}" fill="${line.color}"`,
    ...(line.tracking > 0 ? [`letter-spacing="${line.tracking}"`] : []),
    ...(line.turned ? [`transform="rotate(90 ${x + width / 2} ${y + height / 2})"`] : []),
  ];
  const text = line.rightToLeft ? `\u202B${line.text}\u202C` : line.text;
  return `<text ${attributes.join(' ')}>${characterData(text)}</text>`;
}

function photoMarkup(photo: PhotoItem, uri: string | null | undefined, id: string): string {
  if (!uri) return `<rect ${position(photo.box)} fill="${MISSING_PHOTO}"/>`;
  const image = `<image ${position(wholePhotoBox(photo))} preserveAspectRatio="xMidYMid slice" href="${quotableUri(uri)}"/>`;
  return clipped(id, photo.box, 0, image);
}

type Target = 'phone' | 'browser';

/** Named after its outline, so that canvases in one document can share ids and never clash. */
const clipId = ({ kind, box: at }: Item) => [kind, at.x, at.y, at.width, at.height].join('_');

function itemMarkup(item: Item, { photoUri }: SvgOptions, target: Target): string {
  switch (item.kind) {
    case 'text':
      return textMarkup(item, target);
    case 'shape':
      return `<rect ${position(item.box)} rx="${item.radius}" fill="${item.color}"/>`;
    case 'photo':
      return photoMarkup(item, photoUri(item), clipId(item));
    case 'code':
      return codeMarkup(item);
    case 'art': {
      const markup = drawingMarkup(drawingOf(item), item.box);
      return item.round ? clipped(clipId(item), item.box, item.box.width / 2, markup) : markup;
    }
  }
}

/** A page or a cover as an SVG document. */
export function canvasSvg(canvas: Canvas, options: SvgOptions, target: Target = 'phone'): string {
  const { x, y, width, height } = options.view ?? trimOf(canvas);
  const paper = `<rect ${position(withBleed(canvas))} fill="#FFFFFF"/>`;
  const items = canvas.items.map((item) => itemMarkup(item, options, target));
  return svgDocument(`${x} ${y} ${width} ${height}`, paper + items.join(''));
}
