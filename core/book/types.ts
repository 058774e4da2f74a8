import type { Day } from '../calendar/days';
import type { Journal } from '../family/journals';
import type { BookDraft, BookFormat, BookStyle } from '../records/bookDraft';
import type { BirthStory } from '../records/family';
import type { GrowthEntry } from '../records/logs';
import type { Memory } from '../records/memory';
import type { ArtName } from './draw/art';
import type { Box, Point, Size } from './geometry';

/** What the other parent added to a memory. */
export interface BookLines {
  id: string;
  authorId: string | null;
  text: string;
}

export interface BookMemory {
  id: string;
  authorId: string | null;
  data: Memory;
  addedLines?: BookLines[];
}

/** A record of which twins each have their own. */
export interface ChildRecord<Data> {
  id: string;
  /** Empty unless the book is of twins. */
  name: string;
  data: Data;
}

/** All that a book is made from. Nothing else in the journal can reach a page. */
export interface BookInput extends Pick<Journal, 'babyName' | 'dates' | 'chapters'> {
  journalId: string;
  /** How many the drawings show: one for each child of the book. */
  plumlets: number;
  /** The parent whose book this is: only their own private memories can be added to it. */
  makerId: string;
  parents: { id: string; displayName: string }[];
  memories: BookMemory[];
  birthStories: ChildRecord<BirthStory>[];
  /** The shared entries, a list for each child. */
  growth: ChildRecord<GrowthEntry>[][];
  draft: BookDraft;
}

/** A typeface, by its use. */
export type Face = 'text' | 'italic' | 'heading' | 'label';
export type Align = 'left' | 'center' | 'right';

interface BaseItem {
  box: Box;
  memoryId?: string;
}

/** One line. Its box is as wide as the line measures. */
export interface TextItem extends BaseItem {
  kind: 'text';
  /** A `folio` is a page's number or its footnote. */
  role: 'label' | 'heading' | 'body' | 'caption' | 'folio';
  text: string;
  face: Face;
  size: number;
  /** Added after each letter. */
  tracking: number;
  color: string;
  baseline: number;
  /** The edge that the line keeps to when it is drawn narrower than it measured. */
  align: Align;
  rightToLeft: boolean;
  /** On the spine: turned a quarter clockwise about the centre of its box. */
  turned?: boolean;
}

export interface PhotoItem extends BaseItem {
  kind: 'photo';
  memoryId: string;
  photoId: string;
  /** The part that shows, in fractions of the upright photo. */
  crop: Box;
  /** Where the crop sits in the room it has to move: 0.5 is centred. */
  focus: Point;
  pixelsPerInch: number;
}

export interface ShapeItem extends BaseItem {
  kind: 'shape';
  color: string;
  radius: number;
}

export interface ArtItem extends BaseItem {
  kind: 'art';
  name: ArtName;
  /** Given only in a book of twins. */
  plumlets?: number;
  /** Cut to the circle that fits its box. */
  round: boolean;
}

/** A QR code that plays a recording or a clip. */
export interface CodeItem extends BaseItem {
  kind: 'code';
  memoryId: string;
  fileId: string;
  /** A sample, until the server puts a real link in its place. */
  url: string;
}

export type Item = TextItem | PhotoItem | ShapeItem | ArtItem | CodeItem;

/** A page or a cover. Items are drawn in order. */
export interface Canvas extends Size {
  /** How far the paper reaches beyond each edge, to be trimmed off or wrapped round the boards. */
  bleed: number;
  items: Item[];
}

export const CLOSING_PAGES = ['months', 'firsts', 'growth', 'contents'] as const;
export type ClosingPage = (typeof CLOSING_PAGES)[number];

/** A `filler` moves the next page to the left. `ruled` ones make up a count that can be bound. */
export type PageKind =
  'title' | 'dedication' | 'opening' | 'memories' | 'filler' | ClosingPage | 'ruled' | 'last';

/** Its `items` are drawn when they are first read, so ask its other fields first. */
export interface Page extends Canvas {
  /** From 1. Odd pages are on the right. */
  number: number;
  kind: PageKind;
  /** Of the first chapter on it. */
  chapterId: string | null;
  /** Those that have their own place here, which leaves out what a closing page repeats. */
  memoryIds: string[];
  hasPhoto: boolean;
}

/** The back, the spine and the front, side by side. */
export interface Cover extends Canvas {
  front: Box;
}

export interface Volume {
  /** From 1. */
  number: number;
  volumeCount: number;
  title: string;
  format: BookFormat;
  cover: Cover;
  pages: Page[];
}

/** One way to lay a memory out, with the page or two that it would then begin on. */
export interface LayoutChoice {
  /** What the draft stores. Null leaves it to the book. */
  variant: number | null;
  name: string;
  pages: Page[];
}

export interface ThinnedPhoto {
  photoId: string;
  memoryId: string;
  chapterId: string;
  day: Day;
}

export interface Book {
  /** At least one. */
  volumes: Volume[];
  style: BookStyle;
  /** What was left out to reach the chosen length, in the book's order. */
  thinnedPhotos: ThinnedPhoto[];
  /** Whether the words, with the photos that are always kept, need more than the chosen length. */
  isOverLength: boolean;
  /** Those that there is enough for, ticked or not. */
  closingPages: ClosingPage[];
  /** "Automatic" comes first. Empty for a memory that can be laid out in only one way. */
  layoutsOf: (memoryId: string) => LayoutChoice[];
}
