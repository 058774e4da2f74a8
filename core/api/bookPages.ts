import type { Size } from '../book/geometry';
import type { ArtItem, CodeItem, PhotoItem, ShapeItem, TextItem, Volume } from '../book/types';

// What a phone sends to have press files made. Fields are named one by one, so that a change to
// the layout's own types can't change what installed apps and servers say to each other.

/**
 * Goes up with anything that an older server would refuse: a kind of item, a field, a drawing, a
 * face or a format. A server goes on taking every earlier version.
 */
export const PAGES_VERSION = 1;

/** Of one volume. Lengths are in points. */
export const PAGE_LIMITS = {
  bytes: 8 * 1024 * 1024,
  records: 20_000,
  items: { text: 30_000, shape: 70_000, photo: 4_000, code: 3_000, art: 2_000 },
  itemsOnPage: 2_000,
  characters: 1_500_000,
  charactersOnPage: 20_000,
  charactersInLine: 2_000,
  emoji: 20_000,
  /** A page's photos together, in times its own area. This bounds the pixels to crop. */
  photoAreaOnPage: 2,
  /** A coordinate either side of zero, or a box's side. */
  length: 3_000,
  typeSize: 400,
  plumlets: 100,
};

type TextField = 'text' | 'face' | 'size' | 'tracking' | 'color' | 'baseline' | 'align';

export type PressText = Pick<TextItem, 'kind' | 'box' | TextField | 'rightToLeft' | 'turned'>;
export type PressPhoto = Pick<PhotoItem, 'kind' | 'box' | 'memoryId' | 'photoId' | 'focus'>;
export type PressShape = Pick<ShapeItem, 'kind' | 'box' | 'color' | 'radius'>;
export type PressArt = Pick<ArtItem, 'kind' | 'box' | 'name' | 'plumlets' | 'round'>;

export interface PressCode extends Pick<CodeItem, 'kind' | 'box' | 'memoryId' | 'fileId'> {
  /** Set by the server, which refuses one from a phone. */
  url?: string;
}

export type PressItem = PressText | PressPhoto | PressShape | PressArt | PressCode;

/** A page or a cover. */
export interface PressCanvas extends Size {
  bleed: number;
  items: PressItem[];
}

/** As much of a volume as is needed to print it. */
export interface PressVolume extends Pick<Volume, 'number' | 'volumeCount' | 'title' | 'format'> {
  cover: PressCanvas;
  pages: PressCanvas[];
}

/** A memory, a birth story, added lines or a growth entry, as it was when it was previewed. */
export interface PrintedRecord {
  id: string;
  isPrivate: boolean;
}

export interface BuildRequest {
  version: number;
  volume: PressVolume;
  records: PrintedRecord[];
}

/** As much of a placed photo as is needed to crop it. */
export interface Crop extends Pick<PressPhoto, 'photoId' | 'focus'> {
  box: Size;
}

export interface CropsRequest {
  crops: Crop[];
}

/** A file, and the memory or birth story that it is printed from. */
export interface PrintedFile {
  fileId: string;
  memoryId: string;
}

const itemsIn = ({ cover, pages }: Pick<PressVolume, 'cover' | 'pages'>) =>
  [...pages, cover].flatMap(({ items }) => items);

/** In the order that the press draws them. */
export const photosIn = (volume: Pick<PressVolume, 'cover' | 'pages'>) =>
  itemsIn(volume).filter((item) => item.kind === 'photo');

export const codesIn = (volume: PressVolume) =>
  itemsIn(volume).filter((item) => item.kind === 'code');
