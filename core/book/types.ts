import type { Journal } from '../family/journals';
import type { BookDraft } from '../records/bookDraft';
import type { BirthStory } from '../records/family';
import type { Memory } from '../records/memory';
import type { ArtName } from './draw/art';
import type { Box, Point, Size } from './geometry';

/** What the other parent added to a memory. */
export interface BookLines {
  id: string;
  /** "Robin adds". */
  heading: string;
  text: string;
}

export interface BookMemory {
  id: string;
  authorId: string | null;
  data: Memory;
  addedLines?: BookLines[];
}

export interface BookBirthStory {
  id: string;
  /** Whose it is, where twins each have one. Otherwise empty. */
  name: string;
  data: BirthStory;
}

/** All that a book is made from. Nothing else in the journal can reach a page. */
export interface BookInput extends Pick<Journal, 'babyName' | 'dates' | 'chapters'> {
  journalId: string;
  /** How many the drawings show: one for each child of the book. */
  plumlets: number;
  /** The parent whose book this is: only their own private memories can be added to it. */
  makerId: string;
  memories: BookMemory[];
  birthStories: BookBirthStory[];
  draft: BookDraft;
  /** Addresses by memory id, printed as QR codes when the draft asks for voices in print. */
  listeningLinks: Record<string, string>;
  /** Keeps that format's rules for covers, years and a loss. Set by `asFormat1`. */
  isFormat1?: true;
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

/** A QR code. */
export interface CodeItem extends BaseItem {
  kind: 'code';
  url: string;
}

export type Item = TextItem | PhotoItem | ShapeItem | ArtItem | CodeItem;

/** A page or a cover. Items are drawn in order. */
export interface Canvas extends Size {
  /** How far the paper reaches beyond each edge, to be trimmed off or wrapped round the boards. */
  bleed: number;
  items: Item[];
}

export type Arrangement =
  | 'fullBleed' // One photo over a whole page.
  | 'wholePage' // A page for one photo that a full bleed would crop too much.
  | 'edgeToEdge' // One photo off three edges, with its text below or beside.
  | 'panorama' // A photo at least twice as wide as it is high, uncropped.
  | 'photoAbove' // One photo above its text.
  | 'photoBeside' // Photos beside a column of text.
  | 'collage' // Two to ten photos above their text.
  | 'album' // Up to four wordless memories in one collage.
  | 'moment' // A few words beside a large date.
  | 'panel' // A few words, centred on a tint.
  | 'letter' // Running text with a greeting and a sign-off.
  | 'story' // Any other running text.
  | 'voiceCard'; // A recording's waveform, with a QR code if voices are in print.

export interface PlacedMemory {
  memoryId: string;
  arrangement: Arrangement;
  /** What "try another arrangement" stores in the draft, or null when there is no other. */
  nextVariant: number | null;
}

export type PageKind =
  | 'title'
  | 'frontispiece'
  | 'dedication'
  | 'contents'
  | 'opening'
  | 'memories'
  | 'ruled'
  | 'closing';

export interface Page extends Canvas {
  /** From 1. Odd pages are on the right. */
  number: number;
  kind: PageKind;
  chapterId: string | null;
  memories: PlacedMemory[];
}

/** The back, the spine and the front, side by side. */
export interface Cover extends Canvas {
  front: Box;
}

export interface Volume {
  /** From 1. */
  number: number;
  title: string;
  cover: Cover;
  pages: Page[];
}

export interface Book {
  /** At least one. */
  volumes: Volume[];
}
